import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it or `repeatKey` changes. Live regions exist on Android only. */
export function useAnnouncement(message: string | undefined, repeatKey?: number): void {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message, repeatKey]);
}
