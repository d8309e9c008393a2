import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DISTANCE_BANDS, MIN_RELIABLE_SHOT_COUNT, type ClubStatistics } from '../../domain/clubStatistics';
import { useClubName } from '../../hooks/useClubName';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';
import { SurfaceCard } from '../common/SurfaceCard';
import { DistanceCell } from './DistanceCell';

interface DistanceTableCardProps {
    clubStatistics: readonly ClubStatistics[];
}

export function DistanceTableCard({ clubStatistics }: DistanceTableCardProps): ReactNode {
    const { t } = useTranslation();
    const { formatDistanceBand } = useLocale();
    const getClubName = useClubName();
    return (
        <SurfaceCard title={t('insights.byDistance')} subtitle={t('insights.byDistanceHint', { min: MIN_RELIABLE_SHOT_COUNT })}>
            <Row gap={4} aria-hidden>
                {DISTANCE_BANDS.map((band) => (
                    <Caption
                        key={band.minDistanceM}
                        variant="labelMedium"
                        align="center"
                        maxFontSizeMultiplier={1}
                        style={layout.fill}
                    >
                        {formatDistanceBand(band)}
                    </Caption>
                ))}
            </Row>
            {clubStatistics.map(({ clubId, bandTotals }) => (
                <View key={clubId} style={styles.club}>
                    <AppText variant="labelLarge">{getClubName(clubId)}</AppText>
                    <Row gap={4}>
                        {bandTotals.map((totals) => (
                            <DistanceCell key={totals.minDistanceM} clubName={getClubName(clubId)} totals={totals} />
                        ))}
                    </Row>
                </View>
            ))}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    club: { gap: 4, marginTop: -2 },
});
