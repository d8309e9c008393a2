import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBadge } from './HeaderBadge';

interface TrendBadgeProps {
    /** Null hides the badge. */
    pointDifference: number | null;
    baseline: 'previousDays' | 'earlierSessions';
}

export function TrendBadge({ pointDifference, baseline }: TrendBadgeProps): ReactNode {
    const { t } = useTranslation();
    if (pointDifference === null) return null;
    if (pointDifference === 0) return <HeaderBadge icon="equal" label={t(`trend.${baseline}.unchanged`)} />;
    const direction = pointDifference > 0 ? 'up' : 'down';
    const label = t(`trend.${baseline}.changed`, { count: Math.abs(pointDifference) });
    return (
        <HeaderBadge
            icon={`arrow-${direction}`}
            label={label}
            isHighlighted={direction === 'up'}
            accessibilityLabel={`${t(`trend.${direction}`)}: ${label}`}
        />
    );
}
