import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types';

const TOKEN_KEY = 'chipmark.accessToken';

// With the default, WHEN_UNLOCKED, a read rejects while the iPhone is locked, and a backup copies the token to another phone.
const WRITE_OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
