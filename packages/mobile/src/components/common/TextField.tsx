import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radii, useAppTheme } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText, MAX_TEXT_SCALE } from './AppText';
import { Caption } from './Caption';
import { InlineError } from './InlineError';

export interface TextFieldProps extends Omit<TextInputProps, 'ref' | 'label'> {
    ref?: Ref<NativeTextInput>;
    label: string;
    icon?: IconName;
    hint?: string;
    errorMessage?: string;
}

export function TextField({ label, icon, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
    const { colors, dark } = useAppTheme();
    return (
        <View style={styles.field}>
            <AppText variant="labelLarge" aria-hidden>
                {label}
            </AppText>
            <View>
                <TextInput
                    mode="outlined"
                    aria-label={label}
                    error={errorMessage !== undefined}
                    autoCorrect={false}
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    outlineStyle={styles.outline}
                    contentStyle={icon && styles.contentBesideIcon}
                    style={{ backgroundColor: colors.surface }}
                    {...inputProps}
                />
                {icon && (
                    <View style={styles.icon}>
                        <AppIcon name={icon} size={22} />
                    </View>
                )}
            </View>
            <InlineError message={errorMessage} />
            {hint !== undefined && errorMessage === undefined && <Caption>{hint}</Caption>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    outline: { borderRadius: radii.field },
    contentBesideIcon: { marginLeft: 32 },
    icon: { position: 'absolute', top: 0, bottom: 0, left: 16, justifyContent: 'center', pointerEvents: 'none' },
});
