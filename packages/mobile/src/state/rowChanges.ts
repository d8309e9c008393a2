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
