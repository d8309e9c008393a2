import type { AxiosAdapter } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../src/components/setup/NativeDateTimePicker';
import { createApiClient } from '../src/services/apiClient';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createGoogleSignIn } from '../src/services/device/googleSignIn';
import type { GoogleSignIn, Services } from '../src/services/types';
import { browserServices } from './browser/browserServices';
import { createFakeStorage } from './createFakeStorage';
import { DEV_GOOGLE_ID_TOKEN } from './fakeApi/createFakeApi';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

/** Defaults to the machine that serves the bundle. */
function getDevApiUrl(): string {
    const hostname = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
    return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}

function createDevGoogleSignIn(): GoogleSignIn {
    const clientId = Platform.select({
        ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    });
    return clientId ? createGoogleSignIn(clientId) : { requestIdToken: async () => DEV_GOOGLE_ID_TOKEN };
}

/** With `adapter`, requests go to the fake API. Its accounts last until a reload, so the phone's storage is in memory too. */
export function createDevServices(adapter: AxiosAdapter | undefined): Services {
    const memoryStorage = createFakeStorage();
    return {
        ...createDeviceServices(),
        apiClient: createApiClient({ baseURL: getDevApiUrl(), adapter }),
        googleSignIn: createDevGoogleSignIn(),
        DateTimePicker: NativeDateTimePicker,
        ...(isBrowser && browserServices),
        ...(adapter && { storage: memoryStorage, tokenStore: memoryStorage }),
    };
}
