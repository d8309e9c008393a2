import { createSelector } from '@reduxjs/toolkit';
import { selectAccount } from '../auth/authSelectors';
import { selectRecording } from '../recording/recordingSelectors';
import type { RootState } from '../store';
import type { PendingChange, SyncCheckpoint } from '../types';

const selectRejectedChangeIds = (state: RootState): string[] => state.sync.rejectedChangeIds;

export const selectPendingChangesByRowId = (state: RootState): Record<string, PendingChange> => state.sync.pendingChanges;

export const selectPendingChanges = createSelector([selectPendingChangesByRowId], (changes) => Object.values(changes));

/** Includes rejected changes. */
export const selectPendingChangeCount = (state: RootState): number => selectPendingChanges(state).length;

export const selectRejectedChanges = createSelector([selectPendingChanges, selectRejectedChangeIds], (changes, rejectedIds) =>
    changes.filter((change) => rejectedIds.includes(change.id))
);

export const selectPushableChanges = createSelector([selectPendingChanges, selectRejectedChangeIds], (changes, rejectedIds) =>
    changes.filter((change) => !rejectedIds.includes(change.id))
);

/** True when a sign-out would keep the account's data on the phone. */
export const selectHasUnsyncedData = (state: RootState): boolean =>
    selectPendingChangeCount(state) > 0 || selectRecording(state) !== null;

export const selectCheckpoint = (state: RootState): SyncCheckpoint => state.sync.checkpoint;

export const selectLastSyncedAt = (state: RootState): string | null => state.sync.checkpoint.lastSyncedAt;

/** True until the account's first pull on this phone ends. */
export const selectIsRestoring = (state: RootState): boolean => selectAccount(state) !== null && selectLastSyncedAt(state) === null;

export const selectIsSyncing = (state: RootState): boolean => state.sync.isSyncing;

export const selectIsConnected = (state: RootState): boolean => state.sync.isConnected;

export const selectIsOffline = (state: RootState): boolean => !state.sync.isConnected || state.sync.hasLastSyncFailed;
