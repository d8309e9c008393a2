import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme, type ColorRole } from '../../styles/theme';

interface ShareBarProps {
    /** From 0 to 1. */
    share: number;
    color: ColorRole;
    isRightAligned?: boolean;
}

export function ShareBar({ share, color, isRightAligned = false }: ShareBarProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }, isRightAligned && styles.rightAligned]}>
            <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: 4 },
    rightAligned: { alignItems: 'flex-end' },
});
