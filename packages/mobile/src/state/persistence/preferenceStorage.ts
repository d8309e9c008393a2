import type { KeyValueStorage } from '../../services/types';
import type { Preferences } from '../preferences/preferencesSlice';
import { PREFERENCES_KEY } from './storageKeys';
import { parseStoredObject } from './storedJson';

export async function readPreferences(storage: KeyValueStorage): Promise<Partial<Preferences> | null> {
    const texts = new Map(await storage.multiGet([PREFERENCES_KEY]));
    return parseStoredObject<Partial<Preferences>>(texts.get(PREFERENCES_KEY), []);
}

export function writePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
    return storage.multiSet([[PREFERENCES_KEY, JSON.stringify(preferences)]]);
}
