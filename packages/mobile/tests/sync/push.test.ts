import { addClub, renameClub } from '../../src/state/clubs/clubsThunks';
import { toSessionChange } from '../../src/state/rowChanges';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { deleteSession, editSession } from '../../src/state/sessions/sessionsThunks';
import {
    selectIsOffline,
    selectPendingChangeCount,
    selectPushableChanges,
    selectRejectedChanges,
} from '../../src/state/sync/syncSelectors';
import { queueChanges } from '../../src/state/sync/syncThunks';
import { buildSession, buildShotsWithRate, DEFAULT_CLUB } from '../factories';
import { createTestApi, EMAIL, launchPhone, listServerSessionIds, waitUntilIdle } from './TestPhone';

jest.useFakeTimers();

describe('push', () => {
    it('shows a finished session before any request', async () => {
        const phone = await launchPhone();

        const sessionId = await phone.saveSession();

        expect(phone.listSessionIds()).toEqual([sessionId]);
        expect(phone.listRequestedRoutes()).toEqual([]);
    });

    it('pushes the queue, then pulls', async () => {
        const phone = await launchPhone();
        await phone.saveSession();

        await phone.sync();

        expect(phone.listRequestedRoutes()).toEqual(['POST /sync', 'GET /sync']);
        expect(phone.select(selectPendingChangeCount)).toBe(0);
    });

    it('brings a session recorded offline to a second phone', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        phone.network.setConnected(false);
        await phone.saveSession();

        phone.network.setConnected(true);
        await waitUntilIdle();
        const secondPhone = await launchPhone(api);

        expect(secondPhone.select(selectHistory)).toHaveLength(1);
        expect(secondPhone.select(selectHistory)).toEqual(phone.select(selectHistory));
    });

    it('sends a club before a session that was queued earlier', async () => {
        const phone = await launchPhone();
        const sessionId = await phone.saveSession();
        const clubId = phone.dispatch(addClub('7-iron'));
        phone.dispatch(editSession(sessionId, { club_id: clubId, distance_m: 10, startTime: null }));

        await phone.sync();

        expect(phone.listPushedBatches()).toMatchObject([[{ table: 'clubs' }, { table: 'sessions' }]]);
    });

    it('sends one change for a row that was edited twice', async () => {
        const phone = await launchPhone();
        phone.dispatch(renameClub(DEFAULT_CLUB.id, 'Gap wedge'));
        phone.dispatch(renameClub(DEFAULT_CLUB.id, 'Lob wedge'));

        await phone.sync();

        expect(phone.listPushedBatches()).toMatchObject([[{ payload: { name: 'Lob wedge' } }]]);
    });

    it('sends at most 100 changes in a batch', async () => {
        const phone = await launchPhone();
        phone.dispatch(queueChanges(Array.from({ length: 230 }, () => toSessionChange(buildSession()))));

        await phone.sync();

        expect(phone.listPushedBatches().map((batch) => batch.length)).toEqual([100, 100, 30]);
    });

    it('keeps each request body within 2 MiB', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        const sessions = Array.from({ length: 30 }, () => buildSession({ shots: buildShotsWithRate(500, 1000) }));
        phone.dispatch(queueChanges(sessions.map(toSessionChange)));

        await phone.sync();

        const byteCounts = phone.listRequests('POST /sync').map((request) => Buffer.byteLength(String(request.body)));
        expect(Math.max(...byteCounts)).toBeLessThanOrEqual(2 * 1024 * 1024);
        expect(listServerSessionIds(api)).toHaveLength(30);
    });

    it('keeps a change queued when its response is lost', async () => {
        const phone = await launchPhone();
        await phone.saveSession();
        phone.network.loseNextResponse('POST /sync');

        await phone.sync();

        expect(phone.select(selectPendingChangeCount)).toBe(1);
    });

    it('stores a session once when its push is repeated after a lost response', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        const sessionId = await phone.saveSession();
        phone.network.loseNextResponse('POST /sync');
        await phone.sync();

        await phone.sync();

        expect(listServerSessionIds(api)).toEqual([sessionId]);
        expect(phone.select(selectPendingChangeCount)).toBe(0);
    });

    it('keeps a newer edit when an older request is applied late', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        const sessionId = await phone.saveSession();
        const deliverRequest = phone.network.deferNextRequest('POST /sync');
        await phone.sync();
        phone.editDistance(sessionId, 25);
        await phone.sync();

        await deliverRequest();

        expect(api.getRows(EMAIL).sessions).toMatchObject([{ distance_m: 25 }]);
    });

    it('keeps a session deleted when its upload is applied late', async () => {
        const phone = await launchPhone();
        const sessionId = await phone.saveSession();
        const deliverRequest = phone.network.deferNextRequest('POST /sync');
        await phone.sync();
        phone.dispatch(deleteSession(sessionId));
        await phone.sync();

        await deliverRequest();
        await phone.sync();

        expect(phone.listSessionIds()).toEqual([]);
    });

    it('keeps and sends an edit made during a push', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        const sessionId = await phone.saveSession();
        const deliverResponse = await phone.startDeferredSync('POST /sync');

        phone.editDistance(sessionId, 25);
        await deliverResponse();

        expect(phone.select(selectHistory)).toMatchObject([{ distance_m: 25 }]);
        expect(api.getRows(EMAIL).sessions).toMatchObject([{ distance_m: 25 }]);
    });
});

