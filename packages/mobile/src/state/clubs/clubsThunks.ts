import { findClubByName, normalizeClubName } from '../../domain/clubs';
import type { Club } from '../../domain/types';
import { getNextTimestamp } from '../getNextTimestamp';
import { selectRecording } from '../recording/recordingSelectors';
import { toClubChange } from '../rowChanges';
import { selectHistory } from '../sessions/sessionsSelectors';
import type { AppThunk } from '../store';
import { queueChanges, queueRowEdit } from '../sync/syncThunks';
import { selectAllClubs, selectClubEntities } from './clubsSelectors';

/** Does nothing for an unknown `clubId`: a wipe on another phone can remove a club while its dialog is open. */
function editClub(clubId: string, fields: Partial<Club>): AppThunk {
    return (dispatch, getState) => {
        const club = selectClubEntities(getState())[clubId];
        if (club) dispatch(queueRowEdit(club, fields, toClubChange));
    };
}

/** Returns the club's id. A name that is already in use selects that club, and restores it if it is archived or deleted. */
export function addClub(name: string): AppThunk<string> {
    return (dispatch, getState, { clock, generateId }) => {
        const clubs = selectAllClubs(getState());
        const existingClub = findClubByName(clubs, name);
        if (existingClub) {
            dispatch(restoreClub(existingClub.id));
            return existingClub.id;
        }
        const createdAt = getNextTimestamp(clock.getCurrentTime(), clubs.at(-1)?.created_at);
        const club: Club = {
            id: generateId(),
            name: normalizeClubName(name),
            archived: false,
            deleted: false,
            created_at: createdAt,
            updated_at: createdAt,
        };
        dispatch(queueChanges([toClubChange(club)]));
        return club.id;
    };
}

export function renameClub(clubId: string, name: string): AppThunk {
    return editClub(clubId, { name: normalizeClubName(name) });
}

/** Archives the club instead when a session or the recording uses it. */
export function deleteClub(clubId: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const isInUse =
            selectRecording(state)?.club_id === clubId || selectHistory(state).some(({ club_id }) => club_id === clubId);
        dispatch(editClub(clubId, isInUse ? { archived: true } : { deleted: true }));
    };
}

export function restoreClub(clubId: string): AppThunk {
    return editClub(clubId, { archived: false, deleted: false });
}
