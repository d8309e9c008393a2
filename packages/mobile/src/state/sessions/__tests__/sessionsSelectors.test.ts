import { buildHistory, buildSession, buildShot } from '../../../../tests/factories';
import { createTestApi, launchPhone } from '../../../../tests/sync/TestPhone';
import { selectHistory, selectSessionById } from '../sessionsSelectors';

jest.useFakeTimers();

describe('selectHistory', () => {
    it('lists the newest session first', async () => {
        const history = buildHistory(['2027-01-06', '2027-01-07', '2027-01-08']);

        const phone = await launchPhone(createTestApi({ sessions: [...history].reverse() }));

        expect(phone.select(selectHistory)).toEqual(history);
    });

    it('breaks a tie by the later first shot', async () => {
        const sessions = [
            buildSession({ id: 'old', shots: [buildShot({ shot_at: '2027-01-08T11:00:00.000Z' })] }),
            buildSession({ id: 'new', shots: [buildShot({ shot_at: '2027-01-08T12:00:00.000Z' })] }),
        ];

        const phone = await launchPhone(createTestApi({ sessions }));

        expect(phone.listSessionIds()).toEqual(['new', 'old']);
    });

    it('keeps its identity while shots are recorded', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [buildSession()] }));
        const history = phone.select(selectHistory);

        await phone.startRecordingWithShot();

        expect(phone.select(selectHistory)).toBe(history);
    });

    it('keeps the identity of the other sessions when one is added', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [buildSession()] }));
        const [session] = phone.select(selectHistory);

        await phone.saveSession();

        expect(phone.select(selectHistory)[1]).toBe(session);
    });
});

describe('selectSessionById', () => {
    it.each(['unknown-session-id', 'constructor'])('finds no session for the id %s', async (sessionId) => {
        const phone = await launchPhone();

        expect(phone.select((state) => selectSessionById(state, sessionId))).toBeUndefined();
    });
});
