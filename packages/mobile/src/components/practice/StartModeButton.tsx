import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { SessionMode } from '../../domain/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { radii, useAppTheme } from '../../styles/theme';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { MODE_STYLES } from '../common/modeStyles';
import { openSetup } from '../common/navigation';
import { TONES } from '../common/tones';

interface StartModeButtonProps {
    mode: SessionMode;
}

export function StartModeButton({ mode }: StartModeButtonProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { isNarrow, isShort } = useScreenSize();
    const { icon, tone } = MODE_STYLES[mode];
    const { background, content } = TONES[tone];
    const name = t(`modes.${mode}.name`);
    const description = t(`modes.${mode}.description`);
    if (isShort)
        return (
            <AppButton
                label={name}
                icon={isNarrow ? undefined : icon}
                tone={tone}
                onPress={() => openSetup(mode)}
                style={styles.compactButton}
            />
        );
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={name}
            accessibilityHint={description}
            onPress={() => openSetup(mode)}
            style={[styles.button, { backgroundColor: colors[background] }]}
        >
            <View>
                <AppIcon name={icon} color={content} size={30} />
                <AppText variant="titleLarge" color={content} style={styles.name}>
                    {name}
                </AppText>
                <Caption color={content}>{description}</Caption>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, alignSelf: 'stretch', padding: 14, paddingRight: 8, borderRadius: radii.card },
    compactButton: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: 6 },
    name: { marginTop: 8 },
});
