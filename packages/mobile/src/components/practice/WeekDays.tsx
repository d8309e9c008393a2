import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftDate } from '../../domain/calendar';
import type { LocalDate } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { radii, useAppTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { TONES } from '../common/tones';

interface WeekDaysProps {
    startDate: LocalDate;
    today: LocalDate;
    sessionDates: readonly LocalDate[];
}

export function WeekDays({ startDate, today, sessionDates }: WeekDaysProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatRelativeDay, formatWeekdayInitial } = useLocale();
    const dates = Array.from({ length: 7 }, (_, index) => shiftDate(startDate, index));
    return (
        <Row gap={4} style={layout.spaceBetween}>
            {dates.map((date) => {
                const hasSession = sessionDates.includes(date);
                const toneWithoutSession = date === today ? 'outlined' : 'neutral';
                const { background, content } = TONES[hasSession ? 'primary' : toneWithoutSession];
                const label = t(hasSession ? 'practice.dayWithSession' : 'practice.dayWithoutSession', {
                    day: formatRelativeDay(date),
                });
                return (
                    <View
                        key={date}
                        accessible
                        aria-label={label}
                        style={[styles.day, date === today && styles.today, { borderColor: colors.primary }]}
                    >
                        <View style={[layout.center, styles.disc, { backgroundColor: colors[background] }]}>
                            <AppText variant="labelLarge" color={content} maxFontSizeMultiplier={1.2}>
                                {formatWeekdayInitial(date).toUpperCase()}
                            </AppText>
                        </View>
                    </View>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    day: { width: 38, flexShrink: 1, aspectRatio: 1, borderRadius: radii.pill },
    today: { borderWidth: 2, padding: 2 },
    disc: { flex: 1, borderRadius: radii.pill },
});
