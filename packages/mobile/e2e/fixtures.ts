import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../src/i18n/createI18n';
import { AppPage } from './AppPage';

/** Chromium logs every refused request, and react-native-web objects to props that Paper uses for the phone. */
const EXPECTED_MESSAGES = /Failed to load resource|props\.pointerEvents is deprecated|"shadow\*" style props|`useNativeDriver`/;

export const test = baseTest.extend<{ t: TFunction; app: AppPage; consoleErrors: string[] }>({
    t: ({ locale }, provide) => provide(createI18n(locale ?? 'en').t),
    app: ({ page, t }, provide) => provide(new AppPage(page, t)),
    consoleErrors: [
        async ({ page }, provide) => {
            const messages: string[] = [];
            page.on('pageerror', (error) => messages.push(error.message));
            page.on('console', (message) => ['warning', 'error'].includes(message.type()) && messages.push(message.text()));
            await provide(messages);
            expect(messages.filter((message) => !EXPECTED_MESSAGES.test(message))).toEqual([]);
        },
        { auto: true },
    ],
});
