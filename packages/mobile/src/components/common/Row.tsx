import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/theme';

interface RowProps extends ViewProps {
    gap?: number;
}

export function Row({ gap = spacing.gap, style, ...viewProps }: RowProps): ReactNode {
    return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
});
