import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSessionDate, getWeekRange } from '../../domain/calendar';
import { filterSessionsInRange } from '../../domain/history';
import { calculateDayStreak, calculateGoalStreak } from '../../domain/streaks';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { selectToday } from '../../state/app/appSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectWeeklyGoal } from '../../state/profile/profileSelectors';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { layout } from '../../styles/layout';
import { GoalRing } from '../charts/GoalRing';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';
import { SurfaceCard } from '../common/SurfaceCard';
import { DayStreak } from './DayStreak';
import { WeekDays } from './WeekDays';

const MIN_GOAL_STREAK_SHOWN = 2;

export function WeekCard(): ReactNode {
    const { t } = useTranslation();
    const { isNarrow } = useScreenSize();
    const { weekStartsOn } = useLocale();
    const history = useAppSelector(selectHistory);
    const today = useAppSelector(selectToday);
    const weeklyGoal = useAppSelector(selectWeeklyGoal);
    const week = getWeekRange(today, weekStartsOn);
    const sessions = filterSessionsInRange(history, week);
    const dayStreak = calculateDayStreak(history, today);
    const goalStreak = calculateGoalStreak(history, today, weekStartsOn, weeklyGoal);

    function describeGoal(): string {
        const count = weeklyGoal - sessions.length;
        if (count <= 0) return t('practice.goalReached');
        return t(sessions.length === 0 ? 'practice.goalNotStarted' : 'practice.goalRemaining', { count });
    }

    return (
        <SurfaceCard>
            <Row gap={10}>
                <GoalRing sessionCount={sessions.length} weeklyGoal={weeklyGoal} />
                <View style={layout.fill}>
                    <AppText role="heading" variant="titleMedium">
                        {t('practice.thisWeek')}
                    </AppText>
                    <Caption>{describeGoal()}</Caption>
                    {goalStreak >= MIN_GOAL_STREAK_SHOWN && <Caption>{t('practice.goalStreak', { count: goalStreak })}</Caption>}
                </View>
                {!isNarrow && <DayStreak dayCount={dayStreak} direction="column" />}
            </Row>
            <WeekDays startDate={week.startDate} today={today} sessionDates={sessions.map(getSessionDate)} />
            {isNarrow && <DayStreak dayCount={dayStreak} direction="row" />}
        </SurfaceCard>
    );
}
