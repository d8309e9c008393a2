import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../state/hooks';
import { recordingInterrupted } from '../../state/recording/recordingSlice';
import { RecoveryScreen } from './RecoveryScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();

    // The navigator restarts on Practice, which must offer to resume a recording that was open.
    function restartNavigation(): void {
        dispatch(recordingInterrupted());
        void retry();
    }

    return (
        <RecoveryScreen
            title={t('recovery.crashTitle')}
            hint={t('recovery.crashHint')}
            actionLabel={t('recovery.goToPractice')}
            onAction={restartNavigation}
        />
    );
}
