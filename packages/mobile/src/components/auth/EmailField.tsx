import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isEmailValid } from '../../domain/textInput';
import { AuthTextField } from './AuthTextField';
import type { AuthFieldProps } from './useAuthForm';

interface EmailFieldProps extends AuthFieldProps {
    returnKeyType?: 'next' | 'send';
}

export function EmailField({ returnKeyType = 'next', ...fieldProps }: EmailFieldProps): ReactNode {
    const { t } = useTranslation();
    return (
        <AuthTextField
            {...fieldProps}
            name="email"
            label={t('auth.email')}
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            returnKeyType={returnKeyType}
            validate={(email) => isEmailValid(email) || t('errors.invalidEmail')}
        />
    );
}
