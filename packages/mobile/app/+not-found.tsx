import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryScreen } from '../src/components/app/RecoveryScreen';
import { selectAccount } from '../src/state/auth/authSelectors';
import { useAppSelector } from '../src/state/hooks';

export default function NotFoundScreen(): ReactNode {
    const { t } = useTranslation();
    const account = useAppSelector(selectAccount);
    return (
        <RecoveryScreen
            title={t('recovery.notFoundTitle')}
            hint={t('recovery.notFoundHint')}
            actionLabel={t(account ? 'recovery.goToPractice' : 'passwordReset.backToSignIn')}
            onAction={() => router.dismissTo(account ? '/' : '/sign-in')}
        />
    );
}
