import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Caption } from './Caption';

interface InlineErrorProps {
    message: string | undefined;
}

export function InlineError({ message }: InlineErrorProps): ReactNode {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <Caption role="alert" color="error">
            {message}
        </Caption>
    );
}
