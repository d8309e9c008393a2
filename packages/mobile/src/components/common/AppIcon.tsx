import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useAppTheme, type ColorRole } from '../../styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
    name: IconName;
    color?: ColorRole;
    size?: number;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function AppIcon({ name, color = 'onSurfaceVariant', size = 24 }: AppIconProps): ReactNode {
    const { colors } = useAppTheme();
    return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
