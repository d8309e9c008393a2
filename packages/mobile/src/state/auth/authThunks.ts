import { normalizeResetCode } from '../../domain/textInput';
import type { Language } from '../../domain/types';
import { readAccountData } from '../persistence/accountReader';
import { writeCredentials } from '../persistence/credentialStorage';
import type { AppThunk } from '../store';
import { mergeServerRows } from '../sync/serverRows';
import { selectHasUnsyncedData } from '../sync/syncSelectors';
import { syncSucceeded } from '../sync/syncSlice';
import { closeAccount, openAccount } from './accountLifecycle';
import {
    postGoogleSignIn,
    postResetConfirm,
    postResetRequest,
    postSignIn,
    postSignOut,
    postSignUp,
    type SignInResponse,
} from './api/authApi';
import { selectCredentials } from './authSelectors';

interface EmailAndPassword {
    email: string;
    password: string;
}

function completeSignIn({ access_token, email, profile }: SignInResponse, { isNewAccount = false } = {}): AppThunk<Promise<void>> {
    return (dispatch, _getState, { clock, storage, syncScheduler, tokenStore, writeQueue }) =>
        syncScheduler.runExclusively(async () => {
            const credentials = { account: { userId: profile.id, email }, accessToken: access_token };
            // Writes from before the last sign-out can still be queued.
            await writeQueue.flush();
            const storedAccount = await readAccountData(storage, profile.id);
            await writeCredentials(tokenStore, credentials);
            dispatch(openAccount(credentials, storedAccount));
            dispatch(mergeServerRows({ profile, clubs: [], sessions: [] }));
            // A new account has no history to restore.
            if (isNewAccount) dispatch(syncSucceeded({ syncedAt: clock.getCurrentTime().toISOString() }));
        });
}

export function signUp({ email, password }: EmailAndPassword): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        const response = await postSignUp(apiClient, { email: email.trim(), password });
        await dispatch(completeSignIn(response, { isNewAccount: true }));
    };
}

export function signIn({ email, password }: EmailAndPassword): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        const response = await postSignIn(apiClient, { email: email.trim(), password });
        await dispatch(completeSignIn(response));
    };
}

/** Resolves without signing in when the user cancels. */
export function signInWithGoogle(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient, googleSignIn }) => {
        const idToken = await googleSignIn.requestIdToken();
        if (idToken === null) return;
        const response = await postGoogleSignIn(apiClient, { id_token: idToken });
        await dispatch(completeSignIn(response));
    };
}

export function requestPasswordReset({ email, language }: { email: string; language: Language }): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { apiClient }) => postResetRequest(apiClient, { email: email.trim(), language });
}

export function confirmPasswordReset({
    email,
    resetCode,
    password,
}: EmailAndPassword & { resetCode: string }): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        const body = { email: email.trim(), reset_code: normalizeResetCode(resetCode), password };
        const response = await postResetConfirm(apiClient, body);
        await dispatch(completeSignIn(response));
    };
}

/** Erases the phone's copy of the account, unless it holds data that the server lacks. */
export function signOut(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { apiClient, tokenStore }) => {
        const credentials = selectCredentials(getState());
        if (!credentials) return;
        // This token is still valid, so its deletion must not wait behind a failing storage write.
        await tokenStore.deleteToken();
        dispatch(closeAccount({ reason: null, shouldEraseData: !selectHasUnsyncedData(getState()) }));
        // Sign-out works offline. A token that the server did not revoke expires by itself.
        postSignOut({ apiClient, accessToken: credentials.accessToken }).catch(() => undefined);
    };
}
