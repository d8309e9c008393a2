import { createLineChartScale } from '../lineChartGeometry';

it.each([
    [
        [0.38, 0.58],
        [0.2, 0.4, 0.6, 0.8],
    ],
    [
        [null, 1],
        [0.4, 0.6, 0.8, 1],
    ],
    [
        [null, 0],
        [0, 0.2, 0.4, 0.6],
    ],
])('gives the rates %j the ticks %j', (rates, expectedTicks) => {
    expect(createLineChartScale(rates, 300).tickRates).toEqual(expectedTicks);
});

it('selects the first item for a touch on the axis labels', () => {
    expect(createLineChartScale(Array(12).fill(0.5), 300).getNearestIndex(0)).toBe(0);
});
