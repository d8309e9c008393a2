import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../state/hooks';
import { discardRecording, finishRecording } from '../../state/recording/recordingThunks';
import { AppButton } from '../common/AppButton';
import { AppDialog } from '../common/AppDialog';

interface LeaveRecorderDialogProps {
    shotCount: number;
    onDismiss: () => void;
}

export function LeaveRecorderDialog({ shotCount, onDismiss }: LeaveRecorderDialogProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <AppDialog
            title={t('recorder.leaveTitle')}
            message={t('recorder.leaveMessage', { count: shotCount })}
            onDismiss={onDismiss}
        >
            <AppButton label={t('recorder.saveSession')} onPress={() => dispatch(finishRecording())} />
            <AppButton label={t('recorder.keepRecording')} tone="outlined" onPress={onDismiss} />
            <AppButton label={t('common.discard')} tone="outlinedError" onPress={() => dispatch(discardRecording())} />
        </AppDialog>
    );
}
