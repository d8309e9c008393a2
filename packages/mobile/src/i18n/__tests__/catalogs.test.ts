import { normalizeClubName, validateNewClub } from '../../domain/clubs';
import type { Language } from '../../domain/types';
import { catalogs } from '../createI18n';
import { LANGUAGES } from '../localeSettings';

interface MessageTree {
    [name: string]: string | MessageTree;
}

interface Message {
    key: string;
    text: string;
}

const PLURAL_CATEGORIES: Record<Language, string[]> = {
    en: ['one', 'other'],
    pl: ['one', 'few', 'many', 'other'],
    de: ['one', 'other'],
    fr: ['one', 'many', 'other'],
    es: ['one', 'many', 'other'],
    cs: ['one', 'few', 'many', 'other'],
};
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listMessages(tree: MessageTree, keyPrefix = ''): Message[] {
    return Object.entries(tree).flatMap(([name, value]) =>
        typeof value === 'string' ? [{ key: keyPrefix + name, text: value }] : listMessages(value, `${keyPrefix}${name}.`)
    );
}

function listKeys(language: Language): string[] {
    return listMessages(catalogs[language]).map(({ key }) => key);
}

/** Returns the English keys, with each plural key expanded to the plural categories of `language`. */
function listRequiredKeys(language: Language): string[] {
    const keys = listKeys('en').flatMap((key) =>
        PLURAL_SUFFIX.test(key) ? PLURAL_CATEGORIES[language].map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : [key]
    );
    return [...new Set(keys)];
}

function serializePlaceholders(text: string): string {
    return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

const englishTextsByKey = new Map(listMessages(catalogs.en).map(({ key, text }) => [key, text]));

function hasEnglishPlaceholders({ key, text }: Message): boolean {
    const englishText = englishTextsByKey.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    return serializePlaceholders(text) === serializePlaceholders(englishText);
}

describe.each(LANGUAGES)('the %s catalog', (language) => {
    const messages = listMessages(catalogs[language]);
    const keys = listKeys(language);
    const requiredKeys = listRequiredKeys(language);
    const clubSuggestions = Object.values(catalogs[language].clubs.suggestions);
    const { wipe, deleteAccount } = catalogs[language].data;
    const confirmWords = [wipe.word, deleteAccount.word];

    it('has no missing key or plural form', () => {
        expect(requiredKeys.filter((key) => !keys.includes(key))).toEqual([]);
    });

    it('has no extra key', () => {
        expect(keys.filter((key) => !requiredKeys.includes(key))).toEqual([]);
    });

    it('keeps the placeholders of the English messages', () => {
        expect(messages.filter((message) => !hasEnglishPlaceholders(message))).toEqual([]);
    });

    it('has no empty message', () => {
        expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
    });

    it('does not use U+202F, which the Barlow font lacks', () => {
        expect(messages.filter(({ text }) => text.includes('\u202f'))).toEqual([]);
    });

    it('suggests only valid club names', () => {
        expect(clubSuggestions.filter((name) => validateNewClub([], name) !== null)).toEqual([]);
    });

    it('suggests club names that normalization does not change', () => {
        expect(clubSuggestions.filter((name) => normalizeClubName(name) !== name)).toEqual([]);
    });

    it('writes the confirm words in upper case', () => {
        expect(confirmWords.filter((word) => word !== word.toUpperCase())).toEqual([]);
    });

    it('has two different confirm words', () => {
        expect(new Set(confirmWords).size).toBe(2);
    });
});

describe('French punctuation', () => {
    it('has a no-break space before each colon, semicolon, question mark and exclamation mark', () => {
        expect(listMessages(catalogs.fr).filter(({ text }) => /[^\u00a0][:;?!]/.test(text))).toEqual([]);
    });
});
