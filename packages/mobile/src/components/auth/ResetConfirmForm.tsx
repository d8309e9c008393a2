import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isResetCodeValid } from '../../domain/textInput';
import { confirmPasswordReset } from '../../state/auth/authThunks';
import { useAppDispatch } from '../../state/hooks';
import { AppButton } from '../common/AppButton';
import { Caption } from '../common/Caption';
import { InlineError } from '../common/InlineError';
import { AuthTextField } from './AuthTextField';
import { PasswordField } from './PasswordField';
import { useAuthForm } from './useAuthForm';

interface ResetConfirmFormProps {
    email: string;
    onRequestAgain: () => void;
}

export function ResetConfirmForm({ email, onRequestAgain }: ResetConfirmFormProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { control, formError, isSubmitting, submitForm, focusPassword } = useAuthForm({
        fieldsByFailure: { invalid_reset_code: 'resetCode' },
        onSubmit: ({ resetCode, password }) => dispatch(confirmPasswordReset({ email, resetCode, password })),
    });
    return (
        <>
            <Caption variant="bodyLarge">{t('passwordReset.confirmHint', { email })}</Caption>
            <AuthTextField
                control={control}
                name="resetCode"
                label={t('passwordReset.code')}
                icon="key-outline"
                inputMode="numeric"
                autoComplete="one-time-code"
                returnKeyType="next"
                validate={(resetCode) => isResetCodeValid(resetCode) || t('passwordReset.codeInvalid')}
                onSubmitEditing={focusPassword}
            />
            <PasswordField isNewPassword control={control} label={t('auth.newPassword')} onSubmitEditing={submitForm} />
            <InlineError message={formError} />
            <AppButton label={t('passwordReset.confirm')} isPending={isSubmitting} onPress={submitForm} />
            <AppButton label={t('passwordReset.requestAgain')} tone="link" size="small" onPress={onRequestAgain} />
        </>
    );
}
