import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { spacing, useAppTheme } from '../../styles/theme';
import { ScreenFrame } from './ScreenFrame';
import { StatusBanner } from './StatusBanner';

const OVERSCROLL_HEIGHT = 600;

interface ScrollScreenProps {
    header: ReactNode;
    /** Continues the header's colour, but scrolls with `children`. */
    summary?: ReactNode;
    /** Stays at the bottom of the screen. */
    footer?: ReactNode;
    isTab?: boolean;
    children: ReactNode;
}

export function ScrollScreen({ header, summary, footer, isTab, children }: ScrollScreenProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const scrollInset = isTab || footer ? 0 : insets.bottom;
    return (
        <ScreenFrame hasBottomInset={!isTab && footer !== undefined}>
            {header}
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={[layout.grow, { paddingBottom: scrollInset }]}>
                {summary && <View style={[styles.summary, { backgroundColor: colors.header }]}>{summary}</View>}
                <StatusBanner />
                <View style={styles.content}>{children}</View>
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    // The colour extends above the content, where an iOS bounce would show a gap below the header.
    summary: { marginTop: -OVERSCROLL_HEIGHT, paddingTop: OVERSCROLL_HEIGHT + 2, padding: spacing.screenMargin, gap: spacing.gap },
    content: { flexGrow: 1, padding: spacing.screenMargin, gap: spacing.gap },
    footer: { paddingHorizontal: spacing.screenMargin, paddingTop: 8, paddingBottom: spacing.gap },
});
