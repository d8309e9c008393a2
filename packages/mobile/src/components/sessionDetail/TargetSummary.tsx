import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateMedianDistanceCm } from '../../domain/dispersion';
import { calculatePointDifference, calculateTapInRate, summarizeTargetShots } from '../../domain/shotSummary';
import type { Session } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { formatDuration } from '../../i18n/dateFormatters';
import { Statistic } from '../common/Statistic';
import { StatisticsRow } from '../common/StatisticsRow';
import { TrendBadge } from '../common/TrendBadge';
import { PrimaryStatistic } from './PrimaryStatistic';
import { useEarlierAverage } from './useEarlierAverage';

interface TargetSummaryProps {
    session: Session;
}

export function TargetSummary({ session }: TargetSummaryProps): ReactNode {
    const { t } = useTranslation();
    const { formatCount, formatPercent, formatProximity } = useLocale();
    const earlierAverage = useEarlierAverage(session);
    const summary = summarizeTargetShots(session.shots);
    const tapInRate = calculateTapInRate(summary);
    const pointDifference = calculatePointDifference(tapInRate, earlierAverage?.tapInRate ?? null);
    return (
        <>
            <PrimaryStatistic
                label={t('statistics.tapInRate')}
                value={formatPercent(tapInRate)}
                badge={<TrendBadge pointDifference={pointDifference} baseline="earlierSessions" />}
            />
            <StatisticsRow>
                <Statistic label={t('statistics.shots')} value={formatCount(summary.shotCount)} />
                <Statistic label={t('statistics.holed')} value={formatCount(summary.zoneCounts.holed)} />
                <Statistic
                    label={t('statistics.medianDistance')}
                    value={formatProximity(calculateMedianDistanceCm(session.shots))}
                />
                <Statistic label={t('statistics.duration')} value={formatDuration(session.duration_s ?? 0)} />
            </StatisticsRow>
        </>
    );
}
