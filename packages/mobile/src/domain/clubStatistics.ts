import { groupItems } from './collections';
import { filterTargetSessions, type History } from './history';
import type { ShotTotals } from './shotSummary';
import { sumShotTotals } from './totals';

export const MIN_RELIABLE_SHOT_COUNT = 30;

export interface DistanceBand {
    minDistanceM: number;
    maxDistanceM: number;
}

export const DISTANCE_BANDS: readonly DistanceBand[] = [
    { minDistanceM: 1, maxDistanceM: 5 },
    { minDistanceM: 6, maxDistanceM: 10 },
    { minDistanceM: 11, maxDistanceM: 20 },
    { minDistanceM: 21, maxDistanceM: 40 },
];

export interface ClubStatistics extends ShotTotals {
    clubId: string;
    tapInRate: number;
    /** One item for each of DISTANCE_BANDS. */
    bandTotals: (DistanceBand & ShotTotals)[];
}

export type ClubRanking =
    | { status: 'ranked'; leader: ClubStatistics; runnerUp: ClubStatistics | undefined }
    | { status: 'insufficient'; clubWithMostShots: ClubStatistics; missingShotCount: number };

/** Returns one item for each club with target shots, by descending rate. A tie goes to the club with more shots. */
export function calculateClubStatistics(history: History): ClubStatistics[] {
    const sessionsByClub = groupItems(filterTargetSessions(history), (session) => session.club_id);
    return [...sessionsByClub]
        .map(([clubId, sessions]) => {
            const totals = sumShotTotals(sessions);
            const bandTotals = DISTANCE_BANDS.map((band) => ({
                ...band,
                ...sumShotTotals(
                    sessions.filter(({ distance_m }) => distance_m >= band.minDistanceM && distance_m <= band.maxDistanceM)
                ),
            }));
            return { clubId, ...totals, tapInRate: totals.tapInCount / totals.shotCount, bandTotals };
        })
        .sort((first, second) => second.tapInRate - first.tapInRate || second.shotCount - first.shotCount);
}

/** Takes the result of `calculateClubStatistics`. Null when it is empty. */
export function rankClubs(statistics: readonly ClubStatistics[]): ClubRanking | null {
    const [leader, runnerUp] = statistics.filter(({ shotCount }) => shotCount >= MIN_RELIABLE_SHOT_COUNT);
    if (leader) return { status: 'ranked', leader, runnerUp };
    const [clubWithMostShots] = [...statistics].sort((first, second) => second.shotCount - first.shotCount);
    return clubWithMostShots
        ? { status: 'insufficient', clubWithMostShots, missingShotCount: MIN_RELIABLE_SHOT_COUNT - clubWithMostShots.shotCount }
        : null;
}
