import { useWindowDimensions } from 'react-native';
import { spacing } from '../styles/theme';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const CARD_BORDER_WIDTH = 1;

interface ScreenSize {
    isNarrow: boolean;
    isShort: boolean;
    cardContentWidth: number;
}

/** `isNarrow` and `isShort` are relative to the text size, so large text selects the compact layouts too. */
export function useScreenSize(): ScreenSize {
    const { width, height, fontScale } = useWindowDimensions();
    return {
        isNarrow: width / fontScale < NARROW_WIDTH,
        isShort: height / fontScale < SHORT_HEIGHT,
        cardContentWidth: width - 2 * (spacing.screenMargin + spacing.cardPadding + CARD_BORDER_WIDTH),
    };
}
