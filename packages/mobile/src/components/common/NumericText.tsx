import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAppTheme, type TextVariant } from '../../styles/theme';
import { MAX_LARGE_TEXT_SCALE, type AppTextProps } from './AppText';

const PERCENT_SIGN_SCALE = 0.55;
const MIN_PERCENT_SIGN_SIZE = 13;

interface NumericTextProps extends AppTextProps {
    variant: TextVariant;
    children: string;
}

/** Shows a formatted number with tabular digits and a smaller percent sign. It sets no line height, which the sign would inherit. */
export function NumericText({ variant, color = 'onSurface', align, style, children, ...textProps }: NumericTextProps): ReactNode {
    const { colors, fonts } = useAppTheme();
    const { fontFamily, fontSize } = fonts[variant];
    const [digits, percentSign] = children.split(/(\s?%)$/);
    return (
        <Text
            maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
            style={[styles.digits, { fontFamily, fontSize, color: colors[color], textAlign: align }, style]}
            {...textProps}
        >
            {digits}
            {percentSign && (
                <Text style={{ fontSize: Math.max(MIN_PERCENT_SIGN_SIZE, fontSize * PERCENT_SIGN_SCALE) }}>{percentSign}</Text>
            )}
        </Text>
    );
}

const styles = StyleSheet.create({
    digits: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
