import type * as I18nModule from '../createI18n';

describe('createI18n without native Intl.PluralRules and Intl.Locale, as on Hermes', () => {
    const nativeIntlDescriptors = Object.getOwnPropertyDescriptors(Intl);
    let createI18n: typeof I18nModule.createI18n;

    beforeAll(() => {
        Reflect.deleteProperty(Intl, 'PluralRules');
        Reflect.deleteProperty(Intl, 'Locale');
        // The polyfill inspects Intl at import time, so the module must load after the deletion.
        createI18n = jest.requireActual<typeof I18nModule>('../createI18n').createI18n;
    });

    afterAll(() => {
        Object.defineProperties(Intl, nativeIntlDescriptors);
    });

    it.each([
        ['pl-PL', 1, '1 sesja'],
        ['pl-PL', 2, '2 sesje'],
        ['pl-PL', 5, '5 sesji'],
        ['pl-PL', 22, '22 sesje'],
        ['cs-CZ', 1, '1 trénink'],
        ['cs-CZ', 2, '2 tréninky'],
        ['cs-CZ', 22, '22 tréninků'],
        ['fr-FR', 0, '0 séance'],
        ['fr-FR', 2, '2 séances'],
        ['es-ES', 0, '0 sesiones'],
        ['de-DE', 1, '1 Einheit'],
    ])('selects the %s plural form for count %i', (languageTag, count, expectedText) => {
        expect(createI18n(languageTag).t('common.sessionCount', { count })).toBe(expectedText);
    });

    it("formats a count with the locale's group separator", () => {
        expect(createI18n('de-DE').t('common.shotCount', { count: 1240 })).toBe('1.240\u00a0Chips');
    });

    it('does not HTML-escape an interpolated value', () => {
        expect(createI18n('en-GB').t('clubs.deleteNamed', { club: 'Chip & run' })).toBe('Delete Chip & run');
    });
});
