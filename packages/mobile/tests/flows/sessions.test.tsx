import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
    buildClub,
    buildHistory,
    buildLeapFrogSession,
    buildSession,
    buildShotsWithRate,
    buildTargetShots,
    DEFAULT_CLUB,
} from '../factories';
import { advanceTimers, renderApp } from '../renderApp';
import { launchPhone } from '../sync/TestPhone';
import { doublePressButton, performAccessibilityAction, pressButtons, pressControl } from '../userActions';

describe('list', () => {
    async function pullToRefresh() {
        await act(async () => screen.getByTestId('session-list').props.refreshControl.props.onRefresh());
        await advanceTimers();
    }

    /** The button lies under the row; the swipe that reveals it is tested in a browser. */
    function pressRevealedDelete() {
        fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
    }

    it('shows both modes, newest first', async () => {
        const leapFrogSession = buildLeapFrogSession([2], { started_at: '2027-01-09T09:00:00.000Z' });

        await renderApp({
            sessions: [buildSession({ shots: buildShotsWithRate(3, 4) }), leapFrogSession],
            initialUrl: '/sessions',
        });

        const [firstRow, secondRow] = screen.getAllByRole('link');
        expect(firstRow).toHaveAccessibleName('Leap Frog · Sand wedge · 10 m · Sat 9 Jan · 4 chips · best run: 2');
        expect(secondRow).toHaveAccessibleName('Target session · Sand wedge · 10 m · Fri 8 Jan · 4 chips · tap-ins: 75%');
    });

    it('has a heading for each month', async () => {
        await renderApp({ sessions: buildHistory(['2026-12-30', '2026-12-31', '2027-01-01']), initialUrl: '/sessions' });

        expect(screen.getByRole('heading', { name: 'January 2027 · 1 session' })).toBeVisible();
        expect(screen.getByRole('heading', { name: 'December 2026 · 2 sessions' })).toBeVisible();
    });

    it('removes a deleted session from the list and from the Insights totals', async () => {
        await renderApp({ sessions: [buildSession()], initialUrl: '/sessions' });

        pressRevealedDelete();
        await pressButtons('Delete');

        expect(screen.getByText('Your sessions will appear here')).toBeVisible();
        await pressControl('tab', 'Insights');
        expect(screen.getByLabelText('Sessions: 0')).toBeVisible();
    });

    it('keeps a session when the deletion is cancelled', async () => {
        await renderApp({ sessions: [buildSession()], initialUrl: '/sessions' });

        pressRevealedDelete();
        await pressButtons('Cancel');

        expect(screen.getAllByRole('link')).toHaveLength(1);
    });

    it('deletes a session through a screen-reader action', async () => {
        await renderApp({ sessions: [buildSession()], initialUrl: '/sessions' });

        await performAccessibilityAction(/^Target session/, 'delete');
        await pressButtons('Delete');

        expect(screen.queryByRole('link')).toBeNull();
    });

    it("fetches another phone's session on pull-to-refresh", async () => {
        const { api } = await renderApp({ initialUrl: '/sessions' });
        const otherPhone = await launchPhone(api);
        await otherPhone.saveSession();
        await otherPhone.sync();

        await pullToRefresh();

        expect(screen.getAllByRole('link')).toHaveLength(1);
    });

    it('reports a failed pull-to-refresh', async () => {
        const { api } = await renderApp({ initialUrl: '/sessions' });
        api.switches.refusalStatus = 500;

        await pullToRefresh();

        expect(screen.getByText("Couldn't reach the server, try again")).toBeOnTheScreen();
    });
});

describe('detail', () => {
    const session = buildSession({
        shots: buildTargetShots(['holed', [-10, -10], [-30, -40], [-60, 80], [90, -120], [-120, -160]]),
    });
    const earlierSession = buildSession({ started_at: '2027-01-05T10:00:00.000Z', shots: buildShotsWithRate(1, 4) });

    beforeEach(async () => {
        await renderApp({ sessions: [session, earlierSession], initialUrl: '/sessions' });
        await pressControl('link', /Fri 8 Jan/);
    });

    it('plots each ball that missed the hole', () => {
        expect(screen.getAllByTestId('ball-marker')).toHaveLength(5);
    });

    it('marks the mean position', () => {
        expect(screen.getByTestId('mean-marker')).toBeVisible();
    });

    it('shows a zone beside the earlier average', () => {
        expect(screen.getByLabelText('Further out: 50%. Earlier average: 75%.')).toBeVisible();
    });

    it('shows the median distance', () => {
        expect(screen.getByLabelText('Typical putt: 75 cm')).toBeVisible();
    });

    it('describes the miss sides', () => {
        expect(screen.getByText('Your misses favour short and left.')).toBeVisible();
        expect(screen.getAllByText(/^(Left 80%|Right 20%|Short 80%|Long 20%)$/)).toHaveLength(4);
    });

    it('has no comparison for the first session with a club', async () => {
        await pressButtons('Back');
        await pressControl('link', /Tue 5 Jan/);

        expect(screen.getByText('No earlier sessions')).toBeVisible();
        expect(screen.queryByText(/vs earlier sessions/)).toBeNull();
    });

    it('shows an edit in the list', async () => {
        await pressButtons('Edit session', 'Add club', '7-iron', 'Longer distance', 'Save', 'Back');

        expect(screen.getByRole('link', { name: /7-iron · 11 m · Fri 8 Jan/ })).toBeVisible();
    });

    it('returns to the list once on a double tap of Delete', async () => {
        await pressButtons('Delete session');

        await doublePressButton('Delete');

        expect(screen.getByRole('link')).toHaveAccessibleName(/Tue 5 Jan/);
    });

    it('opens an empty recorder on a double tap of Repeat', async () => {
        await doublePressButton('Repeat this session');

        expect(screen.getByLabelText('Chips: 0')).toBeVisible();
    });
});

it('shows a not-found state for a session that does not exist', async () => {
    await renderApp({ initialUrl: '/session/unknown' });

    expect(screen.getByText('This session is gone')).toBeVisible();
});

it('keeps the archived club of a session that is edited', async () => {
    const session = buildSession();
    const clubs = [{ ...DEFAULT_CLUB, archived: true }, buildClub({ name: '7-iron' })];

    await renderApp({ clubs, sessions: [session], initialUrl: `/session/${session.id}/edit` });

    expect(screen.getByRole('button', { name: 'Club: Sand wedge' })).toBeVisible();
});
