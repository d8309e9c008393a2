import 'react-native-gesture-handler/jestSetup';
import { Dimensions, NativeModules } from 'react-native';

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// On Android, the date and time picker requires its native modules on import.
Object.assign(NativeModules, { RNCDatePicker: {}, RNCTimePicker: {}, RNCMaterialDatePicker: {}, RNCMaterialTimePicker: {} });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-localization', () => {
    const locales = [{ languageCode: 'en', languageTag: 'en-GB', measurementSystem: 'metric', decimalSeparator: '.' }];
    const calendars = [{ firstWeekday: 2, uses24hourClock: true }];
    return { useLocales: () => locales, useCalendars: () => calendars };
});

// The library's own RectButton mock overwrites the accessibility props of its child, which the native button does not.
jest.mock('react-native-gesture-handler', () => ({
    ...jest.requireActual('react-native-gesture-handler'),
    RectButton: jest.requireActual('react-native').View,
}));
