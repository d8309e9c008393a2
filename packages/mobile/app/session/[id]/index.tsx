import { useState, type ReactNode } from 'react';
import { navigateBack } from '../../../src/components/common/navigation';
import { SessionDetail } from '../../../src/components/sessionDetail/SessionDetail';
import { SessionNotFound } from '../../../src/components/sessionDetail/SessionNotFound';
import type { Session } from '../../../src/domain/types';
import { useRouteSession } from '../../../src/hooks/useRouteSession';
import { useSingleCall } from '../../../src/hooks/useSingleCall';

export default function SessionDetailScreen(): ReactNode {
    // A session that was deleted on this screen stays visible while the screen animates out.
    const [deletedSession, setDeletedSession] = useState<Session>();
    const session = useRouteSession() ?? deletedSession;
    const leaveScreen = useSingleCall(() => {
        setDeletedSession(session);
        navigateBack();
    });
    return session ? <SessionDetail session={session} onDeleted={leaveScreen} /> : <SessionNotFound />;
}
