import { clampValue } from '../../domain/clampValue';

export const CHART_HEIGHT = 176;
export const PLOT_LEFT = 42;
export const PLOT_BOTTOM = CHART_HEIGHT - 28;

const PLOT_TOP = 12;
const POINT_INSET = 10;
const TICK_STEP_PERCENT = 20;
const MIN_STEP_COUNT = 3;

interface LineChartScale {
    tickRates: number[];
    getX(index: number): number;
    getY(rate: number): number;
    getNearestIndex(x: number): number;
}

/** The y axis covers the non-null `rates` in steps of 20%, with a margin above and below. `rates` must have two items or more. */
export function createLineChartScale(rates: readonly (number | null)[], width: number): LineChartScale {
    const percentages = rates.filter((rate) => rate !== null).map((rate) => rate * 100);
    const tickAboveData = Math.ceil((Math.max(...percentages) + 5) / TICK_STEP_PERCENT);
    const tickBelowData = Math.floor((Math.min(...percentages) - 5) / TICK_STEP_PERCENT);
    const highestTick = clampValue(tickAboveData, MIN_STEP_COUNT, 100 / TICK_STEP_PERCENT);
    const lowestTick = clampValue(tickBelowData, 0, highestTick - MIN_STEP_COUNT);
    const toRate = (tick: number): number => (tick * TICK_STEP_PERCENT) / 100;
    const firstX = PLOT_LEFT + POINT_INSET;
    const stepWidth = (width - POINT_INSET - firstX) / (rates.length - 1);
    return {
        tickRates: Array.from({ length: highestTick - lowestTick + 1 }, (_, index) => toRate(lowestTick + index)),
        getX: (index) => firstX + index * stepWidth,
        getY: (rate) => PLOT_BOTTOM - ((rate - toRate(lowestTick)) / toRate(highestTick - lowestTick)) * (PLOT_BOTTOM - PLOT_TOP),
        getNearestIndex: (x) => clampValue(Math.round((x - firstX) / stepWidth), 0, rates.length - 1),
    };
}
