import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAppTheme, type TextVariant } from '../../styles/theme';
import { AppText, type AppTextProps } from './AppText';

const PERCENT_SIGN_SCALE = 0.55;
const MIN_PERCENT_SIGN_SIZE = 13;

interface NumericTextProps extends AppTextProps {
    variant: TextVariant;
    children: string;
}

/** Shows a formatted number with tabular digits and a smaller percent sign. */
export function NumericText({ children, style, ...textProps }: NumericTextProps): ReactNode {
    const { fonts } = useAppTheme();
    const [digits, percentSign] = children.split(/(\s?%)$/);
    const fontSize = Math.max(MIN_PERCENT_SIGN_SIZE, fonts[textProps.variant].fontSize * PERCENT_SIGN_SCALE);
    return (
        <AppText {...textProps} style={[styles.digits, style]}>
            {digits}
            {percentSign && <Text style={{ fontSize }}>{percentSign}</Text>}
        </AppText>
    );
}

const styles = StyleSheet.create({
    digits: { fontVariant: ['tabular-nums'] },
});
