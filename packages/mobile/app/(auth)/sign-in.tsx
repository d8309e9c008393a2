import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthFrame } from '../../src/components/auth/AuthFrame';
import { EmailField } from '../../src/components/auth/EmailField';
import { GoogleSignInButton } from '../../src/components/auth/GoogleSignInButton';
import { PasswordField } from '../../src/components/auth/PasswordField';
import { useAuthForm } from '../../src/components/auth/useAuthForm';
import { AppButton } from '../../src/components/common/AppButton';
import { Caption } from '../../src/components/common/Caption';
import { InlineError } from '../../src/components/common/InlineError';
import { useFailureMessage } from '../../src/hooks/useFailureMessage';
import { selectSignOutReason } from '../../src/state/auth/authSelectors';
import { signIn } from '../../src/state/auth/authThunks';
import { useAppDispatch, useAppSelector } from '../../src/state/hooks';

export default function SignInScreen(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const getFailureMessage = useFailureMessage();
    const signOutReason = useAppSelector(selectSignOutReason);
    const { control, formError, isSubmitting, submitForm, focusPassword, getEmail } = useAuthForm({
        fieldsByFailure: { invalid_email: 'email', invalid_credentials: 'password' },
        onSubmit: ({ email, password }) => dispatch(signIn({ email, password })),
    });
    const openWithEmail = (pathname: '/sign-up' | '/password-reset'): void =>
        router.navigate({ pathname, params: { email: getEmail() } });
    const footer = (
        <>
            <Caption variant="bodyLarge">{t('auth.newHere')}</Caption>
            <AppButton label={t('auth.signUpTitle')} tone="link" size="small" onPress={() => openWithEmail('/sign-up')} />
        </>
    );
    return (
        <AuthFrame title={t('auth.signIn')} footer={footer}>
            {signOutReason && <Caption variant="bodyLarge">{getFailureMessage(signOutReason)}</Caption>}
            <EmailField control={control} onSubmitEditing={focusPassword} />
            <PasswordField control={control} label={t('auth.password')} onSubmitEditing={submitForm} />
            <AppButton
                label={t('auth.forgotPassword')}
                tone="link"
                size="small"
                onPress={() => openWithEmail('/password-reset')}
                style={styles.resetLink}
            />
            <InlineError message={formError} />
            <AppButton label={t('auth.signIn')} isPending={isSubmitting} onPress={submitForm} />
            <GoogleSignInButton />
        </AuthFrame>
    );
}

const styles = StyleSheet.create({
    resetLink: { alignSelf: 'flex-end', marginVertical: -10 },
});
