import { getSessionDate, shiftDate, type DateRange } from './calendar';
import { groupItems } from './collections';
import type { LocalDate, Session, SessionSetup } from './types';

/** Saved sessions in descending `started_at` order. */
export type History = readonly Session[];

interface MonthGroup {
    firstDate: LocalDate;
    sessions: Session[];
}

/** Reads `history` only as far back as `startDate`, so the cost does not depend on older sessions. */
export function filterSessionsInRange(history: History, { startDate, endDate }: DateRange): Session[] {
    // A session's UTC date is at most one day before its local date.
    const earliestUtcDate = shiftDate(startDate, -1);
    const sessions: Session[] = [];
    for (const session of history) {
        if (session.started_at < earliestUtcDate) break;
        const sessionDate = getSessionDate(session);
        if (sessionDate >= startDate && sessionDate <= endDate) sessions.push(session);
    }
    return sessions;
}

export function filterTargetSessions(history: History): Session[] {
    return history.filter((session) => session.mode === 'target');
}

export function findLastSessionWithSetup(history: History, { mode, club_id, distance_m }: SessionSetup): Session | undefined {
    return history.find((session) => session.mode === mode && session.club_id === club_id && session.distance_m === distance_m);
}

export function groupSessionsByMonth(history: History): MonthGroup[] {
    const sessionsByMonth = groupItems(history, (session) => getSessionDate(session).slice(0, 7));
    return [...sessionsByMonth].map(([month, sessions]) => ({ firstDate: `${month}-01`, sessions }));
}
