import { randomUUID } from 'node:crypto';
import { createFakeStorage, type FakeStorage } from '../../dev/createFakeStorage';
import { DEV_GOOGLE_ID_TOKEN, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import { createApiClient } from '../../src/services/apiClient';
import type { Services, SharedFile } from '../../src/services/types';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';

export interface FakeServicesOptions {
    api: FakeApi;
    clock?: FakeClock;
    generateId?: () => string;
}

/** One phone. To simulate a restart, stop the app and create another store from the same `services`. */
export interface FakeServices {
    services: Services;
    clock: FakeClock;
    network: FakeNetwork;
    storage: FakeStorage;
    sharedFiles: SharedFile[];
    setConnected(isConnected: boolean): void;
    enterForeground(): void;
    /** An ID token, null for a cancelled sign-in, or the error with which it fails. */
    setGoogleResult(result: string | null | Error): void;
}

export function createFakeServices({ api, clock = createFakeClock(), generateId = randomUUID }: FakeServicesOptions): FakeServices {
    const network = createFakeNetwork(api.adapter);
    const storage = createFakeStorage();
    const foregroundListeners = new Set<() => void>();
    const sharedFiles: SharedFile[] = [];
    let googleResult: string | null | Error = DEV_GOOGLE_ID_TOKEN;

    const services: Services = {
        apiClient: createApiClient({ baseURL: 'https://api.chipmark.test', adapter: network.adapter }),
        storage,
        tokenStore: storage,
        networkStatus: network,
        appLifecycle: {
            subscribeToForeground(listener) {
                foregroundListeners.add(listener);
                return () => foregroundListeners.delete(listener);
            },
        },
        googleSignIn: {
            async requestIdToken() {
                if (googleResult instanceof Error) throw googleResult;
                return googleResult;
            },
        },
        fileSharing: {
            async shareFile(file) {
                sharedFiles.push(file);
            },
            async deleteSharedFiles() {
                sharedFiles.length = 0;
            },
        },
        DateTimePicker: () => null,
        setNativeAppearance: () => undefined,
        clock,
        generateId,
    };

    return {
        services,
        clock,
        network,
        storage,
        sharedFiles,
        setConnected: network.setConnected,
        enterForeground: () => foregroundListeners.forEach((listener) => listener()),
        setGoogleResult(result) {
            googleResult = result;
        },
    };
}
