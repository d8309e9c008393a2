import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../src/components/common/ScreenFrame';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { StatusBanner } from '../../src/components/common/StatusBanner';
import { SessionList } from '../../src/components/sessions/SessionList';
import { useAppSelector } from '../../src/state/hooks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { selectIsRestoring } from '../../src/state/sync/syncSelectors';

export default function SessionsScreen(): ReactNode {
    const { t } = useTranslation();
    const isPartlyRestored = useAppSelector((state) => selectIsRestoring(state) && selectHistory(state).length > 0);
    return (
        <ScreenFrame hasBottomInset={false}>
            <ScreenHeader title={t('tabs.sessions')} note={isPartlyRestored ? t('status.restoring') : undefined} />
            <StatusBanner />
            <SessionList />
        </ScreenFrame>
    );
}
