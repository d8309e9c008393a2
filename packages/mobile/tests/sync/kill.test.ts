import { deleteAccount, wipeData } from '../../src/state/accountData/accountDataThunks';
import { signOut } from '../../src/state/auth/authThunks';
import { addClub } from '../../src/state/clubs/clubsThunks';
import { selectRecording } from '../../src/state/recording/recordingSelectors';
import { finishRecording } from '../../src/state/recording/recordingThunks';
import { deleteSession } from '../../src/state/sessions/sessionsThunks';
import { selectPendingChangeCount } from '../../src/state/sync/syncSelectors';
import { syncNow } from '../../src/state/sync/syncThunks';
import { buildClub, buildHistory, DEFAULT_CLUB } from '../factories';
import { createTestApi, getKeyField, launchPhone, launchSignedOutPhone, TestPhone, waitUntilIdle } from './TestPhone';

jest.useFakeTimers();

const SESSIONS = buildHistory(['2027-01-06', '2027-01-07', '2027-01-08']);

/**
 * Returns one relaunched phone for each point at which `act` can be killed:
 * before its first write, between any two writes, and after the last one.
 */
async function killAtEveryWrite(arrange: () => Promise<TestPhone>, act: (phone: TestPhone) => unknown) {
    const phones: TestPhone[] = [];
    let hasCompleted = false;
    while (!hasCompleted) {
        const phone = await arrange();
        phone.storage.remainingWriteCount = phones.length;
        act(phone);
        await waitUntilIdle();
        hasCompleted = phone.storage.remainingWriteCount > 0;
        await phone.launch();
        phones.push(phone);
    }
    return phones;
}

function collectOutcomes(phones: TestPhone[], getOutcome: (phone: TestPhone) => string | number) {
    return [...new Set(phones.map(getOutcome))];
}

function describeRows(phone: TestPhone) {
    const recordedShotCount = phone.select(selectRecording)?.shots.length ?? 0;
    const rowCounts = `clubs ${phone.listClubNames().length}, sessions ${phone.listSessionIds().length}`;
    return `${rowCounts}, pending ${phone.select(selectPendingChangeCount)}, recorded shots ${recordedShotCount}`;
}

function launchPhoneWithHistory() {
    return launchPhone(createTestApi({ sessions: SESSIONS }));
}

async function launchRecordingPhone() {
    const phone = await launchPhone();
    await phone.startRecordingWithShot();
    return phone;
}

describe('a kill between any two storage writes', () => {
    it('of Finish leaves either the recording or the pending session', async () => {
        const phones = await killAtEveryWrite(launchRecordingPhone, (phone) => {
            phone.network.setConnected(false);
            phone.dispatch(finishRecording());
        });

        expect(collectOutcomes(phones, describeRows)).toEqual([
            'clubs 1, sessions 0, pending 0, recorded shots 1',
            'clubs 1, sessions 1, pending 1, recorded shots 0',
        ]);
    });

    it('of Finish is repaired in storage by the next launch', async () => {
        const phones = await killAtEveryWrite(launchRecordingPhone, (phone) => phone.dispatch(finishRecording()));

        expect(collectOutcomes(phones, (phone) => [...phone.storage.entries.keys()].map(getKeyField).sort().join())).toEqual([
            'checkpoint,clubs,profile,recording',
            'checkpoint,clubs,profile,sessions',
        ]);
    });

    it('of a delete leaves either the session or its pending deletion', async () => {
        const phones = await killAtEveryWrite(launchPhoneWithHistory, (phone) => {
            phone.network.setConnected(false);
            phone.dispatch(deleteSession(String(SESSIONS[0]?.id)));
        });

        expect(collectOutcomes(phones, describeRows)).toEqual([
            'clubs 1, sessions 3, pending 0, recorded shots 0',
            'clubs 1, sessions 2, pending 1, recorded shots 0',
        ]);
    });

    it('of a push loses and duplicates nothing', async () => {
        const launchPhoneWithQueue = async () => {
            const phone = await launchPhone();
            await phone.saveSession(phone.dispatch(addClub('7-iron')));
            return phone;
        };

        const phones = await killAtEveryWrite(launchPhoneWithQueue, (phone) => phone.dispatch(syncNow()));

        expect(collectOutcomes(phones, describeRows)).toEqual(['clubs 2, sessions 1, pending 0, recorded shots 0']);
    });

    it('of the first pull skips no row', async () => {
        const launchRestoringPhone = async () => {
            const phone = await launchSignedOutPhone(createTestApi({ sessions: SESSIONS, pageSize: 2 }));
            phone.network.loseNextResponse('GET /sync');
            await phone.signIn();
            return phone;
        };

        const phones = await killAtEveryWrite(launchRestoringPhone, (phone) => phone.dispatch(syncNow()));

        expect(collectOutcomes(phones, describeRows)).toEqual(['clubs 1, sessions 3, pending 0, recorded shots 0']);
    });

    it('of a wipe leaves no row', async () => {
        const phones = await killAtEveryWrite(launchPhoneWithHistory, (phone) => phone.dispatch(wipeData()));

        expect(collectOutcomes(phones, describeRows)).toEqual(['clubs 0, sessions 0, pending 0, recorded shots 0']);
    });

    it('of a wipe from another phone keeps only the unsynced session and its club', async () => {
        const launchPhoneBeforeWipe = async () => {
            const api = createTestApi({ clubs: [DEFAULT_CLUB, buildClub()], sessions: SESSIONS });
            const [phone, otherPhone] = [await launchPhone(api), await launchPhone(api)];
            await phone.saveSession();
            await otherPhone.dispatch(wipeData());
            return phone;
        };

        const phones = await killAtEveryWrite(launchPhoneBeforeWipe, (phone) => phone.dispatch(syncNow()));

        expect(collectOutcomes(phones, describeRows)).toEqual(['clubs 1, sessions 1, pending 0, recorded shots 0']);
    });

    it('of a sign-out gives the next sign-in the whole history', async () => {
        const phones = await killAtEveryWrite(launchPhoneWithHistory, (phone) => phone.dispatch(signOut()));

        await Promise.all(phones.map((phone) => phone.signIn()));

        expect(collectOutcomes(phones, describeRows)).toEqual(['clubs 1, sessions 3, pending 0, recorded shots 0']);
    });

    it('of an account deletion leaves no entry', async () => {
        const phones = await killAtEveryWrite(launchPhoneWithHistory, (phone) => phone.dispatch(deleteAccount()));

        expect(collectOutcomes(phones, (phone) => phone.storage.entries.size)).toEqual([0]);
    });
});
