import type { Middleware } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/types';
import { signedIn } from '../actions';
import { selectAccount } from '../auth/authSelectors';
import { selectClubEntities } from '../clubs/clubsSelectors';
import { preferencesChanged, selectPreferences } from '../preferences/preferencesSlice';
import { selectProfile } from '../profile/profileSelectors';
import { selectRecording } from '../recording/recordingSelectors';
import { selectSessionEntities } from '../sessions/sessionsSelectors';
import type { RootState } from '../store';
import { selectCheckpoint, selectPendingChangesByRowId } from '../sync/syncSelectors';
import type { AccountData } from '../types';
import { listAccountWrites } from './accountWriter';
import { writePreferences } from './preferenceStorage';
import type { WriteQueue } from './writeQueue';

function getAccountData(state: RootState): AccountData {
    return {
        profile: selectProfile(state),
        clubs: selectClubEntities(state),
        sessions: selectSessionEntities(state),
        pendingChanges: selectPendingChangesByRowId(state),
        recording: selectRecording(state),
        checkpoint: selectCheckpoint(state),
    };
}

/** Queues a write for each entry that an action changes, so storage passes through the store's states in the same order. */
export function createPersistenceMiddleware(storage: KeyValueStorage, writeQueue: WriteQueue): Middleware<object, RootState> {
    return (store) => (next) => (action) => {
        const previousData = signedIn.match(action) ? action.payload.storedData : getAccountData(store.getState());
        const result = next(action);
        const state = store.getState();
        const account = selectAccount(state);
        // A sign-out empties the store, but not the storage.
        if (account) listAccountWrites(storage, account.userId, previousData, getAccountData(state)).forEach(writeQueue.enqueue);
        if (preferencesChanged.match(action)) writeQueue.enqueue(() => writePreferences(storage, selectPreferences(state)));
        return result;
    };
}
