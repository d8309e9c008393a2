import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole, TextVariant } from '../../styles/theme';
import { AppText } from './AppText';
import { NumericText } from './NumericText';

interface StatisticProps {
    label: string;
    value: string;
    variant?: TextVariant;
    color?: ColorRole;
}

/** A value above its label, on the header's colour. */
export function Statistic({ label, value, variant = 'headlineMedium', color = 'onHeader' }: StatisticProps): ReactNode {
    return (
        <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
            <NumericText variant={variant} color={color}>
                {value}
            </NumericText>
            <AppText variant="labelMedium" color="onHeaderVariant">
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    statistic: { flexGrow: 1, minWidth: '14%' },
});
