import type { KeyValueStorage } from '../../services/types';
import type { AccountData } from '../types';
import { getEntryKey, listAccountEntries } from './storageKeys';
import type { StorageWrite } from './writeQueue';

type RecordField = 'clubs' | 'sessions' | 'pendingChanges';
type ValueField = Exclude<keyof AccountData, RecordField>;

/**
 * Returns the writes that turn the stored `previous` into `next`. Rows are compared by identity.
 * multiSet is not atomic on iOS, so the order makes every prefix of the writes a state that loads without loss.
 */
export function listAccountWrites(
    storage: KeyValueStorage,
    userId: string,
    previous: AccountData,
    next: AccountData
): StorageWrite[] {
    function listUpserts(field: RecordField): StorageWrite[] {
        if (next[field] === previous[field]) return [];
        const rows = Object.entries(next[field]).filter(([rowId, row]) => row !== previous[field][rowId]);
        if (rows.length === 0) return [];
        return [() => storage.multiSet(rows.map(([rowId, row]) => [getEntryKey(userId, field, rowId), JSON.stringify(row)]))];
    }

    function listRemovals(field: RecordField): StorageWrite[] {
        if (next[field] === previous[field]) return [];
        const rowIds = Object.keys(previous[field]).filter((rowId) => !next[field][rowId]);
        if (rowIds.length === 0) return [];
        return [() => storage.multiRemove(rowIds.map((rowId) => getEntryKey(userId, field, rowId)))];
    }

    function listValueWrites(field: ValueField): StorageWrite[] {
        const value = next[field];
        if (value === previous[field]) return [];
        const key = getEntryKey(userId, field);
        return [() => (value === null ? storage.multiRemove([key]) : storage.multiSet([[key, JSON.stringify(value)]]))];
    }

    return [
        ...listUpserts('pendingChanges'),
        ...listValueWrites('profile'),
        ...listUpserts('clubs'),
        ...listUpserts('sessions'),
        ...listRemovals('sessions'),
        ...listRemovals('clubs'),
        ...listRemovals('pendingChanges'),
        ...listValueWrites('recording'),
        ...listValueWrites('checkpoint'),
    ];
}

/** The checkpoint goes first, so that a partly erased account is pulled in full. Clubs go last, so that no session lacks its club. */
export async function eraseAccountData(storage: KeyValueStorage, userId: string): Promise<void> {
    await storage.multiRemove([getEntryKey(userId, 'checkpoint')]);
    const entries = await listAccountEntries(storage, userId);
    await storage.multiRemove(entries.filter(({ field }) => field !== 'clubs').map(({ key }) => key));
    await storage.multiRemove(entries.filter(({ field }) => field === 'clubs').map(({ key }) => key));
}
