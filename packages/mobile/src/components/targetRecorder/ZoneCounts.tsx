import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Zone } from '../../domain/types';
import { ZONES } from '../../domain/zones';
import { useLocale } from '../../hooks/useLocale';
import { useAppTheme } from '../../styles/theme';
import { Caption } from '../common/Caption';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';

interface ZoneCountsProps {
    zoneCounts: Record<Zone, number>;
}

export function ZoneCounts({ zoneCounts }: ZoneCountsProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatCount } = useLocale();
    const usedZones = ZONES.filter((zone) => zoneCounts[zone] > 0);
    return (
        <View style={styles.container}>
            <Row gap={3}>
                {usedZones.length === 0 && <View style={[styles.segment, { flex: 1, backgroundColor: colors.outlineVariant }]} />}
                {usedZones.map((zone) => (
                    <View key={zone} style={[styles.segment, { flex: zoneCounts[zone], backgroundColor: colors[zone] }]} />
                ))}
            </Row>
            <Row gap={6} style={styles.counts}>
                {ZONES.map((zone) => (
                    <View key={zone} accessible aria-label={`${t(`zones.${zone}`)}: ${zoneCounts[zone]}`}>
                        <Row gap={6}>
                            <View style={[styles.segment, { backgroundColor: colors[zone] }]} />
                            <NumericText variant="headlineSmall">{formatCount(zoneCounts[zone])}</NumericText>
                        </Row>
                        <Caption variant="labelMedium" maxFontSizeMultiplier={1.1}>
                            {t(`zones.${zone}`)}
                        </Caption>
                    </View>
                ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: 6 },
    segment: { height: 10, minWidth: 10, borderRadius: 5 },
    counts: { justifyContent: 'space-between' },
});
