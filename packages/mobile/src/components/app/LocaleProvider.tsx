import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LocaleContext } from '../../hooks/useLocale';
import { createI18n } from '../../i18n/createI18n';
import { createDateFormatters } from '../../i18n/dateFormatters';
import { resolveLocaleSettings } from '../../i18n/localeSettings';
import { createNumberFormatters } from '../../i18n/numberFormatters';
import { selectToday } from '../../state/app/appSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/preferences/preferencesSlice';
import { selectLanguage } from '../../state/profile/profileSelectors';

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
    const deviceLocales = useLocales();
    const [deviceCalendar] = useCalendars();
    const selectedLanguage = useAppSelector(selectLanguage);
    const selectedUnitSystem = useAppSelector(selectPreferences).unitSystem;
    const today = useAppSelector(selectToday);

    const settings = useMemo(
        () => resolveLocaleSettings({ deviceLocales, deviceCalendar, selectedLanguage, selectedUnitSystem }),
        [deviceLocales, deviceCalendar, selectedLanguage, selectedUnitSystem]
    );
    const i18n = useMemo(() => createI18n(settings.languageTag), [settings.languageTag]);
    const locale = useMemo(
        () => ({ ...settings, ...createNumberFormatters(settings, i18n.t), ...createDateFormatters(settings, today, i18n.t) }),
        [settings, today, i18n]
    );
    return (
        <I18nextProvider i18n={i18n}>
            <LocaleContext value={locale}>{children}</LocaleContext>
        </I18nextProvider>
    );
}
