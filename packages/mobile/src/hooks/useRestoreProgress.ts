import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../state/hooks';
import { selectHistory } from '../state/sessions/sessionsSelectors';
import { selectIsRestoring } from '../state/sync/syncSelectors';

/** Describes the first pull on this phone. Null once it has ended. */
export function useRestoreProgress(): { title: string; hint: string } | null {
    const { t } = useTranslation();
    const sessionCount = useAppSelector((state) => (selectIsRestoring(state) ? selectHistory(state).length : null));
    if (sessionCount === null) return null;
    return {
        title: t('status.restoring'),
        hint: sessionCount === 0 ? t('status.restoringHint') : t('status.restoredCount', { count: sessionCount }),
    };
}
