import AsyncStorage from '@react-native-async-storage/async-storage';
import { clamp } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import { MAX_TIME, MIN_TIME } from '../../domain/limits';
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
        // The server refuses times outside this range, and a shot's time cannot be edited afterwards.
        clock: { getCurrentTime: () => clamp(new Date(), { start: MIN_TIME, end: MAX_TIME }) },
        generateId: randomUUID,
    };
}
