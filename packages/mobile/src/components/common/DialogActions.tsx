import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from './AppButton';
import { Row } from './Row';

interface DialogActionsProps {
    confirmLabel: string;
    cancelLabel?: string;
    onConfirm: () => void;
    onCancel: () => void;
    isDestructive?: boolean;
    isConfirmDisabled?: boolean;
    isPending?: boolean;
}

/** The two buttons share a line when their labels fit; otherwise the confirming one is on top. */
export function DialogActions({
    confirmLabel,
    cancelLabel,
    onConfirm,
    onCancel,
    isDestructive,
    isConfirmDisabled,
    isPending,
}: DialogActionsProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Row style={styles.actions}>
            <AppButton
                label={cancelLabel ?? t('common.cancel')}
                tone="outlined"
                isDisabled={isPending}
                onPress={onCancel}
                style={styles.button}
            />
            <AppButton
                label={confirmLabel}
                tone={isDestructive ? 'error' : 'primary'}
                isDisabled={isConfirmDisabled}
                isPending={isPending}
                onPress={onConfirm}
                style={styles.button}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    actions: { flexWrap: 'wrap-reverse', marginTop: 4 },
    button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
