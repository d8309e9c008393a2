import { wipeData } from '../../src/state/accountData/accountDataThunks';
import { selectAccount } from '../../src/state/auth/authSelectors';
import { signOut } from '../../src/state/auth/authThunks';
import { finishRecording, recordTargetShot } from '../../src/state/recording/recordingThunks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { deleteSession } from '../../src/state/sessions/sessionsThunks';
import { buildSession, DEFAULT_CLUB } from '../factories';
import { createTestApi, getKeyField, launchPhone, launchSignedOutPhone, TestPhone, waitUntilIdle } from './TestPhone';

jest.useFakeTimers();

const SESSION = buildSession();

function listWrites(phone: TestPhone) {
    return phone.storage.writeLog.map(({ key, value }) => `${value === null ? 'remove' : 'set'} ${getKeyField(key)}`);
}

describe('storage writes', () => {
    it('use one key for each row, pending change and the recording', async () => {
        const phone = await launchPhone();
        const sessionId = await phone.saveSession();
        await phone.startRecordingWithShot();

        const prefix = `chipmark:v1:${phone.select(selectAccount)?.userId}`;
        expect([...phone.storage.entries.keys()].sort()).toEqual([
            `${prefix}:checkpoint`,
            `${prefix}:clubs:${DEFAULT_CLUB.id}`,
            `${prefix}:pendingChanges:${sessionId}`,
            `${prefix}:profile`,
            `${prefix}:recording`,
            `${prefix}:sessions:${sessionId}`,
        ]);
    });

    it('touch only the recording for a shot', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION] }));
        await phone.startRecordingWithShot();
        phone.storage.writeLog.length = 0;

        phone.dispatch(recordTargetShot('holed'));
        await waitUntilIdle();

        expect(listWrites(phone)).toEqual(['set recording']);
    });

    it('store the pending change and the row before they remove the recording', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION] }));
        await phone.startRecordingWithShot();
        phone.storage.writeLog.length = 0;

        phone.dispatch(finishRecording());
        await waitUntilIdle();

        expect(listWrites(phone)).toEqual(['set pendingChanges', 'set sessions', 'remove recording']);
    });

    it('store pulled clubs, then sessions, then the cursor', async () => {
        const phone = await launchSignedOutPhone(createTestApi({ sessions: [SESSION] }));
        const deliverResponse = phone.network.deferNextResponse('GET /sync');
        await phone.signIn();
        phone.storage.writeLog.length = 0;

        deliverResponse();
        await waitUntilIdle();

        expect(listWrites(phone).slice(0, 3)).toEqual(['set clubs', 'set sessions', 'set checkpoint']);
    });

    it('store the row from a push response before they remove its pending change', async () => {
        const api = createTestApi({ sessions: [SESSION] });
        const [phone, otherPhone] = [await launchPhone(api), await launchPhone(api)];
        otherPhone.dispatch(deleteSession(SESSION.id));
        phone.editDistance(SESSION.id, 25);
        await otherPhone.sync();
        phone.storage.writeLog.length = 0;

        await phone.sync();

        expect(listWrites(phone)).toEqual(['remove sessions', 'remove pendingChanges', 'set checkpoint']);
    });

    it('remove wiped sessions, then clubs, and then store wiped_at', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION] }));

        await phone.dispatch(wipeData());
        await waitUntilIdle();

        expect(listWrites(phone).slice(0, 3)).toEqual(['remove sessions', 'remove clubs', 'set checkpoint']);
    });

    it('erase the cursor first and the clubs last', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION] }));

        await phone.dispatch(signOut());
        await waitUntilIdle();

        expect(listWrites(phone)).toEqual(['remove checkpoint', 'remove profile', 'remove sessions', 'remove clubs']);
    });

    it('do not happen when a synced account is loaded', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [SESSION] }));
        phone.network.setConnected(false);

        await phone.launch();

        expect(phone.select(selectHistory)).toEqual([SESSION]);
        expect(listWrites(phone)).toEqual([]);
    });
});
