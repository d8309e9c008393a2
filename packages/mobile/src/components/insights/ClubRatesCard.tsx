import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClubStatistics } from '../../domain/clubStatistics';
import { useClubName } from '../../hooks/useClubName';
import { useLocale } from '../../hooks/useLocale';
import { joinLabels } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';
import { ShareBar } from '../common/ShareBar';
import { SurfaceCard } from '../common/SurfaceCard';

interface ClubRatesCardProps {
    clubStatistics: readonly ClubStatistics[];
}

export function ClubRatesCard({ clubStatistics }: ClubRatesCardProps): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useLocale();
    const getClubName = useClubName();
    return (
        <SurfaceCard title={t('insights.byClub')}>
            {clubStatistics.map(({ clubId, shotCount, tapInRate }) => {
                const shotCountText = t('common.shotCount', { count: shotCount });
                return (
                    <View
                        key={clubId}
                        accessible
                        aria-label={joinLabels(getClubName(clubId), formatPercent(tapInRate), shotCountText)}
                        style={styles.club}
                    >
                        <Row gap={8}>
                            <AppText variant="titleSmall" style={layout.fill}>
                                {getClubName(clubId)}
                            </AppText>
                            <Caption>{shotCountText}</Caption>
                            <NumericText variant="headlineSmall" align="right" style={styles.rate}>
                                {formatPercent(tapInRate)}
                            </NumericText>
                        </Row>
                        <ShareBar share={tapInRate} color="primary" />
                    </View>
                );
            })}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    club: { gap: 4 },
    rate: { minWidth: 42 },
});
