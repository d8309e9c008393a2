import { getFailureCode } from '../../src/services/apiErrors';
import { wipeData } from '../../src/state/accountData/accountDataThunks';
import { selectAccount } from '../../src/state/auth/authSelectors';
import { signOut } from '../../src/state/auth/authThunks';
import { addClub } from '../../src/state/clubs/clubsThunks';
import { selectWeeklyGoal } from '../../src/state/profile/profileSelectors';
import { selectRecording } from '../../src/state/recording/recordingSelectors';
import { syncNow } from '../../src/state/sync/syncThunks';
import { buildClub, buildSession, DEFAULT_CLUB } from '../factories';
import { createTestApi, EMAIL, getKeyField, launchPhone, listServerSessionIds, waitUntilIdle } from './TestPhone';

jest.useFakeTimers();

const SESSION = buildSession();

async function launchTwoPhones() {
    const clubs = [DEFAULT_CLUB, buildClub({ name: '7-iron' })];
    const api = createTestApi({ clubs, sessions: [SESSION], weeklyGoal: 5 });
    return { api, phone: await launchPhone(api), otherPhone: await launchPhone(api) };
}

describe('a wipe on this phone', () => {
    it('deletes the clubs and sessions on the phone and the server', async () => {
        const { api, phone } = await launchTwoPhones();

        await phone.dispatch(wipeData());

        expect([phone.listClubNames(), phone.listSessionIds()]).toEqual([[], []]);
        expect(api.getRows(EMAIL)).toMatchObject({ clubs: [], sessions: [] });
    });

    it('keeps the sign-in and the profile', async () => {
        const { phone } = await launchTwoPhones();

        await phone.dispatch(wipeData());

        expect(phone.select(selectAccount)?.email).toBe(EMAIL);
        expect(phone.select(selectWeeklyGoal)).toBe(5);
    });

    it('removes pending changes, rejected changes and the recording from storage', async () => {
        const { phone } = await launchTwoPhones();
        await phone.saveSession();
        await phone.saveSession('unknown-club-id');
        await phone.startRecordingWithShot();

        await phone.dispatch(wipeData());
        await waitUntilIdle();

        expect([...phone.storage.entries.keys()].map(getKeyField).sort()).toEqual(['checkpoint', 'profile']);
    });

    it('discards nothing when the request fails', async () => {
        const { phone } = await launchTwoPhones();
        const rejectedSessionId = await phone.saveSession('unknown-club-id');
        await phone.startRecordingWithShot();
        phone.network.refuseNextRequest('POST /data/wipe', { status: 503 });

        const failureCode = await phone.dispatch(wipeData()).catch(getFailureCode);

        expect(failureCode).toBe('unreachable');
        expect(phone.listSessionIds()).toEqual([rejectedSessionId, SESSION.id]);
        expect(phone.select(selectRecording)).not.toBeNull();
    });

    it('is completed by the next sync when its response is lost', async () => {
        const { phone } = await launchTwoPhones();
        phone.network.loseNextResponse('POST /data/wipe');

        await expect(phone.dispatch(wipeData())).rejects.toThrow('Network Error');
        await waitUntilIdle();

        expect(phone.listSessionIds()).toEqual([]);
    });

    it('spares later sessions when an earlier attempt is applied late', async () => {
        const { api, phone } = await launchTwoPhones();
        const deliverRequest = phone.network.deferNextRequest('POST /data/wipe');
        await expect(phone.dispatch(wipeData())).rejects.toThrow('Network Error');
        await phone.dispatch(wipeData());
        const sessionId = await phone.saveSession(phone.dispatch(addClub('9-iron')));
        await phone.sync();

        await deliverRequest();

        expect(listServerSessionIds(api)).toEqual([sessionId]);
    });

    it('ignores the response of the sync that it cancels', async () => {
        const { phone, otherPhone } = await launchTwoPhones();
        await otherPhone.saveSession();
        await otherPhone.sync();
        const deliverResponse = await phone.startDeferredSync('GET /sync');
        phone.network.deferNextResponse('GET /sync');

        void phone.dispatch(wipeData());
        await deliverResponse();

        expect(phone.listSessionIds()).toEqual([SESSION.id]);
    });

    it('blocks sync until it ends', async () => {
        const { phone } = await launchTwoPhones();
        phone.network.deferNextResponse('POST /data/wipe');
        void phone.dispatch(wipeData());
        await waitUntilIdle();

        void phone.dispatch(syncNow());
        await waitUntilIdle();

        expect(phone.listRequestedRoutes()).toEqual(['GET /sync', 'POST /data/wipe']);
    });

    it('is repeated when another wipe reaches the server first', async () => {
        const { api, phone, otherPhone } = await launchTwoPhones();
        const deliverResponse = phone.network.deferNextResponse('GET /sync');
        const wipe = phone.dispatch(wipeData());
        await waitUntilIdle();
        await otherPhone.dispatch(wipeData());
        otherPhone.dispatch(addClub('9-iron'));
        await otherPhone.sync();

        deliverResponse();
        await wipe;

        expect(api.getRows(EMAIL).clubs).toEqual([]);
    });
});

describe('a wipe on another phone', () => {
    it('drops the synced rows', async () => {
        const { phone, otherPhone } = await launchTwoPhones();
        await otherPhone.dispatch(wipeData());

        await phone.sync();

        expect([phone.listClubNames(), phone.listSessionIds()]).toEqual([[], []]);
    });

    it('keeps the rows that were added after it', async () => {
        const { phone, otherPhone } = await launchTwoPhones();
        await otherPhone.dispatch(wipeData());
        otherPhone.dispatch(addClub('9-iron'));
        await otherPhone.sync();

        await phone.sync();

        expect(phone.listClubNames()).toEqual(['9-iron']);
    });

    it('causes a pull and a second push after the 409', async () => {
        const { phone, otherPhone } = await launchTwoPhones();
        await phone.saveSession();
        await otherPhone.dispatch(wipeData());

        await phone.sync();

        expect(phone.listRequestedRoutes()).toEqual(['POST /sync', 'GET /sync', 'POST /sync', 'GET /sync']);
    });

    it('keeps a session that was never uploaded, with its club', async () => {
        const { api, phone, otherPhone } = await launchTwoPhones();
        const sessionId = await phone.saveSession();
        await otherPhone.dispatch(wipeData());

        await phone.sync();

        expect(api.getRows(EMAIL)).toMatchObject({ clubs: [{ name: 'Sand wedge' }], sessions: [{ id: sessionId }] });
        expect(phone.listSessionIds()).toEqual([sessionId]);
    });

    it('keeps the recording, with its club', async () => {
        const { api, phone, otherPhone } = await launchTwoPhones();
        await phone.startRecordingWithShot();
        await otherPhone.dispatch(wipeData());

        await phone.sync();

        expect(phone.select(selectRecording)?.shots).toHaveLength(1);
        expect(api.getRows(EMAIL).clubs).toMatchObject([{ name: 'Sand wedge' }]);
    });

    it('deletes an uploaded session despite its pending edit', async () => {
        const { phone, otherPhone } = await launchTwoPhones();
        phone.editDistance(SESSION.id, 25);
        await otherPhone.dispatch(wipeData());

        await phone.sync();

        expect(phone.listSessionIds()).toEqual([]);
    });

    it('is detected after a sign-in to data that the phone kept', async () => {
        const { phone, otherPhone } = await launchTwoPhones();
        await phone.saveSession();
        await phone.dispatch(signOut());
        await otherPhone.dispatch(wipeData());

        await phone.signIn();

        expect(phone.listClubNames()).toEqual(['Sand wedge']);
    });
});
