import type { TFunction } from 'i18next';
import { getSessionDate, getWallClockTimestamp, shiftDate } from '../domain/calendar';
import type { LocalDate, SessionStart } from '../domain/types';
import type { LocaleSettings } from './localeSettings';

export interface DateFormatters {
    /** "Sat 9 Jan", with the year if it is not the current one. */
    formatDay(date: LocalDate): string;
    /** "Today", "Yesterday", or the result of `formatDay`. */
    formatRelativeDay(date: LocalDate): string;
    formatDayWithoutYear(date: LocalDate): string;
    formatDayOfMonth(date: LocalDate): string;
    formatWeekdayInitial(date: LocalDate): string;
    formatShortMonth(date: LocalDate): string;
    formatMonthAndYear(date: LocalDate): string;
    formatTime(start: SessionStart): string;
    formatDayAndTime(start: SessionStart): string;
}

export function createDateFormatters(
    { languageTag, uses24HourClock }: Pick<LocaleSettings, 'languageTag' | 'uses24HourClock'>,
    today: LocalDate,
    t: TFunction
): DateFormatters {
    /** Wall-clock values are parsed and formatted as UTC, so that the phone's time zone cannot shift them. */
    function createFormatter(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
        const format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
        return (isoText) => format.format(new Date(isoText));
    }

    const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
    const formatClockTime = createFormatter({ hour: 'numeric', minute: '2-digit', ...hourOptions });
    const formatDayWithoutYear = createFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
    const formatDayWithYear = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
    const formatMonthInSentence = createFormatter({ month: 'long', year: 'numeric' });
    const yesterday = shiftDate(today, -1);

    function formatDay(date: LocalDate): string {
        return date.slice(0, 4) === today.slice(0, 4) ? formatDayWithoutYear(date) : formatDayWithYear(date);
    }

    function formatRelativeDay(date: LocalDate): string {
        if (date === today) return t('dates.today');
        return date === yesterday ? t('dates.yesterday') : formatDay(date);
    }

    function formatTime(start: SessionStart): string {
        return formatClockTime(`${getWallClockTimestamp(start)}Z`);
    }

    return {
        formatDay,
        formatRelativeDay,
        formatDayWithoutYear,
        formatTime,
        formatDayOfMonth: createFormatter({ day: 'numeric', month: 'short' }),
        formatWeekdayInitial: createFormatter({ weekday: 'narrow' }),
        formatShortMonth: createFormatter({ month: 'short' }),
        formatMonthAndYear: (date) => formatMonthInSentence(date).replace(/^./, (initial) => initial.toUpperCase()),
        formatDayAndTime: (start) =>
            t('dates.dayAndTime', { day: formatRelativeDay(getSessionDate(start)), time: formatTime(start) }),
    };
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSeconds: number): string {
    const hours = Math.floor(durationSeconds / 3600);
    const minutes = String(Math.floor(durationSeconds / 60) % 60);
    const seconds = String(durationSeconds % 60).padStart(2, '0');
    return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes.padStart(2, '0')}:${seconds}`;
}
