import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useAppTheme } from '../../styles/theme';
import { AppIcon } from '../common/AppIcon';
import { Caption } from '../common/Caption';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';

interface DayStreakProps {
    dayCount: number;
    direction: 'row' | 'column';
}

export function DayStreak({ dayCount, direction }: DayStreakProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatCount } = useLocale();
    return (
        <View
            accessible
            aria-label={`${t('practice.dayStreak')}: ${dayCount}`}
            style={[styles[direction], { borderColor: colors.outlineVariant }]}
        >
            <Row gap={2}>
                <AppIcon name="fire" size={26} color={dayCount > 0 ? 'holed' : 'outline'} />
                <NumericText variant="headlineLarge">{formatCount(dayCount)}</NumericText>
            </Row>
            <Caption variant="labelMedium">{t('practice.dayStreak')}</Caption>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { alignItems: 'center', paddingLeft: 10, borderLeftWidth: 1 },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingTop: 8, borderTopWidth: 1 },
});
