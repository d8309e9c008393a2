import type { ShotTotals } from './shotSummary';

/** The standard normal quantile for a two-sided 95% interval. */
const Z_SCORE = 1.959964;

interface Interval {
    lower: number;
    upper: number;
}

/** Returns the 95% Wilson score interval of the tap-in rate. `shotCount` must be positive. */
export function calculateWilsonInterval({ tapInCount, shotCount }: ShotTotals): Interval {
    const zSquared = Z_SCORE ** 2;
    const denominator = shotCount + zSquared;
    const center = (tapInCount + zSquared / 2) / denominator;
    const halfWidth = (Z_SCORE * Math.sqrt((tapInCount * (shotCount - tapInCount)) / shotCount + zSquared / 4)) / denominator;
    return { lower: center - halfWidth, upper: center + halfWidth };
}

/** Returns Newcombe's 95% hybrid score interval for the rate of `first` minus the rate of `second`. */
export function calculateNewcombeInterval(first: ShotTotals, second: ShotTotals): Interval {
    const firstRate = first.tapInCount / first.shotCount;
    const secondRate = second.tapInCount / second.shotCount;
    const firstInterval = calculateWilsonInterval(first);
    const secondInterval = calculateWilsonInterval(second);
    const difference = firstRate - secondRate;
    return {
        lower: difference - Math.hypot(firstRate - firstInterval.lower, secondInterval.upper - secondRate),
        upper: difference + Math.hypot(firstInterval.upper - firstRate, secondRate - secondInterval.lower),
    };
}

export function isRateDifferenceSignificant(first: ShotTotals, second: ShotTotals): boolean {
    const { lower, upper } = calculateNewcombeInterval(first, second);
    return lower > 0 || upper < 0;
}
