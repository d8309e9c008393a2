import type { ReactNode } from 'react';
import { useScreenSize } from '../../hooks/useScreenSize';
import { Statistic } from '../common/Statistic';

interface RecorderStatisticProps {
    label: string;
    value: string;
    isPrimary?: boolean;
}

export function RecorderStatistic({ label, value, isPrimary = false }: RecorderStatisticProps): ReactNode {
    const { isShort } = useScreenSize();
    if (isPrimary)
        return <Statistic label={label} value={value} color="tertiary" variant={isShort ? 'displaySmall' : 'displayMedium'} />;
    return <Statistic label={label} value={value} variant={isShort ? 'headlineMedium' : 'displaySmall'} />;
}
