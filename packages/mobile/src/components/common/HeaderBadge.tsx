import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { radii, useAppTheme } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Row';

interface HeaderBadgeProps {
    icon: IconName;
    label: string;
    isHighlighted?: boolean;
    accessibilityLabel?: string;
}

export function HeaderBadge({ icon, label, isHighlighted = false, accessibilityLabel = label }: HeaderBadgeProps): ReactNode {
    const { colors } = useAppTheme();
    const color = isHighlighted ? 'tertiary' : 'onHeader';
    return (
        <Row accessible aria-label={accessibilityLabel} gap={4} style={[styles.badge, { backgroundColor: colors.headerContainer }]}>
            <AppIcon name={icon} color={color} size={16} />
            <AppText variant="labelLarge" color={color} style={layout.shrink}>
                {label}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: radii.field },
});
