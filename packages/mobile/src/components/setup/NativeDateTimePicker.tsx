import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import type { DateTimePickerProps } from '../../services/types';
import { useAppTheme } from '../../styles/theme';
import { AppDialog } from '../common/AppDialog';
import { DialogActions } from '../common/DialogActions';

/** Android has no combined picker, so the date dialog opens the time dialog. */
function AndroidDateTimePicker({ value, minimumDate, maximumDate, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
    const { t } = useTranslation();
    const { uses24HourClock, weekStartsOn } = useLocale();
    const openDialogs = useEffectEvent(() => {
        const sharedOptions = {
            onDismiss,
            onError: onDismiss,
            positiveButton: { label: t('common.done') },
            negativeButton: { label: t('common.cancel') },
        };
        const openTimeDialog = (date: Date): void =>
            DateTimePickerAndroid.open({
                ...sharedOptions,
                mode: 'time',
                value: date,
                is24Hour: uses24HourClock ?? undefined,
                onValueChange: (_event, dateTime) => onConfirm(dateTime),
            });
        DateTimePickerAndroid.open({
            ...sharedOptions,
            mode: 'date',
            value,
            minimumDate,
            maximumDate,
            firstDayOfWeek: weekStartsOn,
            onValueChange: (_event, date) => openTimeDialog(date),
        });
    });
    useEffect(() => openDialogs(), []);
    return null;
}

function DateTimeWheel({ value, minimumDate, maximumDate, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
    const { t } = useTranslation();
    const { colors, dark } = useAppTheme();
    const { languageTag } = useLocale();
    const [selectedDate, setSelectedDate] = useState(value);
    return (
        <>
            <DateTimePicker
                testID="date-time-picker"
                mode="datetime"
                display="spinner"
                value={selectedDate}
                minimumDate={minimumDate}
                maximumDate={maximumDate}
                locale={languageTag}
                textColor={colors.onSurface}
                themeVariant={dark ? 'dark' : 'light'}
                onValueChange={(_event, date) => setSelectedDate(date)}
                style={styles.wheel}
            />
            <DialogActions confirmLabel={t('common.done')} onConfirm={() => onConfirm(selectedDate)} onCancel={onDismiss} />
        </>
    );
}

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
    const { t } = useTranslation();
    return (
        <AppDialog title={t('setup.when')} position="bottom" onDismiss={props.onDismiss}>
            <DateTimeWheel {...props} />
        </AppDialog>
    );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
    wheel: { alignSelf: 'center' },
});