describe('a change refused with 422', () => {
    async function launchPhoneWithRejectedSession() {
        const api = createTestApi();
        const phone = await launchPhone(api);
        const validSessionId = await phone.saveSession();
        const rejectedSessionId = await phone.saveSession('unknown-club-id');
        await phone.sync();
        phone.network.requests.length = 0;
        return { api, phone, validSessionId, rejectedSessionId };
    }

    it('is marked as rejected and stays on the phone', async () => {
        const { phone, rejectedSessionId } = await launchPhoneWithRejectedSession();

        expect(phone.select(selectRejectedChanges)).toMatchObject([{ table: 'sessions', row_id: rejectedSessionId }]);
        expect(phone.listSessionIds()).toContain(rejectedSessionId);
    });

    it('does not block the other changes', async () => {
        const { api, phone, validSessionId } = await launchPhoneWithRejectedSession();

        expect(listServerSessionIds(api)).toEqual([validSessionId]);
        expect(phone.select(selectIsOffline)).toBe(false);
    });

    it('is not sent by the next sync', async () => {
        const { phone } = await launchPhoneWithRejectedSession();

        await phone.sync();

        expect(phone.listRequestedRoutes()).toEqual(['GET /sync']);
    });

    it('is sent again at the next launch', async () => {
        const { phone, rejectedSessionId } = await launchPhoneWithRejectedSession();

        await phone.launch();

        expect(phone.listPushedBatches()).toMatchObject([[{ row_id: rejectedSessionId }]]);
    });

    it('is replaced by an edit of its row', async () => {
        const { api, phone, rejectedSessionId } = await launchPhoneWithRejectedSession();

        phone.dispatch(editSession(rejectedSessionId, { club_id: DEFAULT_CLUB.id, distance_m: 10, startTime: null }));
        await phone.sync();

        expect(phone.select(selectRejectedChanges)).toEqual([]);
        expect(listServerSessionIds(api)).toContain(rejectedSessionId);
    });
});

describe('a failed push', () => {
    it.each([409, 413, 422, 429, 500, 503])('keeps the queue after a %i that names no change', async (status) => {
        const phone = await launchPhone();
        await phone.saveSession();
        phone.network.refuseNextRequest('POST /sync', { status });

        const hasSynced = await phone.sync();

        expect(hasSynced).toBe(false);
        expect(phone.select(selectPushableChanges)).toHaveLength(1);
    });

    it('still delivers the change after an hour of failures', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        api.switches.refusalStatus = 500;
        const sessionId = await phone.saveSession();
        await jest.advanceTimersByTimeAsync(3_600_000);

        api.switches.refusalStatus = null;
        await jest.advanceTimersByTimeAsync(60_000);

        expect(listServerSessionIds(api)).toEqual([sessionId]);
    });
});
