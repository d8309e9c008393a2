import { sumValues } from './collections';
import type { History } from './history';
import type { Offset, Shot } from './types';
import { calculateDistanceCm } from './zones';

const MIN_MISS_COUNT_FOR_BIAS = 5;
const MIN_SHARE_FOR_BIAS = 0.6;

type LateralSide = 'left' | 'right';
type DepthSide = 'short' | 'long';
type Direction = LateralSide | DepthSide | `${DepthSide}_${LateralSide}`;
export type MissSideCounts = Record<LateralSide | DepthSide, number>;

/** Null for a holed shot and for a Leap Frog shot. */
export function getShotOffset({ x_cm, y_cm }: Shot): Offset | null {
    return x_cm === null || y_cm === null ? null : { xCm: x_cm, yCm: y_cm };
}

export function listMissOffsets(shots: readonly Shot[]): Offset[] {
    return shots.map(getShotOffset).filter((offset) => offset !== null);
}

/** Returns the latest `maxShotCount` target shots of `history`, oldest first. */
export function listLatestTargetShots(history: History, maxShotCount: number): Shot[] {
    const shots: Shot[] = [];
    for (const session of history) {
        if (shots.length >= maxShotCount) break;
        if (session.mode === 'target') shots.unshift(...session.shots);
    }
    return shots.slice(-maxShotCount);
}

/** A coordinate of 0 counts on neither side of its axis. */
export function countMissSides(offsets: readonly Offset[]): MissSideCounts {
    return {
        left: offsets.filter(({ xCm }) => xCm < 0).length,
        right: offsets.filter(({ xCm }) => xCm > 0).length,
        short: offsets.filter(({ yCm }) => yCm < 0).length,
        long: offsets.filter(({ yCm }) => yCm > 0).length,
    };
}

function findDominantSide<Side extends keyof MissSideCounts>(counts: MissSideCounts, axis: Side[]): Side | undefined {
    const axisCount = sumValues(axis, (side) => counts[side]);
    return axis.find((side) => counts[side] > 0 && counts[side] / axisCount >= MIN_SHARE_FOR_BIAS);
}

/** Names each side that holds at least 60% of its axis; null when neither axis has one. */
export function findDominantDirection(offsets: readonly Offset[]): Direction | null {
    const counts = countMissSides(offsets);
    const depthSide = findDominantSide(counts, ['short', 'long']);
    const lateralSide = findDominantSide(counts, ['left', 'right']);
    if (depthSide && lateralSide) return `${depthSide}_${lateralSide}`;
    return depthSide ?? lateralSide ?? null;
}

/** Null when there are fewer than 5 offsets. */
export function findMissBias(offsets: readonly Offset[]): Direction | 'balanced' | null {
    if (offsets.length < MIN_MISS_COUNT_FOR_BIAS) return null;
    return findDominantDirection(offsets) ?? 'balanced';
}

/** Null when there are fewer than 2 offsets. */
export function calculateMeanOffset(offsets: readonly Offset[]): Offset | null {
    if (offsets.length < 2) return null;
    return {
        xCm: sumValues(offsets, ({ xCm }) => xCm) / offsets.length,
        yCm: sumValues(offsets, ({ yCm }) => yCm) / offsets.length,
    };
}

/** `targetShots` must not be empty. A holed shot counts as 0 cm. */
export function calculateMedianDistanceCm(targetShots: readonly Shot[]): number {
    const distancesCm = targetShots
        .map(getShotOffset)
        .map((offset) => (offset ? calculateDistanceCm(offset) : 0))
        .sort((first, second) => first - second);
    const middleIndex = (distancesCm.length - 1) / 2;
    const middleDistancesCm = distancesCm.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
    return sumValues(middleDistancesCm, (distanceCm) => distanceCm) / middleDistancesCm.length;
}
