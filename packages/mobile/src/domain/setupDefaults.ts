import type { History } from './history';
import type { Club, SessionMode } from './types';

const DEFAULT_DISTANCE_M = 10;

export interface SetupDefaults {
    clubId: string | undefined;
    distanceM: number;
}

/** Returns the club and distance last used in `mode`. The first active club replaces one that is no longer active. */
export function getSetupDefaults(history: History, activeClubs: readonly Club[], mode: SessionMode): SetupDefaults {
    const lastSession = history.find((session) => session.mode === mode);
    const club = activeClubs.find(({ id }) => id === lastSession?.club_id) ?? activeClubs[0];
    return { clubId: club?.id, distanceM: lastSession?.distance_m ?? DEFAULT_DISTANCE_M };
}
