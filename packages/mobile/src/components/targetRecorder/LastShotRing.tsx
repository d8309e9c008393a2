import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getShotOffset } from '../../domain/dispersion';
import type { Shot } from '../../domain/types';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { drawingColors } from '../../styles/theme';
import { containsPoint, toPoint, type GreenViewport } from '../puttingGreen/greenGeometry';

const RING_RADIUS = 14;

interface LastShotRingProps {
    viewport: GreenViewport;
    shot: Shot;
}

/** Contracts onto the ball of `shot` when it mounts, and stays around it. */
export function LastShotRing({ viewport, shot }: LastShotRingProps): ReactNode {
    const progress = useAnimatedNumber(1, 0);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get(), transform: [{ scale: 3 - 2 * progress.get() }] }));
    const offset = getShotOffset(shot);
    const point = offset && toPoint(viewport, offset);
    if (!point || !containsPoint(viewport, point)) return null;
    return <Animated.View style={[styles.ring, { left: point.x - RING_RADIUS, top: point.y - RING_RADIUS }, animatedStyle]} />;
}

const styles = StyleSheet.create({
    ring: {
        position: 'absolute',
        width: 2 * RING_RADIUS,
        height: 2 * RING_RADIUS,
        borderRadius: RING_RADIUS,
        borderWidth: 3,
        borderColor: drawingColors.amber,
        pointerEvents: 'none',
    },
});
