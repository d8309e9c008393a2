import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OverlayRegistryContext } from './OverlayHost';

/** When the keyboard leaves less, the message would push the field and the buttons out of view. */
const MIN_HEIGHT_FOR_MESSAGE = 380;

interface AppDialogProps {
    title: string;
    message?: string;
    position?: 'center' | 'bottom';
    /** Without it, the backdrop and Android's back button do not close the dialog. */
    onDismiss?: () => void;
    children: ReactNode;
}

/** Open for as long as it is mounted. It stays above the keyboard and scrolls when it does not fit. */
export function AppDialog({ title, message, position = 'center', onDismiss, children }: AppDialogProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
    const insets = useSafeAreaInsets();
    const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - keyboardHeight - 2 * spacing.screenMargin;
    const registerOverlay = useContext(OverlayRegistryContext);
    useEffect(() => registerOverlay?.(), [registerOverlay]);
    return (
        <Portal>
            <Modal
                visible
                testID="dialog"
                dismissable={onDismiss !== undefined}
                onDismiss={keyboardHeight > 0 ? () => Keyboard.dismiss() : onDismiss}
                overlayAccessibilityLabel={t('common.close')}
                style={[styles.wrapper, styles[position], { paddingBottom: keyboardHeight + spacing.screenMargin }]}
                contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
            >
                <ScrollView
                    style={{ maxHeight, flexGrow: 0 }}
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <AppText role="heading" variant="titleLarge">
                        {title}
                    </AppText>
                    {message !== undefined && maxHeight >= MIN_HEIGHT_FOR_MESSAGE && (
                        <Caption variant="bodyLarge">{message}</Caption>
                    )}
                    {children}
                </ScrollView>
            </Modal>
            <DoubleTapGuard />
        </Portal>
    );
}

const styles = StyleSheet.create({
    wrapper: { padding: spacing.screenMargin },
    center: { justifyContent: 'center' },
    bottom: { justifyContent: 'flex-end' },
    dialog: { borderRadius: radii.dialog },
    content: { padding: 20, gap: spacing.gap },
});
