import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../styles/layout';
import { radii, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Row } from './Row';

interface SurfaceCardProps {
    title?: string;
    subtitle?: string;
    /** Shown to the right of `title`. */
    accessory?: ReactNode;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function SurfaceCard({ title, subtitle, accessory, style, children }: SurfaceCardProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}>
            {title !== undefined && (
                <Row>
                    <View style={layout.fill}>
                        <AppText role="heading" variant="titleMedium">
                            {title}
                        </AppText>
                        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
                    </View>
                    {accessory}
                </Row>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.cardPadding, gap: spacing.gap, overflow: 'hidden' },
});
