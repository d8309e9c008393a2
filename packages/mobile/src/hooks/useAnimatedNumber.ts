import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../styles/theme';

/** Animates to `targetValue` whenever it changes. Under the system's reduced-motion setting, `withTiming` jumps. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): SharedValue<number> {
    const animatedNumber = useSharedValue(initialValue);
    useEffect(() => {
        animatedNumber.set(withTiming(targetValue, { duration: ANIMATION_DURATION_MS }));
    }, [animatedNumber, targetValue]);
    return animatedNumber;
}
