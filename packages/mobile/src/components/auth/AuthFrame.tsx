import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScreenSize } from '../../hooks/useScreenSize';
import { layout } from '../../styles/layout';
import { spacing, useAppTheme } from '../../styles/theme';
import { APP_NAME } from '../app/appInfo';
import { AppText } from '../common/AppText';
import { ScreenFrame } from '../common/ScreenFrame';
import { AppLogo } from './AppLogo';

/** The margin below the focused field for the next control and the submit button. */
const KEYBOARD_OFFSET = 170;

interface AuthFrameProps {
    title: string;
    footer: ReactNode;
    children: ReactNode;
}

export function AuthFrame({ title, footer, children }: AuthFrameProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { isShort } = useScreenSize();
    return (
        <ScreenFrame>
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_OFFSET}
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={layout.grow}
            >
                <View style={[layout.center, { backgroundColor: colors.header, padding: isShort ? 12 : 24 }]}>
                    <AppLogo height={isShort ? 56 : 96} />
                    <AppText variant="displaySmall" color="onHeader">
                        {APP_NAME}
                    </AppText>
                    <AppText color="onHeaderVariant" align="center">
                        {t('auth.tagline')}
                    </AppText>
                </View>
                <View style={styles.form}>
                    <AppText role="heading" variant="titleLarge">
                        {title}
                    </AppText>
                    {children}
                    <View style={[layout.center, styles.footer]}>{footer}</View>
                </View>
            </KeyboardAwareScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    form: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: 24, paddingTop: 20, paddingBottom: 8 },
    footer: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap' },
});
