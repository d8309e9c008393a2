import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../domain/types';
import { useAppDispatch } from '../../state/hooks';
import { deleteSession } from '../../state/sessions/sessionsThunks';
import { AppDialog } from '../common/AppDialog';
import { Caption } from '../common/Caption';
import { DialogActions } from '../common/DialogActions';
import { SessionPreview } from './SessionPreview';

interface DeleteSessionDialogProps {
    session: Session;
    onDeleted: () => void;
    onDismiss: () => void;
}

export function DeleteSessionDialog({ session, onDeleted, onDismiss }: DeleteSessionDialogProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();

    function confirmDeletion(): void {
        onDeleted();
        dispatch(deleteSession(session.id));
    }

    return (
        <AppDialog title={t('sessions.deleteTitle')} onDismiss={onDismiss}>
            <SessionPreview session={session} />
            <Caption variant="bodyLarge">{t('sessions.deleteMessage')}</Caption>
            <DialogActions isDestructive confirmLabel={t('common.delete')} onConfirm={confirmDeletion} onCancel={onDismiss} />
        </AppDialog>
    );
}
