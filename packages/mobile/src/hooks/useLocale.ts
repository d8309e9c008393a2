import { createContext, useContext } from 'react';
import type { DateFormatters } from '../i18n/dateFormatters';
import type { LocaleSettings } from '../i18n/localeSettings';
import type { NumberFormatters } from '../i18n/numberFormatters';

type AppLocale = LocaleSettings & NumberFormatters & DateFormatters;

export const LocaleContext = createContext<AppLocale | null>(null);

export function useLocale(): AppLocale {
    const locale = useContext(LocaleContext);
    if (!locale) throw new Error('useLocale was called outside LocaleProvider.');
    return locale;
}
