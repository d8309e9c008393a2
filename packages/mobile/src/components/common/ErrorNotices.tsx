import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles/theme';

const NOTICE_DURATION_MS = 5000;

export function showErrorNotice(message: string): void {
    showMessage({ message });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Displays the messages of `showErrorNotice`. The app mounts one. */
export function ErrorNotices(): ReactNode {
    const { colors, fonts } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <FlashMessage
            floating
            position="top"
            duration={NOTICE_DURATION_MS}
            statusBarHeight={insets.top}
            style={{ backgroundColor: colors.error, paddingVertical: 12 }}
            titleStyle={[fonts.titleSmall, { color: colors.onError }]}
        />
    );
}
