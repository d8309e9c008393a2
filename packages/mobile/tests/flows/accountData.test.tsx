import { act, screen } from 'expo-router/testing-library';
import { buildHistory } from '../factories';
import { renderApp } from '../renderApp';
import { launchPhone, listServerSessionIds } from '../sync/TestPhone';
import { fillField, pressButtons, pressControl, startSession, submitLogin, waitForSync } from '../userActions';

let app: Awaited<ReturnType<typeof renderApp>>;

describe('a session recorded offline', () => {
    beforeEach(async () => {
        app = await renderApp();
        await act(async () => app.setConnected(false));
        await startSession('Target session');
        await pressButtons('Holed', 'Finish');
    });

    it('shows the offline banner', () => {
        expect(screen.getByText('Offline – will sync')).toBeVisible();
    });

    it('reaches a second phone after a reconnect', async () => {
        await act(async () => app.setConnected(true));
        await waitForSync();

        expect((await launchPhone(app.api)).listSessionIds()).toHaveLength(1);
    });
});

describe('Your data', () => {
    beforeEach(async () => {
        app = await renderApp({ sessions: buildHistory(['2027-01-05', '2027-01-08']), initialUrl: '/settings' });
        await pressButtons('Your data');
    });

    async function confirmWipe(typedWord: string) {
        await pressButtons(/^Wipe data/);
        await fillField('Type WIPE to confirm.', typedWord);
        await pressButtons('Wipe data');
    }

    it('shares a JSON file with all sessions', async () => {
        await pressButtons(/^Export everything/);

        expect(app.sharedFiles.map(({ name, content }) => [name, JSON.parse(content).sessions.length])).toEqual([
            ['chipmark-2027-01-09.json', 2],
        ]);
    });

    it('shares a CSV file while offline', async () => {
        app.api.switches.isOffline = true;

        await pressButtons(/^Export for a spreadsheet/);

        expect(app.sharedFiles).toMatchObject([{ mimeType: 'text/csv', content: expect.stringContaining('Sand wedge') }]);
    });

    it('wipes the history and stays signed in', async () => {
        await confirmWipe(' wipe ');
        await pressButtons('Back');
        await pressControl('tab', 'Sessions');

        expect(screen.getByText('Your sessions will appear here')).toBeVisible();
        expect(listServerSessionIds(app.api)).toEqual([]);
    });

    it('deletes the copy of an export in a wipe', async () => {
        await pressButtons(/^Export everything/);

        await confirmWipe('WIPE');

        expect(app.sharedFiles).toEqual([]);
    });

    it('deletes the copy of an export at sign-out', async () => {
        await pressButtons(/^Export everything/);

        await pressButtons('Back', 'Sign out', 'Sign out');

        expect(app.sharedFiles).toEqual([]);
    });

    it('does not wipe without the confirm word', async () => {
        await confirmWipe('yes');

        expect(listServerSessionIds(app.api)).toHaveLength(2);
    });

    it('keeps the dialog open while a wipe is pending', async () => {
        app.network.deferNextResponse('POST /data/wipe');
        await confirmWipe('WIPE');

        await pressButtons('Close');

        expect(screen.getByText('Wipe all your data?')).toBeVisible();
    });

    it('reports a wipe that cannot reach the server', async () => {
        app.api.switches.isOffline = true;

        await confirmWipe('WIPE');

        expect(screen.getByRole('alert')).toHaveTextContent("Couldn't reach the server, try again");
    });

    it('deletes the account and returns to Sign-in', async () => {
        await pressButtons(/^Delete account/);
        await fillField('Type DELETE to confirm.', 'delete');
        await pressButtons('Delete account');

        await submitLogin('Sign in');

        expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
    });
});
