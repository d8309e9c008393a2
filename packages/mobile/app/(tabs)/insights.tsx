import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { InsightCards } from '../../src/components/insights/InsightCards';
import { RangeTotals } from '../../src/components/insights/RangeTotals';
import { filterSessionsInRange } from '../../src/domain/history';
import { getPeriodsRange, PERIOD_UNITS, type PeriodUnit } from '../../src/domain/periods';
import { useLocale } from '../../src/hooks/useLocale';
import { selectToday } from '../../src/state/app/appSelectors';
import { useAppSelector } from '../../src/state/hooks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { selectIsRestoring } from '../../src/state/sync/syncSelectors';

export default function InsightsScreen(): ReactNode {
    const { t } = useTranslation();
    const { weekStartsOn } = useLocale();
    const history = useAppSelector(selectHistory);
    const isRestoring = useAppSelector(selectIsRestoring);
    const today = useAppSelector(selectToday);
    const [unit, setUnit] = useState<PeriodUnit>('weeks');
    const periodOptions = useMemo(() => ({ unit, today, weekStartsOn }), [unit, today, weekStartsOn]);
    const sessions = useMemo(() => filterSessionsInRange(history, getPeriodsRange(periodOptions)), [history, periodOptions]);
    const summary = (
        <>
            <SegmentedControl
                variant="header"
                accessibilityLabel={t('insights.period')}
                options={PERIOD_UNITS.map((value) => ({ value, label: t(`insights.periods.${value}`) }))}
                selectedValue={unit}
                onSelect={setUnit}
            />
            {!isRestoring && <RangeTotals sessions={sessions} />}
        </>
    );
    return (
        <ScrollScreen
            isTab
            header={<ScreenHeader title={t('tabs.insights')} note={t(`insights.ranges.${unit}`)} />}
            summary={summary}
        >
            <InsightCards sessions={sessions} periodOptions={periodOptions} />
        </ScrollScreen>
    );
}
