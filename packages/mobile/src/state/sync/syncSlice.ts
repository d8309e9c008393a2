import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changesQueued, signedIn, signedOut, wipeDetected } from '../actions';
import type { PendingChange, SyncCheckpoint } from '../types';

interface SyncState {
    /** Keyed by `row_id`, so a newer change replaces the row's previous one. */
    pendingChanges: Record<string, PendingChange>;
    /** Not stored, so the next launch retries these changes. */
    rejectedChangeIds: string[];
    checkpoint: SyncCheckpoint;
    isConnected: boolean;
    isSyncing: boolean;
    hasLastSyncFailed: boolean;
}

const initialState: SyncState = {
    pendingChanges: {},
    rejectedChangeIds: [],
    checkpoint: { cursor: null, wipedAt: null, lastSyncedAt: null },
    isConnected: true,
    isSyncing: false,
    hasLastSyncFailed: false,
};

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        connectionChanged(state, action: PayloadAction<{ isConnected: boolean }>) {
            state.isConnected = action.payload.isConnected;
        },
        syncStarted(state) {
            state.isSyncing = true;
        },
        syncSucceeded(state, action: PayloadAction<{ syncedAt: string }>) {
            state.isSyncing = false;
            state.hasLastSyncFailed = false;
            state.checkpoint.lastSyncedAt = action.payload.syncedAt;
        },
        syncFailed(state) {
            state.isSyncing = false;
            state.hasLastSyncFailed = true;
        },
        syncCancelled(state) {
            state.isSyncing = false;
        },
        /** A newer change to the same row has another `id`, and stays queued. */
        changesDequeued(state, action: PayloadAction<PendingChange[]>) {
            for (const { id, row_id } of action.payload) {
                if (state.pendingChanges[row_id]?.id === id) delete state.pendingChanges[row_id];
            }
        },
        changeRejected(state, action: PayloadAction<{ changeId: string }>) {
            state.rejectedChangeIds.push(action.payload.changeId);
        },
        cursorChanged(state, action: PayloadAction<string | null>) {
            state.checkpoint.cursor = action.payload;
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(signedIn, ({ isConnected }, { payload: { storedData } }) => ({
                ...initialState,
                isConnected,
                pendingChanges: storedData.pendingChanges,
                checkpoint: storedData.checkpoint ?? initialState.checkpoint,
            }))
            .addCase(signedOut, ({ isConnected }) => ({ ...initialState, isConnected }))
            .addCase(changesQueued, (state, { payload }) => {
                for (const change of payload) state.pendingChanges[change.row_id] = change;
            })
            .addCase(wipeDetected, (state, { payload }) => {
                state.checkpoint.wipedAt = payload.wipedAt;
            });
    },
});

export const {
    changeRejected,
    changesDequeued,
    connectionChanged,
    cursorChanged,
    syncCancelled,
    syncFailed,
    syncStarted,
    syncSucceeded,
} = syncSlice.actions;
