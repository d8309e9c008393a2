import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateBestRuns } from '../../domain/baselines';
import { getSessionDate } from '../../domain/calendar';
import { calculateBestRun, listLadders } from '../../domain/ladders';
import { isNewBestRun } from '../../domain/leapFrogScore';
import type { Session } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { formatDuration } from '../../i18n/dateFormatters';
import { MISSING_VALUE } from '../../i18n/numberFormatters';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { HeaderBadge } from '../common/HeaderBadge';
import { Statistic } from '../common/Statistic';
import { StatisticsRow } from '../common/StatisticsRow';
import { PrimaryStatistic } from './PrimaryStatistic';

interface LeapFrogSummaryProps {
    session: Session;
}

export function LeapFrogSummary({ session }: LeapFrogSummaryProps): ReactNode {
    const { t } = useTranslation();
    const { formatCount } = useLocale();
    const earlierSessions = useAppSelector(selectHistory).filter(({ started_at }) => started_at < session.started_at);
    const earlierBests = calculateBestRuns(earlierSessions, session.club_id, getSessionDate(session));
    const bestRun = calculateBestRun(session.shots);
    const badge = isNewBestRun(bestRun, earlierBests.allTime) && (
        <HeaderBadge isHighlighted icon="trophy-outline" label={t('detail.newBest')} />
    );
    return (
        <>
            <PrimaryStatistic label={t('statistics.bestRun')} value={formatCount(bestRun)} badge={badge} />
            <StatisticsRow>
                <Statistic label={t('statistics.shots')} value={formatCount(session.shots.length)} />
                <Statistic label={t('statistics.ladders')} value={formatCount(listLadders(session.shots).length)} />
                <Statistic
                    label={t('statistics.bestBefore')}
                    value={earlierBests.beforeDate === null ? MISSING_VALUE : formatCount(earlierBests.beforeDate)}
                />
                <Statistic label={t('statistics.duration')} value={formatDuration(session.duration_s ?? 0)} />
            </StatisticsRow>
        </>
    );
}
