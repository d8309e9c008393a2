import { useTranslation } from 'react-i18next';
import type en from '../i18n/locales/en.json';
import type { FailureCode } from '../services/apiErrors';

const MESSAGE_KEYS: Partial<Record<FailureCode, keyof typeof en.errors>> = {
    unreachable: 'unreachable',
    invalid_email: 'invalidEmail',
    invalid_credentials: 'invalidCredentials',
    email_taken: 'emailTaken',
    password_account_exists: 'passwordAccountExists',
    invalid_reset_code: 'invalidResetCode',
    invalid_google_token: 'googleFailed',
    google_unavailable: 'googleFailed',
    invalid_token: 'invalidToken',
    account_deleted: 'accountDeleted',
    rate_limited: 'rateLimited',
};

/** Returns a function that translates a failure code. A code that the user cannot act on gets the general message. */
export function useFailureMessage(): (failureCode: FailureCode) => string {
    const { t } = useTranslation();
    return (failureCode) => t(`errors.${MESSAGE_KEYS[failureCode] ?? 'unexpected'}`);
}
