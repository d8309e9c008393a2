import { clampValue } from '../../domain/clampValue';
import type { Point, Size } from '../puttingGreen/greenGeometry';

const MIN_STEP_COUNT = 5;
const TOP_MARGIN = 54;
const BOTTOM_MARGIN = 34;
const MIN_BALL_RADIUS = 10;
const MAX_BALL_RADIUS = 15;

export interface LadderLayout {
    ballRadius: number;
    stepHeight: number;
    columnCount: number;
    /** Step 0 is the mark. */
    getStepPoint(step: number): Point;
}

/** Fits steps 0 to `highestStep` into `size`. When one column would make the balls overlap, they cycle through several. */
export function createLadderLayout({ width, height }: Size, highestStep: number): LadderLayout {
    const stepHeight = Math.max(1, height - TOP_MARGIN - BOTTOM_MARGIN) / Math.max(MIN_STEP_COUNT, highestStep);
    const ballRadius = clampValue(stepHeight * 0.38, MIN_BALL_RADIUS, MAX_BALL_RADIUS);
    const columnCount = Math.ceil((2 * ballRadius) / stepHeight);
    const firstColumnX = width / 2;
    const columnWidth = Math.min(3 * ballRadius, (width - firstColumnX - ballRadius) / columnCount);
    return {
        ballRadius,
        stepHeight,
        columnCount,
        getStepPoint: (step) => ({
            x: firstColumnX + (step % columnCount) * columnWidth,
            y: height - BOTTOM_MARGIN - step * stepHeight,
        }),
    };
}
