import * as SecureStore from 'expo-secure-store';
import { secureTokenStore } from '../tokenStore';

const mockItems = new Map<string, { value: string; options: SecureStore.SecureStoreOptions }>();

// Only the native module is replaced, so the library still validates the key and the value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key: string) => mockItems.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value: string, key: string, options: object) => mockItems.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key: string) => mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

it('reads null before a token is written', async () => {
    expect(await secureTokenStore.readToken()).toBeNull();
});

it('reads the token that was written', async () => {
    await secureTokenStore.writeToken('access-token');

    expect(await secureTokenStore.readToken()).toBe('access-token');
});

it('reads null after the token is deleted', async () => {
    await secureTokenStore.writeToken('access-token');

    await secureTokenStore.deleteToken();

    expect(await secureTokenStore.readToken()).toBeNull();
});

it('restricts the token to this device', async () => {
    await secureTokenStore.writeToken('access-token');

    const [item] = mockItems.values();
    expect(item?.options).toEqual({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
});
