import { shallowEqual } from 'react-redux';
import type { ApiSchemas } from '../../services/apiClient';
import { serverChangesReceived, wipeDetected } from '../actions';
import { selectAllClubs, selectClubEntities } from '../clubs/clubsSelectors';
import { selectProfile } from '../profile/profileSelectors';
import { selectRecording } from '../recording/recordingSelectors';
import { toClubChange, toProfileChange, toSessionChange } from '../rowChanges';
import { selectHistory, selectSessionById } from '../sessions/sessionsSelectors';
import type { AppThunk, RootState } from '../store';
import type { Change, PendingChange } from '../types';
import { selectCheckpoint, selectPendingChangesByRowId } from './syncSelectors';
import { queueChanges } from './syncThunks';

/** Skipping such a change keeps the row's identity, on which memoised statistics and storage writes depend. */
function isAlreadyApplied(state: RootState, change: Change): boolean {
    if (change.table === 'profiles') return shallowEqual(selectProfile(state), change.payload);
    if (change.table === 'clubs') return shallowEqual(selectClubEntities(state)[change.row_id], change.payload);
    const session = selectSessionById(state, change.row_id);
    if (change.op === 'delete') return session === undefined;
    // A saved session's shots never change.
    return shallowEqual(session, { ...change.payload, shots: session?.shots });
}

/** Replaces local rows with the server's, except rows with a pending change that is not among `pushedChanges`. */
export function mergeServerRows(rows: ApiSchemas['PushResponse'], pushedChanges: readonly PendingChange[] = []): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const pushedChangeIds = new Set(pushedChanges.map((change) => change.id));
        const hasUnpushedChange = ({ row_id }: Change): boolean => {
            const pendingChange = selectPendingChangesByRowId(state)[row_id];
            return pendingChange !== undefined && !pushedChangeIds.has(pendingChange.id);
        };
        const { wiped_at, ...profile } = rows.profile;
        const changes = [toProfileChange(profile), ...rows.clubs.map(toClubChange), ...rows.sessions.map(toSessionChange)];
        dispatch(serverChangesReceived(changes.filter((change) => !hasUnpushedChange(change) && !isAlreadyApplied(state, change))));
    };
}

/**
 * When `wipedAt` differs from the checkpoint's, drops every row without a pending change.
 * The clubs of pending sessions and of the recording are queued again, because the server no longer has them.
 */
export function applyServerWipe(wipedAt: string | null): AppThunk {
    return (dispatch, getState, { fileSharing }) => {
        const state = getState();
        if (wipedAt === selectCheckpoint(state).wipedAt) return;
        const pendingChanges = selectPendingChangesByRowId(state);
        const pendingSessions = selectHistory(state).filter((session) => pendingChanges[session.id]);
        const requiredClubIds = new Set([...pendingSessions, selectRecording(state)].map((session) => session?.club_id));
        const requiredClubs = selectAllClubs(state).filter((club) => requiredClubIds.has(club.id) && !pendingChanges[club.id]);
        dispatch(queueChanges(requiredClubs.map(toClubChange)));
        dispatch(wipeDetected({ wipedAt, retainedRowIds: Object.keys(selectPendingChangesByRowId(getState())) }));
        fileSharing.deleteSharedFiles().catch(console.warn);
    };
}
