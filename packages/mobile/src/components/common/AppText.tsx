import type { ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme, type ColorRole, type TextVariant } from '../../styles/theme';

export const MAX_TEXT_SCALE = 1.5;
export const MAX_LARGE_TEXT_SCALE = 1.15;
const LARGE_TEXT_SIZE = 20;

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorRole;
    align?: TextStyle['textAlign'];
    children: ReactNode;
}

export function AppText({
    variant = 'bodyLarge',
    color = 'onSurface',
    align = 'left',
    style,
    ...textProps
}: AppTextProps): ReactNode {
    const { colors, fonts } = useAppTheme();
    return (
        <Text
            variant={variant}
            maxFontSizeMultiplier={fonts[variant].fontSize >= LARGE_TEXT_SIZE ? MAX_LARGE_TEXT_SCALE : MAX_TEXT_SCALE}
            style={[{ color: colors[color], textAlign: align }, style]}
            {...textProps}
        />
    );
}
