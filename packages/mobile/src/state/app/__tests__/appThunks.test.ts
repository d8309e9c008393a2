import { buildHistory } from '../../../../tests/factories';
import { createFakeClock } from '../../../../tests/fakes/createFakeClock';
import {
    createTestApi,
    EMAIL,
    launchPhone,
    launchSignedOutPhone,
    TestPhone,
    waitUntilIdle,
} from '../../../../tests/sync/TestPhone';
import { calculateDayStreak } from '../../../domain/streaks';
import { selectAccount } from '../../auth/authSelectors';
import { selectIsRecordingInterrupted } from '../../recording/recordingSelectors';
import { selectHistory } from '../../sessions/sessionsSelectors';
import { syncNow } from '../../sync/syncThunks';
import { selectLoadStatus, selectToday } from '../appSelectors';
import { startApp } from '../appThunks';

jest.useFakeTimers();

beforeEach(() => jest.clearAllTimers());

async function launchPhoneAt(time: string, sessionDates: string[] = []) {
    const phone = new TestPhone({ api: createTestApi({ sessions: buildHistory(sessionDates) }), clock: createFakeClock(time) });
    await phone.launch();
    await phone.signIn();
    return phone;
}

async function advanceHours(phone: TestPhone, hourCount: number) {
    phone.fakes.clock.advanceTime(hourCount * 3_600_000);
    await jest.advanceTimersByTimeAsync(hourCount * 3_600_000);
}

describe('startApp', () => {
    it('loads a new installation as signed out, without a request', async () => {
        const phone = await launchSignedOutPhone();

        expect(phone.select(selectLoadStatus)).toBe('loaded');
        expect(phone.select(selectAccount)).toBeNull();
        expect(phone.listRequestedRoutes()).toEqual([]);
    });

    it('does not wait for the network', async () => {
        const phone = await launchPhone();
        phone.network.deferNextResponse('GET /sync');

        await phone.launch();

        expect(phone.select(selectLoadStatus)).toBe('loaded');
        expect(phone.listClubNames()).toEqual(['Sand wedge']);
    });

    it('fails without a write when storage cannot be read', async () => {
        const phone = await launchPhone();
        phone.storage.isUnreadable = true;

        await phone.launch();

        expect(phone.select(selectLoadStatus)).toBe('failed');
        expect(phone.storage.writeLog).toEqual([]);
    });

    it('loads when it is started again after a failure', async () => {
        const phone = await launchPhone();
        phone.storage.isUnreadable = true;
        await phone.launch();
        phone.storage.isUnreadable = false;

        phone.stop();
        phone.dispatch(startApp());
        await waitUntilIdle();

        expect(phone.select(selectLoadStatus)).toBe('loaded');
        expect(phone.select(selectAccount)?.email).toBe(EMAIL);
    });

    it('loads when it is stopped and started at once, as in Strict Mode', async () => {
        const phone = new TestPhone({ api: createTestApi() });

        const stopApp = phone.dispatch(startApp());
        stopApp();
        phone.dispatch(startApp());
        await waitUntilIdle();

        expect(phone.select(selectLoadStatus)).toBe('loaded');
    });

    it('keeps the state in memory when it is started again after a load', async () => {
        const phone = await launchPhone();
        await phone.startRecordingWithShot();

        phone.stop();
        phone.dispatch(startApp());
        await waitUntilIdle();

        expect(phone.select(selectIsRecordingInterrupted)).toBe(false);
    });
});

describe('stopping the app', () => {
    it('leaves no timer', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        api.switches.delayMs = 1000;
        void phone.dispatch(syncNow());
        phone.storage.isFull = true;
        await phone.saveSession();

        phone.stop();
        await waitUntilIdle();

        expect(jest.getTimerCount()).toBe(0);
    });

    it('ends the network and foreground subscriptions', async () => {
        const phone = await launchPhone();

        phone.stop();
        phone.network.setConnected(false);
        phone.network.setConnected(true);
        phone.fakes.enterForeground();
        await waitUntilIdle();

        expect(phone.listRequestedRoutes()).toEqual([]);
    });
});

describe('today', () => {
    it('ends the streak of a Monday session when Tuesday turns into Wednesday', async () => {
        const phone = await launchPhoneAt('2027-01-05T23:00:00+01:00', ['2027-01-04']);
        const getStreak = () => calculateDayStreak(phone.select(selectHistory), phone.select(selectToday));
        expect(getStreak()).toBe(1);

        await advanceHours(phone, 1);

        expect(getStreak()).toBe(0);
    });

    it('rolls over at the end of the 23-hour day on which the clocks change', async () => {
        const phone = await launchPhoneAt('2027-03-27T23:00:00+01:00');

        await advanceHours(phone, 1);
        await advanceHours(phone, 23);

        expect(phone.select(selectToday)).toBe('2027-03-29');
    });

    it('is updated on foreground', async () => {
        const phone = await launchPhone();
        phone.fakes.clock.setTime('2027-01-12T08:00:00+01:00');

        phone.fakes.enterForeground();

        expect(phone.select(selectToday)).toBe('2027-01-12');
    });
});
