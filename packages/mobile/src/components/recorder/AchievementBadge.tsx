import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { drawingColors, radii } from '../../styles/theme';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';

interface AchievementBadgeProps {
    icon: IconName;
    label: string;
}

export function AchievementBadge({ icon, label }: AchievementBadgeProps): ReactNode {
    const progress = useAnimatedNumber(1, 0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.4, 1.2, 1]) }],
    }));
    return (
        <Animated.View style={[styles.badge, animatedStyle]}>
            <AppIcon name={icon} color="onTertiary" size={18} />
            <AppText variant="titleSmall" color="onTertiary">
                {label}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: 8,
        right: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 12,
        paddingVertical: 5,
        borderRadius: radii.pill,
        backgroundColor: drawingColors.amber,
        pointerEvents: 'none',
    },
});
