import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { buildLeapFrogSession } from '../factories';
import { renderApp, restartApp } from '../renderApp';
import { pressButtons, startSession } from '../userActions';

jest.mock('expo-haptics');

beforeEach(() => jest.clearAllMocks());

describe('first ladder', () => {
    let app: Awaited<ReturnType<typeof renderApp>>;

    beforeEach(async () => {
        app = await renderApp();
        await startSession('Leap Frog');
        await pressButtons('Set mark', 'Farther', 'Farther');
    });

    it('scores mark, farther, farther, not farther as a run and best run of 2', async () => {
        await pressButtons('Not farther');

        expect(screen.getAllByLabelText(/^(Current run|Today's best|All-time best): 2$/)).toHaveLength(3);
    });

    it('returns to Set mark on New ladder', async () => {
        await pressButtons('Not farther', 'New ladder');

        expect(screen.getByRole('button', { name: 'Set mark' })).toBeVisible();
        expect(screen.getByLabelText('Current run: 0')).toBeVisible();
    });

    it('reopens the run when its end is undone', async () => {
        await pressButtons('Not farther', 'Undo', 'Farther');

        expect(screen.getByLabelText('Current run: 3')).toBeVisible();
    });

    it('counts an unfinished run at Finish', async () => {
        await pressButtons('Finish');

        expect(screen.getByLabelText('Ladder 1 · Run of 2')).toBeVisible();
    });

    it('resumes the run after a restart', async () => {
        await restartApp(app);

        await pressButtons('Resume');

        expect(screen.getByLabelText('Current run: 2')).toBeVisible();
    });
});

describe('after a best run of 2 yesterday', () => {
    beforeEach(async () => {
        await renderApp({ sessions: [buildLeapFrogSession([2])] });
        await startSession('Leap Frog');
        await pressButtons('Set mark', 'Farther');
    });

    it.each([
        [[], 'Ladder 1 · 2 more beats your best'],
        [['Not farther'], 'Run of 1 · 1 short of your best'],
        [['Farther', 'Not farther'], 'Run of 2 · Equals your best'],
        [['Farther', 'Farther'], 'Ladder 1 · New best!'],
    ])('after %j, says %j', async (buttonNames, expectedStatus) => {
        await pressButtons(...buttonNames);

        expect(screen.getByText(expectedStatus)).toBeVisible();
    });

    it('plays one success haptic, on the shot that beats it', async () => {
        await pressButtons('Farther', 'Farther');

        expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    });

    it('compares a new best with it on the detail', async () => {
        await pressButtons('Farther', 'Farther', 'Finish');

        expect(screen.getByText('New best with this club')).toBeVisible();
        expect(screen.getByLabelText('Previous best: 2')).toBeVisible();
    });
});

describe('after best runs of 2 yesterday and 5 earlier today', () => {
    beforeEach(async () => {
        await renderApp({
            sessions: [buildLeapFrogSession([5], { started_at: '2027-01-09T08:00:00.000Z' }), buildLeapFrogSession([2])],
        });
        await startSession('Leap Frog');
        await pressButtons('Set mark');
    });

    it("includes the saved session in today's best", () => {
        expect(screen.getByLabelText("Today's best: 5")).toBeVisible();
    });

    it('keeps the dashed line at the best before today', () => {
        expect(screen.getByLabelText('Run of 0 · Before today: 2')).toBeVisible();
    });

    it('shows the best before that day on the detail', async () => {
        await pressButtons('Finish');

        expect(screen.getByLabelText('Previous best: 2')).toBeVisible();
    });
});
