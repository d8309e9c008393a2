// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/types';
import cs from './locales/cs.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import pl from './locales/pl.json';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const catalogs: Record<Language, typeof en> = { en, pl, de, fr, es, cs };

/** `languageTag` can name a region, such as `en-US`: the language selects the catalog and the region the number format. */
export function createI18n(languageTag: string): i18n {
    const instance = createInstance();
    void instance.init({
        lng: languageTag,
        fallbackLng: 'en',
        resources: Object.fromEntries(Object.entries(catalogs).map(([language, translation]) => [language, { translation }])),
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    return instance;
}
