// Actions that several slices handle.
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import type { AccountData, Change, Credentials, PendingChange, SignOutReason } from './types';

/** The rows in `storedData` can be older than its pending changes, because a pending change is written first. */
export const signedIn = createAction<{ credentials: Credentials; storedData: AccountData }>('auth/signedIn');

export const signedOut = createAction<SignOutReason | null>('auth/signedOut');

export const changesQueued = createAction<PendingChange[]>('sync/changesQueued');

export const serverChangesReceived = createAction<Change[]>('sync/serverChangesReceived');

export const wipeDetected = createAction<{ wipedAt: string | null; retainedRowIds: string[] }>('sync/wipeDetected');

export const hasRowChanges = isAnyOf(changesQueued, serverChangesReceived);
