import { endOfMonth, parseISO, startOfMonth, subMonths, type Day } from 'date-fns';
import { getTrailingRange, getWeekRange, shiftDate, toLocalDate, type DateRange } from './calendar';
import type { LocalDate } from './types';

export const PERIOD_UNITS = ['days', 'weeks', 'months'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const PERIOD_COUNTS: Record<PeriodUnit, number> = { days: 14, weeks: 12, months: 12 };

export interface PeriodOptions {
    unit: PeriodUnit;
    today: LocalDate;
    weekStartsOn: Day;
}

function getPeriod({ unit, today, weekStartsOn }: PeriodOptions, periodsAgo: number): DateRange {
    switch (unit) {
        case 'days':
            return getTrailingRange(shiftDate(today, -periodsAgo), 1);
        case 'weeks':
            return getWeekRange(shiftDate(today, -7 * periodsAgo), weekStartsOn);
        case 'months': {
            const month = subMonths(parseISO(today), periodsAgo);
            return { startDate: toLocalDate(startOfMonth(month)), endDate: toLocalDate(endOfMonth(month)) };
        }
    }
}

/** Returns the last 14 days, 12 weeks or 12 months, oldest first. The last period contains `today`. */
export function listPeriods(options: PeriodOptions): DateRange[] {
    const periodCount = PERIOD_COUNTS[options.unit];
    return Array.from({ length: periodCount }, (_, index) => getPeriod(options, periodCount - 1 - index));
}

/** Returns the range that the periods of `listPeriods` cover together. */
export function getPeriodsRange(options: PeriodOptions): DateRange {
    return { startDate: getPeriod(options, PERIOD_COUNTS[options.unit] - 1).startDate, endDate: getPeriod(options, 0).endDate };
}
