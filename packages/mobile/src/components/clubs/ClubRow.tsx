import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isClubActive, isClubLimitReached } from '../../domain/clubs';
import type { Club } from '../../domain/types';
import { selectAllClubs } from '../../state/clubs/clubsSelectors';
import { deleteClub, restoreClub } from '../../state/clubs/clubsThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AppDialog } from '../common/AppDialog';
import { DialogActions } from '../common/DialogActions';
import { showErrorNotice } from '../common/ErrorNotices';
import { IconAction } from '../common/IconAction';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { ClubNameDialog } from './ClubNameDialog';

interface ClubRowProps {
    club: Club;
    sessionCount: number;
}

export function ClubRow({ club, sessionCount }: ClubRowProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const clubs = useAppSelector(selectAllClubs);
    const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
    const closeDialog = (): void => setOpenDialog(null);
    const removalKind = sessionCount > 0 ? 'archive' : 'delete';
    const textValues = { club: club.name };

    function confirmRemoval(): void {
        closeDialog();
        dispatch(deleteClub(club.id));
    }

    function requestRestore(): void {
        if (isClubLimitReached(clubs)) showErrorNotice(t('clubs.errors.tooManyClubs'));
        else dispatch(restoreClub(club.id));
    }

    const actions = !isClubActive(club) ? (
        <IconAction
            icon="archive-arrow-up-outline"
            label={t('clubs.restoreNamed', textValues)}
            tone="primaryContainer"
            onPress={requestRestore}
        />
    ) : (
        <Row gap={0}>
            <IconAction
                icon="pencil-outline"
                label={t('clubs.renameNamed', textValues)}
                tone="outlined"
                onPress={() => setOpenDialog('rename')}
            />
            <IconAction
                icon="trash-can-outline"
                label={t('clubs.deleteNamed', textValues)}
                tone="outlined"
                onPress={() => setOpenDialog('delete')}
            />
        </Row>
    );
    return (
        <>
            <ListRow title={club.name} description={t('common.sessionCount', { count: sessionCount })} accessory={actions} />
            {openDialog === 'rename' && <ClubNameDialog club={club} onDismiss={closeDialog} />}
            {openDialog === 'delete' && (
                <AppDialog
                    title={t(`clubs.${removalKind}Title`, textValues)}
                    message={t(`clubs.${removalKind}Message`)}
                    onDismiss={closeDialog}
                >
                    <DialogActions
                        isDestructive={removalKind === 'delete'}
                        confirmLabel={t(removalKind === 'archive' ? 'clubs.archive' : 'common.delete')}
                        onConfirm={confirmRemoval}
                        onCancel={closeDialog}
                    />
                </AppDialog>
            )}
        </>
    );
}
