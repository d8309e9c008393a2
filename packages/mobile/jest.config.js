// Expected dates in the tests are literals, so every machine runs them in one time zone.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'immer',
    'react-redux',
    '@reduxjs',
];

/** Tests in `.test.tsx` files and the device adapters' tests run once for each phone platform. */
function createPlatformProject(platform) {
    const otherPlatform = platform === 'ios' ? 'android' : 'ios';
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/*.test.tsx', '**/services/device/**/*.test.ts'],
        testPathIgnorePatterns: ['/node_modules/', `/${otherPlatform}Controls`],
        setupFilesAfterEnv: ['<rootDir>/tests/setupNativeMocks.ts'],
        // Metro resolves the source. Jest would resolve the compiled copy, whose worklets Babel no longer recognises.
        moduleNameMapper: {
            '^react-native-gesture-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
        transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    };
}

module.exports = {
    // The first render on a cold transform cache takes a minute or more.
    testTimeout: 300_000,
    // A worker's heap grows with each flow test file, and a large heap makes it miss Jest's exit timeout.
    workerIdleMemoryLimit: '700MB',
    projects: [
        {
            displayName: 'unit',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['/node_modules/', '/services/device/'],
        },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
