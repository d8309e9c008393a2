import type { BestRuns } from './baselines';
import { listLadders, type Ladder } from './ladders';
import type { Shot } from './types';

export interface LeapFrogScore {
    /** Undefined while the next shot must be a mark. */
    currentLadder: Ladder | undefined;
    endedLadders: Ladder[];
    todayBest: number;
    allTimeBest: number;
    /** The longest run with this club apart from `currentLadder`; 0 when there is none. */
    runToBeat: number;
}

/** `isLastLadderCleared` is true after "New ladder". */
export function calculateLeapFrogScore(shots: readonly Shot[], savedBests: BestRuns, isLastLadderCleared: boolean): LeapFrogScore {
    const ladders = listLadders(shots);
    const currentLadder = isLastLadderCleared ? undefined : ladders.at(-1);
    const runLengths = ladders.map((ladder) => ladder.runLength);
    const earlierRunLengths = currentLadder ? runLengths.slice(0, -1) : runLengths;
    return {
        currentLadder,
        endedLadders: ladders.filter((ladder) => ladder.isEnded),
        todayBest: Math.max(savedBests.onDate ?? 0, ...runLengths),
        allTimeBest: Math.max(savedBests.allTime ?? 0, ...runLengths),
        runToBeat: Math.max(savedBests.allTime ?? 0, ...earlierRunLengths),
    };
}

/** A first run has nothing to beat, so it is not a new best. */
export function isNewBestRun(runLength: number, runToBeat: number | null): boolean {
    return runToBeat !== null && runToBeat > 0 && runLength > runToBeat;
}
