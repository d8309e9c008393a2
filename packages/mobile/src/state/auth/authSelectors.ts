import type { RootState } from '../store';
import type { Account, Credentials, SignOutReason } from '../types';

export const selectCredentials = (state: RootState): Credentials | null => state.auth.credentials;

export const selectAccount = (state: RootState): Account | null => state.auth.credentials?.account ?? null;

/** Why the server signed this phone out; null after a sign-out by the user. */
export const selectSignOutReason = (state: RootState): SignOutReason | null => state.auth.signOutReason;
