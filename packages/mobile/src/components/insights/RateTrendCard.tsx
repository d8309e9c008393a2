import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { History } from '../../domain/history';
import type { PeriodOptions } from '../../domain/periods';
import { calculateTapInRate } from '../../domain/shotSummary';
import { sumShotTotalsByPeriod } from '../../domain/totals';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { joinLabels, LABEL_SEPARATOR } from '../../i18n/joinLabels';
import { RateLineChart } from '../charts/RateLineChart';
import { NumericText } from '../common/NumericText';
import { SurfaceCard } from '../common/SurfaceCard';

interface RateTrendCardProps {
    /** At least one must be a target session. */
    sessions: History;
    periodOptions: PeriodOptions;
    children: ReactNode;
}

export function RateTrendCard({ sessions, periodOptions, children }: RateTrendCardProps): ReactNode {
    const { t } = useTranslation();
    const { formatDayOfMonth, formatMonthAndYear, formatPercent, formatRelativeDay, formatShortMonth } = useLocale();
    const { isNarrow } = useScreenSize();
    const [touchedIndex, setTouchedIndex] = useState<number>();
    const periods = useMemo(() => sumShotTotalsByPeriod(sessions, periodOptions), [sessions, periodOptions]);
    const selectedIndex = touchedIndex ?? periods.findLastIndex(({ shotCount }) => shotCount > 0);
    const selectedPeriod = periods[selectedIndex];
    if (!selectedPeriod) return null;

    const { startDate, shotCount, tapInCount } = selectedPeriod;
    const periodNames = {
        days: formatRelativeDay(startDate),
        weeks: t('dates.weekOf', { date: formatDayOfMonth(startDate) }),
        months: formatMonthAndYear(startDate),
    };
    const shotSummary = shotCount === 0 ? t('insights.noTargetShots') : t('insights.tapInShare', { tapInCount, count: shotCount });
    // A subtitle that wraps for some periods only would move the chart under the finger.
    const subtitle = [periodNames[periodOptions.unit], shotSummary].join(isNarrow ? '\n' : LABEL_SEPARATOR);
    const rate = formatPercent(calculateTapInRate(selectedPeriod));
    const formatAxisLabel = periodOptions.unit === 'months' ? formatShortMonth : formatDayOfMonth;
    return (
        <SurfaceCard
            title={t('statistics.tapInRate')}
            subtitle={subtitle}
            accessory={
                <NumericText variant="displaySmall" color="primary">
                    {rate}
                </NumericText>
            }
        >
            <RateLineChart
                rates={periods.map(calculateTapInRate)}
                axisLabels={periods.map((period) => formatAxisLabel(period.startDate))}
                selectedIndex={selectedIndex}
                selectionSummary={joinLabels(subtitle, rate)}
                onSelect={setTouchedIndex}
            />
            {children}
        </SurfaceCard>
    );
}
