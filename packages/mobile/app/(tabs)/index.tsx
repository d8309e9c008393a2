import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Row } from '../../src/components/common/Row';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { GettingStartedCard } from '../../src/components/practice/GettingStartedCard';
import { LastSessionCard } from '../../src/components/practice/LastSessionCard';
import { RecentRate } from '../../src/components/practice/RecentRate';
import { StartModeButton } from '../../src/components/practice/StartModeButton';
import { WeekCard } from '../../src/components/practice/WeekCard';
import { useLocale } from '../../src/hooks/useLocale';
import { useScreenSize } from '../../src/hooks/useScreenSize';
import { selectToday } from '../../src/state/app/appSelectors';
import { useAppSelector } from '../../src/state/hooks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { selectIsRestoring } from '../../src/state/sync/syncSelectors';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/theme';

export default function PracticeScreen(): ReactNode {
    const { t } = useTranslation();
    const { formatDay } = useLocale();
    const { isShort } = useScreenSize();
    const today = useAppSelector(selectToday);
    const lastSession = useAppSelector((state) => selectHistory(state)[0]);
    const isRestoring = useAppSelector(selectIsRestoring);
    const startButtons = (
        <Row>
            <StartModeButton mode="target" />
            <StartModeButton mode="leapfrog" />
        </Row>
    );
    return (
        <ScrollScreen
            isTab
            header={<ScreenHeader title={t('tabs.practice')} note={formatDay(today)} />}
            summary={<RecentRate />}
            footer={startButtons}
        >
            {isRestoring ? (
                <ActivityIndicator size="large" aria-label={t('status.restoring')} style={layout.fill} />
            ) : (
                // On a short screen Repeat comes first, so that it needs no scrolling.
                <View style={{ gap: spacing.gap, flexDirection: isShort && lastSession ? 'column-reverse' : 'column' }}>
                    <WeekCard />
                    {lastSession ? <LastSessionCard session={lastSession} /> : <GettingStartedCard />}
                </View>
            )}
        </ScrollScreen>
    );
}
