import { Platform } from 'react-native';
import { getApiUrl, getGoogleClientId } from '../appSettings';

beforeEach(() => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client-id';
    process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client-id';
});

it('returns the API URL', () => {
    expect(getApiUrl()).toBe('https://api.example.com');
});

it('names the variable when the API URL is empty', () => {
    process.env.EXPO_PUBLIC_API_URL = '';

    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL was not set');
});

it("returns this platform's Google client id", () => {
    expect(getGoogleClientId()).toBe(`${Platform.OS}-client-id`);
});

it("names the variable when this platform's Google client id is missing", () => {
    const variableName = `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`;
    delete process.env[variableName];

    expect(getGoogleClientId).toThrow(`${variableName} was not set`);
});
