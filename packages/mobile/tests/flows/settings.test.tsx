import { screen } from 'expo-router/testing-library';
import { buildSession } from '../factories';
import { renderApp } from '../renderApp';
import { EMAIL } from '../sync/TestPhone';
import { pressButtons, pressControl, startSession, tapGreen, waitForSync } from '../userActions';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
    app = await renderApp({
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

describe('yards and feet', () => {
    beforeEach(async () => {
        await pressButtons(/^Units/);
        await pressControl('radio', 'Yards and feet');
        await pressControl('tab', 'Practice');
    });

    it("shows a session's distance in yards", () => {
        expect(screen.getByText('Sand wedge · 11 yd')).toBeVisible();
    });

    it('shows a ball just outside the tap-in zone as more than 3 ft', async () => {
        await startSession('Target session');

        await tapGreen(90, 16);

        expect(screen.getByText('Further out · 3.1 ft, long right')).toBeVisible();
    });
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
