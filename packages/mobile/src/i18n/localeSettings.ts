import type { Day } from 'date-fns';
import type { Calendar, Locale } from 'expo-localization';
import type { Language, UnitSystem } from '../domain/types';

export const LANGUAGES: readonly Language[] = ['en', 'pl', 'de', 'fr', 'es', 'cs'];

/** Each name is in its own language, so that it can be found under any current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    pl: 'Polski',
    de: 'Deutsch',
    fr: 'Français',
    es: 'Español',
    cs: 'Čeština',
};

const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = {
    en: 'en-GB',
    pl: 'pl-PL',
    de: 'de-DE',
    fr: 'fr-FR',
    es: 'es-ES',
    cs: 'cs-CZ',
};
const SUNDAY = 0;
const MONDAY = 1;

export interface LocaleSettings {
    language: Language;
    languageTag: string;
    weekStartsOn: Day;
    unitSystem: UnitSystem;
    uses24HourClock: boolean | null;
    csvDelimiter: ',' | ';';
}

type DeviceLocale = Pick<Locale, 'languageCode' | 'languageTag' | 'measurementSystem' | 'decimalSeparator'>;

export interface LocaleInputs {
    /** In the order of the user's preference. */
    deviceLocales: readonly [DeviceLocale, ...DeviceLocale[]];
    deviceCalendar: Pick<Calendar, 'firstWeekday' | 'uses24hourClock'>;
    selectedLanguage: Language | null;
    selectedUnitSystem: UnitSystem | null;
}

function isLanguage(languageCode: string | null): languageCode is Language {
    return LANGUAGES.some((language) => language === languageCode);
}

/** expo-localization numbers the days from 1 (Sunday), and date-fns from 0. */
function getWeekStart(firstWeekday: Calendar['firstWeekday'], languageTag: string): Day {
    if (firstWeekday) return (firstWeekday - 1) as Day;
    return languageTag === 'en-US' ? SUNDAY : MONDAY;
}

export function resolveLocaleSettings({
    deviceLocales,
    deviceCalendar,
    selectedLanguage,
    selectedUnitSystem,
}: LocaleInputs): LocaleSettings {
    const language = selectedLanguage ?? deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
    const deviceLanguageTag = deviceLocales.find((locale) => locale.languageCode === language)?.languageTag;
    // Android appends its regional preferences as an extension, as in en-US-u-fw-mon.
    const languageTag = deviceLanguageTag?.split('-u-')[0] ?? DEFAULT_LANGUAGE_TAGS[language];
    const { measurementSystem, decimalSeparator } = deviceLocales[0];
    return {
        language,
        languageTag,
        weekStartsOn: getWeekStart(deviceCalendar.firstWeekday, languageTag),
        unitSystem: selectedUnitSystem ?? (measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric'),
        uses24HourClock: deviceCalendar.uses24hourClock,
        csvDelimiter: decimalSeparator === ',' ? ';' : ',',
    };
}
