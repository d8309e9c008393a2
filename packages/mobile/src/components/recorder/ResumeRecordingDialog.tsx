import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsRecordingInterrupted, selectRecording } from '../../state/recording/recordingSelectors';
import { discardRecording, resumeRecording } from '../../state/recording/recordingThunks';
import { AppDialog } from '../common/AppDialog';
import { DialogActions } from '../common/DialogActions';
import { RECORDER_PATHS } from '../common/navigation';
import { SessionPreview } from '../sessions/SessionPreview';

/** Shows only while a recording from before the restart is waiting. */
export function ResumeRecordingDialog(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const recording = useAppSelector((state) => (selectIsRecordingInterrupted(state) ? selectRecording(state) : null));
    if (!recording) return null;

    const openRecorder = (): void => {
        dispatch(resumeRecording());
        router.navigate(RECORDER_PATHS[recording.mode]);
    };

    return (
        <AppDialog title={t('recorder.resumeTitle')}>
            <SessionPreview session={recording} />
            <DialogActions
                cancelLabel={t('common.discard')}
                confirmLabel={t('recorder.resume')}
                onCancel={() => dispatch(discardRecording())}
                onConfirm={openRecorder}
            />
        </AppDialog>
    );
}
