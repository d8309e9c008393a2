import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestoreProgress } from '../../hooks/useRestoreProgress';
import { AppButton } from '../common/AppButton';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollScreen } from '../common/ScrollScreen';

export function SessionNotFound(): ReactNode {
    const { t } = useTranslation();
    const message = useRestoreProgress() ?? { title: t('sessions.notFoundTitle'), hint: t('sessions.notFoundHint') };
    return (
        <ScrollScreen header={<ScreenHeader title={t('tabs.sessions')} exitButton="back" />}>
            <IllustratedMessage {...message}>
                <AppButton label={t('sessions.showAll')} onPress={() => router.dismissTo('/sessions')} />
            </IllustratedMessage>
        </ScrollScreen>
    );
}
