import { DEFAULT_CLUB } from '../../tests/factories';
import { createAccount } from '../accounts';
import { API_URL } from '../addresses';
import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
    await app.signIn(await createAccount([DEFAULT_CLUB]));
});

test('offline', async ({ app, context, t, captureScreen }) => {
    await context.setOffline(true);
    await captureScreen('failure-offline-practice');
    await app.openTab('settings');
    await app.pressButton(t('settings.increaseGoal'));
    await app.pressRow('@example.com');
    await captureScreen('failure-offline-settings');
});

test('rejected change', async ({ app, page, t, captureScreen }) => {
    const refusal = { status: 422, json: { error_code: 'invalid_change', change_index: 0 } };
    await page.route(`${API_URL}/sync`, (route) => route.fulfill(refusal));
    await app.startSession('target');
    await app.tapGreen(20, 20);
    await app.pressButton(t('recorder.finish'));
    await app.pressButton(t('common.back'));
    await app.openTab('settings');
    await app.getText(t('sync.rejectedHint')).waitFor();
    await captureScreen('failure-rejected-change');
});

test('revoked token', async ({ app, page, t, captureScreen }) => {
    await page.route(`${API_URL}/sync*`, (route) => route.fulfill({ status: 401, json: { error_code: 'invalid_token' } }));
    await page.reload();
    await app.getText(t('errors.invalidToken')).waitFor();
    await captureScreen('failure-signed-out');
});

test('full storage', async ({ app, page, captureScreen }) => {
    await page.evaluate('Storage.prototype.setItem = () => { throw new Error("Quota exceeded."); }; null');
    await app.startSession('target');
    await app.tapGreen(20, 20);
    await captureScreen('failure-storage');
});

test('unreadable storage', async ({ app, page, t, captureScreen }) => {
    await page.addInitScript('Storage.prototype.key = () => { throw new Error("Read failed."); }');
    await page.reload();
    await app.getButton(t('common.tryAgain')).waitFor();
    await captureScreen('failure-load');
});

test('unknown links', async ({ app, page, t, captureScreen }) => {
    await page.goto('/session/unknown');
    await app.getButton(t('sessions.showAll')).waitFor();
    await captureScreen('failure-session-not-found');
    await page.goto('/unknown');
    await app.getButton(t('recovery.goToPractice')).waitFor();
    await captureScreen('failure-route-not-found');
});

test('render error', async ({ app, page, t, captureScreen, consoleErrors }) => {
    await app.startSession('target');
    await app.pressButton(t('zones.holed'));
    await page.evaluate('delete Intl.NumberFormat.prototype.format');
    await app.pressButton(t('zones.holed'));
    await app.getText(t('recovery.crashTitle')).waitFor();
    await captureScreen('failure-crash');
    // React logs the injected error.
    consoleErrors.length = 0;
});
