import { getTrailingRange, shiftDate, type DateRange } from './calendar';
import { sumValues } from './collections';
import { filterSessionsInRange, type History } from './history';
import { listPeriods, type PeriodOptions } from './periods';
import { calculatePointDifference, calculateTapInRate, summarizeTargetShots, type ShotTotals } from './shotSummary';
import type { LocalDate, Session } from './types';

interface ActivityTotals {
    sessionCount: number;
    shotCount: number;
    holedCount: number;
    durationMinutes: number;
}

interface RecentResult extends ShotTotals {
    sessions: Session[];
    /** Against the 7 days before; null when either range has no target shots. */
    pointDifference: number | null;
}

/** Pools the target shots of `sessions`. */
export function sumShotTotals(sessions: readonly Session[]): ShotTotals {
    const summaries = sessions.map((session) => summarizeTargetShots(session.shots));
    return {
        shotCount: sumValues(summaries, (summary) => summary.shotCount),
        tapInCount: sumValues(summaries, (summary) => summary.tapInCount),
    };
}

export function sumShotTotalsByPeriod(history: History, options: PeriodOptions): (DateRange & ShotTotals)[] {
    return listPeriods(options).map((period) => ({ ...period, ...sumShotTotals(filterSessionsInRange(history, period)) }));
}

/** Counts the shots of both modes. */
export function countShots(sessions: readonly Session[]): number {
    return sumValues(sessions, (session) => session.shots.length);
}

export function sumActivityTotals(sessions: readonly Session[]): ActivityTotals {
    return {
        sessionCount: sessions.length,
        shotCount: countShots(sessions),
        holedCount: sumValues(sessions, (session) => summarizeTargetShots(session.shots).zoneCounts.holed),
        durationMinutes: Math.round(sumValues(sessions, (session) => session.duration_s ?? 0) / 60),
    };
}

export function summarizeLastSevenDays(history: History, today: LocalDate): RecentResult {
    const sessions = filterSessionsInRange(history, getTrailingRange(today, 7));
    const previousSessions = filterSessionsInRange(history, getTrailingRange(shiftDate(today, -7), 7));
    const totals = sumShotTotals(sessions);
    const previousRate = calculateTapInRate(sumShotTotals(previousSessions));
    return { ...totals, sessions, pointDifference: calculatePointDifference(calculateTapInRate(totals), previousRate) };
}
