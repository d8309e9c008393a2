import { add, clamp, sub, type Duration } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppDialog } from '../../src/components/common/AppDialog';
import { DialogActions } from '../../src/components/common/DialogActions';
import { IconAction } from '../../src/components/common/IconAction';
import { NumericText } from '../../src/components/common/NumericText';
import { Row } from '../../src/components/common/Row';
import { toLocalDate } from '../../src/domain/calendar';
import { useLocale } from '../../src/hooks/useLocale';
import type { DateTimePickerProps } from '../../src/services/types';
import { layout } from '../../src/styles/layout';

export function BrowserDateTimePicker({ value, minimumDate, maximumDate, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
    const { t } = useTranslation();
    const { formatRelativeDay } = useLocale();
    const [date, setDate] = useState(value);
    const selectDate = (nextDate: Date): void => setDate(clamp(nextDate, { start: minimumDate, end: maximumDate }));

    function renderColumn(unit: keyof Duration, text: string): ReactNode {
        return (
            <View style={[layout.center, { flex: unit === 'days' ? 3 : 1, gap: 8 }]}>
                <IconAction
                    icon="chevron-up"
                    label={`Increase ${unit}`}
                    tone="primaryContainer"
                    onPress={() => selectDate(add(date, { [unit]: 1 }))}
                />
                <NumericText variant="titleLarge">{text}</NumericText>
                <IconAction
                    icon="chevron-down"
                    label={`Decrease ${unit}`}
                    tone="primaryContainer"
                    onPress={() => selectDate(sub(date, { [unit]: 1 }))}
                />
            </View>
        );
    }

    return (
        <AppDialog title={t('setup.when')} position="bottom" onDismiss={onDismiss}>
            <Row>
                {renderColumn('days', formatRelativeDay(toLocalDate(date)))}
                {renderColumn('hours', String(date.getHours()).padStart(2, '0'))}
                {renderColumn('minutes', String(date.getMinutes()).padStart(2, '0'))}
            </Row>
            <DialogActions confirmLabel={t('common.done')} onConfirm={() => onConfirm(date)} onCancel={onDismiss} />
        </AppDialog>
    );
}
