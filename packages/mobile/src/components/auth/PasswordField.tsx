import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/limits';
import { isPasswordValid } from '../../domain/textInput';
import { AuthTextField } from './AuthTextField';
import type { AuthFieldProps } from './useAuthForm';

interface PasswordFieldProps extends AuthFieldProps {
    label: string;
    isNewPassword?: boolean;
}

export function PasswordField({ isNewPassword = false, ...fieldProps }: PasswordFieldProps): ReactNode {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    const lengthRule = t('auth.passwordLength', { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH });

    function validatePassword(password: string): true | string {
        if (isPasswordValid(password)) return true;
        if (isNewPassword) return lengthRule;
        return password === '' ? t('auth.passwordMissing') : t('errors.invalidCredentials');
    }

    return (
        <AuthTextField
            {...fieldProps}
            name="password"
            icon="lock-outline"
            hint={isNewPassword ? lengthRule : undefined}
            secureTextEntry={!isVisible}
            autoComplete={isNewPassword ? 'new-password' : 'current-password'}
            returnKeyType="go"
            validate={validatePassword}
            right={
                <TextInput.Icon
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    accessibilityLabel={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                    forceTextInputFocus={false}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
        />
    );
}
