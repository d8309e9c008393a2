import { launchPhone, waitUntilIdle } from '../../../../tests/sync/TestPhone';
import { selectIsRecordingInterrupted, selectRecording } from '../recordingSelectors';
import { discardRecording, resumeRecording, undoLastShot } from '../recordingThunks';

jest.useFakeTimers();

async function launchInterruptedPhone() {
    const phone = await launchPhone();
    await phone.startRecordingWithShot();
    const recording = phone.select(selectRecording);
    await phone.launch();
    return { phone, recording };
}

describe('a stored recording', () => {
    it('is offered again, with the same shots, after a kill at the Resume prompt', async () => {
        const { phone, recording } = await launchInterruptedPhone();

        await phone.launch();

        expect(phone.select(selectIsRecordingInterrupted)).toBe(true);
        expect(phone.select(selectRecording)).toEqual(recording);
    });

    it('keeps its shots when it is resumed', async () => {
        const { phone, recording } = await launchInterruptedPhone();

        phone.dispatch(resumeRecording());

        expect(phone.select(selectIsRecordingInterrupted)).toBe(false);
        expect(phone.select(selectRecording)).toEqual(recording);
    });

    it('is not offered after it was discarded', async () => {
        const { phone } = await launchInterruptedPhone();
        phone.dispatch(discardRecording());
        await waitUntilIdle();

        await phone.launch();

        expect(phone.select(selectRecording)).toBeNull();
    });

    it('is dropped when it has no shots', async () => {
        const phone = await launchPhone();
        await phone.startRecordingWithShot();
        phone.dispatch(undoLastShot());
        await waitUntilIdle();

        await phone.launch();

        expect(phone.select(selectRecording)).toBeNull();
    });
});
