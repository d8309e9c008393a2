import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '../../src/components/auth/AuthFrame';
import { ResetConfirmForm } from '../../src/components/auth/ResetConfirmForm';
import { ResetRequestForm } from '../../src/components/auth/ResetRequestForm';
import { AppButton } from '../../src/components/common/AppButton';

export default function PasswordResetScreen(): ReactNode {
    const { t } = useTranslation();
    const params = useLocalSearchParams<{ email?: string }>();
    const [{ email, isCodeSent }, setProgress] = useState({ email: params.email ?? '', isCodeSent: false });
    const footer = (
        <AppButton label={t('passwordReset.backToSignIn')} tone="link" size="small" onPress={() => router.dismissTo('/sign-in')} />
    );
    return (
        <AuthFrame title={t('passwordReset.title')} footer={footer}>
            {isCodeSent ? (
                <ResetConfirmForm email={email} onRequestAgain={() => setProgress({ email, isCodeSent: false })} />
            ) : (
                <ResetRequestForm
                    initialEmail={email}
                    onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
                />
            )}
        </AuthFrame>
    );
}
