import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from '../../domain/limits';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectProfile, selectWeeklyGoal } from '../../state/profile/profileSelectors';
import { updateProfile } from '../../state/profile/profileThunks';
import { IconAction } from '../common/IconAction';
import { ListRow } from '../common/ListRow';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';

export function WeeklyGoalRow(): ReactNode {
    const { t } = useTranslation();
    const { isNarrow } = useScreenSize();
    const dispatch = useAppDispatch();
    const weeklyGoal = useAppSelector(selectWeeklyGoal);
    const hasProfile = useAppSelector(selectProfile) !== null;

    function changeGoal(step: number): void {
        dispatch(updateProfile({ weekly_goal: weeklyGoal + step }));
        AccessibilityInfo.announceForAccessibility(String(weeklyGoal + step));
    }

    const stepper = (
        <Row gap={2}>
            <IconAction
                icon="minus"
                label={t('settings.decreaseGoal')}
                tone="primaryContainer"
                isDisabled={weeklyGoal <= MIN_WEEKLY_GOAL}
                onPress={() => changeGoal(-1)}
            />
            <NumericText variant="headlineMedium" align="center" style={styles.goal}>
                {String(weeklyGoal)}
            </NumericText>
            <IconAction
                icon="plus"
                label={t('settings.increaseGoal')}
                tone="primaryContainer"
                isDisabled={weeklyGoal >= MAX_WEEKLY_GOAL}
                onPress={() => changeGoal(1)}
            />
        </Row>
    );
    return (
        <ListRow
            icon={isNarrow ? undefined : 'flag-checkered'}
            title={t('settings.weeklyGoal')}
            description={t(hasProfile ? 'settings.weeklyGoalHint' : 'status.restoring')}
            accessory={hasProfile && stepper}
        />
    );
}

const styles = StyleSheet.create({
    goal: { minWidth: 34 },
});
