import type { ConfigContext, ExpoConfig } from 'expo/config';

const REQUIRED_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID'];

function validateBuildSettings(environment: NodeJS.ProcessEnv): void {
    const missingVariables = REQUIRED_VARIABLES.filter((name) => !environment[name]);
    if (missingVariables.length > 0) {
        throw new Error(`A production build requires ${missingVariables.join(', ')}. See docs/release.md.`);
    }
    // Release builds block cleartext HTTP to a public host on both platforms.
    if (!environment.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
        throw new Error(`EXPO_PUBLIC_API_URL must start with "https://", but is "${environment.EXPO_PUBLIC_API_URL}".`);
    }
}

/** Returns `config`, the content of app.json, unchanged. Expo sets NODE_ENV to "production" when it bundles a release. */
export default function getAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
    if (process.env.NODE_ENV === 'production') {
        validateBuildSettings(process.env);
    }
    return config;
}
