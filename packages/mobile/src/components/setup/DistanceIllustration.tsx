import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';
import { MAX_DISTANCE_M } from '../../domain/limits';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useScreenSize } from '../../hooks/useScreenSize';
import { drawingColors, radii, useAppTheme } from '../../styles/theme';
import { DottedTrajectory } from '../puttingGreen/DottedTrajectory';
import { Flagstick } from '../puttingGreen/Flagstick';

const HEIGHT = 112;
const GROUND_Y = 88;
const BALL_X = 28;
const FLAG_MARGIN = 42;

interface DistanceIllustrationProps {
    distanceM: number;
}

export function DistanceIllustration({ distanceM }: DistanceIllustrationProps): ReactNode {
    const { colors, dark } = useAppTheme();
    const width = useScreenSize().cardContentWidth;
    // The square root gives short chips, which are the common ones, more of the width.
    const chipWidth = (width - BALL_X - FLAG_MARGIN) * (0.15 + 0.85 * Math.sqrt(distanceM / MAX_DISTANCE_M));
    const flagX = useAnimatedNumber(chipWidth);
    const flagStyle = useAnimatedStyle(() => ({ transform: [{ translateX: flagX.get() }] }));
    const carry = `q${chipWidth * 0.29} ${-30 - chipWidth * 0.38} ${chipWidth * 0.58} 0`;
    const bounceAndRoll = `q${chipWidth * 0.08} -18 ${chipWidth * 0.16} 0 h${chipWidth * 0.26 - 8}`;
    return (
        <View aria-hidden style={[styles.illustration, { backgroundColor: dark ? colors.background : colors.header }]}>
            <Svg width={width} height={HEIGHT}>
                <Rect y={GROUND_Y} width={width} height={HEIGHT - GROUND_Y} fill={drawingColors.stripe} />
                <Rect y={GROUND_Y} width={BALL_X + chipWidth * 0.3} height={HEIGHT - GROUND_Y} fill={drawingColors.rough} />
                <DottedTrajectory path={`M${BALL_X} ${GROUND_Y - 4} ${carry} ${bounceAndRoll}`} />
                <Circle cx={BALL_X} cy={GROUND_Y - 6} r={6} fill={drawingColors.white} />
            </Svg>
            <Animated.View testID="setup-flag" style={[StyleSheet.absoluteFill, flagStyle]}>
                <Svg width={BALL_X + FLAG_MARGIN} height={HEIGHT}>
                    <Ellipse cx={BALL_X} cy={GROUND_Y + 4} rx={7} ry={2.5} fill={drawingColors.navy} />
                    <Flagstick base={{ x: BALL_X, y: GROUND_Y + 3 }} height={64} />
                </Svg>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    illustration: { borderRadius: radii.field, overflow: 'hidden' },
});
