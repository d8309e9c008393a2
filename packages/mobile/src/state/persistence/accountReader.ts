import type { Club, Profile, Recording, Session } from '../../domain/types';
import type { KeyValueStorage } from '../../services/types';
import type { AccountData, PendingChange, SyncCheckpoint } from '../types';
import { listAccountEntries, type StorageEntryName } from './storageKeys';
import { parseStoredObject } from './storedJson';

export interface StoredAccount {
    data: AccountData;
    unreadableEntries: StorageEntryName[];
}

async function readEntries(storage: KeyValueStorage, entries: readonly StorageEntryName[]): Promise<StoredAccount> {
    const texts = new Map(await storage.multiGet(entries.map(({ key }) => key)));
    const unreadableEntries: StorageEntryName[] = [];

    function parseRecord<Value>(field: keyof AccountData, requiredFields: (keyof Value)[]): Record<string, Value> {
        const values: Record<string, Value> = {};
        for (const entry of entries) {
            if (entry.field !== field) continue;
            const value = parseStoredObject(texts.get(entry.key), requiredFields);
            if (value === null) unreadableEntries.push(entry);
            else values[entry.rowId] = value;
        }
        return values;
    }

    function parseValue<Value>(field: keyof AccountData, requiredFields: (keyof Value)[]): Value | null {
        return Object.values(parseRecord(field, requiredFields))[0] ?? null;
    }

    const data = {
        profile: parseValue<Profile>('profile', ['id', 'weekly_goal', 'updated_at']),
        clubs: parseRecord<Club>('clubs', ['id', 'name', 'created_at', 'updated_at']),
        sessions: parseRecord<Session>('sessions', ['id', 'started_at', 'updated_at', 'shots']),
        pendingChanges: parseRecord<PendingChange>('pendingChanges', ['id', 'table', 'row_id', 'op']),
        recording: parseValue<Recording>('recording', ['id', 'mode', 'shots']),
        checkpoint: parseValue<SyncCheckpoint>('checkpoint', ['cursor', 'wipedAt', 'lastSyncedAt']),
    };
    return { data, unreadableEntries };
}

export async function readAccountData(storage: KeyValueStorage, userId: string): Promise<StoredAccount> {
    return readEntries(storage, await listAccountEntries(storage, userId));
}

/** Reads `entries` again, so that one that has been rewritten since the load is kept. */
export async function removeUnreadableEntries(storage: KeyValueStorage, entries: readonly StorageEntryName[]): Promise<void> {
    const { unreadableEntries } = await readEntries(storage, entries);
    await storage.multiRemove(unreadableEntries.map(({ key }) => key));
}
