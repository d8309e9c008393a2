import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateClubStatistics, rankClubs } from '../../domain/clubStatistics';
import { listLatestTargetShots } from '../../domain/dispersion';
import type { History } from '../../domain/history';
import type { PeriodOptions } from '../../domain/periods';
import { useClubName } from '../../hooks/useClubName';
import { joinLabels } from '../../i18n/joinLabels';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { selectIsRestoring } from '../../state/sync/syncSelectors';
import { SpreadCard } from '../charts/SpreadCard';
import { NoSessionsMessage } from '../sessions/NoSessionsMessage';
import { ClubFilter } from './ClubFilter';
import { ClubRatesCard } from './ClubRatesCard';
import { DistanceTableCard } from './DistanceTableCard';
import { RateTrendCard } from './RateTrendCard';
import { ReliableClubCard } from './ReliableClubCard';

const SPREAD_SHOT_COUNT = 300;

interface InsightCardsProps {
    /** The sessions in the range of `periodOptions`. */
    sessions: History;
    periodOptions: PeriodOptions;
}

export function InsightCards({ sessions, periodOptions }: InsightCardsProps): ReactNode {
    const { t } = useTranslation();
    const getClubName = useClubName();
    const hasHistory = useAppSelector((state) => !selectIsRestoring(state) && selectHistory(state).length > 0);
    const [requestedClubId, setRequestedClubId] = useState<string>();
    const clubStatistics = calculateClubStatistics(sessions);
    const ranking = rankClubs(clubStatistics);

    if (!hasHistory) return <NoSessionsMessage title={t('insights.noHistoryTitle')} hint={t('insights.noHistoryHint')} />;
    if (sessions.length === 0) return <NoSessionsMessage title={t('insights.emptyTitle')} hint={t('insights.emptyHint')} />;
    if (!ranking) return <NoSessionsMessage title={t('insights.onlyLeapFrogTitle')} hint={t('insights.onlyLeapFrogHint')} />;

    const clubIds = clubStatistics.map(({ clubId }) => clubId);
    // The requested club can have no shots in this range; all clubs show then.
    const selectedClubId = clubIds.find((clubId) => clubId === requestedClubId);
    const filteredSessions = selectedClubId ? sessions.filter((session) => session.club_id === selectedClubId) : sessions;
    const latestShots = listLatestTargetShots(filteredSessions, SPREAD_SHOT_COUNT);
    return (
        <>
            <RateTrendCard key={periodOptions.unit} sessions={filteredSessions} periodOptions={periodOptions}>
                {clubIds.length > 1 && (
                    <ClubFilter clubIds={clubIds} selectedClubId={selectedClubId} onSelect={setRequestedClubId} />
                )}
            </RateTrendCard>
            <ReliableClubCard ranking={ranking} />
            <SpreadCard
                shots={latestShots}
                caption={joinLabels(
                    selectedClubId ? getClubName(selectedClubId) : t('insights.allClubs'),
                    t('spread.latestShots', { count: latestShots.length })
                )}
            />
            <ClubRatesCard clubStatistics={clubStatistics} />
            <DistanceTableCard clubStatistics={clubStatistics} />
        </>
    );
}
