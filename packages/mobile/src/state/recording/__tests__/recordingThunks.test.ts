import { buildSession, DEFAULT_CLUB } from '../../../../tests/factories';
import { launchPhone } from '../../../../tests/sync/TestPhone';
import { selectHistory } from '../../sessions/sessionsSelectors';
import { selectRecording } from '../recordingSelectors';
import { finishRecording, recordLeapFrogShot, recordTargetShot, createRecording, undoLastShot } from '../recordingThunks';

jest.useFakeTimers();

const SETUP = { mode: 'target', club_id: DEFAULT_CLUB.id, distance_m: 10 } as const;

async function launchRecordingPhone(mode: 'target' | 'leapfrog' = 'target') {
    const phone = await launchPhone();
    phone.dispatch(createRecording({ ...SETUP, mode }));
    return phone;
}

describe('createRecording', () => {
    it('starts at the current time, with the UTC offset of the phone', async () => {
        const phone = await launchRecordingPhone();

        expect(phone.select(selectRecording)).toMatchObject({ started_at: '2027-01-09T10:00:00.000Z', utc_offset_minutes: 60 });
    });

    it('keeps a past start, while shots get the current time', async () => {
        const phone = await launchPhone();

        phone.dispatch(createRecording(SETUP, new Date('2027-01-02T09:00:00Z')));
        phone.dispatch(recordTargetShot('holed'));

        expect(phone.select(selectRecording)).toMatchObject({
            started_at: '2027-01-02T09:00:00.000Z',
            shots: [{ shot_at: '2027-01-09T10:00:00.000Z' }],
        });
    });

    it('takes only the setup from a session that is repeated', async () => {
        const session = buildSession();
        const phone = await launchPhone();

        phone.dispatch(createRecording(session));

        expect(phone.select(selectRecording)).toMatchObject({ id: expect.not.stringMatching(session.id), shots: [] });
    });

    it('replaces a recording without shots', async () => {
        const phone = await launchRecordingPhone();

        phone.dispatch(createRecording({ ...SETUP, distance_m: 25 }));

        expect(phone.select(selectRecording)?.distance_m).toBe(25);
    });

    it('does not replace a recording with shots', async () => {
        const phone = await launchRecordingPhone();
        phone.dispatch(recordTargetShot('holed'));

        phone.dispatch(createRecording({ ...SETUP, distance_m: 25 }));

        expect(phone.select(selectRecording)).toMatchObject({ distance_m: 10, shots: [{ zone: 'holed' }] });
    });
});

describe('recordTargetShot', () => {
    it.each([
        { xCm: 30.4, yCm: 5.4, expected: { x_cm: 30, y_cm: 5, zone: 'ft1' } },
        { xCm: 90.6, yCm: 8.6, expected: { x_cm: 91, y_cm: 9, zone: 'out' } },
        { xCm: -0.3, yCm: -80, expected: { x_cm: 0, y_cm: -80, zone: 'ft3' } },
        { xCm: 9000, yCm: -Infinity, expected: { x_cm: 1500, y_cm: -1500, zone: 'out' } },
    ])('stores ($xCm, $yCm) as $expected', async ({ xCm, yCm, expected }) => {
        const phone = await launchRecordingPhone();

        expect(phone.dispatch(recordTargetShot({ xCm, yCm }))).toMatchObject(expected);
    });

    it('stores a holed shot without an offset', async () => {
        const phone = await launchRecordingPhone();

        expect(phone.dispatch(recordTargetShot('holed'))).toMatchObject({ x_cm: null, y_cm: null, zone: 'holed' });
    });

    it('refuses a coordinate that is NaN', async () => {
        const phone = await launchRecordingPhone();

        expect(phone.dispatch(recordTargetShot({ xCm: NaN, yCm: 0 }))).toBeNull();
    });

    it('refuses a shot without a recording', async () => {
        const phone = await launchPhone();

        expect(phone.dispatch(recordTargetShot('holed'))).toBeNull();
    });

    it('refuses a shot in a Leap Frog recording', async () => {
        const phone = await launchRecordingPhone('leapfrog');

        expect(phone.dispatch(recordTargetShot('holed'))).toBeNull();
    });

    it('refuses shot 1,001', async () => {
        const phone = await launchRecordingPhone();

        const shots = Array.from({ length: 1001 }, () => phone.dispatch(recordTargetShot('holed')));

        expect(shots.indexOf(null)).toBe(1000);
    });
});

describe('recordLeapFrogShot', () => {
    it('opens a new ladder at each mark', async () => {
        const phone = await launchRecordingPhone('leapfrog');
        const results = ['mark', 'farther', 'not_farther', 'mark'] as const;

        const shots = results.map((result) => phone.dispatch(recordLeapFrogShot(result)));

        expect(shots.map((shot) => shot?.ladder_no)).toEqual([1, 1, 1, 2]);
    });

    it('refuses "farther" before a mark', async () => {
        const phone = await launchRecordingPhone('leapfrog');

        expect(phone.dispatch(recordLeapFrogShot('farther'))).toBeNull();
    });
});

describe('undoLastShot', () => {
    it('frees the sequence number for the next shot', async () => {
        const phone = await launchRecordingPhone();
        phone.dispatch(recordTargetShot({ xCm: 20, yCm: 0 }));
        phone.dispatch(recordTargetShot({ xCm: 150, yCm: 0 }));

        phone.dispatch(undoLastShot());
        phone.dispatch(recordTargetShot('holed'));

        expect(phone.select(selectRecording)?.shots.map(({ seq, zone }) => `${seq} ${zone}`)).toEqual(['1 ft1', '2 holed']);
    });
});

describe('finishRecording', () => {
    it('saves the session with the time from the first shot to the last', async () => {
        const phone = await launchRecordingPhone();
        phone.fakes.clock.advanceTime(10_000);
        phone.dispatch(recordTargetShot('holed'));
        phone.fakes.clock.advanceTime(60_000);
        phone.dispatch(recordTargetShot('holed'));
        phone.fakes.clock.advanceTime(10_000);

        const sessionId = phone.dispatch(finishRecording());

        expect(phone.select(selectHistory)).toMatchObject([{ id: sessionId, status: 'saved', duration_s: 60 }]);
    });

    it('discards a recording without shots', async () => {
        const phone = await launchRecordingPhone();

        const sessionId = phone.dispatch(finishRecording());

        expect([sessionId, phone.select(selectRecording), phone.listSessionIds()]).toEqual([null, null, []]);
    });

    it('saves nothing on a second call', async () => {
        const phone = await launchPhone();
        const sessionId = await phone.saveSession();

        expect(phone.dispatch(finishRecording())).toBeNull();
        expect(phone.listSessionIds()).toEqual([sessionId]);
    });
});
