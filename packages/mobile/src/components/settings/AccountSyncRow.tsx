import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSessionDate, toSessionStart } from '../../domain/calendar';
import { useLocale } from '../../hooks/useLocale';
import { useManualSync } from '../../hooks/useManualSync';
import { selectToday } from '../../state/app/appSelectors';
import { selectAccount } from '../../state/auth/authSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectIsSyncing, selectLastSyncedAt, selectPendingChangeCount } from '../../state/sync/syncSelectors';
import { ActionRow } from '../common/ActionRow';

export function AccountSyncRow(): ReactNode {
    const { t } = useTranslation();
    const { formatDayAndTime, formatTime } = useLocale();
    const account = useAppSelector(selectAccount);
    const today = useAppSelector(selectToday);
    const isSyncing = useAppSelector(selectIsSyncing);
    const lastSyncedAt = useAppSelector(selectLastSyncedAt);
    const pendingChangeCount = useAppSelector(selectPendingChangeCount);
    const manualSync = useManualSync();
    if (!account) return null;

    function describeSyncStatus(): string {
        if (pendingChangeCount > 0) return t('sync.pending', { count: pendingChangeCount });
        if (!lastSyncedAt) return t(isSyncing ? 'sync.syncing' : 'sync.notSynced');
        const syncTime = toSessionStart(new Date(lastSyncedAt));
        if (getSessionDate(syncTime) === today) return t('sync.syncedAt', { time: formatTime(syncTime) });
        return t('sync.lastSynced', { dayAndTime: formatDayAndTime(syncTime) });
    }

    const isSynced = pendingChangeCount === 0 && lastSyncedAt !== null;
    return (
        <ActionRow
            icon={isSynced ? 'cloud-check-outline' : 'cloud-upload-outline'}
            iconColor={isSynced ? 'primary' : 'onSurfaceVariant'}
            trailingIcon="refresh"
            title={account.email}
            description={describeSyncStatus()}
            accessibilityHint={t('sync.syncNow')}
            isPending={manualSync.isPending}
            onPress={manualSync.runAction}
        />
    );
}
