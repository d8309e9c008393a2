import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenSize } from '../../hooks/useScreenSize';
import { layout } from '../../styles/layout';
import { GreenThumbnail } from '../puttingGreen/GreenThumbnail';
import { AppText } from './AppText';
import { Caption } from './Caption';

interface IllustratedMessageProps {
    title: string;
    hint: string;
    /** The next action, or a progress indicator. */
    children?: ReactNode;
}

export function IllustratedMessage({ title, hint, children }: IllustratedMessageProps): ReactNode {
    const { isShort } = useScreenSize();
    return (
        <View style={[layout.center, styles.message]}>
            <GreenThumbnail size={isShort ? 96 : 148} />
            <View style={styles.text}>
                <AppText role="heading" variant="titleLarge" align="center">
                    {title}
                </AppText>
                <Caption variant="bodyLarge" align="center">
                    {hint}
                </Caption>
            </View>
            {children && <View style={styles.action}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    message: { flexGrow: 1, gap: 20, padding: 16 },
    action: { minWidth: 190 },
    text: { gap: 8, alignSelf: 'stretch' },
});
