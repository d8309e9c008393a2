import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScreenSize } from '../../hooks/useScreenSize';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { SurfaceCard } from '../common/SurfaceCard';

const STEPS = [
    { icon: 'golf-tee', labelKey: 'practice.steps.setup' },
    { icon: 'gesture-tap', labelKey: 'practice.steps.record' },
    { icon: 'chart-line', labelKey: 'practice.steps.review' },
] as const;

export function GettingStartedCard(): ReactNode {
    const { t } = useTranslation();
    const { isNarrow } = useScreenSize();
    return (
        <SurfaceCard style={!isNarrow && styles.columns}>
            {STEPS.map(({ icon, labelKey }) => (
                <View key={icon} style={isNarrow ? styles.stepRow : styles.stepColumn}>
                    <IconTile icon={icon} tone="primaryContainer" />
                    <AppText variant="bodyMedium" align={isNarrow ? 'left' : 'center'} style={layout.shrink}>
                        {t(labelKey)}
                    </AppText>
                </View>
            ))}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', gap: 8 },
    stepColumn: { flex: 1, alignItems: 'center', gap: 8 },
    stepRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
