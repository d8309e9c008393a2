import { useLocalSearchParams } from 'expo-router';
import type { Session } from '../domain/types';
import { useAppSelector } from '../state/hooks';
import { selectSessionById } from '../state/sessions/sessionsSelectors';

/** Returns the session that the route's `id` parameter names. */
export function useRouteSession(): Session | undefined {
    const { id } = useLocalSearchParams<{ id: string }>();
    return useAppSelector((state) => selectSessionById(state, id));
}
