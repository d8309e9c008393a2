import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { buildSession, DEFAULT_CLUB } from '../tests/factories';
import { createAccount, generateLogin } from './accounts';
import { AppPage } from './AppPage';
import { test } from './fixtures';

test("a new account's first session has the same rate in a second browser", async ({ app, page, browser, t }) => {
    const login = generateLogin();
    await page.goto('/');
    await app.pressButton('Create an account');
    await app.fillLogin(login);
    for (const name of ['Create account', 'Target session', '7-iron', 'Start']) await app.pressButton(name);

    for (const distanceCm of [20, 80, 150]) await app.tapGreen(distanceCm, 0);
    for (const name of ['Holed', 'Finish', 'Back']) await app.pressButton(name);

    await expect(app.getText('75%')).toBeVisible();
    await app.waitUntilSynced();
    const secondApp = new AppPage(await browser.newPage(), t);
    await secondApp.signIn(login);
    await expect(secondApp.getText('75%')).toBeVisible();
});

test('a session recorded offline reaches a second browser after a reconnect', async ({ app, context, browser, t }) => {
    const login = await createAccount([DEFAULT_CLUB]);
    await app.signIn(login);
    await context.setOffline(true);
    await app.startSession('target');
    for (const name of ['Holed', 'Finish', 'Back']) await app.pressButton(name);
    await expect(app.getText('Offline – will sync')).toBeVisible();

    await context.setOffline(false);

    await app.waitUntilSynced();
    const secondApp = new AppPage(await browser.newPage(), t);
    await secondApp.signIn(login);
    await expect(secondApp.getText('1 of 1 chip within 3 ft')).toBeVisible();
});

test('ten fast taps record ten balls', async ({ app, page }) => {
    await app.signIn(await createAccount([DEFAULT_CLUB]));
    await app.startSession('target');
    const { x, y } = await app.getGreenPoint(50, 0);

    await page.mouse.click(x, y, { clickCount: 10, delay: 20 });

    await expect(page.getByTestId('ball-marker').filter({ visible: true })).toHaveCount(10);
});

test('the green shows where the golfer stands', async ({ app }) => {
    await app.signIn(await createAccount([DEFAULT_CLUB]));

    await app.startSession('target');

    await expect(app.getText('You chip from here')).toBeVisible();
});

test('holding a finger on the green shows the distance and zone', async ({ app, page }) => {
    await app.signIn(await createAccount([DEFAULT_CLUB]));
    await app.startSession('target');
    const { x, y } = await app.getGreenPoint(0, -150);

    await page.mouse.move(x, y);
    await page.mouse.down();

    await expect(app.getText('1.5 m · Further out')).toBeVisible();
});

test('a double tap on Repeat records no ball', async ({ app, page }) => {
    await app.signIn(await createAccount([DEFAULT_CLUB], [buildSession()]));

    await app.getButton('Repeat').dblclick({ delay: 20 });

    await expect(page.getByLabel('Chips: 0')).toBeVisible();
});

test('a swiped session can be deleted', async ({ app, page }) => {
    await app.signIn(await createAccount([DEFAULT_CLUB], [buildSession()]));
    await app.openTab('sessions');

    await app.swipeLeft(page.getByRole('link', { name: 'Sand wedge' }));
    await app.getText('Delete').click();
    await app.pressButton('Delete');

    await expect(app.getText('Your sessions will appear here')).toBeVisible();
});

test("the server's CSV export keeps its byte order mark", async ({ app, page }) => {
    await app.signIn(await createAccount([{ ...DEFAULT_CLUB, name: 'Železo 7' }], [buildSession()]));
    await app.openTab('settings');
    await app.pressButton('Your data');

    const [download] = await Promise.all([page.waitForEvent('download'), app.pressRow('Export for a spreadsheet')]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFsession_id,[^]*,Železo 7,/);
});
