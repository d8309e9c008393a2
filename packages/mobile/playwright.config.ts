import { execSync } from 'node:child_process';
import path from 'node:path';
import { defineConfig, type PlaywrightTestConfig, type Project } from '@playwright/test';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/addresses';

function createScreenshotProject(name: string, use: Project['use']): Project {
    return { name: `screenshots-${name}`, testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2, ...use } };
}

export function listWebServers(expoOptions = ''): PlaywrightTestConfig['webServer'] {
    return [
        {
            command: `.venv/bin/python -m dev --host 127.0.0.1 --port ${API_PORT} --temporary-database`,
            cwd: path.join(__dirname, '../api'),
            url: `${API_URL}/health`,
            reuseExistingServer: !process.env.CI,
            gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        },
        {
            command: `npx expo start dev --localhost --port ${PREVIEW_PORT} ${expoOptions}`,
            cwd: __dirname,
            env: { EXPO_PUBLIC_API_URL: API_URL },
            url: `${PREVIEW_URL}/status`,
            reuseExistingServer: !process.env.CI,
            timeout: 120_000,
        },
    ];
}

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    // The first page load waits for the bundler.
    timeout: 300_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: PREVIEW_URL,
        actionTimeout: 30_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
        },
    },
    projects: [
        { name: 'e2e', testMatch: '*.spec.ts' },
        createScreenshotProject('light', { colorScheme: 'light' }),
        createScreenshotProject('dark', { colorScheme: 'dark' }),
        createScreenshotProject('german-small', { locale: 'de-DE', viewport: { width: 320, height: 568 } }),
        createScreenshotProject('polish-large', { locale: 'pl-PL', viewport: { width: 430, height: 932 } }),
    ],
    webServer: listWebServers(),
});
