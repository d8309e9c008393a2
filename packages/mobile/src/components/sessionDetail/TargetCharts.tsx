import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateZoneShares } from '../../domain/baselines';
import type { Session } from '../../domain/types';
import { SpreadCard } from '../charts/SpreadCard';
import { ZoneComparisonChart } from '../charts/ZoneComparisonChart';
import { SurfaceCard } from '../common/SurfaceCard';
import { useEarlierAverage } from './useEarlierAverage';

interface TargetChartsProps {
    session: Session;
}

export function TargetCharts({ session }: TargetChartsProps): ReactNode {
    const { t } = useTranslation();
    const earlierAverage = useEarlierAverage(session);
    const subtitle = earlierAverage
        ? t('detail.earlierAverage', { count: earlierAverage.sessionCount })
        : t('detail.noEarlierSessions');
    return (
        <>
            <SpreadCard shots={session.shots} />
            <SurfaceCard title={t('detail.zones')} subtitle={subtitle}>
                <ZoneComparisonChart shares={calculateZoneShares([session])} earlierShares={earlierAverage?.zoneShares} />
            </SurfaceCard>
        </>
    );
}
