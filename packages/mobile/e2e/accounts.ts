import { randomUUID } from 'node:crypto';
import type { Club, Session } from '../src/domain/types';
import { createApiClient } from '../src/services/apiClient';
import { API_URL } from './addresses';

const PUSH_BATCH_SIZE = 100;

export interface Login {
    email: string;
    password: string;
}

export function generateLogin(): Login {
    return { email: `golfer-${randomUUID().slice(0, 8)}@example.com`, password: 'correct password' };
}

/** Signs up on the real server and pushes `clubs` and `sessions`. */
export async function createAccount(clubs: Club[] = [], sessions: Session[] = []): Promise<Login> {
    const apiClient = createApiClient({ baseURL: API_URL });
    const login = generateLogin();
    const { data } = await apiClient.post('/auth/signup', login);
    const changes = [
        ...clubs.map((club) => ({ table: 'clubs', op: 'upsert', row_id: club.id, payload: club })),
        ...sessions.map((session) => ({ table: 'sessions', op: 'upsert', row_id: session.id, payload: session })),
    ];
    const headers = { Authorization: `Bearer ${data.access_token}` };
    while (changes.length > 0) {
        await apiClient.post('/sync', { expected_wiped_at: null, changes: changes.splice(0, PUSH_BATCH_SIZE) }, { headers });
    }
    return login;
}
