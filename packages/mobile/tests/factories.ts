import { randomUUID } from 'node:crypto';
import { getNextLadderNumber } from '../src/domain/ladders';
import type { Club, LeapResult, Session, Shot } from '../src/domain/types';
import { classifyOffset } from '../src/domain/zones';

const TIMESTAMP = '2027-01-08T10:00:00.000Z';
const DEFAULT_CLUB_ID = '00000000-0000-4000-8000-000000000001';

export function buildClub(overrides: Partial<Club> = {}): Club {
    return {
        id: randomUUID(),
        name: 'Sand wedge',
        archived: false,
        deleted: false,
        created_at: TIMESTAMP,
        updated_at: TIMESTAMP,
        ...overrides,
    };
}

/** The club of every session that is built without a `club_id`. */
export const DEFAULT_CLUB = buildClub({ id: DEFAULT_CLUB_ID });

/** Builds a holed shot, unless `overrides` says otherwise. */
export function buildShot(overrides: Partial<Shot> = {}): Shot {
    return {
        id: randomUUID(),
        seq: 1,
        x_cm: null,
        y_cm: null,
        zone: 'holed',
        leap_result: null,
        ladder_no: null,
        shot_at: TIMESTAMP,
        ...overrides,
    };
}

/** Each item is `[xCm, yCm]` or `'holed'`. */
export function buildTargetShots(positions: ([number, number] | 'holed')[]): Shot[] {
    return positions.map((position, index) => {
        if (position === 'holed') return buildShot({ seq: index + 1 });
        const [xCm, yCm] = position;
        return buildShot({ seq: index + 1, x_cm: xCm, y_cm: yCm, zone: classifyOffset({ xCm, yCm }) });
    });
}

export function buildShotsWithRate(tapInCount: number, shotCount: number): Shot[] {
    return buildTargetShots(Array.from({ length: shotCount }, (_, index) => (index < tapInCount ? [0, 50] : [0, 150])));
}

export function buildLeapFrogShots(results: LeapResult[]): Shot[] {
    const shots: Shot[] = [];
    for (const result of results) {
        shots.push(
            buildShot({ seq: shots.length + 1, zone: null, leap_result: result, ladder_no: getNextLadderNumber(shots, result) })
        );
    }
    return shots;
}

export function buildSession(overrides: Partial<Session> = {}): Session {
    return {
        id: randomUUID(),
        mode: 'target',
        club_id: DEFAULT_CLUB_ID,
        distance_m: 10,
        started_at: TIMESTAMP,
        utc_offset_minutes: 60,
        duration_s: 0,
        status: 'saved',
        updated_at: TIMESTAMP,
        deleted: false,
        shots: [buildShot()],
        ...overrides,
    };
}

/** Builds a Leap Frog session with one ended ladder for each of `runLengths`. */
export function buildLeapFrogSession(runLengths: number[], overrides: Partial<Session> = {}): Session {
    const results = runLengths.flatMap((runLength): LeapResult[] => ['mark', ...Array(runLength).fill('farther'), 'not_farther']);
    return buildSession({ mode: 'leapfrog', shots: buildLeapFrogShots(results), ...overrides });
}

/** Builds one session for each of `dates` (`yyyy-MM-dd`), newest first. */
export function buildHistory(dates: string[]): Session[] {
    return [...dates]
        .sort()
        .reverse()
        .map((date) => buildSession({ started_at: `${date}T10:00:00.000Z` }));
}
