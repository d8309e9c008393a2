import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { validateClubRename, validateNewClub, type ClubError } from '../../domain/clubs';
import type { Club } from '../../domain/types';
import { selectAllClubs } from '../../state/clubs/clubsSelectors';
import { addClub, renameClub } from '../../state/clubs/clubsThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AppDialog } from '../common/AppDialog';
import { DialogActions } from '../common/DialogActions';
import { TextField } from '../common/TextField';
import { ClubSuggestions } from './ClubSuggestions';

interface ClubNameDialogProps {
    /** The club to rename. Without it, the dialog adds a club. */
    club?: Club;
    onAdded?: (clubId: string) => void;
    onDismiss: () => void;
}

// The text's state is inside the dialog: Paper's Portal renders a frame late, which moves the cursor of a field controlled from outside.
function ClubNameForm({ club, onAdded, onDismiss }: ClubNameDialogProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const clubs = useAppSelector(selectAllClubs);
    const [typedName, setTypedName] = useState(club?.name ?? '');
    const [error, setError] = useState<ClubError | null>(null);

    function changeName(name: string): void {
        setTypedName(name);
        setError(null);
    }

    function saveName(name: string): void {
        const validationError = club ? validateClubRename(clubs, club.id, name) : validateNewClub(clubs, name);
        setError(validationError);
        if (validationError) return;
        if (club) {
            dispatch(renameClub(club.id, name));
        } else {
            const clubId = dispatch(addClub(name));
            onAdded?.(clubId);
        }
        onDismiss();
    }

    return (
        <>
            <TextField
                label={t('clubs.name')}
                value={typedName}
                errorMessage={error ? t(`clubs.errors.${error}`) : undefined}
                autoFocus={club !== undefined}
                autoComplete="off"
                returnKeyType="done"
                onChangeText={changeName}
                onSubmitEditing={() => saveName(typedName)}
            />
            <DialogActions confirmLabel={t('common.save')} onConfirm={() => saveName(typedName)} onCancel={onDismiss} />
            {!club && <ClubSuggestions title={t('clubs.suggestionsTitle')} onSelect={saveName} />}
        </>
    );
}

export function ClubNameDialog(props: ClubNameDialogProps): ReactNode {
    const { t } = useTranslation();
    return (
        <AppDialog title={t(props.club ? 'clubs.rename' : 'clubs.add')} onDismiss={props.onDismiss}>
            <ClubNameForm {...props} />
        </AppDialog>
    );
}
