import type { Session } from '../../domain/types';
import { toSessionChange } from '../rowChanges';
import type { AppThunk } from '../store';
import { queueChanges, queueRowEdit } from '../sync/syncThunks';
import { clampDistanceM, clampSessionStart } from './sessionFields';
import { selectSessionById } from './sessionsSelectors';

interface SessionEdit extends Pick<Session, 'club_id' | 'distance_m'> {
    /** Null keeps `started_at` and `utc_offset_minutes`. */
    startTime: Date | null;
}

/** Does nothing for an unknown `sessionId`: another phone can delete a session while its form is open. */
export function editSession(sessionId: string, { club_id, distance_m, startTime }: SessionEdit): AppThunk {
    return (dispatch, getState, { clock }) => {
        const session = selectSessionById(getState(), sessionId);
        if (!session) return;
        const sessionStart = startTime && clampSessionStart(startTime, clock.getCurrentTime());
        dispatch(queueRowEdit(session, { club_id, distance_m: clampDistanceM(distance_m), ...sessionStart }, toSessionChange));
    };
}

export function deleteSession(sessionId: string): AppThunk {
    return (dispatch, getState) => {
        if (selectSessionById(getState(), sessionId)) dispatch(queueChanges([toSessionChange({ id: sessionId, deleted: true })]));
    };
}
