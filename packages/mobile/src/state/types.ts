import type { Club, Profile, Recording, Session } from '../domain/types';
import type { ApiSchemas } from '../services/apiClient';

export interface Account {
    userId: string;
    email: string;
}

export interface Credentials {
    account: Account;
    accessToken: string;
}

export type SignOutReason = 'invalid_token' | 'account_deleted';

export type Change = ApiSchemas['PushRequest']['changes'][number];

export type PendingChange = Change & { id: string; queued_at: string };

/** The server state that the phone's rows reflect. */
export interface SyncCheckpoint {
    cursor: string | null;
    wipedAt: string | null;
    /** Null until the first pull ends. */
    lastSyncedAt: string | null;
}

/** Everything that the phone stores for one account. Each record is keyed by row id. */
export interface AccountData {
    profile: Profile | null;
    clubs: Record<string, Club>;
    sessions: Record<string, Session>;
    pendingChanges: Record<string, PendingChange>;
    recording: Recording | null;
    checkpoint: SyncCheckpoint | null;
}
