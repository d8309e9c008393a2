import { updateProfile } from '../../src/state/profile/profileThunks';
import { selectIsOffline, selectIsSyncing, selectLastSyncedAt } from '../../src/state/sync/syncSelectors';
import { syncNow } from '../../src/state/sync/syncThunks';
import { createTestApi, launchPhone, waitUntilIdle } from './TestPhone';

jest.useFakeTimers();

beforeEach(() => jest.clearAllTimers());

/** Runs the next `timerCount` timers and returns the delay before each. */
async function measureTimerDelaysMs(timerCount: number) {
    const delaysMs = [];
    while (delaysMs.length < timerCount) {
        const startTimeMs = Date.now();
        await jest.advanceTimersToNextTimerAsync();
        delaysMs.push(Date.now() - startTimeMs);
    }
    return delaysMs;
}

describe('a sync starts', () => {
    it('at launch', async () => {
        const phone = await launchPhone();

        await phone.launch();

        expect(phone.listRequestedRoutes()).toEqual(['GET /sync']);
    });

    it('on foreground', async () => {
        const phone = await launchPhone();

        phone.fakes.enterForeground();
        await waitUntilIdle();

        expect(phone.listRequestedRoutes()).toEqual(['GET /sync']);
    });

    it('on reconnect', async () => {
        const phone = await launchPhone();
        phone.network.setConnected(false);

        phone.network.setConnected(true);
        await waitUntilIdle();

        expect(phone.listRequestedRoutes()).toEqual(['GET /sync']);
    });

    it('once, 500 ms after the last of several edits', async () => {
        const phone = await launchPhone();

        phone.dispatch(updateProfile({ weekly_goal: 4 }));
        await jest.advanceTimersByTimeAsync(400);
        phone.dispatch(updateProfile({ weekly_goal: 5 }));
        await jest.advanceTimersByTimeAsync(500);

        expect(phone.listPushedBatches()).toMatchObject([[{ payload: { weekly_goal: 5 } }]]);
    });
});

describe('a running sync', () => {
    it('blocks a second one', async () => {
        const phone = await launchPhone();
        await phone.startDeferredSync('GET /sync');

        void phone.dispatch(syncNow());
        await waitUntilIdle();

        expect(phone.listRequestedRoutes()).toEqual(['GET /sync']);
        expect(phone.select(selectIsSyncing)).toBe(true);
    });

    it('is followed by one sync for any number of calls', async () => {
        const phone = await launchPhone();
        const deliverResponse = await phone.startDeferredSync('GET /sync');
        const results = Promise.all([phone.dispatch(syncNow()), phone.dispatch(syncNow())]);

        await deliverResponse();

        expect(await results).toEqual([true, true]);
        expect(phone.listRequestedRoutes()).toEqual(['GET /sync', 'GET /sync']);
    });

    it('fails after 20 s without a response', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        api.switches.delayMs = 3_600_000;

        const result = phone.dispatch(syncNow());
        await jest.advanceTimersByTimeAsync(20_000);

        expect(phone.select(selectIsSyncing)).toBe(false);
        expect(await result).toBe(false);
    });
});

describe('backoff', () => {
    it('doubles from 2 s up to 60 s', async () => {
        const phone = await launchPhone();
        phone.network.setConnected(false);

        await phone.sync();

        expect(await measureTimerDelaysMs(7)).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
    });

    it('restarts at 2 s after a success', async () => {
        const phone = await launchPhone();
        phone.network.loseNextResponse('GET /sync');
        await phone.sync();
        await phone.sync();

        phone.network.loseNextResponse('GET /sync');
        await phone.sync();

        expect(await measureTimerDelaysMs(1)).toEqual([2000]);
    });

    it('waits for the Retry-After of a 429', async () => {
        const phone = await launchPhone();
        phone.network.refuseNextRequest('GET /sync', { status: 429, retryAfterSeconds: 90 });

        await phone.sync();

        expect(await measureTimerDelaysMs(1)).toEqual([90_000]);
    });
});

describe('the sync status', () => {
    it('is offline while the phone is disconnected', async () => {
        const phone = await launchPhone();

        phone.network.setConnected(false);

        expect(phone.select(selectIsOffline)).toBe(true);
    });

    it('is offline from a failed sync to the next successful one', async () => {
        const phone = await launchPhone();
        phone.network.refuseNextRequest('GET /sync', { status: 503 });

        await phone.sync();
        expect(phone.select(selectIsOffline)).toBe(true);

        await phone.sync();
        expect(phone.select(selectIsOffline)).toBe(false);
    });

    it('keeps the time of the last successful sync across a launch', async () => {
        const phone = await launchPhone();
        phone.fakes.clock.setTime('2027-01-09T11:00:00Z');
        await phone.sync();
        phone.fakes.clock.setTime('2027-01-09T12:00:00Z');
        phone.network.setConnected(false);

        await phone.launch();

        expect(phone.select(selectLastSyncedAt)).toBe('2027-01-09T11:00:00.000Z');
    });
});
