import type { Offset } from '../../domain/types';
import { calculateDistanceCm } from '../../domain/zones';

export const DEFAULT_VIEW_RADIUS_CM = 200;
export const WIDE_VIEW_RADIUS_CM = 600;

/** The green's diameter as a share of the drawing's shorter side. */
const GREEN_SHARE = 0.92;

/** The margin for two labels between a guide ring and the green's edge. */
const MIN_GUIDE_MARGIN_PX = 40;

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** Maps centimetres on the green to pixels in a drawing that has the hole at its centre. */
export interface GreenViewport extends Size {
    center: Point;
    radiusCm: number;
    radiusPx: number;
    pixelsPerCm: number;
}

export function createGreenViewport({ width, height }: Size, radiusCm: number): GreenViewport {
    const radiusPx = (Math.min(width, height) * GREEN_SHARE) / 2;
    return { width, height, center: { x: width / 2, y: height / 2 }, radiusCm, radiusPx, pixelsPerCm: radiusPx / radiusCm };
}

/** Screen y grows downwards, and `yCm` grows away from the golfer. */
export function toPoint({ center, pixelsPerCm }: GreenViewport, { xCm, yCm }: Offset): Point {
    return { x: center.x + xCm * pixelsPerCm, y: center.y - yCm * pixelsPerCm };
}

export function toOffset({ center, pixelsPerCm }: GreenViewport, { x, y }: Point): Offset {
    return { xCm: Math.round((x - center.x) / pixelsPerCm), yCm: Math.round((center.y - y) / pixelsPerCm) };
}

export function containsPoint({ width, height }: Size, { x, y }: Point): boolean {
    return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Returns the smallest whole-metre radius, from 2 m, that contains all `offsets`. */
export function calculateFittingRadiusCm(offsets: readonly Offset[]): number {
    return Math.ceil(Math.max(DEFAULT_VIEW_RADIUS_CM, ...offsets.map(calculateDistanceCm)) / 100) * 100;
}

/** Returns the radii of the dashed rings between the tap-in zone and the green's edge. */
export function listGuideRadiiCm({ radiusCm, pixelsPerCm }: GreenViewport): number[] {
    const stepCm = radiusCm <= 800 ? 200 : 500;
    return [stepCm, 2 * stepCm, 3 * stepCm].filter(
        (guideRadiusCm) => (radiusCm - guideRadiusCm) * pixelsPerCm >= MIN_GUIDE_MARGIN_PX
    );
}

/** Returns an SVG path of vertical mowing stripes that fill a circle of `radiusPx` around (0, 0). */
export function buildStripesPath(radiusPx: number): string {
    const stripeCount = 6;
    const stripeWidth = radiusPx / stripeCount;
    const getHalfChord = (x: number): number => Math.sqrt(Math.max(0, radiusPx ** 2 - x ** 2));
    const arc = `A${radiusPx} ${radiusPx} 0 0 1`;
    return Array.from({ length: stripeCount }, (_, index) => {
        const left = -radiusPx + (2 * index + 0.5) * stripeWidth;
        const right = left + stripeWidth;
        return `M${left} ${-getHalfChord(left)} ${arc} ${right} ${-getHalfChord(right)} V${getHalfChord(right)} ${arc} ${left} ${getHalfChord(left)} Z`;
    }).join(' ');
}
