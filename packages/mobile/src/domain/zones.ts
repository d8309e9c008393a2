import type { Offset, Zone } from './types';

export const ZONES: readonly Zone[] = ['holed', 'ft1', 'ft3', 'out'];
export const FT1_RADIUS_CM = 30.5;
export const FT3_RADIUS_CM = 91.4;

export function calculateDistanceCm({ xCm, yCm }: Offset): number {
    return Math.hypot(xCm, yCm);
}

/** Never returns `holed`: an offset of (0, 0) is `ft1`. */
export function classifyOffset(offset: Offset): Zone {
    const distanceCm = calculateDistanceCm(offset);
    if (distanceCm <= FT1_RADIUS_CM) return 'ft1';
    if (distanceCm <= FT3_RADIUS_CM) return 'ft3';
    return 'out';
}

export function isTapInOffset(offset: Offset): boolean {
    return classifyOffset(offset) !== 'out';
}
