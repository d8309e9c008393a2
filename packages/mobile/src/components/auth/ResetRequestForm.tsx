import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { requestPasswordReset } from '../../state/auth/authThunks';
import { useAppDispatch } from '../../state/hooks';
import { AppButton } from '../common/AppButton';
import { Caption } from '../common/Caption';
import { InlineError } from '../common/InlineError';
import { EmailField } from './EmailField';
import { useAuthForm } from './useAuthForm';

interface ResetRequestFormProps {
    initialEmail: string;
    onCodeSent: (email: string) => void;
}

export function ResetRequestForm({ initialEmail, onCodeSent }: ResetRequestFormProps): ReactNode {
    const { t } = useTranslation();
    const { language } = useLocale();
    const dispatch = useAppDispatch();
    const { control, formError, isSubmitting, submitForm } = useAuthForm({
        initialEmail,
        fieldsByFailure: { invalid_email: 'email' },
        async onSubmit({ email }) {
            await dispatch(requestPasswordReset({ email, language }));
            onCodeSent(email.trim());
        },
    });
    return (
        <>
            <Caption variant="bodyLarge">{t('passwordReset.requestHint')}</Caption>
            <EmailField control={control} returnKeyType="send" onSubmitEditing={submitForm} />
            <InlineError message={formError} />
            <AppButton label={t('passwordReset.sendCode')} isPending={isSubmitting} onPress={submitForm} />
        </>
    );
}
