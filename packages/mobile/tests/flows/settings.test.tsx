import { screen } from 'expo-router/testing-library';
import { buildClub, buildSession, DEFAULT_CLUB } from '../factories';
import { renderApp } from '../renderApp';
import { EMAIL } from '../sync/TestPhone';
import { fillField, pressButtons, pressControl, startSession, tapGreen, waitForSync } from '../userActions';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
    app = await renderApp({
        clubs: [DEFAULT_CLUB, buildClub({ name: '7-iron' })],
        sessions: [buildSession()],
        initialUrl: '/settings',
    });
});

it('shows a new weekly goal on Practice', async () => {
    await pressButtons('Raise the weekly goal');
    await pressControl('tab', 'Practice');

    expect(screen.getByText('1/4')).toBeVisible();
});

it('stops the weekly goal at 1', async () => {
    await pressButtons('Lower the weekly goal', 'Lower the weekly goal');

    expect(screen.getByRole('button', { name: 'Lower the weekly goal' })).toBeDisabled();
});

describe('Czech', () => {
    beforeEach(async () => {
        await pressButtons(/^Language/);
        await pressControl('radio', 'Čeština');
    });

    it('applies to all tab labels', async () => {
        await pressButtons('Zpět');

        expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
            'Trénink',
            'Historie',
            'Statistiky',
            'Nastavení',
        ]);
    });

    it('syncs with the profile', async () => {
        await waitForSync();

        expect(app.api.getRows(EMAIL).profile.language).toBe('cs');
    });
});

it('shows distances in yards and feet', async () => {
    await pressButtons(/^Units/);
    await pressControl('radio', 'Yards and feet');

    await pressControl('tab', 'Practice');
    await startSession('Target session');
    await tapGreen(0, 92);

    expect(screen.getByRole('heading', { name: 'Sand wedge · 11 yd' })).toBeVisible();
    expect(screen.getByText('Further out · 3.1 ft, long')).toBeVisible();
});

it('applies the dark appearance', async () => {
    await pressButtons(/^Appearance/);

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Weekly goal')).toHaveStyle({ color: '#EEF2F0' });
});

it('counts the changes that wait for a sync', async () => {
    await pressButtons('Raise the weekly goal');

    expect(screen.getByText('1 change waiting to sync')).toBeVisible();
});

it('shows a change that the server rejected', async () => {
    app.network.refuseNextRequest('POST /sync', { status: 422, errorCode: 'invalid_change', changeIndex: 0 });

    await pressButtons('Raise the weekly goal');
    await waitForSync();

    expect(screen.getByText('The server refused 1 change')).toBeVisible();
});

describe('clubs', () => {
    beforeEach(() => pressButtons(/^Manage clubs/));

    async function renameIron(name: string) {
        await pressButtons('Rename 7-iron');
        await fillField('Club name', name);
        await pressButtons('Save');
    }

    it('can be renamed', async () => {
        await renameIron('Chipper');

        expect(screen.getByText('Chipper')).toBeVisible();
    });

    it("cannot take another club's name", async () => {
        await renameIron('sand WEDGE');

        expect(screen.getByRole('alert')).toHaveTextContent('You already have a club with this name.');
    });

    it('are deleted when they have no sessions', async () => {
        await pressButtons('Delete 7-iron', 'Delete');

        expect(screen.queryByText('7-iron')).toBeNull();
    });

    it('are archived when they have sessions', async () => {
        await pressButtons('Delete Sand wedge', 'Archive');

        expect(screen.getByRole('button', { name: 'Restore Sand wedge' })).toBeVisible();
    });

    it('can be restored', async () => {
        await pressButtons('Delete Sand wedge', 'Archive', 'Restore Sand wedge');

        expect(screen.getByRole('button', { name: 'Rename Sand wedge' })).toBeVisible();
    });
});
