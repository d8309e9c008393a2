import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubName } from '../../hooks/useClubName';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { selectRejectedChanges } from '../../state/sync/syncSelectors';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { SessionPreview } from '../sessions/SessionPreview';

export function RejectedChangesCard(): ReactNode {
    const { t } = useTranslation();
    const getClubName = useClubName();
    const rejectedChanges = useAppSelector(selectRejectedChanges);
    const history = useAppSelector(selectHistory);
    if (rejectedChanges.length === 0) return null;
    return (
        <SurfaceCard
            title={t('sync.rejected', { count: rejectedChanges.length })}
            subtitle={t('sync.rejectedHint')}
            accessory={<AppIcon name="cloud-alert" color="error" />}
        >
            {rejectedChanges.map(({ id, table, row_id }) => {
                const session = history.find((candidate) => candidate.id === row_id);
                if (session) return <SessionPreview key={id} session={session} />;
                const names = { profiles: t('tabs.settings'), clubs: getClubName(row_id), sessions: t('sessions.delete') };
                return (
                    <AppText key={id} variant="titleSmall">
                        {names[table]}
                    </AppText>
                );
            })}
        </SurfaceCard>
    );
}
