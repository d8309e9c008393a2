import { clamp, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getWallClockTimestamp } from '../../domain/calendar';
import { MIN_TIME } from '../../domain/limits';
import type { SessionStart } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { ActionRow } from '../common/ActionRow';
import { RowGroup } from '../common/RowGroup';

interface StartTimeRowProps {
    /** Undefined means the moment at which Start is pressed. */
    start: SessionStart | undefined;
    onChange: (startTime: Date) => void;
}

export function StartTimeRow({ start, onChange }: StartTimeRowProps): ReactNode {
    const { t } = useTranslation();
    const { formatDayAndTime } = useLocale();
    const { clock, DateTimePicker } = useServices();
    const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);

    function confirmStartTime(startTime: Date): void {
        setPickerOpenedAt(null);
        onChange(clamp(startTime, { start: MIN_TIME, end: clock.getCurrentTime() }));
    }

    return (
        <>
            <RowGroup>
                <ActionRow
                    icon="calendar-clock"
                    title={t('setup.when')}
                    value={start ? formatDayAndTime(start) : t('dates.now')}
                    onPress={() => setPickerOpenedAt(clock.getCurrentTime())}
                />
            </RowGroup>
            {pickerOpenedAt && (
                <DateTimePicker
                    value={start ? parseISO(getWallClockTimestamp(start)) : pickerOpenedAt}
                    minimumDate={MIN_TIME}
                    maximumDate={pickerOpenedAt}
                    onConfirm={confirmStartTime}
                    onDismiss={() => setPickerOpenedAt(null)}
                />
            )}
        </>
    );
}
