import { addDays, lightFormat, parseISO, startOfWeek, type Day } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { memoizeByIdentity } from './collections';
import type { LocalDate, SessionStart } from './types';

/** Both ends are inclusive. */
export interface DateRange {
    startDate: LocalDate;
    endDate: LocalDate;
}

/** Returns the calendar day of `date` in the phone's time zone. */
export function toLocalDate(date: Date): LocalDate {
    return lightFormat(date, 'yyyy-MM-dd');
}

/** Pairs `date` with the UTC offset that the phone's time zone has at that instant. */
export function toSessionStart(date: Date): SessionStart {
    // Subtracting from 0 avoids the -0 that negation gives in UTC.
    return { started_at: date.toISOString(), utc_offset_minutes: 0 - date.getTimezoneOffset() };
}

/** Returns `yyyy-MM-ddTHH:mm:ss` as a clock at the session's location showed it. */
export function getWallClockTimestamp({ started_at, utc_offset_minutes }: SessionStart): string {
    return new Date(Date.parse(started_at) + utc_offset_minutes * millisecondsInMinute).toISOString().slice(0, 19);
}

export const getSessionDate = memoizeByIdentity((session: SessionStart): LocalDate => getWallClockTimestamp(session).slice(0, 10));

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
    return toLocalDate(addDays(parseISO(date), dayCount));
}

export function getWeekRange(date: LocalDate, weekStartsOn: Day): DateRange {
    const startDate = toLocalDate(startOfWeek(parseISO(date), { weekStartsOn }));
    return { startDate, endDate: shiftDate(startDate, 6) };
}

/** Returns the `dayCount` days that end with `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
    return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}
