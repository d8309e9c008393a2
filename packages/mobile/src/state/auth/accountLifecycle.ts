import { signedIn, signedOut } from '../actions';
import { selectClubEntities } from '../clubs/clubsSelectors';
import { removeUnreadableEntries, type StoredAccount } from '../persistence/accountReader';
import { eraseAccountData } from '../persistence/accountWriter';
import type { StorageEntryName } from '../persistence/storageKeys';
import { selectProfile } from '../profile/profileSelectors';
import { toClubChange, toProfileChange, toSessionChange } from '../rowChanges';
import { selectSessionEntities } from '../sessions/sessionsSelectors';
import type { AppThunk } from '../store';
import { cursorChanged } from '../sync/syncSlice';
import { queueChanges } from '../sync/syncThunks';
import type { Credentials, SignOutReason } from '../types';
import { selectAccount } from './authSelectors';

/** A full pull restores an unreadable row. A row whose pending change is unreadable is queued again. */
function recoverUnreadableEntries(entries: readonly StorageEntryName[]): AppThunk {
    return (dispatch, getState, { storage, writeQueue }) => {
        const state = getState();
        const profile = selectProfile(state);
        const unsyncedRowIds = new Set(entries.filter(({ field }) => field === 'pendingChanges').map(({ rowId }) => rowId));
        const changes = [
            ...(profile ? [toProfileChange(profile)] : []),
            ...Object.values(selectClubEntities(state)).map(toClubChange),
            ...Object.values(selectSessionEntities(state)).map(toSessionChange),
        ];
        dispatch(cursorChanged(null));
        dispatch(queueChanges(changes.filter((change) => unsyncedRowIds.has(change.row_id))));
        writeQueue.enqueue(() => removeUnreadableEntries(storage, entries));
    };
}

export function openAccount(credentials: Credentials, { data, unreadableEntries }: StoredAccount): AppThunk {
    return (dispatch) => {
        dispatch(signedIn({ credentials, storedData: data }));
        if (unreadableEntries.length > 0) dispatch(recoverUnreadableEntries(unreadableEntries));
    };
}

export function closeAccount({ reason, shouldEraseData }: { reason: SignOutReason | null; shouldEraseData: boolean }): AppThunk {
    return (dispatch, getState, { fileSharing, storage, syncScheduler, tokenStore, writeQueue }) => {
        const account = selectAccount(getState());
        if (!account) return;
        syncScheduler.cancel();
        dispatch(signedOut(reason));
        if (shouldEraseData) writeQueue.enqueue(() => eraseAccountData(storage, account.userId));
        fileSharing.deleteSharedFiles().catch(console.warn);
        // The token goes last: if the app is killed earlier, the next launch gets the same 401 and completes the erasure.
        writeQueue.enqueue(() => tokenStore.deleteToken());
    };
}
