import type { Day } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { getSessionDate, getWeekRange } from './calendar';
import type { History } from './history';
import type { LocalDate } from './types';

interface StreakRule {
    /** The last day of the current period. */
    endDate: LocalDate;
    daysPerPeriod: number;
    requiredSessionCount: number;
}

/** Counts sessions by period: index 0 is the current period, 1 the one before. Reading stops at a gap that ends any streak. */
function countSessionsByPeriod(history: History, { endDate, daysPerPeriod }: StreakRule): number[] {
    const sessionCounts: number[] = [];
    for (const session of history) {
        const daysAgo = (Date.parse(endDate) - Date.parse(getSessionDate(session))) / millisecondsInDay;
        const periodIndex = Math.floor(daysAgo / daysPerPeriod);
        // UTC offsets differ by up to 28 hours, so a later item can still fill one of the two preceding periods.
        if (periodIndex > sessionCounts.length + 3) break;
        if (periodIndex >= 0) sessionCounts[periodIndex] = (sessionCounts[periodIndex] ?? 0) + 1;
    }
    return sessionCounts;
}

/** Counts consecutive periods with enough sessions. The current period can extend the streak but cannot break it. */
function calculateStreak(history: History, rule: StreakRule): number {
    const sessionCounts = countSessionsByPeriod(history, rule);
    const isComplete = (periodIndex: number): boolean => (sessionCounts[periodIndex] ?? 0) >= rule.requiredSessionCount;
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
