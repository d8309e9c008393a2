import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signOut } from '../../state/auth/authThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectHasUnsyncedData } from '../../state/sync/syncSelectors';
import { ActionRow } from '../common/ActionRow';
import { AppDialog } from '../common/AppDialog';
import { DialogActions } from '../common/DialogActions';
import { showErrorNotice } from '../common/ErrorNotices';

export function SignOutRow(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasUnsyncedData = useAppSelector(selectHasUnsyncedData);
    const [isConfirming, setIsConfirming] = useState(false);
    const closeDialog = (): void => setIsConfirming(false);
    const { isPending, runAction } = useAsyncAction(() => {
        closeDialog();
        return dispatch(signOut());
    }, showErrorNotice);
    return (
        <>
            <ActionRow icon="logout" title={t('settings.signOut')} isPending={isPending} onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <AppDialog
                    title={t('settings.signOutTitle')}
                    message={t(hasUnsyncedData ? 'settings.signOutUnsynced' : 'settings.signOutSynced')}
                    onDismiss={closeDialog}
                >
                    <DialogActions confirmLabel={t('settings.signOut')} onConfirm={runAction} onCancel={closeDialog} />
                </AppDialog>
            )}
        </>
    );
}
