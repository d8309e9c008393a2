import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ZoneShares } from '../../domain/baselines';
import type { Zone } from '../../domain/types';
import { ZONES } from '../../domain/zones';
import { useLocale } from '../../hooks/useLocale';
import { useAppTheme, type ColorRole } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

interface ZoneComparisonChartProps {
    shares: ZoneShares;
    earlierShares: ZoneShares | undefined;
}

export function ZoneComparisonChart({ shares, earlierShares }: ZoneComparisonChartProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatPercent } = useLocale();
    const maxShare = Math.max(...Object.values(shares), ...Object.values(earlierShares ?? shares));
    const earlierBarStyle: ViewStyle = {
        backgroundColor: colors.surfaceVariant,
        borderColor: colors.outline,
        borderWidth: 1,
        borderStyle: 'dashed',
    };

    function describeZone(zone: Zone): string {
        const values = { zone: t(`zones.${zone}`), share: formatPercent(shares[zone]) };
        if (!earlierShares) return `${values.zone}: ${values.share}`;
        return t('detail.zoneComparison', { ...values, earlierShare: formatPercent(earlierShares[zone]) });
    }

    function renderBar(share: number, labelColor: ColorRole, style: ViewStyle): ReactNode {
        return (
            <View style={styles.barColumn}>
                <AppText variant="labelSmall" color={labelColor} align="center" maxFontSizeMultiplier={1} style={styles.barLabel}>
                    {formatPercent(share)}
                </AppText>
                <View style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, (share / maxShare) * MAX_BAR_HEIGHT) }, style]} />
            </View>
        );
    }

    return (
        <View style={styles.chart}>
            {ZONES.map((zone) => (
                <View key={zone} accessible role="img" aria-label={describeZone(zone)} style={styles.zone}>
                    <View style={styles.bars}>
                        {renderBar(shares[zone], 'onSurface', { backgroundColor: colors[zone] })}
                        {earlierShares && renderBar(earlierShares[zone], 'onSurfaceVariant', earlierBarStyle)}
                    </View>
                    <Caption variant="labelMedium" align="center" maxFontSizeMultiplier={1}>
                        {t(`zones.${zone}`)}
                    </Caption>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', marginHorizontal: -6 },
    zone: { flex: 1, gap: 8 },
    bars: {
        height: MAX_BAR_HEIGHT + 20,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 4,
    },
    barColumn: { flex: 1, maxWidth: 32, alignItems: 'center', gap: 3 },
    barLabel: { minWidth: 40 },
    bar: { alignSelf: 'stretch', borderRadius: 6 },
});
