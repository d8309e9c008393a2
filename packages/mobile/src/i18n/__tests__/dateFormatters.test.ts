import { createI18n } from '../createI18n';
import { createDateFormatters, formatDuration, type DateFormatters } from '../dateFormatters';

const TODAY = '2027-01-09';

function buildFormatters(languageTag: string, uses24HourClock: boolean | null = null): DateFormatters {
    return createDateFormatters({ languageTag, uses24HourClock }, TODAY, createI18n(languageTag).t);
}

describe('formatDay', () => {
    it('omits the current year', () => {
        expect(buildFormatters('en-US').formatDay('2027-01-05')).toBe('Tue, Jan 5');
    });

    it('includes any other year', () => {
        expect(buildFormatters('en-US').formatDay('2026-12-31')).toBe('Dec 31, 2026');
    });
});

describe('formatRelativeDay', () => {
    it.each([
        ['2027-01-09', 'Today'],
        ['2027-01-08', 'Yesterday'],
        ['2027-01-07', 'Thu, Jan 7'],
    ])('formats %s as %s', (date, expectedText) => {
        expect(buildFormatters('en-US').formatRelativeDay(date)).toBe(expectedText);
    });

    it('translates the relative day', () => {
        expect(buildFormatters('pl-PL').formatRelativeDay('2027-01-08')).toBe('Wczoraj');
    });
});

describe('calendar labels', () => {
    it.each([
        ['formatDayWithoutYear', 'Thu, Dec 31'],
        ['formatDayOfMonth', 'Dec 31'],
        ['formatWeekdayInitial', 'T'],
        ['formatShortMonth', 'Dec'],
        ['formatMonthAndYear', 'December 2026'],
    ] as const)('%s formats 2026-12-31 as %s', (formatterName, expectedText) => {
        expect(buildFormatters('en-US')[formatterName]('2026-12-31')).toBe(expectedText);
    });

    it.each([
        ['pl-PL', 'Luty 2027'],
        ['cs-CZ', 'Únor 2027'],
        ['es-ES', 'Febrero de 2027'],
    ])('formatMonthAndYear capitalizes the month in %s', (languageTag, expectedText) => {
        expect(buildFormatters(languageTag).formatMonthAndYear('2027-02-01')).toBe(expectedText);
    });
});

describe('formatTime', () => {
    const losAngelesStart = { started_at: '2027-01-09T03:20:00.000Z', utc_offset_minutes: -480 };

    it("uses the session's UTC offset instead of the phone's time zone", () => {
        expect(buildFormatters('en-GB').formatTime(losAngelesStart)).toBe('19:20');
    });

    it('applies a 24-hour setting in a 12-hour locale', () => {
        expect(buildFormatters('en-US', true).formatTime(losAngelesStart)).toBe('19:20');
    });

    it('applies a 12-hour setting in a 24-hour locale', () => {
        // The space before the day period is U+0020 or U+202F, depending on the ICU version.
        expect(buildFormatters('en-GB', false).formatTime(losAngelesStart)).toMatch(/^7:20\spm$/);
    });
});

describe('formatDayAndTime', () => {
    it("takes the day from the session's UTC offset", () => {
        const start = { started_at: '2027-01-09T03:20:00.000Z', utc_offset_minutes: -480 };

        expect(buildFormatters('en-GB').formatDayAndTime(start)).toBe('Yesterday, 19:20');
    });
});

describe('formatDuration', () => {
    it.each([
        [0, '0:00'],
        [65, '1:05'],
        [3599, '59:59'],
        [3600, '1:00:00'],
        [3725, '1:02:05'],
    ])('formats %i seconds as %s', (durationSeconds, expectedText) => {
        expect(formatDuration(durationSeconds)).toBe(expectedText);
    });
});
