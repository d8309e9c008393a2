import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { buildHistory, buildSession, buildShotsWithRate } from '../factories';
import { advanceTimers, renderApp, restartApp } from '../renderApp';
import { doublePressButton, pressButtons } from '../userActions';

jest.mock('expo-splash-screen');

it('shows the rate of the last 7 days against the 7 days before', async () => {
    const previousSession = buildSession({ started_at: '2027-01-01T10:00:00.000Z', shots: buildShotsWithRate(52, 100) });

    await renderApp({ sessions: [buildSession({ shots: buildShotsWithRate(35, 60) }), previousSession] });

    expect(screen.getByText('58%')).toBeVisible();
    expect(screen.getByLabelText('Up: 6 pts vs previous 7 days')).toBeVisible();
});

it("marks the week's days that have a session", async () => {
    await renderApp({ sessions: buildHistory(['2027-01-03', '2027-01-05']) });

    expect(screen.getByLabelText(/practised$/)).toHaveAccessibleName('Tue 5 Jan: practised');
});

it('shows the goal streak', async () => {
    await renderApp({ weeklyGoal: 1, sessions: buildHistory(['2026-12-22', '2026-12-29']) });

    expect(screen.getByText('Goal met 2 weeks running')).toBeVisible();
});

it('ends the day streak at midnight while the app stays open', async () => {
    const { clock } = await renderApp({ sessions: buildHistory(['2027-01-08']) });
    expect(screen.getByLabelText('Day streak: 1')).toBeVisible();
    const millisecondsToMidnight = 13 * 3_600_000;

    clock.advanceTime(millisecondsToMidnight);
    await advanceTimers(millisecondsToMidnight);

    expect(screen.getByLabelText('Day streak: 0')).toBeVisible();
});

describe('Repeat', () => {
    beforeEach(() => renderApp({ sessions: [buildSession({ distance_m: 15 })] }));

    it('records a shot on the second tap after launch', async () => {
        await pressButtons('Repeat', 'Holed');

        expect(screen.getByRole('heading', { name: 'Sand wedge · 15 m' })).toBeVisible();
        expect(screen.getByLabelText('Chips: 1')).toBeVisible();
    });

    it('opens one recorder on a double tap', async () => {
        await doublePressButton('Repeat');
        await pressButtons('Close');

        expect(screen.getByRole('heading', { name: 'Practice' })).toBeVisible();
    });
});

describe('launch', () => {
    it('hides the splash screen once the data has loaded', async () => {
        jest.mocked(SplashScreen.hide).mockClear();

        await renderApp();

        expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
    });

    it('leads from an unknown link to Practice', async () => {
        await renderApp({ initialUrl: '/unknown' });

        await pressButtons('Back to Practice');

        expect(screen.getByRole('heading', { name: 'Practice' })).toBeVisible();
    });

    it('opens Practice for a recorder link without a recording', async () => {
        await renderApp({ initialUrl: '/session/target' });

        expect(screen.getByRole('heading', { name: 'Practice' })).toBeVisible();
    });

    it('can be retried when the storage is unreadable', async () => {
        const app = await renderApp({ sessions: [buildSession()] });
        app.storage.isUnreadable = true;
        await restartApp(app);
        app.storage.isUnreadable = false;

        await pressButtons('Try again');

        expect(screen.getByText('1 of 1 chip within 3 ft')).toBeVisible();
    });
});
