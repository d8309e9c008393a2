import { selectHasStorageError } from '../state/app/appSelectors';
import { useAppSelector } from '../state/hooks';
import { selectIsOffline } from '../state/sync/syncSelectors';

/** Returns the most urgent condition that every screen must show. */
export function useStatusNotice(): 'storageError' | 'offline' | null {
    const hasStorageError = useAppSelector(selectHasStorageError);
    const isOffline = useAppSelector(selectIsOffline);
    if (hasStorageError) return 'storageError';
    return isOffline ? 'offline' : null;
}
