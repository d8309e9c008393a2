import { Platform } from 'react-native';

/** Takes `value` as well as `name`, because the bundler inlines only literal `process.env.EXPO_PUBLIC_*` expressions. */
function requireSetting(name: string, value: string | undefined): string {
    if (!value) {
        throw new Error(`${name} was not set when the app was bundled`);
    }
    return value;
}

export function getApiUrl(): string {
    return requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
}

export function getGoogleClientId(): string {
    return Platform.OS === 'ios'
        ? requireSetting('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID)
        : requireSetting('EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID);
}
