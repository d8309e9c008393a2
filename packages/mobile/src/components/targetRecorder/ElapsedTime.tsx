import { differenceInSeconds } from 'date-fns';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { formatDuration } from '../../i18n/dateFormatters';
import { RecorderStatistic } from '../recorder/RecorderStatistic';

interface ElapsedTimeProps {
    firstShotAt: string | undefined;
}

export function ElapsedTime({ firstShotAt }: ElapsedTimeProps): ReactNode {
    const { t } = useTranslation();
    const { clock } = useServices();
    const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

    useEffect(() => {
        if (!firstShotAt) return;
        const intervalId = setInterval(() => setCurrentTime(clock.getCurrentTime()), 1000);
        return () => clearInterval(intervalId);
    }, [clock, firstShotAt]);

    const elapsedSeconds = Math.max(0, differenceInSeconds(currentTime, firstShotAt ?? currentTime));
    return <RecorderStatistic label={t('statistics.time')} value={formatDuration(elapsedSeconds)} />;
}
