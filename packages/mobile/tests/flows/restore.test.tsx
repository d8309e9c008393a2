import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { buildSession } from '../factories';
import { renderSignedOutApp } from '../renderApp';
import { pressButtons, submitLogin } from '../userActions';

beforeEach(async () => {
    const { network } = await renderSignedOutApp({ sessions: [buildSession()] });
    network.deferNextResponse('GET /sync');
    await submitLogin('Sign in');
});

it.each(['/', '/sessions', '/insights', '/session/new', '/session/unknown', '/settings/clubs', '/settings/data'] as const)(
    'shows the restore on %s until the first pull ends',
    async (path) => {
        await act(async () => router.navigate(path));

        expect(screen.getByText('Restoring your history')).toBeVisible();
    }
);

it.each(['Target session', 'Leap Frog'])('keeps %s enabled', (name) => {
    expect(screen.getByRole('button', { name })).toBeEnabled();
});

it('confirms a wipe without the incomplete counts', async () => {
    await act(async () => router.navigate('/settings/data'));

    await pressButtons(/^Wipe data/);

    expect(screen.getByText('Removes your clubs and sessions. You keep your account.')).toBeVisible();
});
