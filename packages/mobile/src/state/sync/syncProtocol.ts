import { getFailureCode, getRejectedChangeIndex } from '../../services/apiErrors';
import { callApi, throwIfAborted } from '../auth/authorizedRequest';
import { selectAccount } from '../auth/authSelectors';
import type { AppThunk } from '../store';
import { fetchChangedRows, postChanges } from './api/syncApi';
import { buildPushBatch } from './pushBatch';
import { applyServerWipe, mergeServerRows } from './serverRows';
import { selectCheckpoint, selectPushableChanges } from './syncSelectors';
import { changeRejected, changesDequeued, cursorChanged, syncCancelled, syncFailed, syncStarted, syncSucceeded } from './syncSlice';

function pullChangedRows(signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        let hasMore = true;
        while (hasMore) {
            const { cursor } = selectCheckpoint(getState());
            const page = await dispatch(callApi((context) => fetchChangedRows(context, cursor), signal));
            throwIfAborted(signal);
            // Storage is written in dispatch order, so the cursor is never ahead of the stored rows.
            dispatch(applyServerWipe(page.profile.wiped_at));
            dispatch(mergeServerRows(page));
            dispatch(cursorChanged(page.cursor));
            hasMore = page.has_more;
        }
    };
}

function pushNextBatch(signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState, { writeQueue }) => {
        const batch = buildPushBatch(selectPushableChanges(getState()));
        // Otherwise a kill could leave a session on the server while storage still holds it as a recording.
        await writeQueue.flush();
        const body = {
            expected_wiped_at: selectCheckpoint(getState()).wipedAt,
            changes: batch.map(({ id, queued_at, ...change }) => change),
        };
        try {
            const rows = await dispatch(callApi((context) => postChanges(context, body), signal));
            throwIfAborted(signal);
            dispatch(mergeServerRows(rows, batch));
            dispatch(changesDequeued(batch));
        } catch (error) {
            const changeIndex = getRejectedChangeIndex(error);
            const rejectedChange = changeIndex === null ? undefined : batch[changeIndex];
            if (!rejectedChange) throw error;
            dispatch(changeRejected({ changeId: rejectedChange.id }));
        }
    };
}

/** Runs `request`. After a 409, pulls the wipe that caused it and runs `request` again. */
export function retryOnWipeConflict(request: AppThunk<Promise<void>>, signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        try {
            await dispatch(request);
        } catch (error) {
            if (getFailureCode(error) !== 'wipe_conflict') throw error;
            const refusedWipedAt = selectCheckpoint(getState()).wipedAt;
            await dispatch(pullChangedRows(signal));
            if (selectCheckpoint(getState()).wipedAt === refusedWipedAt) throw error;
            await dispatch(retryOnWipeConflict(request, signal));
        }
    };
}

function pushAndPull(signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const hasPushableChanges = (): boolean => selectPushableChanges(getState()).length > 0;
        do {
            while (hasPushableChanges()) await dispatch(retryOnWipeConflict(pushNextBatch(signal), signal));
            await dispatch(pullChangedRows(signal));
        } while (hasPushableChanges());
    };
}

/**
 * Syncs until only rejected changes are left. Resolves with false when no account is signed in, and rejects when the sync fails.
 * Call it through the SyncScheduler only, which runs one sync at a time.
 */
export function runSync(signal: AbortSignal): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { clock }) => {
        if (!selectAccount(getState())) return false;
        dispatch(syncStarted());
        try {
            await dispatch(pushAndPull(signal));
            throwIfAborted(signal);
        } catch (error) {
            dispatch(signal.aborted ? syncCancelled() : syncFailed());
            throw error;
        }
        dispatch(syncSucceeded({ syncedAt: clock.getCurrentTime().toISOString() }));
        return true;
    };
}
