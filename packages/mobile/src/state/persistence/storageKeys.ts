import type { KeyValueStorage } from '../../services/types';
import type { AccountData } from '../types';

const KEY_PREFIX = 'chipmark:v1:';

export const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;

/** A parsed key of the form `chipmark:v1:<userId>:<field>` or `chipmark:v1:<userId>:<field>:<rowId>`. */
export interface StorageEntryName {
    key: string;
    /** A field of AccountData, unless a later release wrote the entry. */
    field: string;
    /** Empty for a field that holds one value. */
    rowId: string;
}

function getAccountPrefix(userId: string): string {
    return `${KEY_PREFIX}${userId}:`;
}

export function getEntryKey(userId: string, field: keyof AccountData, rowId?: string): string {
    return getAccountPrefix(userId) + (rowId === undefined ? field : `${field}:${rowId}`);
}

export async function listAccountEntries(storage: KeyValueStorage, userId: string): Promise<StorageEntryName[]> {
    const prefix = getAccountPrefix(userId);
    const keys = await storage.getAllKeys();
    return keys
        .filter((key) => key.startsWith(prefix))
        .map((key) => {
            const [field = '', rowId = ''] = key.slice(prefix.length).split(':');
            return { key, field, rowId };
        });
}
