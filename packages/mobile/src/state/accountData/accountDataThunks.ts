import { renderExport, type ExportOptions } from '../../domain/exportFile';
import { getFailureCode } from '../../services/apiErrors';
import { selectToday } from '../app/appSelectors';
import { closeAccount } from '../auth/accountLifecycle';
import { callApi, throwIfAborted } from '../auth/authorizedRequest';
import { selectAllClubs } from '../clubs/clubsSelectors';
import { selectProfile } from '../profile/profileSelectors';
import { discardRecording } from '../recording/recordingSlice';
import { selectHistory } from '../sessions/sessionsSelectors';
import type { AppThunk, RootState } from '../store';
import { applyServerWipe } from '../sync/serverRows';
import { retryOnWipeConflict, runSync } from '../sync/syncProtocol';
import {
    selectCheckpoint,
    selectIsOffline,
    selectIsRestoring,
    selectPendingChangeCount,
    selectRejectedChanges,
} from '../sync/syncSelectors';
import { changesDequeued } from '../sync/syncSlice';
import { syncNow } from '../sync/syncThunks';
import { fetchExport, postWipe, requestAccountDeletion } from './api/accountDataApi';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' } as const;

function renderLocalExport(state: RootState, options: ExportOptions): string {
    const profile = selectProfile(state);
    if (!profile) throw new Error('exportData requires a signed-in account');
    return renderExport({ profile, clubs: selectAllClubs(state), sessions: selectHistory(state) }, options);
}

function getExportContent(options: ExportOptions): AppThunk<Promise<string>> {
    return async (dispatch, getState) => {
        const downloadExport = (): Promise<string> => dispatch(callApi((context) => fetchExport(context, options)));
        if (!selectIsOffline(getState())) await dispatch(syncNow());
        // During the first pull the store holds part of the history, which must not pass for a full export.
        if (selectIsRestoring(getState())) return downloadExport();
        if (selectIsOffline(getState()) || selectPendingChangeCount(getState()) > 0) return renderLocalExport(getState(), options);
        try {
            return await downloadExport();
        } catch (error) {
            if (getFailureCode(error) !== 'unreachable') throw error;
            return renderLocalExport(getState(), options);
        }
    };
}

export function exportData(options: ExportOptions): AppThunk<Promise<void>> {
    return async (dispatch, getState, { fileSharing }) => {
        const content = await dispatch(getExportContent(options));
        const name = `chipmark-${selectToday(getState())}.${options.format}`;
        await fileSharing.shareFile({ name, mimeType: MIME_TYPES[options.format], content });
    };
}

function syncAndWipe(signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        // A pending change survives a wipe, so the queue is pushed first.
        await dispatch(runSync(signal));
        const body = { expected_wiped_at: selectCheckpoint(getState()).wipedAt };
        const { profile } = await dispatch(callApi((context) => postWipe(context, body), signal));
        throwIfAborted(signal);
        dispatch(changesDequeued(selectRejectedChanges(getState())));
        dispatch(discardRecording());
        dispatch(applyServerWipe(profile.wiped_at));
    };
}

/** Deletes all clubs and sessions, on the server and on the phone. When it rejects, the phone's data is unchanged. */
export function wipeData(): AppThunk<Promise<void>> {
    return (dispatch, _getState, { syncScheduler }) =>
        syncScheduler.runExclusively((signal) => dispatch(retryOnWipeConflict(syncAndWipe(signal), signal)));
}

export function deleteAccount(): AppThunk<Promise<void>> {
    return (dispatch, _getState, { syncScheduler }) =>
        syncScheduler.runExclusively(async (signal) => {
            try {
                await dispatch(callApi(requestAccountDeletion, signal));
            } catch (error) {
                // An earlier attempt whose response was lost has already deleted the account.
                if (getFailureCode(error) !== 'account_deleted') throw error;
            }
            dispatch(closeAccount({ reason: null, shouldEraseData: true }));
        });
}
