import { groupItems, memoizeByIdentity } from './collections';
import type { LeapResult, Shot } from './types';

export interface Ladder {
    ladderNumber: number;
    /** The number of `farther` shots after the mark. */
    runLength: number;
    isEnded: boolean;
}

export function listLadders(shots: readonly Shot[]): Ladder[] {
    const leapFrogShots = shots.filter((shot) => shot.ladder_no !== null);
    return [...groupItems(leapFrogShots, (shot) => shot.ladder_no).values()].map((ladderShots, index) => ({
        ladderNumber: index + 1,
        runLength: ladderShots.filter((shot) => shot.leap_result === 'farther').length,
        isEnded: ladderShots.at(-1)?.leap_result === 'not_farther',
    }));
}

/** A mark opens a ladder; the other results need an open one. */
export function isLeapResultAllowed(shots: readonly Shot[], result: LeapResult): boolean {
    const lastResult = shots.at(-1)?.leap_result;
    const isLadderOpen = lastResult === 'mark' || lastResult === 'farther';
    return result === 'mark' ? !isLadderOpen : isLadderOpen;
}

/** Returns the `ladder_no` of a shot with `result` that follows `shots`. */
export function getNextLadderNumber(shots: readonly Shot[], result: LeapResult): number {
    const ladderNumber = shots.at(-1)?.ladder_no ?? 0;
    return result === 'mark' ? ladderNumber + 1 : ladderNumber;
}

/** Includes the run of a ladder that has not ended. */
export const calculateBestRun = memoizeByIdentity((shots: readonly Shot[]): number =>
    Math.max(0, ...listLadders(shots).map((ladder) => ladder.runLength))
);
