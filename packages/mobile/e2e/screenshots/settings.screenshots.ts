import { DEMO_LOGIN } from '../../dev/demoLogin';
import { API_URL } from '../addresses';
import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
    await app.signIn(DEMO_LOGIN);
    await app.openTab('settings');
});

test('settings', async ({ app, t, captureScreen }) => {
    await captureScreen('settings');
    await app.pressRow(t('settings.language'));
    await captureScreen('settings-language');
    await app.pressButton(t('common.back'));
    await app.pressRow(t('settings.appearance'));
    await captureScreen('settings-appearance');
    await app.selectOption(t('settings.appearances.system'));
    await app.pressRow(t('settings.signOut'));
    await captureScreen('settings-sign-out');
    await app.pressButton(t('common.cancel'));
    await app.pressRow(t('settings.units'));
    await captureScreen('settings-units');
    await app.selectOption(t('settings.unitSystems.imperial'));
    await app.openTab('practice');
    await app.startSession('target');
    await app.tapGreen(-120, -90);
    await captureScreen('settings-units-recorder');
});

test('clubs', async ({ app, t, captureScreen }) => {
    await app.pressRow(t('clubs.manage'));
    await captureScreen('clubs');
    await app.pressButton(t('clubs.renameNamed', { club: 'Sand wedge' }));
    await captureScreen('clubs-rename');
    await app.pressButton(t('common.cancel'));
    await app.pressButton(t('clubs.deleteNamed', { club: 'Sand wedge' }));
    await captureScreen('clubs-archive');
});

test('your data', async ({ app, page, t, captureScreen }) => {
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await app.pressRow(t('data.title'));
    await captureScreen('data');
    await app.pressRow(t('data.deleteAccount.action'));
    await captureScreen('data-delete-account');
    await app.pressButton(t('common.cancel'));
    await app.pressRow(t('data.wipe.action'));
    await app.fillField(t('data.confirmPrompt', { word: t('data.wipe.word') }), t('data.wipe.word'));
    await app.pressButton(t('data.wipe.action'));
    await captureScreen('data-wipe-unreachable');
});
