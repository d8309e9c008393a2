import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { createDeviceServices } from '../createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

afterEach(() => jest.useRealTimers());

it('stores entries in AsyncStorage', async () => {
    await createDeviceServices().storage.multiSet([['key', 'value']]);

    expect(await AsyncStorage.getItem('key')).toBe('value');
});

it('reads the system time at each call', () => {
    const { clock } = createDeviceServices();

    jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00Z') });

    expect(clock.getCurrentTime().toISOString()).toBe('2027-01-09T10:00:00.000Z');
});

it('generates ids with the native UUID generator', () => {
    expect(createDeviceServices().generateId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
] as const)('applies the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createDeviceServices().setNativeAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it("limits a system time of 1970 to the server's range", () => {
    jest.useFakeTimers({ now: 0 });

    expect(createDeviceServices().clock.getCurrentTime().getFullYear()).toBe(2000);
});
