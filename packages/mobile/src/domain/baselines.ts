import { getSessionDate } from './calendar';
import { sumValues } from './collections';
import type { History } from './history';
import { calculateBestRun } from './ladders';
import { summarizeTargetShots } from './shotSummary';
import type { LocalDate, Session, Zone } from './types';

export type ZoneShares = Record<Zone, number>;

export interface EarlierAverage {
    sessionCount: number;
    zoneShares: ZoneShares;
    tapInRate: number;
}

/** Returns the mean share of each zone. Every target session in `sessions` has the same weight. */
export function calculateZoneShares(sessions: readonly Session[]): ZoneShares {
    const summaries = sessions.map((session) => summarizeTargetShots(session.shots));
    const calculateShare = (zone: Zone): number =>
        sumValues(summaries, ({ zoneCounts, shotCount }) => zoneCounts[zone] / shotCount) / summaries.length;
    return { holed: calculateShare('holed'), ft1: calculateShare('ft1'), ft3: calculateShare('ft3'), out: calculateShare('out') };
}

/** Averages the target sessions with the same club and an earlier `started_at`. Null when there are none. */
export function calculateEarlierAverage(history: History, { club_id, started_at }: Session): EarlierAverage | null {
    const earlierSessions = history.filter(
        (session) => session.mode === 'target' && session.club_id === club_id && session.started_at < started_at
    );
    if (earlierSessions.length === 0) return null;
    const zoneShares = calculateZoneShares(earlierSessions);
    return { sessionCount: earlierSessions.length, zoneShares, tapInRate: 1 - zoneShares.out };
}

/** Each value is null when no Leap Frog session qualifies. */
export interface BestRuns {
    beforeDate: number | null;
    onDate: number | null;
    allTime: number | null;
}

function findBestRun(sessions: readonly Session[]): number | null {
    return sessions.length === 0 ? null : Math.max(...sessions.map((session) => calculateBestRun(session.shots)));
}

export function calculateBestRuns(history: History, clubId: string, date: LocalDate): BestRuns {
    const sessions = history.filter((session) => session.mode === 'leapfrog' && session.club_id === clubId);
    return {
        beforeDate: findBestRun(sessions.filter((session) => getSessionDate(session) < date)),
        onDate: findBestRun(sessions.filter((session) => getSessionDate(session) === date)),
        allTime: findBestRun(sessions),
    };
}
