import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStatusNotice } from '../../hooks/useStatusNotice';
import { MIN_TOUCH_SIZE, useAppTheme } from '../../styles/theme';

const NOTICE_DURATION_MS = 5000;

export function showErrorNotice(message: string): void {
    showMessage({ message });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Displays the messages of `showErrorNotice`, and announces the status banner. The app mounts one. */
export function ErrorNotices(): ReactNode {
    const { colors, fonts } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { t } = useTranslation();
    const statusNotice = useStatusNotice();
    useAnnouncement(statusNotice ? t(`status.${statusNotice}`) : undefined);
    return (
        <FlashMessage
            floating
            position="top"
            duration={NOTICE_DURATION_MS}
            statusBarHeight={insets.top}
            style={{ backgroundColor: colors.error, minHeight: MIN_TOUCH_SIZE, paddingVertical: 12 }}
            titleStyle={[fonts.titleSmall, { color: colors.onError }]}
        />
    );
}
