import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSessionDate } from '../../domain/calendar';
import type { Session } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useRepeatSession } from '../../hooks/useRepeatSession';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import { joinLabels } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { SurfaceCard } from '../common/SurfaceCard';
import { ModeTile } from '../sessions/ModeTile';

interface LastSessionCardProps {
    session: Session;
}

export function LastSessionCard({ session }: LastSessionCardProps): ReactNode {
    const { t } = useTranslation();
    const { formatRelativeDay } = useLocale();
    const { isNarrow } = useScreenSize();
    const title = useSessionTitle(session);
    const repeatSession = useRepeatSession(session, 'navigate');
    return (
        <SurfaceCard style={styles.card}>
            {!isNarrow && <ModeTile mode={session.mode} />}
            <View style={layout.fill}>
                <Caption variant="labelMedium">
                    {joinLabels(t('practice.lastSession'), formatRelativeDay(getSessionDate(session)))}
                </Caption>
                <AppText variant="titleSmall">{title}</AppText>
            </View>
            <AppButton label={t('practice.repeat')} icon="replay" tone="primaryContainer" size="small" onPress={repeatSession} />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
});
