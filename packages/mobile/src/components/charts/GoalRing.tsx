import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';

const SIZE = 66;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface GoalRingProps {
    sessionCount: number;
    weeklyGoal: number;
}

export function GoalRing({ sessionCount, weeklyGoal }: GoalRingProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const progress = useAnimatedNumber(Math.min(1, sessionCount / weeklyGoal), 0);
    const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()) }));
    const label = `${sessionCount}/${weeklyGoal}`;
    return (
        <View accessible role="img" aria-label={t('practice.goalProgress', { sessionCount, weeklyGoal })}>
            <Svg width={SIZE} height={SIZE}>
                <G transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`} fill="none" strokeWidth={STROKE_WIDTH}>
                    <Circle r={RADIUS} stroke={colors.surfaceVariant} />
                    {sessionCount > 0 && (
                        <AnimatedCircle
                            r={RADIUS}
                            stroke={colors.primary}
                            strokeLinecap="round"
                            strokeDasharray={CIRCUMFERENCE}
                            animatedProps={animatedProps}
                        />
                    )}
                </G>
            </Svg>
            <View style={[StyleSheet.absoluteFill, layout.center]}>
                <AppText variant={label.length > 4 ? 'titleSmall' : 'headlineSmall'} maxFontSizeMultiplier={1}>
                    {label}
                </AppText>
            </View>
        </View>
    );
}
