import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount, wipeData } from '../../state/accountData/accountDataThunks';
import { useAppDispatch } from '../../state/hooks';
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
    const closeDialog = (): void => setIsConfirming(false);
    const { icon, removeData } = REMOVALS[kind];
    const actionLabel = t(`data.${kind}.action`);

    async function confirmRemoval(): Promise<void> {
        await dispatch(removeData());
        closeDialog();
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
                    message={t(`data.${kind}.message`, { sessionCount, clubCount })}
                    onDismiss={closeDialog}
                >
                    <ConfirmWordForm
                        confirmWord={t(`data.${kind}.word`)}
                        confirmLabel={actionLabel}
                        onConfirm={confirmRemoval}
                        onCancel={closeDialog}
                    />
                </AppDialog>
            )}
        </>
    );
}
