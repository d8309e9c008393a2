import { createAccount } from '../accounts';
import { API_URL } from '../addresses';
import { test } from './fixtures';

test('sign-in, sign-up and password reset', async ({ app, page, t, captureScreen }) => {
    const login = await createAccount();
    await page.goto('/');
    await app.getButton(t('auth.signIn')).waitFor();
    await captureScreen('auth-sign-in');
    await app.pressButton(t('auth.signUpTitle'));
    await app.pressButton(t('auth.signUp'));
    await captureScreen('auth-sign-up-invalid');
    await app.pressButton(t('auth.signIn'));
    await app.fillLogin({ ...login, password: 'wrong password' });
    await app.pressButton(t('auth.signIn'));
    await app.getText(t('errors.invalidCredentials')).waitFor();
    await captureScreen('auth-sign-in-refused');
    await app.pressButton(t('auth.forgotPassword'));
    await captureScreen('auth-reset-request');
    await app.pressButton(t('passwordReset.sendCode'));
    await app.getButton(t('passwordReset.confirm')).waitFor();
    await captureScreen('auth-reset-confirm');
});

test('first restore', async ({ app, page, t, captureScreen }) => {
    await page.route(`${API_URL}/sync*`, () => undefined);
    await page.goto('/');
    await app.fillLogin(await createAccount());
    await app.pressButton(t('auth.signIn'));
    for (const tab of ['practice', 'sessions', 'insights'] as const) {
        await app.openTab(tab);
        await captureScreen(`restoring-${tab}`);
    }
});
