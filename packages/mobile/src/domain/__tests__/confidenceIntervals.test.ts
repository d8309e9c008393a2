import { calculateNewcombeInterval, calculateWilsonInterval, isRateDifferenceSignificant } from '../confidenceIntervals';

const buildTotals = (tapInCount: number, shotCount: number) => ({ tapInCount, shotCount });

it.each([
    [81, 263, 0.2553, 0.3662],
    [0, 20, 0, 0.1611],
])('gives the published Wilson interval for %i/%i', (tapInCount, shotCount, lower, upper) => {
    expect(calculateWilsonInterval({ tapInCount, shotCount })).toEqual({
        lower: expect.closeTo(lower, 4),
        upper: expect.closeTo(upper, 4),
    });
});

it('gives 0.0524 to 0.3339 for the difference of 56/70 and 48/80', () => {
    expect(calculateNewcombeInterval(buildTotals(56, 70), buildTotals(48, 80))).toEqual({
        lower: expect.closeTo(0.0524, 4),
        upper: expect.closeTo(0.3339, 4),
    });
});

it('finds 60% against 40% not significant at 30 shots each', () => {
    expect(isRateDifferenceSignificant(buildTotals(18, 30), buildTotals(12, 30))).toBe(false);
});

it('finds 60% against 40% significant at 100 shots each', () => {
    expect(isRateDifferenceSignificant(buildTotals(60, 100), buildTotals(40, 100))).toBe(true);
});
