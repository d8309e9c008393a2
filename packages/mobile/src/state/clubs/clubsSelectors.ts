import { createSelector } from '@reduxjs/toolkit';
import { isClubActive } from '../../domain/clubs';
import { sortByTimestamp } from '../../domain/collections';
import type { Club } from '../../domain/types';
import { selectHistory } from '../sessions/sessionsSelectors';
import type { RootState } from '../store';

export const selectClubEntities = (state: RootState): Record<string, Club> => state.clubs;

/** Includes deleted clubs. In `created_at` order. */
export const selectAllClubs = createSelector([selectClubEntities], (clubs) =>
    sortByTimestamp(Object.values(clubs), (club) => club.created_at)
);

export const selectActiveClubs = createSelector([selectAllClubs], (clubs) => clubs.filter(isClubActive));

/** Includes a club that one phone deleted while another had an unsynced session with it. */
export const selectArchivedClubs = createSelector([selectAllClubs, selectHistory], (clubs, history) =>
    clubs.filter((club) => (club.deleted ? history.some((session) => session.club_id === club.id) : club.archived))
);
