import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScreenSize } from '../../hooks/useScreenSize';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { IconAction } from './IconAction';
import { navigateBack } from './navigation';
import { Row } from './Row';

const EXIT_ICONS = { back: 'arrow-left', close: 'close' } as const;

interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    /** Shown at the right end of the title's line. */
    note?: string;
    /** A tab has no exit button, and a larger title. */
    exitButton?: keyof typeof EXIT_ICONS;
    accessory?: ReactNode;
    children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, note, exitButton, accessory, children }: ScreenHeaderProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { isShort, isNarrow } = useScreenSize();
    const gap = isShort ? 4 : 8;
    const stackTitleVariant = isNarrow ? 'titleMedium' : 'titleLarge';
    return (
        <View style={[styles.header, { backgroundColor: colors.header, gap, paddingBottom: children ? gap + 8 : 6 }]}>
            <Row gap={4} style={styles.titleRow}>
                {exitButton && (
                    <View style={styles.exitButton}>
                        <IconAction
                            icon={EXIT_ICONS[exitButton]}
                            label={t(`common.${exitButton}`)}
                            tone="header"
                            onPress={navigateBack}
                        />
                    </View>
                )}
                <View style={exitButton ? layout.fill : layout.grow}>
                    <AppText role="heading" variant={exitButton ? stackTitleVariant : 'headlineLarge'} color="onHeader">
                        {title}
                    </AppText>
                    {subtitle !== undefined && <Caption color="onHeaderVariant">{subtitle}</Caption>}
                </View>
                {note !== undefined && (
                    <Caption color="onHeaderVariant" align="right" style={layout.shrink}>
                        {note}
                    </Caption>
                )}
                {accessory}
            </Row>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: spacing.screenMargin, paddingTop: 6 },
    titleRow: { minHeight: MIN_TOUCH_SIZE },
    exitButton: { marginLeft: -10 },
});
