import type { AccountRows } from '../../src/domain/exportFile';
import type { Club, Session } from '../../src/domain/types';
import type { ApiSchemas } from '../../src/services/apiClient';
import { getNextTimestamp } from '../../src/state/getNextTimestamp';
import type { Change } from '../../src/state/types';
import { RefusalError } from './fakeHttp';

type SessionRow = Session | ApiSchemas['SessionTombstone'];

/** One account's rows under the server's sync rules. */
export interface FakeAccountRows {
    getProfile(): ApiSchemas['AccountProfile'];
    /** Leaves out tombstones. */
    listRows(): AccountRows;
    pushChanges(request: ApiSchemas['PushRequest']): ApiSchemas['PushResponse'];
    pullChanges(cursor: string | null, pageSize: number): ApiSchemas['PullResponse'];
    wipeRows(request: ApiSchemas['WipeRequest'], currentTime: Date): ApiSchemas['WipeResponse'];
}

export function createFakeAccountRows(initialRows: AccountRows): FakeAccountRows {
    let profile = initialRows.profile;
    let wipedAt: string | null = null;
    const clubs = new Map<string, Club>();
    const sessions = new Map<string, SessionRow>();
    // A counter replaces the server's server_updated_at column.
    const rowVersions = new Map<string, number>();
    let latestVersion = 0;

    const getProfile = (): ApiSchemas['AccountProfile'] => ({ ...profile, wiped_at: wipedAt });
    const getVersion = (row: { id: string }): number => rowVersions.get(row.id) ?? 0;

    function writeRow<Row extends { id: string }>(table: Map<string, Row>, row: Row): void {
        latestVersion += 1;
        rowVersions.set(row.id, latestVersion);
        table.set(row.id, row);
    }

    function checkWipedAt(expectedWipedAt: string | null): void {
        if (expectedWipedAt !== wipedAt) throw new RefusalError({ status: 409, errorCode: 'wipe_conflict' });
    }

    function checkClubsExist(changes: readonly Change[]): void {
        const clubIds = new Set(clubs.keys());
        changes.forEach((change, changeIndex) => {
            if (change.table === 'clubs') clubIds.add(change.row_id);
            if (change.table !== 'sessions' || change.op === 'delete' || sessions.get(change.row_id)?.deleted) return;
            if (!clubIds.has(change.payload.club_id))
                throw new RefusalError({ status: 422, errorCode: 'invalid_change', changeIndex });
        });
    }

    function deleteSession(sessionId: string): void {
        if (!sessions.get(sessionId)?.deleted) writeRow(sessions, { id: sessionId, deleted: true });
    }

    function applyChange(change: Change): void {
        if (change.op === 'delete') return deleteSession(change.row_id);
        const isNewerThan = (row?: { updated_at: string }): boolean => !row || change.payload.updated_at > row.updated_at;
        if (change.table === 'profiles') {
            if (isNewerThan(profile)) profile = { ...change.payload, created_at: profile.created_at };
        } else if (change.table === 'clubs') {
            if (isNewerThan(clubs.get(change.row_id))) writeRow(clubs, change.payload);
        } else {
            const session = sessions.get(change.row_id);
            if (!session?.deleted && isNewerThan(session)) writeRow(sessions, change.payload);
        }
    }

    initialRows.clubs.forEach((club) => writeRow(clubs, club));
    initialRows.sessions.forEach((session) => writeRow(sessions, session));

    return {
        getProfile,
        listRows() {
            return { profile, clubs: [...clubs.values()], sessions: [...sessions.values()].filter((session) => !session.deleted) };
        },
        pushChanges({ expected_wiped_at, changes }) {
            checkWipedAt(expected_wiped_at);
            checkClubsExist(changes);
            changes.forEach(applyChange);
            const rowIds = new Set(changes.map((change) => change.row_id));
            const pushedSessions = [...sessions.values()].filter((session) => rowIds.has(session.id));
            const usedClubIds = new Set(pushedSessions.filter((session) => !session.deleted).map((session) => session.club_id));
            const pushedClubs = [...clubs.values()].filter((club) => rowIds.has(club.id) || usedClubIds.has(club.id));
            return { profile: getProfile(), clubs: pushedClubs, sessions: pushedSessions };
        },
        pullChanges(cursor, pageSize) {
            const isChanged = (row: { id: string }): boolean => getVersion(row) > Number(cursor ?? 0);
            const changedSessions = [...sessions.values()].filter(isChanged);
            const page = changedSessions.sort((first, second) => getVersion(first) - getVersion(second)).slice(0, pageSize);
            const hasMore = changedSessions.length > pageSize;
            return {
                profile: getProfile(),
                clubs: [...clubs.values()].filter(isChanged),
                sessions: page,
                cursor: String(hasMore ? Math.max(...page.map(getVersion)) : latestVersion),
                has_more: hasMore,
            };
        },
        wipeRows({ expected_wiped_at }, currentTime) {
            checkWipedAt(expected_wiped_at);
            [...sessions.keys()].forEach(deleteSession);
            clubs.clear();
            wipedAt = getNextTimestamp(currentTime, wipedAt ?? undefined);
            return { profile: getProfile() };
        },
    };
}
