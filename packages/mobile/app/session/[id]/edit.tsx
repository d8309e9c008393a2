import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../src/components/common/navigation';
import { SessionNotFound } from '../../../src/components/sessionDetail/SessionNotFound';
import { SessionForm } from '../../../src/components/setup/SessionForm';
import type { SessionSetup } from '../../../src/domain/types';
import { useRouteSession } from '../../../src/hooks/useRouteSession';
import { useSingleCall } from '../../../src/hooks/useSingleCall';
import { useAppDispatch } from '../../../src/state/hooks';
import { editSession } from '../../../src/state/sessions/sessionsThunks';

export default function EditSessionScreen(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const session = useRouteSession();
    const saveChanges = useSingleCall((sessionId: string, { club_id, distance_m }: SessionSetup, startTime: Date | null) => {
        dispatch(editSession(sessionId, { club_id, distance_m, startTime }));
        navigateBack();
    });
    if (!session) return <SessionNotFound />;
    return (
        <SessionForm
            title={t('sessions.edit')}
            submitLabel={t('common.save')}
            mode={session.mode}
            defaults={{ clubId: session.club_id, distanceM: session.distance_m }}
            savedStart={session}
            onSubmit={(setup, startTime) => saveChanges(session.id, setup, startTime)}
        />
    );
}
