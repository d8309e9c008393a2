const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const MOBILE = './packages/mobile';

/** Forbids modules under `target` from importing modules under `sources`. Paths are relative to the mobile package. */
function forbidImports(target, sources) {
    return { target: `${MOBILE}/${target}`, from: sources.map((source) => `${MOBILE}/${source}`) };
}

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.ts', '**/expo-env.d.ts', 'packages/api/']),
    expoConfig,
    {
        rules: {
            'import/order': ['error', { 'newlines-between': 'never', alphabetize: { order: 'asc', caseInsensitive: true } }],
        },
    },
    {
        files: ['**/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['packages/mobile/index.tsx', 'packages/mobile/{app,src,dev}/**/*.{ts,tsx}'],
        ignores: ['**/__tests__/**'],
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: __dirname,
                    zones: [
                        forbidImports('index.tsx', ['dev', 'tests']),
                        forbidImports('app', ['dev', 'tests']),
                        forbidImports('src', ['app', 'dev', 'tests']),
                        forbidImports('src/state', ['src/components', 'src/hooks']),
                        forbidImports('src/services', ['src/components', 'src/hooks', 'src/state']),
                        forbidImports('src/domain', ['src/components', 'src/hooks', 'src/state', 'src/i18n']),
                    ],
                },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: HERMES_MESSAGE },
                { property: 'groupBy', message: HERMES_MESSAGE },
                { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
                { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
                { property: 'formatToParts', message: 'Hermes on iOS does not implement it for numbers.' },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "Property[key.name='style'][value.value='unit']",
                    message: "On iOS, NumberFormat's unit style converts the value. Put the unit in the translation.",
                },
            ],
        },
    },
]);
