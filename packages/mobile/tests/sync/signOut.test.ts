import { getFailureCode } from '../../src/services/apiErrors';
import { fetchExport } from '../../src/state/accountData/api/accountDataApi';
import { callApi } from '../../src/state/auth/authorizedRequest';
import { selectAccount, selectSignOutReason } from '../../src/state/auth/authSelectors';
import { signOut } from '../../src/state/auth/authThunks';
import { selectIsRecordingInterrupted, selectRecording } from '../../src/state/recording/recordingSelectors';
import { toSessionChange } from '../../src/state/rowChanges';
import { selectIsOffline } from '../../src/state/sync/syncSelectors';
import { queueChanges } from '../../src/state/sync/syncThunks';
import { buildSession } from '../factories';
import {
    createTestApi,
    EMAIL,
    launchPhone,
    launchSignedOutPhone,
    listServerSessionIds,
    OTHER_EMAIL,
    PASSWORD,
    waitUntilIdle,
} from './TestPhone';

jest.useFakeTimers();

const SESSION = buildSession();

async function launchPhoneWithHistory() {
    const api = createTestApi({ sessions: [SESSION] });
    api.addAccount({ email: OTHER_EMAIL, password: PASSWORD });
    return { api, phone: await launchPhone(api) };
}

describe('a 401', () => {
    it('signs the phone out and gives the reason', async () => {
        const { api, phone } = await launchPhoneWithHistory();
        api.revokeTokens(EMAIL);

        await phone.sync();

        expect(phone.select(selectAccount)).toBeNull();
        expect(phone.select(selectSignOutReason)).toBe('invalid_token');
        expect(phone.storage.token).toBeNull();
    });

    it('keeps a full queue for the next sign-in', async () => {
        const { api, phone } = await launchPhoneWithHistory();
        phone.dispatch(queueChanges(Array.from({ length: 150 }, () => toSessionChange(buildSession()))));
        api.revokeTokens(EMAIL);
        await phone.sync();
        await phone.launch();

        await phone.signIn();

        expect(listServerSessionIds(api)).toHaveLength(151);
        expect(phone.listSessionIds()).toHaveLength(151);
    });

    it('keeps the recording for the next sign-in', async () => {
        const { api, phone } = await launchPhoneWithHistory();
        await phone.startRecordingWithShot();
        api.revokeTokens(EMAIL);
        await phone.sync();

        await phone.signIn();

        expect(phone.select(selectRecording)?.shots).toHaveLength(1);
    });

    it('erases all data of an account that was deleted', async () => {
        const { api, phone } = await launchPhoneWithHistory();
        await phone.saveSession();
        api.deleteAccount(EMAIL);

        await phone.sync();

        expect(phone.select(selectSignOutReason)).toBe('account_deleted');
        expect(phone.storage.entries.size).toBe(0);
    });

    it('for an earlier account does not sign the current one out', async () => {
        const { api, phone } = await launchPhoneWithHistory();
        api.deleteAccount(EMAIL);
        const deliverResponse = phone.network.deferNextResponse('GET /export');
        const download = phone.dispatch(callApi((context) => fetchExport(context, { format: 'json', delimiter: ',' })));
        await phone.dispatch(signOut());
        await phone.signIn(OTHER_EMAIL);

        deliverResponse();

        expect(await download.catch(getFailureCode)).toBe('account_deleted');
        expect(phone.select(selectAccount)?.email).toBe(OTHER_EMAIL);
    });
});

describe('sign-out', () => {
    it('erases a synced account from the phone, even offline', async () => {
        const { phone } = await launchPhoneWithHistory();
        phone.network.setConnected(false);

        await phone.dispatch(signOut());
        await waitUntilIdle();

        expect(phone.select(selectAccount)).toBeNull();
        expect(phone.storage).toMatchObject({ entries: new Map(), token: null });
    });

    it('asks the server to revoke the token without waiting for it', async () => {
        const { phone } = await launchPhoneWithHistory();
        phone.network.deferNextResponse('POST /auth/signout');

        await phone.dispatch(signOut());
        await waitUntilIdle();

        expect(phone.listRequestedRoutes()).toEqual(['POST /auth/signout']);
    });

    it('keeps unsynced changes for the next sign-in', async () => {
        const { api, phone } = await launchPhoneWithHistory();
        const sessionId = await phone.saveSession();
        await phone.dispatch(signOut());

        await phone.signIn();

        expect(listServerSessionIds(api)).toEqual([SESSION.id, sessionId]);
    });

    it('keeps an open recording for the next sign-in', async () => {
        const { phone } = await launchPhoneWithHistory();
        await phone.startRecordingWithShot();
        await phone.dispatch(signOut());

        await phone.signIn();

        expect(phone.select(selectIsRecordingInterrupted)).toBe(true);
    });

    it('deletes the token while the disk is full', async () => {
        const { phone } = await launchPhoneWithHistory();
        phone.storage.isFull = true;
        await phone.saveSession();

        await phone.dispatch(signOut());

        expect(phone.storage.token).toBeNull();
    });

    it('ignores the response of the running sync', async () => {
        const phone = await launchSignedOutPhone(createTestApi({ sessions: [SESSION] }));
        const deliverResponse = phone.network.deferNextResponse('GET /sync');
        await phone.signIn();
        await phone.dispatch(signOut());

        deliverResponse();
        await waitUntilIdle();

        expect(phone.listSessionIds()).toEqual([]);
        expect(phone.select(selectIsOffline)).toBe(false);
    });
});

describe('an account switch', () => {
    async function switchAccountWithUnsyncedData() {
        const { api, phone } = await launchPhoneWithHistory();
        const sessionId = await phone.saveSession();
        await phone.startRecordingWithShot();
        await phone.dispatch(signOut());
        await phone.signIn(OTHER_EMAIL);
        return { api, phone, sessionId };
    }

    it('shows nothing of the first account', async () => {
        const { phone } = await switchAccountWithUnsyncedData();

        expect([phone.listClubNames(), phone.listSessionIds(), phone.select(selectRecording)]).toEqual([[], [], null]);
    });

    it('uploads nothing of the first account', async () => {
        const { phone } = await switchAccountWithUnsyncedData();

        expect(phone.listPushedBatches()).toEqual([]);
    });

    it('leaves the unsynced data for the return of the first account', async () => {
        const { api, phone, sessionId } = await switchAccountWithUnsyncedData();
        await phone.dispatch(signOut());

        await phone.signIn(EMAIL);

        expect(listServerSessionIds(api)).toEqual([SESSION.id, sessionId]);
    });
});
