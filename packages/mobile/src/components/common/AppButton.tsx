import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, radii, useAppTheme, type TextVariant } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

const MAX_LABEL_SCALES = { small: 1.3, medium: 1.3, large: 1 };
const LABEL_VARIANTS = { small: 'titleSmall', medium: 'titleMedium', large: 'titleLarge' } satisfies Record<string, TextVariant>;

interface AppButtonProps {
    label: string;
    onPress: () => void;
    tone?: Tone;
    size?: keyof typeof LABEL_VARIANTS;
    icon?: IconName;
    trailingIcon?: IconName;
    isDisabled?: boolean;
    isPending?: boolean;
    isSelected?: boolean;
    /** Shows `icon` only. Screen readers still get `label`. */
    isLabelHidden?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it wraps a long translation instead of truncating it. */
export function AppButton(props: AppButtonProps): ReactNode {
    const { label, tone = 'primary', size = 'medium', icon, trailingIcon, isDisabled = false, isPending = false } = props;
    const { colors } = useAppTheme();
    const { background, content } = TONES[isDisabled ? 'neutral' : tone];
    const borderColor = background === 'surface' ? colors.outline : colors.transparent;
    const iconSize = size === 'small' ? 20 : 24;
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            aria-busy={isPending}
            aria-selected={props.isSelected}
            disabled={isDisabled || isPending}
            onPress={() => props.onPress()}
            style={[
                styles.button,
                styles[size],
                { backgroundColor: colors[background], borderColor },
                tone === 'link' && styles.link,
                props.style,
            ]}
        >
            <View style={styles.content}>
                {isPending && <ActivityIndicator size={20} color={colors[content]} />}
                {icon && !isPending && <AppIcon name={icon} color={content} size={iconSize} />}
                {!props.isLabelHidden && (
                    <AppText
                        variant={LABEL_VARIANTS[size]}
                        color={content}
                        align="center"
                        maxFontSizeMultiplier={MAX_LABEL_SCALES[size]}
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                )}
                {trailingIcon && <AppIcon name={trailingIcon} color={content} size={iconSize} />}
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: { justifyContent: 'center', borderWidth: 1, paddingHorizontal: 14, paddingVertical: 4 },
    small: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
    medium: { minHeight: 56, borderRadius: radii.button },
    large: { minHeight: 64, borderRadius: radii.button, paddingHorizontal: 10 },
    link: { paddingHorizontal: 3, borderRadius: 8 },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    label: { flexShrink: 1 },
});
