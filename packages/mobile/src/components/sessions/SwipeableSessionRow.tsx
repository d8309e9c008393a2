import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Session } from '../../domain/types';
import { layout } from '../../styles/layout';
import { radii, useAppTheme } from '../../styles/theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { SessionRow } from './SessionRow';

interface SwipeableSessionRowProps {
    session: Session;
    isFirst: boolean;
    isLast: boolean;
    onDelete: (session: Session) => void;
}

export const SwipeableSessionRow = memo(function SwipeableSessionRow({
    session,
    isFirst,
    isLast,
    onDelete,
}: SwipeableSessionRowProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const swipeableRef = useRef<SwipeableMethods>(null);

    function requestDeletion(): void {
        swipeableRef.current?.close();
        onDelete(session);
    }

    // Hidden from screen readers, which use the row's own delete action.
    const renderDeleteButton = (): ReactNode => (
        <RectButton onPress={requestDeletion} style={[styles.deleteButton, { backgroundColor: colors.error }]}>
            <View aria-hidden style={layout.center}>
                <AppIcon name="trash-can-outline" color="onError" />
                <AppText variant="labelLarge" color="onError">
                    {t('common.delete')}
                </AppText>
            </View>
        </RectButton>
    );
    return (
        <View style={[styles.frame, { borderColor: colors.outlineVariant }, isFirst && styles.first, isLast && styles.last]}>
            <Swipeable ref={swipeableRef} overshootRight={false} renderRightActions={renderDeleteButton}>
                <SessionRow session={session} onDelete={requestDeletion} />
            </Swipeable>
        </View>
    );
});

const styles = StyleSheet.create({
    frame: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, marginBottom: 12 },
    deleteButton: { minWidth: 88, paddingHorizontal: 12, justifyContent: 'center' },
});
