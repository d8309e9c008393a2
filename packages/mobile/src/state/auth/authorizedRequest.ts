import { CanceledError } from 'axios';
import type { RequestContext } from '../../services/apiClient';
import { getFailureCode, isUnauthorizedError } from '../../services/apiErrors';
import type { AppThunk } from '../store';
import { closeAccount } from './accountLifecycle';
import { selectCredentials } from './authSelectors';

/** `signal.throwIfAborted()`, which React Native's AbortSignal lacks. */
export function throwIfAborted(signal: AbortSignal): void {
    if (signal.aborted) throw new CanceledError();
}

/** Calls `sendRequest` with the signed-in account's token. A 401 signs the phone out, and is rethrown like any other error. */
export function callApi<Body>(
    sendRequest: (context: RequestContext) => Promise<Body>,
    signal?: AbortSignal
): AppThunk<Promise<Body>> {
    return async (dispatch, getState, { apiClient }) => {
        const credentials = selectCredentials(getState());
        if (!credentials) throw new Error('callApi requires a signed-in account');
        try {
            return await sendRequest({ apiClient, accessToken: credentials.accessToken, signal });
        } catch (error) {
            if (isUnauthorizedError(error) && credentials === selectCredentials(getState())) {
                const isDeleted = getFailureCode(error) === 'account_deleted';
                dispatch(closeAccount({ reason: isDeleted ? 'account_deleted' : 'invalid_token', shouldEraseData: isDeleted }));
            }
            throw error;
        }
    };
}
