import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Session } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useRepeatSession } from '../../hooks/useRepeatSession';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import { AppButton } from '../common/AppButton';
import { IconAction } from '../common/IconAction';
import { Row } from '../common/Row';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollScreen } from '../common/ScrollScreen';
import { DeleteSessionDialog } from '../sessions/DeleteSessionDialog';
import { LeapFrogSummary } from './LeapFrogSummary';
import { RunList } from './RunList';
import { TargetCharts } from './TargetCharts';
import { TargetSummary } from './TargetSummary';

interface SessionDetailProps {
    session: Session;
    onDeleted: () => void;
}

export function SessionDetail({ session, onDeleted }: SessionDetailProps): ReactNode {
    const { t } = useTranslation();
    const { formatDayAndTime } = useLocale();
    const title = useSessionTitle(session);
    const repeatSession = useRepeatSession(session, 'replace');
    const [isDeleteRequested, setIsDeleteRequested] = useState(false);
    const isTarget = session.mode === 'target';

    function completeDeletion(): void {
        setIsDeleteRequested(false);
        onDeleted();
    }

    const actions = (
        <Row gap={0} style={styles.actions}>
            <IconAction
                icon="pencil-outline"
                label={t('sessions.edit')}
                tone="header"
                onPress={() => router.navigate(`/session/${session.id}/edit`)}
            />
            <IconAction
                icon="trash-can-outline"
                label={t('sessions.delete')}
                tone="header"
                onPress={() => setIsDeleteRequested(true)}
            />
        </Row>
    );
    return (
        <ScrollScreen
            header={<ScreenHeader title={title} subtitle={formatDayAndTime(session)} exitButton="back" accessory={actions} />}
            summary={isTarget ? <TargetSummary session={session} /> : <LeapFrogSummary session={session} />}
        >
            {isTarget ? <TargetCharts session={session} /> : <RunList shots={session.shots} />}
            <AppButton
                label={t('sessions.repeat')}
                icon="replay"
                tone="primaryContainer"
                onPress={repeatSession}
                style={styles.repeatButton}
            />
            {isDeleteRequested && (
                <DeleteSessionDialog session={session} onDeleted={completeDeletion} onDismiss={() => setIsDeleteRequested(false)} />
            )}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    actions: { marginRight: -10 },
    repeatButton: { marginTop: 'auto' },
});
