import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteAccount, wipeData } from '../../state/accountData/accountDataThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsRestoring } from '../../state/sync/syncSelectors';
import { ActionRow } from '../common/ActionRow';
import { AppDialog } from '../common/AppDialog';
import { ConfirmWordForm } from './ConfirmWordForm';
import { useAccountTotals } from './useAccountTotals';

const REMOVALS = {
    wipe: { icon: 'broom', removeData: wipeData },
    deleteAccount: { icon: 'account-remove-outline', removeData: deleteAccount },
} as const;

interface DataRemovalRowProps {
    kind: keyof typeof REMOVALS;
}

export function DataRemovalRow({ kind }: DataRemovalRowProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { sessionCount, clubCount } = useAccountTotals();
    const [isConfirming, setIsConfirming] = useState(false);
    const isRestoring = useAppSelector(selectIsRestoring);
    const { icon, removeData } = REMOVALS[kind];
    const actionLabel = t(`data.${kind}.action`);

    // The counts are too low until the first pull ends.
    const message = isRestoring ? t(`data.${kind}.hint`) : t(`data.${kind}.message`, { sessionCount, clubCount });
    const removal = useAsyncAction(async () => {
        await dispatch(removeData());
        setIsConfirming(false);
    });

    function closeDialog(): void {
        removal.clearError();
        setIsConfirming(false);
    }

    return (
        <>
            <ActionRow
                icon={icon}
                title={actionLabel}
                titleColor="error"
                description={t(`data.${kind}.hint`)}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <AppDialog
                    title={t(`data.${kind}.title`)}
                    message={message}
                    onDismiss={removal.isPending ? undefined : closeDialog}
                >
                    <ConfirmWordForm
                        confirmWord={t(`data.${kind}.word`)}
                        confirmLabel={actionLabel}
                        action={removal}
                        onCancel={closeDialog}
                    />
                </AppDialog>
            )}
        </>
    );
}
