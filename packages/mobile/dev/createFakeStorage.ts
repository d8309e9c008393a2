import type { KeyValueStorage, TokenStore } from '../src/services/types';

/** A phone's AsyncStorage and SecureStore. As on iOS, a multiSet or multiRemove is not atomic. */
export interface FakeStorage extends KeyValueStorage, TokenStore {
    entries: Map<string, string>;
    token: string | null;
    /** Every entry write in order; `value` is null for a removal. */
    writeLog: { key: string; value: string | null }[];
    /** While true, multiSet rejects. */
    isFull: boolean;
    /** While true, multiGet rejects. */
    isUnreadable: boolean;
    /** The number of writes that still apply. A later write never settles, as in a killed process. */
    remainingWriteCount: number;
}

export function createFakeStorage(): FakeStorage {
    function applyWrites(writes: (() => void)[]): Promise<void> {
        const appliedWrites = writes.slice(0, storage.remainingWriteCount);
        storage.remainingWriteCount -= appliedWrites.length;
        appliedWrites.forEach((applyWrite) => applyWrite());
        return appliedWrites.length === writes.length ? Promise.resolve() : new Promise(() => undefined);
    }

    function writeEntry(key: string, value: string | null): void {
        storage.writeLog.push({ key, value });
        if (value === null) storage.entries.delete(key);
        else storage.entries.set(key, value);
    }

    const storage: FakeStorage = {
        entries: new Map(),
        token: null,
        writeLog: [],
        isFull: false,
        isUnreadable: false,
        remainingWriteCount: Infinity,
        getAllKeys: async () => [...storage.entries.keys()],
        async multiGet(keys) {
            if (storage.isUnreadable) throw new Error('storage is unreadable');
            return keys.map((key) => [key, storage.entries.get(key) ?? null]);
        },
        async multiSet(pairs) {
            if (storage.isFull) throw new Error('storage is full');
            await applyWrites(pairs.map((pair) => () => writeEntry(...pair)));
        },
        multiRemove: (keys) => applyWrites(keys.map((key) => () => writeEntry(key, null))),
        readToken: async () => storage.token,
        writeToken: (token) => applyWrites([() => (storage.token = token)]),
        deleteToken: () => applyWrites([() => (storage.token = null)]),
    };
    return storage;
}
