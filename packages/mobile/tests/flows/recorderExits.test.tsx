import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import * as dateFormatters from '../../src/i18n/dateFormatters';
import { renderApp, restartApp } from '../renderApp';
import { listServerSessionIds } from '../sync/TestPhone';
import { doublePressButton, pressButtons, startSession, waitForSync } from '../userActions';

const EMPTY_PROMPT = 'No sessions yet. Start your first.';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
    app = await renderApp();
    await startSession('Target session');
});

it.each(['Finish', 'Close'])('saves nothing on %s without shots', async (buttonName) => {
    await pressButtons(buttonName);

    expect(screen.getByText(EMPTY_PROMPT)).toBeVisible();
});

describe('with two shots', () => {
    beforeEach(() => pressButtons('Holed', 'Holed'));

    it('saves one session on a double tap of Finish', async () => {
        await doublePressButton('Finish');
        await waitForSync();

        expect(screen.getByText('Where the balls finished')).toBeVisible();
        expect(listServerSessionIds(app.api)).toHaveLength(1);
    });

    it("returns to Practice from the finished session's detail", async () => {
        await pressButtons('Finish', 'Back');

        expect(screen.getByText('2 of 2 chips within 3 ft')).toBeVisible();
    });

    it("asks before the system's back action leaves", async () => {
        await act(async () => router.back());

        expect(screen.getByText("You've recorded 2 chips.")).toBeVisible();
    });

    it.each([
        ['Save session', 'Where the balls finished'],
        ['Keep recording', 'Finish'],
        ['Discard', EMPTY_PROMPT],
    ])('on Close and %s, shows %j', async (buttonName, expectedText) => {
        await pressButtons('Close', buttonName);

        expect(screen.getByText(expectedText)).toBeVisible();
    });

    it('resumes the same shots after a second restart at the prompt', async () => {
        await restartApp(app);
        await restartApp(app);

        await pressButtons('Resume');

        expect(screen.getByLabelText('Holed: 2')).toBeVisible();
    });

    it('does not offer a discarded recording again', async () => {
        await restartApp(app);
        await pressButtons('Discard');

        await restartApp(app);

        expect(screen.getByText(EMPTY_PROMPT)).toBeVisible();
    });

    it('offers the shots again after a render error', async () => {
        const consoleError = jest.spyOn(console, 'error').mockImplementation();
        const formatDuration = jest.spyOn(dateFormatters, 'formatDuration').mockImplementation(() => {
            throw new Error('Injected render error.');
        });
        await pressButtons('Holed');
        formatDuration.mockRestore();
        consoleError.mockRestore();

        await pressButtons('Back to Practice', 'Resume');

        expect(screen.getByLabelText('Holed: 3')).toBeVisible();
    });
});

it('shows a failed storage write', async () => {
    app.storage.isFull = true;

    await pressButtons('Holed');

    expect(screen.getByText("Can't save. Free up space.")).toBeVisible();
});
