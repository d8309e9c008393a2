import { useTranslation } from 'react-i18next';
import { showErrorNotice } from '../components/common/ErrorNotices';
import { useAppDispatch } from '../state/hooks';
import { syncNow } from '../state/sync/syncThunks';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** A sync that the user requested. Unlike an automatic one, it reports a failure. */
export function useManualSync(): AsyncAction {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return useAsyncAction(async () => {
        const isSynced = await dispatch(syncNow());
        if (!isSynced) showErrorNotice(t('errors.unreachable'));
    }, showErrorNotice);
}
