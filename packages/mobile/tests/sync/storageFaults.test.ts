import { selectHasStorageError } from '../../src/state/app/appSelectors';
import { selectAccount } from '../../src/state/auth/authSelectors';
import { signOut } from '../../src/state/auth/authThunks';
import { selectAllClubs } from '../../src/state/clubs/clubsSelectors';
import { selectWeeklyGoal } from '../../src/state/profile/profileSelectors';
import { selectRecording } from '../../src/state/recording/recordingSelectors';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { buildSession, DEFAULT_CLUB } from '../factories';
import { createTestApi, EMAIL, getKeyField, launchPhone, listServerSessionIds, TestPhone } from './TestPhone';

jest.useFakeTimers();

const SESSION = buildSession();

function overwriteEntries(phone: TestPhone, field: string, text: string) {
    const keys = [...phone.storage.entries.keys()].filter((key) => getKeyField(key) === field);
    keys.forEach((key) => phone.storage.entries.set(key, text));
}

describe('a full disk', () => {
    async function saveSessionOnFullDisk() {
        const api = createTestApi();
        const phone = await launchPhone(api);
        phone.storage.isFull = true;
        return { api, phone, sessionId: await phone.saveSession() };
    }

    it('is reported while the session stays on screen', async () => {
        const { phone, sessionId } = await saveSessionOnFullDisk();

        expect(phone.select(selectHasStorageError)).toBe(true);
        expect(phone.listSessionIds()).toEqual([sessionId]);
    });

    it('holds back a change that is not stored', async () => {
        const { phone } = await saveSessionOnFullDisk();

        await phone.sync();

        expect(phone.listPushedBatches()).toEqual([]);
    });

    it('is retried until the shots are stored', async () => {
        const phone = await launchPhone();
        phone.storage.isFull = true;
        await phone.startRecordingWithShot();
        await jest.advanceTimersByTimeAsync(30_000);

        phone.storage.isFull = false;
        await jest.advanceTimersByTimeAsync(3000);
        expect(phone.select(selectHasStorageError)).toBe(false);

        await phone.launch();
        expect(phone.select(selectRecording)?.shots).toHaveLength(1);
    });

    it('loses nothing across a sign-out and sign-in', async () => {
        const { api, phone, sessionId } = await saveSessionOnFullDisk();
        await phone.dispatch(signOut());
        phone.storage.isFull = false;

        await phone.signIn();

        expect(listServerSessionIds(api)).toEqual([sessionId]);
    });
});

describe('an unreadable entry', () => {
    it.each(['{"id":', '', 'null', '42', '[]', '{}'])('with the text "%s" is skipped', async (text) => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION] }));
        overwriteEntries(phone, 'sessions', text);
        phone.network.setConnected(false);

        await phone.launch();

        expect([phone.listClubNames(), phone.listSessionIds()]).toEqual([['Sand wedge'], []]);
    });

    it.each(['profile', 'clubs', 'sessions', 'checkpoint'])('in %s is restored after an offline launch', async (field) => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION], weeklyGoal: 5 }));
        overwriteEntries(phone, field, '{');
        phone.network.loseNextResponse('GET /sync');
        await phone.launch();

        await phone.launch();

        expect(phone.select(selectWeeklyGoal)).toBe(5);
        expect([phone.select(selectAllClubs), phone.select(selectHistory)]).toEqual([[DEFAULT_CLUB], [SESSION]]);
    });

    it.each(['sessions', 'pendingChanges'])('in %s does not lose an unsynced session', async (field) => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        const sessionId = await phone.saveSession();
        overwriteEntries(phone, field, '{');
        phone.network.refuseNextRequest('POST /sync', { status: 503 });
        await phone.launch();

        await phone.launch();

        expect(listServerSessionIds(api)).toEqual([sessionId]);
    });

    it('causes one full pull, not one at every launch', async () => {
        const phone = await launchPhone();
        await phone.startRecordingWithShot();
        overwriteEntries(phone, 'recording', '{');

        await phone.launch();
        await phone.launch();

        expect(phone.listRequests('GET /sync').map(({ params }) => params)).toEqual([
            { since: null },
            { since: expect.any(String) },
        ]);
    });
});

describe('the token and the stored data', () => {
    it('restore the account when only the token is left', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION], weeklyGoal: 5 }));
        phone.storage.entries.clear();

        await phone.launch();

        expect(phone.select(selectAccount)?.email).toBe(EMAIL);
        expect([phone.select(selectWeeklyGoal), phone.select(selectHistory)]).toEqual([5, [SESSION]]);
    });

    it('wait for a sign-in when only the data is left', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        const sessionId = await phone.saveSession();
        phone.storage.token = null;

        await phone.launch();
        expect([phone.select(selectAccount), phone.listSessionIds()]).toEqual([null, []]);

        await phone.signIn();
        expect(listServerSessionIds(api)).toEqual([sessionId]);
    });
});
