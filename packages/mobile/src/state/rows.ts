import type { Club, Profile, Session } from '../domain/types';
import type { ApiSchemas } from '../services/apiClient';
import type { Change } from './types';

export function toProfileChange(profile: Profile): Change {
    return { table: 'profiles', row_id: profile.id, op: 'upsert', payload: profile };
}

export function toClubChange(club: Club): Change {
    return { table: 'clubs', row_id: club.id, op: 'upsert', payload: club };
}

export function toSessionChange(session: Session | ApiSchemas['SessionTombstone']): Change {
    return session.deleted
        ? { table: 'sessions', row_id: session.id, op: 'delete' }
        : { table: 'sessions', row_id: session.id, op: 'upsert', payload: session };
}

/** Returns max(currentTime, previousTimestamp + 1 ms), so that an edit on a phone with a slow clock is still the newer one. */
export function getNextTimestamp(currentTime: Date, previousTimestamp?: string): string {
    const minimumTimeMs = previousTimestamp === undefined ? 0 : Date.parse(previousTimestamp) + 1;
    return new Date(Math.max(currentTime.getTime(), minimumTimeMs)).toISOString();
}

export function pickRows<Row>(rows: Record<string, Row>, rowIds: readonly string[]): Record<string, Row> {
    const pickedIds = new Set(rowIds);
    return Object.fromEntries(Object.entries(rows).filter(([rowId]) => pickedIds.has(rowId)));
}
