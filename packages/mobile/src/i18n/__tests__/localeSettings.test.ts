import { getWeekRange } from '../../domain/calendar';
import { resolveLocaleSettings, type LocaleInputs, type LocaleSettings } from '../localeSettings';

type DeviceLocale = LocaleInputs['deviceLocales'][number];

function buildLocale(languageTag: string, overrides: Partial<DeviceLocale> = {}): DeviceLocale {
    return { languageTag, languageCode: languageTag.slice(0, 2), measurementSystem: 'metric', decimalSeparator: '.', ...overrides };
}

function resolveSettings(overrides: Partial<LocaleInputs>): LocaleSettings {
    return resolveLocaleSettings({
        deviceLocales: [buildLocale('en-GB')],
        deviceCalendar: { firstWeekday: null, uses24hourClock: null },
        selectedLanguage: null,
        selectedUnitSystem: null,
        ...overrides,
    });
}

describe('language', () => {
    it("uses the first supported language in the phone's list", () => {
        const settings = resolveSettings({ deviceLocales: [buildLocale('it-IT'), buildLocale('de-AT'), buildLocale('en-US')] });

        expect(settings).toMatchObject({ language: 'de', languageTag: 'de-AT' });
    });

    it('falls back to en-GB when the phone has no supported language', () => {
        const settings = resolveSettings({ deviceLocales: [buildLocale('ja-JP')] });

        expect(settings).toMatchObject({ language: 'en', languageTag: 'en-GB' });
    });

    it("prefers the selected language to the phone's", () => {
        const settings = resolveSettings({ deviceLocales: [buildLocale('de-DE')], selectedLanguage: 'pl' });

        expect(settings).toMatchObject({ language: 'pl', languageTag: 'pl-PL' });
    });

    it("uses the phone's region for the selected language", () => {
        const settings = resolveSettings({ deviceLocales: [buildLocale('en-CA'), buildLocale('fr-CA')], selectedLanguage: 'fr' });

        expect(settings.languageTag).toBe('fr-CA');
    });
});

describe('week start', () => {
    it.each([
        { dayName: 'Sunday', firstWeekday: 1, expectedDayIndex: 0 },
        { dayName: 'Monday', firstWeekday: 2, expectedDayIndex: 1 },
        { dayName: 'Saturday', firstWeekday: 7, expectedDayIndex: 6 },
    ])('follows a phone calendar that starts on $dayName', ({ firstWeekday, expectedDayIndex }) => {
        const settings = resolveSettings({ deviceCalendar: { firstWeekday, uses24hourClock: null } });

        expect(settings.weekStartsOn).toBe(expectedDayIndex);
    });

    it.each([
        ['en-GB', '2027-01-04'],
        ['en-US', '2027-01-10'],
        ['pl-PL', '2027-01-04'],
    ])('without firstWeekday, %s has Sunday 2027-01-10 in the week of %s', (languageTag, expectedStartDate) => {
        const { weekStartsOn } = resolveSettings({ deviceLocales: [buildLocale(languageTag)] });

        expect(getWeekRange('2027-01-10', weekStartsOn).startDate).toBe(expectedStartDate);
    });

    it('follows the selected language without firstWeekday', () => {
        const settings = resolveSettings({ deviceLocales: [buildLocale('en-US')], selectedLanguage: 'de' });

        expect(settings.weekStartsOn).toBe(1);
    });
});

describe('unit system', () => {
    it.each([
        ['metric', 'metric'],
        ['us', 'imperial'],
        ['uk', 'imperial'],
        [null, 'metric'],
    ] as const)('maps measurementSystem %s to %s', (measurementSystem, expectedUnitSystem) => {
        const settings = resolveSettings({ deviceLocales: [buildLocale('en-GB', { measurementSystem })] });

        expect(settings.unitSystem).toBe(expectedUnitSystem);
    });

    it("prefers the selected unit system to the phone's", () => {
        const settings = resolveSettings({
            deviceLocales: [buildLocale('en-US', { measurementSystem: 'us' })],
            selectedUnitSystem: 'metric',
        });

        expect(settings.unitSystem).toBe('metric');
    });
});

describe('CSV delimiter', () => {
    it.each([
        [',', ';'],
        ['.', ','],
        [null, ','],
    ])('maps decimalSeparator %p to %p', (decimalSeparator, expectedDelimiter) => {
        const settings = resolveSettings({ deviceLocales: [buildLocale('en-GB', { decimalSeparator })] });

        expect(settings.csvDelimiter).toBe(expectedDelimiter);
    });

    it('does not depend on the selected language', () => {
        const settings = resolveSettings({
            deviceLocales: [buildLocale('de-DE', { decimalSeparator: ',' }), buildLocale('en-GB')],
            selectedLanguage: 'en',
        });

        expect(settings.csvDelimiter).toBe(';');
    });
});

describe('clock format', () => {
    it("follows the phone's setting", () => {
        const settings = resolveSettings({ deviceCalendar: { firstWeekday: null, uses24hourClock: false } });

        expect(settings.uses24HourClock).toBe(false);
    });
});
