import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Recording, Session } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import { joinLabels } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';
import { GreenThumbnail } from '../puttingGreen/GreenThumbnail';
import { ModeTile } from './ModeTile';

interface SessionPreviewProps {
    session: Session | Recording;
}

export function SessionPreview({ session }: SessionPreviewProps): ReactNode {
    const { t } = useTranslation();
    const { formatDayAndTime } = useLocale();
    const title = useSessionTitle(session);
    return (
        <Row>
            {session.mode === 'target' ? <GreenThumbnail size={72} shots={session.shots} /> : <ModeTile mode={session.mode} />}
            <View style={layout.fill}>
                <AppText variant="titleMedium">{title}</AppText>
                <Caption>{joinLabels(t('common.shotCount', { count: session.shots.length }), formatDayAndTime(session))}</Caption>
            </View>
        </Row>
    );
}
