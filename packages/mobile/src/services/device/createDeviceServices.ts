import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import type { Services } from '../types';
import { deviceAppLifecycle } from './appLifecycle';
import { deviceFileSharing } from './fileSharing';
import { deviceNetworkStatus } from './networkStatus';
import { secureTokenStore } from './tokenStore';

type DeviceServices = Omit<Services, 'apiClient' | 'googleSignIn' | 'DateTimePicker'>;

/** Returns the services that need no build setting. */
export function createDeviceServices(): DeviceServices {
    return {
        storage: AsyncStorage,
        tokenStore: secureTokenStore,
        networkStatus: deviceNetworkStatus,
        appLifecycle: deviceAppLifecycle,
        fileSharing: deviceFileSharing,
        setNativeAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
        clock: { getCurrentTime: () => new Date() },
        generateId: randomUUID,
    };
}
