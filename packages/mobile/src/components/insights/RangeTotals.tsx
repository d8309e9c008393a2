import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { History } from '../../domain/history';
import { sumActivityTotals } from '../../domain/totals';
import { useLocale } from '../../hooks/useLocale';
import { Statistic } from '../common/Statistic';
import { StatisticsRow } from '../common/StatisticsRow';

interface RangeTotalsProps {
    sessions: History;
}

export function RangeTotals({ sessions }: RangeTotalsProps): ReactNode {
    const { t } = useTranslation();
    const { formatCount } = useLocale();
    const totals = sumActivityTotals(sessions);
    return (
        <StatisticsRow>
            <Statistic label={t('statistics.sessions')} value={formatCount(totals.sessionCount)} />
            <Statistic label={t('statistics.shots')} value={formatCount(totals.shotCount)} />
            <Statistic label={t('statistics.holed')} value={formatCount(totals.holedCount)} />
            <Statistic label={t('statistics.minutes')} value={formatCount(totals.durationMinutes)} />
        </StatisticsRow>
    );
}
