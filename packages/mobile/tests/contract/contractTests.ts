// Jest runs these tests on the fake API and Playwright on the real server, so they use Node's assertions.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { AxiosInstance } from 'axios';
import { renderExport } from '../../src/domain/exportFile';
import type { RequestContext } from '../../src/services/apiClient';
import { getFailureCode, getRejectedChangeIndex } from '../../src/services/apiErrors';
import { fetchExport, postWipe, requestAccountDeletion } from '../../src/state/accountData/api/accountDataApi';
import { postSignIn, postSignOut, postSignUp } from '../../src/state/auth/api/authApi';
import { toClubChange, toSessionChange } from '../../src/state/rowChanges';
import { fetchChangedRows, postChanges } from '../../src/state/sync/api/syncApi';
import type { Change } from '../../src/state/types';
import { buildSession, DEFAULT_CLUB } from '../factories';

const PASSWORD = 'contract-password';
const SESSION = buildSession();
const TOMBSTONE = { id: SESSION.id, deleted: true } as const;

function pushChanges(context: RequestContext, changes: Change[]) {
    return postChanges(context, { expected_wiped_at: null, changes });
}

export function defineContractTests(test: (name: string, run: () => Promise<void>) => void, apiClient: AxiosInstance) {
    /** Signs up a new account that holds DEFAULT_CLUB and SESSION. */
    async function createAccount() {
        const { access_token, email } = await postSignUp(apiClient, { email: `${randomUUID()}@example.com`, password: PASSWORD });
        const context = { apiClient, accessToken: access_token };
        await pushChanges(context, [toClubChange(DEFAULT_CLUB), toSessionChange(SESSION)]);
        return { ...context, email };
    }

    test('sign-in ignores the letter case of the email and returns the profile', async () => {
        const account = await createAccount();

        const { email, profile } = await postSignIn(apiClient, { email: account.email.toUpperCase(), password: PASSWORD });

        assert.deepEqual([email, profile.weekly_goal, profile.language, profile.wiped_at], [account.email, 3, null, null]);
    });

    test('sign-in refuses a wrong password', async () => {
        const { email } = await createAccount();

        const failureCode = await postSignIn(apiClient, { email, password: 'wrong-password' }).catch(getFailureCode);

        assert.equal(failureCode, 'invalid_credentials');
    });

    test('sign-out revokes the token', async () => {
        const account = await createAccount();

        await postSignOut(account);

        assert.equal(await fetchChangedRows(account, null).catch(getFailureCode), 'invalid_token');
    });

    test('the token of a deleted account gets account_deleted', async () => {
        const account = await createAccount();

        await requestAccountDeletion(account);

        assert.equal(await fetchChangedRows(account, null).catch(getFailureCode), 'account_deleted');
    });

    test('a pull returns only the rows that changed after its cursor', async () => {
        const account = await createAccount();
        const { cursor } = await fetchChangedRows(account, null);
        const editedSession = { ...SESSION, distance_m: 25, updated_at: '2027-01-08T10:00:00.001Z' };
        await pushChanges(account, [toSessionChange(editedSession)]);

        const { clubs, sessions } = await fetchChangedRows(account, cursor);

        assert.deepEqual({ clubs, sessions }, { clubs: [], sessions: [editedSession] });
    });

    test('a pull returns at most 200 sessions', async () => {
        const account = await createAccount();
        const changes = Array.from({ length: 200 }, () => toSessionChange(buildSession()));
        await pushChanges(account, changes.slice(0, 100));
        await pushChanges(account, changes.slice(100));

        const firstPage = await fetchChangedRows(account, null);
        const lastPage = await fetchChangedRows(account, firstPage.cursor);

        assert.deepEqual([firstPage.sessions.length, firstPage.has_more], [200, true]);
        assert.deepEqual([lastPage.sessions.length, lastPage.has_more], [1, false]);
    });

    test('a push that is not newer returns the stored session and its club', async () => {
        const account = await createAccount();

        const { clubs, sessions } = await pushChanges(account, [toSessionChange({ ...SESSION, distance_m: 25 })]);

        assert.deepEqual({ clubs, sessions }, { clubs: [DEFAULT_CLUB], sessions: [SESSION] });
    });

    test('a delete outlasts a newer upsert', async () => {
        const account = await createAccount();
        await pushChanges(account, [toSessionChange(TOMBSTONE)]);

        const { sessions } = await pushChanges(account, [toSessionChange({ ...SESSION, updated_at: '2030-01-01T00:00:00.000Z' })]);

        assert.deepEqual(sessions, [TOMBSTONE]);
    });

    test('a push with an unknown club names that change and applies nothing', async () => {
        const account = await createAccount();
        const changes = [toSessionChange(TOMBSTONE), toSessionChange(buildSession({ club_id: randomUUID() }))];

        const changeIndex = await pushChanges(account, changes).catch(getRejectedChangeIndex);

        assert.equal(changeIndex, 1);
        assert.deepEqual((await fetchChangedRows(account, null)).sessions, [SESSION]);
    });

    test('a wipe leaves tombstones, no clubs and its wiped_at', async () => {
        const account = await createAccount();

        const wipeResponse = await postWipe(account, { expected_wiped_at: null });

        const { profile, clubs, sessions } = await fetchChangedRows(account, null);
        assert.deepEqual({ profile, clubs, sessions }, { profile: wipeResponse.profile, clubs: [], sessions: [TOMBSTONE] });
    });

    test('a push or a wipe with a stale wiped_at gets wipe_conflict', async () => {
        const account = await createAccount();

        await postWipe(account, { expected_wiped_at: null });

        assert.equal(await pushChanges(account, [toClubChange(DEFAULT_CLUB)]).catch(getFailureCode), 'wipe_conflict');
        assert.equal(await postWipe(account, { expected_wiped_at: null }).catch(getFailureCode), 'wipe_conflict');
    });

    for (const format of ['json', 'csv'] as const) {
        test(`the downloaded ${format} export equals the one that the phone builds`, async () => {
            const account = await createAccount();
            const { wiped_at, ...profile } = (await fetchChangedRows(account, null)).profile;

            const content = await fetchExport(account, { format, delimiter: ';' });

            assert.equal(
                content,
                renderExport({ profile, clubs: [DEFAULT_CLUB], sessions: [SESSION] }, { format, delimiter: ';' })
            );
        });
    }
}
