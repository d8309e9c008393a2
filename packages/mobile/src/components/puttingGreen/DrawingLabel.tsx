import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { drawingColors, fontFamilies } from '../../styles/theme';

export function DrawingLabel(props: TextProps): ReactNode {
    return <Text fontFamily={fontFamilies.semiBold} fontSize={12} fill={drawingColors.white} textAnchor="middle" {...props} />;
}
