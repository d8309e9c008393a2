import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useRestoreProgress } from '../../hooks/useRestoreProgress';
import { AppButton } from '../common/AppButton';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { openSetup } from '../common/navigation';

interface NoSessionsMessageProps {
    title: string;
    hint: string;
}

/** Until the first pull ends, the sessions may exist on the server, so this shows the restore instead. */
export function NoSessionsMessage({ title, hint }: NoSessionsMessageProps): ReactNode {
    const { t } = useTranslation();
    const restoreProgress = useRestoreProgress();
    if (restoreProgress) {
        return (
            <IllustratedMessage {...restoreProgress}>
                <ActivityIndicator />
            </IllustratedMessage>
        );
    }
    return (
        <IllustratedMessage title={title} hint={hint}>
            <AppButton label={t('sessions.start')} onPress={() => openSetup('target')} />
        </IllustratedMessage>
    );
}
