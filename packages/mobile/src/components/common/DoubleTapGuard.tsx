import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NEARLY_TRANSPARENT } from '../../styles/theme';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Absorbs touches just after it mounts, so that the second tap of a double tap cannot press what the first one revealed. */
export function DoubleTapGuard(): ReactNode {
    const [isActive, setIsActive] = useState(true);
    useEffect(() => {
        const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timeoutId);
    }, []);
    return isActive && <View testID="double-tap-guard" collapsable={false} style={styles.guard} />;
}

const styles = StyleSheet.create({
    // On Android, gesture-handler passes touches through a view that has no background.
    guard: { ...StyleSheet.absoluteFill, backgroundColor: NEARLY_TRANSPARENT },
});
