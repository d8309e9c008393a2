import { screen } from 'expo-router/testing-library';
import { buildSession } from '../factories';
import { advanceTimers, renderApp, renderSignedOutApp } from '../renderApp';
import { EMAIL } from '../sync/TestPhone';
import { fillField, pressButtons, submitLogin, waitForSync } from '../userActions';

const EMPTY_PROMPT = 'No sessions yet. Start your first.';

describe('sign-up', () => {
    beforeEach(async () => {
        await renderSignedOutApp();
        await pressButtons('Create an account');
    });

    it('opens Practice with streak 0, goal 0/3 and the empty prompt', async () => {
        await submitLogin('Create account', 'new@example.com');

        expect(screen.getByLabelText('Day streak: 0')).toBeVisible();
        expect(screen.getByText('0/3')).toBeVisible();
        expect(screen.getByText(EMPTY_PROMPT)).toBeVisible();
    });

    it.each([
        ['golfer.example.com', 'long enough', 'Enter a valid email address.'],
        ['new@example.com', 'short', 'Use 8 to 128 characters.'],
        [EMAIL, 'long enough', 'This email already has an account. Sign in or reset your password.'],
    ])('refuses %s with the password %j inline', async (email, password, expectedMessage) => {
        await submitLogin('Create account', email, password);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });
});

describe('sign-in', () => {
    it('accepts an email with capitals and spaces', async () => {
        await renderSignedOutApp({ sessions: [buildSession()] });

        await submitLogin('Sign in', ' Golfer@Example.com ');

        expect(screen.getByText('1 of 1 chip within 3 ft')).toBeVisible();
    });

    it('shows a wrong password inline', async () => {
        await renderSignedOutApp();

        await submitLogin('Sign in', EMAIL, 'wrong password');

        expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
    });

    it('shows an unreachable server inline', async () => {
        const { api } = await renderSignedOutApp();
        api.switches.isOffline = true;

        await submitLogin('Sign in');

        expect(screen.getByRole('alert')).toHaveTextContent("Couldn't reach the server, try again");
    });

    it('can be retried after a failure without typing again', async () => {
        const { network } = await renderSignedOutApp();
        network.refuseNextRequest('POST /auth/signin', { status: 503 });
        await submitLogin('Sign in');

        await pressButtons('Sign in');

        expect(screen.getByText(EMPTY_PROMPT)).toBeVisible();
    });
});

describe('Google sign-in', () => {
    it('opens Practice', async () => {
        await renderSignedOutApp();

        await pressButtons('Continue with Google');

        expect(screen.getByText(EMPTY_PROMPT)).toBeVisible();
    });

    it('does nothing when it is cancelled', async () => {
        const { setGoogleResult } = await renderSignedOutApp();
        setGoogleResult(null);

        await pressButtons('Continue with Google');

        expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
        expect(screen.queryByRole('alert')).toBeNull();
    });
});

describe('password reset', () => {
    async function requestResetCode() {
        const { api } = await renderSignedOutApp();
        await fillField('Email', EMAIL);
        await pressButtons('Forgot password?', 'Send code');
        return api.getResetCode(EMAIL);
    }

    async function submitResetCode(resetCode: string) {
        await fillField('Code from the email', resetCode);
        await fillField('New password', 'another password');
        await pressButtons('Save and sign in');
    }

    it('signs in with the mailed code', async () => {
        await submitResetCode(` ${await requestResetCode()} `);

        expect(screen.getByText(EMPTY_PROMPT)).toBeVisible();
    });

    it('shows a wrong code inline', async () => {
        const resetCode = await requestResetCode();

        await submitResetCode(resetCode.replace(/^\d/, (digit) => String(9 - Number(digit))));

        expect(screen.getByRole('alert')).toHaveTextContent(/^This code is wrong or has expired/);
    });
});

describe('sign-out', () => {
    it('returns to Sign-in', async () => {
        await renderApp({ initialUrl: '/settings' });

        await pressButtons('Sign out', 'Sign out');

        expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    });

    it('says that unsynced changes stay on the phone', async () => {
        const { api } = await renderApp({ initialUrl: '/settings' });
        api.switches.isOffline = true;

        await pressButtons('Raise the weekly goal', 'Sign out');

        expect(screen.getByText(/^Some changes haven't synced yet/)).toBeVisible();
    });

    it('is explained when the server revokes the token', async () => {
        const { api } = await renderApp({ initialUrl: '/settings' });
        api.revokeTokens(EMAIL);

        await pressButtons('Raise the weekly goal');
        await waitForSync();
        await advanceTimers();

        expect(screen.getByText(/^Please sign in again/)).toBeVisible();
    });
});
