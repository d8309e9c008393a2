import { spawnSync } from 'node:child_process';
import path from 'node:path';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

const PRODUCTION_ENVIRONMENT = {
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client-id',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client-id',
} as const;

/** Runs the config plugins in a process that reads neither the shell's variables nor a .env file. */
function introspectConfig(environment: NodeJS.ProcessEnv) {
    return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
        cwd: path.join(__dirname, '..'),
        env: { EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...environment },
        encoding: 'utf8',
    });
}

describe('native projects', () => {
    let ios: { infoPlist: InfoPlist };
    let android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
        colors: AndroidConfig.Resources.ResourceXML;
        colorsNight: AndroidConfig.Resources.ResourceXML;
    };

    beforeAll(() => {
        ({ ios, android } = JSON.parse(introspectConfig({ NODE_ENV: 'development' }).stdout)._internal.modResults);
    });

    function getMainActivity() {
        return android.manifest.manifest.application?.[0]?.activity?.[0];
    }

    it('requests only the network and vibration permissions on Android', () => {
        const permissions = android.manifest.manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove');

        expect(permissions?.map(({ $ }) => $['android:name']).sort()).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.INTERNET',
            'android.permission.VIBRATE',
        ]);
    });

    it('has no permission usage description on iOS', () => {
        expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    });

    it('registers both URL schemes on iOS', () => {
        expect(ios.infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ['chipmark', 'com.chipmark.app'] }]);
    });

    it('registers both URL schemes on Android', () => {
        const dataElements = getMainActivity()?.['intent-filter']?.flatMap((filter) => filter.data ?? []);

        expect(dataElements?.map(({ $ }) => $['android:scheme'])).toEqual(['chipmark', 'com.chipmark.app']);
    });

    it('locks portrait orientation on iOS', () => {
        expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
            'UIInterfaceOrientationPortrait',
            'UIInterfaceOrientationPortraitUpsideDown',
        ]);
    });

    it('locks portrait orientation on Android', () => {
        expect(getMainActivity()?.$['android:screenOrientation']).toBe('portrait');
    });

    it('declares the six languages', () => {
        expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'pl', 'de', 'fr', 'es', 'cs']);
    });

    it("raises AsyncStorage's size limit on Android", () => {
        expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' });
    });

    it.each([
        ['colors', '#12744A'],
        ['colorsNight', '#5FD096'],
    ] as const)("sets the accent colour in Android's %s to %s", (resourceName, expectedColor) => {
        expect(android[resourceName].resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: expectedColor });
    });
});

describe('production config', () => {
    it('loads when every build setting is present', () => {
        expect(introspectConfig(PRODUCTION_ENVIRONMENT).status).toBe(0);
    });

    it.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID'])(
        'fails without %s',
        (variableName) => {
            const result = introspectConfig({ ...PRODUCTION_ENVIRONMENT, [variableName]: undefined });

            expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(`requires ${variableName}.`) });
        }
    );

    it('fails when the API URL does not use HTTPS', () => {
        const result = introspectConfig({ ...PRODUCTION_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'http://api.example.com' });

        expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('but is "http://api.example.com"') });
    });
});
