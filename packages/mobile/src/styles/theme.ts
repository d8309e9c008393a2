import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

const lightPalette = {
    header: '#0B2230',
    headerContainer: '#1A3749',
    headerRipple: 'rgba(245, 242, 234, 0.16)',
    onHeader: '#F5F2EA',
    onHeaderVariant: '#A9BDC9',
    primary: '#12744A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DDF1E5',
    onPrimaryContainer: '#0A4A2E',
    tertiary: '#FFC145',
    onTertiary: '#2B1D00',
    tertiaryContainer: '#FFF1CF',
    onTertiaryContainer: '#6B4700',
    background: '#F3F5F4',
    surface: '#FFFFFF',
    surfaceVariant: '#E8EDEB',
    onSurface: '#11202A',
    onSurfaceVariant: '#55656F',
    outline: '#7C8B94',
    outlineVariant: '#E1E6E5',
    error: '#B3261E',
    onError: '#FFFFFF',
    backdrop: 'rgba(4, 14, 20, 0.6)',
    transparent: 'transparent',
    holed: '#E39A00',
    ft1: '#0F6B43',
    ft3: '#4DAF7B',
    out: '#8797A1',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
    ...lightPalette,
    header: '#0E2838',
    primary: '#5FD096',
    onPrimary: '#04281A',
    primaryContainer: '#143F30',
    onPrimaryContainer: '#BDF0D3',
    tertiaryContainer: '#3D3012',
    onTertiaryContainer: '#FFD98A',
    background: '#07131B',
    surface: '#122532',
    surfaceVariant: '#1D3443',
    onSurface: '#EEF2F0',
    onSurfaceVariant: '#9FB2BD',
    outline: '#6B8290',
    outlineVariant: '#223A4A',
    error: '#FF8A80',
    onError: '#3B0906',
    backdrop: 'rgba(0, 4, 8, 0.72)',
    holed: '#FFC145',
    ft1: '#8BE6B4',
    ft3: '#35A36C',
    out: '#6B8290',
};

/** Drawings look the same in the light and the dark theme. */
export const drawingColors = {
    rough: '#1A5A38',
    fringe: '#216B42',
    green: '#287D4A',
    stripe: '#2D8550',
    white: '#FFFFFF',
    chalk: lightPalette.onHeader,
    navy: lightPalette.header,
    amber: lightPalette.tertiary,
};

export const NEARLY_TRANSPARENT = '#00000001';

/** Android selects a custom font by family name and ignores `fontWeight`, so each weight is its own family. */
export const fontFamilies = {
    medium: 'Barlow_500Medium',
    semiBold: 'Barlow_600SemiBold',
    condensedSemiBold: 'BarlowSemiCondensed_600SemiBold',
    condensedBold: 'BarlowSemiCondensed_700Bold',
};

export const spacing = { screenMargin: 16, cardPadding: 16, gap: 12 };
export const radii = { field: 14, button: 16, card: 18, drawing: 22, dialog: 26, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 220;

type Typeface = MD3Theme['fonts']['bodyMedium'];

function createTypeface(fontFamily: string, fontSize: number, lineHeight: number): Typeface {
    return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

const fonts: MD3Theme['fonts'] = {
    default: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    displayLarge: createTypeface(fontFamilies.condensedBold, 88, 96),
    displayMedium: createTypeface(fontFamilies.condensedBold, 58, 64),
    displaySmall: createTypeface(fontFamilies.condensedBold, 36, 44),
    headlineLarge: createTypeface(fontFamilies.condensedBold, 30, 36),
    headlineMedium: createTypeface(fontFamilies.condensedBold, 26, 32),
    headlineSmall: createTypeface(fontFamilies.condensedBold, 21, 26),
    titleLarge: createTypeface(fontFamilies.condensedSemiBold, 22, 27),
    titleMedium: createTypeface(fontFamilies.semiBold, 18, 23),
    titleSmall: createTypeface(fontFamilies.semiBold, 16, 21),
    bodyLarge: createTypeface(fontFamilies.medium, 16, 22),
    bodyMedium: createTypeface(fontFamilies.medium, 14, 18),
    bodySmall: createTypeface(fontFamilies.medium, 13, 17),
    labelLarge: createTypeface(fontFamilies.semiBold, 14, 18),
    labelMedium: createTypeface(fontFamilies.semiBold, 13, 17),
    labelSmall: createTypeface(fontFamilies.semiBold, 12, 15),
};

export type ColorRole = keyof Palette;
export type TextVariant = `${Exclude<keyof typeof fonts, 'default'>}`;
type AppTheme = MD3Theme & { colors: Palette };

/** Sets every remaining Material role from `palette`, so that none keeps Paper's default purple. */
function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
    const { surface } = palette;
    return {
        ...baseTheme,
        fonts,
        colors: {
            ...baseTheme.colors,
            ...palette,
            secondary: palette.primary,
            onSecondary: palette.onPrimary,
            secondaryContainer: palette.primaryContainer,
            onSecondaryContainer: palette.onPrimaryContainer,
            onBackground: palette.onSurface,
            surfaceDisabled: palette.surfaceVariant,
            onSurfaceDisabled: palette.outline,
            inverseSurface: palette.onSurface,
            inverseOnSurface: surface,
            inversePrimary: palette.primaryContainer,
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    };
}

export const themes = { light: createTheme(MD3LightTheme, lightPalette), dark: createTheme(MD3DarkTheme, darkPalette) };

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
