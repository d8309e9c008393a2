import type { Day } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { getSessionDate, getWeekRange } from './calendar';
import type { History } from './history';
import type { LocalDate } from './types';

/** UTC offsets differ by up to 28 hours, so an earlier session can have a local date that is up to two days later. */
const MAX_DATE_REORDERING_DAYS = 2;

interface StreakRule {
    /** The last day of the current period. */
    endDate: LocalDate;
    daysPerPeriod: number;
    requiredSessionCount: number;
}

/** Counts consecutive periods with enough sessions. The current period, index 0, can extend the streak but cannot break it. */
function calculateStreak(history: History, { endDate, daysPerPeriod, requiredSessionCount }: StreakRule): number {
    const sessionCounts = new Map<number, number>();
    const isComplete = (periodIndex: number): boolean => (sessionCounts.get(periodIndex) ?? 0) >= requiredSessionCount;
    for (const session of history) {
        const daysAgo = (Date.parse(endDate) - Date.parse(getSessionDate(session))) / millisecondsInDay;
        const periodIndex = Math.floor(daysAgo / daysPerPeriod);
        const fullyCountedIndex = periodIndex - MAX_DATE_REORDERING_DAYS - 1;
        if (fullyCountedIndex > 0 && !isComplete(fullyCountedIndex)) break;
        sessionCounts.set(periodIndex, (sessionCounts.get(periodIndex) ?? 0) + 1);
    }
    let earlierPeriodCount = 0;
    while (isComplete(earlierPeriodCount + 1)) earlierPeriodCount += 1;
    return earlierPeriodCount + (isComplete(0) ? 1 : 0);
}

export function calculateDayStreak(history: History, today: LocalDate): number {
    return calculateStreak(history, { endDate: today, daysPerPeriod: 1, requiredSessionCount: 1 });
}

export function calculateGoalStreak(history: History, today: LocalDate, weekStartsOn: Day, weeklyGoal: number): number {
    const { endDate } = getWeekRange(today, weekStartsOn);
    return calculateStreak(history, { endDate, daysPerPeriod: 7, requiredSessionCount: weeklyGoal });
}
