import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '../../src/components/auth/AuthFrame';
import { EmailField } from '../../src/components/auth/EmailField';
import { GoogleSignInButton } from '../../src/components/auth/GoogleSignInButton';
import { PasswordField } from '../../src/components/auth/PasswordField';
import { useAuthForm } from '../../src/components/auth/useAuthForm';
import { AppButton } from '../../src/components/common/AppButton';
import { Caption } from '../../src/components/common/Caption';
import { InlineError } from '../../src/components/common/InlineError';
import { signUp } from '../../src/state/auth/authThunks';
import { useAppDispatch } from '../../src/state/hooks';

export default function SignUpScreen(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const params = useLocalSearchParams<{ email?: string }>();
    const { control, formError, isSubmitting, submitForm, focusPassword } = useAuthForm({
        initialEmail: params.email,
        fieldsByFailure: { invalid_email: 'email', email_taken: 'email' },
        onSubmit: ({ email, password }) => dispatch(signUp({ email, password })),
    });
    const footer = (
        <>
            <Caption variant="bodyLarge">{t('auth.haveAccount')}</Caption>
            <AppButton label={t('auth.signIn')} tone="link" size="small" onPress={() => router.dismissTo('/sign-in')} />
        </>
    );
    return (
        <AuthFrame title={t('auth.signUpTitle')} footer={footer}>
            <EmailField control={control} onSubmitEditing={focusPassword} />
            <PasswordField isNewPassword control={control} label={t('auth.password')} onSubmitEditing={submitForm} />
            <InlineError message={formError} />
            <AppButton label={t('auth.signUp')} isPending={isSubmitting} onPress={submitForm} />
            <GoogleSignInButton />
        </AuthFrame>
    );
}
