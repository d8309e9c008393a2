import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MissSideCounts } from '../../domain/dispersion';
import { toWholePercent } from '../../domain/shotSummary';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { ShareBar } from '../common/ShareBar';

interface MissAxisBarProps {
    sideCounts: MissSideCounts;
    startSide: keyof MissSideCounts;
    endSide: keyof MissSideCounts;
}

export function MissAxisBar({ sideCounts, startSide, endSide }: MissAxisBarProps): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useLocale();
    const axisCount = sideCounts[startSide] + sideCounts[endSide];
    if (axisCount === 0) return null;

    // Rounding one side only keeps the sum at 100%.
    const startShare = toWholePercent(sideCounts[startSide] / axisCount) / 100;
    const endShare = 1 - startShare;
    const renderSide = (side: keyof MissSideCounts, share: number): ReactNode => (
        <AppText variant={share > 0.5 ? 'titleSmall' : 'bodyLarge'} color={share > 0.5 ? 'onSurface' : 'onSurfaceVariant'}>
            {t(`spread.sides.${side}`, { share: formatPercent(share) })}
        </AppText>
    );
    return (
        <View style={styles.axis}>
            <Row gap={4} style={[layout.spaceBetween, layout.wrap]}>
                {renderSide(startSide, startShare)}
                {renderSide(endSide, endShare)}
            </Row>
            <ShareBar share={Math.max(startShare, endShare)} color="onSurface" isRightAligned={endShare > startShare} />
        </View>
    );
}

const styles = StyleSheet.create({
    axis: { gap: 4 },
});
