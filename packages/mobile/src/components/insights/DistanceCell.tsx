import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_RELIABLE_SHOT_COUNT, type DistanceBand } from '../../domain/clubStatistics';
import { calculateTapInRate, toWholePercent, type ShotTotals } from '../../domain/shotSummary';
import { useLocale } from '../../hooks/useLocale';
import { joinLabels } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { Caption } from '../common/Caption';
import { NumericText } from '../common/NumericText';
import { TONES, type Tone } from '../common/tones';

function getRateTone(rate: number): Tone {
    const percent = toWholePercent(rate);
    if (percent >= 60) return 'primary';
    return percent >= 40 ? 'primaryContainer' : 'neutral';
}

interface DistanceCellProps {
    clubName: string;
    totals: DistanceBand & ShotTotals;
}

export function DistanceCell({ clubName, totals }: DistanceCellProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatCount, formatDistanceBand, formatPercent } = useLocale();
    const rate = calculateTapInRate(totals);
    if (rate === null) {
        return (
            <View aria-hidden style={[layout.center, styles.cell, { borderColor: colors.outlineVariant }]}>
                <Caption>{formatPercent(rate)}</Caption>
            </View>
        );
    }

    const isReliable = totals.shotCount >= MIN_RELIABLE_SHOT_COUNT;
    const { background, content } = TONES[isReliable ? getRateTone(rate) : 'outlined'];
    return (
        <View
            accessible
            aria-label={joinLabels(
                clubName,
                formatDistanceBand(totals),
                formatPercent(rate),
                t('common.shotCount', { count: totals.shotCount })
            )}
            style={[
                layout.center,
                styles.cell,
                { backgroundColor: colors[background], borderColor: colors[background] },
                !isReliable && { borderStyle: 'dashed', borderColor: colors.outline },
            ]}
        >
            <NumericText variant="headlineSmall" color={content}>
                {formatPercent(rate)}
            </NumericText>
            <Caption variant="labelSmall" color={content}>
                {formatCount(totals.shotCount)}
            </Caption>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, alignSelf: 'stretch', minHeight: 48, borderWidth: 1, borderRadius: 10 },
});
