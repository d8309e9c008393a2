import { createSlice } from '@reduxjs/toolkit';
import type { Session } from '../../domain/types';
import { hasRowChanges, signedIn, signedOut, wipeDetected } from '../actions';
import { pickRows } from '../pickRows';
import type { Change } from '../types';

const initialState: Record<string, Session> = {};

/** Immer's deep freeze stops at a frozen object, so a shallow freeze saves it from visiting every shot. */
function freezeSession(session: Session): Session {
    return Object.freeze(session);
}

function applyChanges(sessions: Record<string, Session>, changes: readonly Change[]): Record<string, Session> {
    for (const change of changes) {
        if (change.op === 'delete') delete sessions[change.row_id];
        else if (change.table === 'sessions') sessions[change.row_id] = freezeSession(change.payload);
    }
    return sessions;
}

export const sessionsSlice = createSlice({
    name: 'sessions',
    initialState,
    reducers: {},
    extraReducers: (builder) => {
        builder
            .addCase(signedIn, (_sessions, { payload: { storedData } }) => {
                Object.values(storedData.sessions).forEach(freezeSession);
                return applyChanges({ ...storedData.sessions }, Object.values(storedData.pendingChanges));
            })
            .addCase(signedOut, () => initialState)
            .addCase(wipeDetected, (sessions, { payload }) => pickRows(sessions, payload.retainedRowIds))
            .addMatcher(hasRowChanges, (sessions, { payload }) => applyChanges(sessions, payload));
    },
});
