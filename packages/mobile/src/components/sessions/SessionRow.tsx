import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { getSessionDate } from '../../domain/calendar';
import { calculateBestRun } from '../../domain/ladders';
import { calculateTapInRate, summarizeTargetShots } from '../../domain/shotSummary';
import type { Session } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import { joinLabels } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';
import { ModeTile } from './ModeTile';

interface SessionRowProps {
    session: Session;
    onDelete: () => void;
}

export function SessionRow({ session, onDelete }: SessionRowProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatCount, formatDayWithoutYear, formatPercent } = useLocale();
    const title = useSessionTitle(session);
    const subtitle = joinLabels(
        formatDayWithoutYear(getSessionDate(session)),
        t('common.shotCount', { count: session.shots.length })
    );
    const result =
        session.mode === 'target'
            ? { value: formatPercent(calculateTapInRate(summarizeTargetShots(session.shots))), label: t('sessions.tapIns') }
            : { value: formatCount(calculateBestRun(session.shots)), label: t('sessions.bestRun') };

    function openDetail(): void {
        router.navigate(`/session/${session.id}`);
    }

    // A swipe cancels a RectButton press. Its child is a plain view, which supports accessibility actions on both platforms.
    return (
        <RectButton onPress={openDetail} style={{ backgroundColor: colors.surface }}>
            <Row
                accessible
                role="link"
                aria-label={joinLabels(t(`modes.${session.mode}.name`), title, subtitle, `${result.label}: ${result.value}`)}
                accessibilityActions={[
                    { name: 'activate', label: t('sessions.open') },
                    { name: 'delete', label: t('sessions.delete') },
                ]}
                onAccessibilityTap={openDetail}
                onAccessibilityAction={(event) => (event.nativeEvent.actionName === 'delete' ? onDelete() : openDetail())}
                style={styles.row}
            >
                <ModeTile mode={session.mode} />
                <View style={layout.fill}>
                    <AppText variant="titleSmall">{title}</AppText>
                    <Caption>{subtitle}</Caption>
                </View>
                <View style={styles.result}>
                    <NumericText variant="headlineMedium">{result.value}</NumericText>
                    <Caption variant="labelMedium" maxFontSizeMultiplier={1.1}>
                        {result.label}
                    </Caption>
                </View>
            </Row>
        </RectButton>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 72, paddingHorizontal: 14, paddingVertical: 10 },
    result: { alignItems: 'flex-end' },
});
