import type { ColorRole } from '../../styles/theme';

/** Pairs of background and content colours with a contrast of at least 4.5:1. */
export const TONES = {
    primary: { background: 'primary', content: 'onPrimary' },
    primaryContainer: { background: 'primaryContainer', content: 'onPrimaryContainer' },
    tertiary: { background: 'tertiary', content: 'onTertiary' },
    tertiaryContainer: { background: 'tertiaryContainer', content: 'onTertiaryContainer' },
    error: { background: 'error', content: 'onError' },
    outlined: { background: 'surface', content: 'onSurface' },
    outlinedError: { background: 'surface', content: 'error' },
    neutral: { background: 'surfaceVariant', content: 'onSurfaceVariant' },
    header: { background: 'header', content: 'onHeader' },
    inverseHeader: { background: 'onHeader', content: 'header' },
    link: { background: 'transparent', content: 'primary' },
} satisfies Record<string, { background: ColorRole; content: ColorRole }>;

export type Tone = keyof typeof TONES;
