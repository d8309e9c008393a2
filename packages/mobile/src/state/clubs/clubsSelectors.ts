import { createSelector } from '@reduxjs/toolkit';
import { isClubActive } from '../../domain/clubs';
import { sortByTimestamp } from '../../domain/collections';
import type { Club } from '../../domain/types';
import type { RootState } from '../store';

export const selectClubEntities = (state: RootState): Record<string, Club> => state.clubs;

/** Includes deleted clubs. In `created_at` order. */
export const selectAllClubs = createSelector([selectClubEntities], (clubs) =>
    sortByTimestamp(Object.values(clubs), (club) => club.created_at)
);

export const selectActiveClubs = createSelector([selectAllClubs], (clubs) => clubs.filter(isClubActive));

export const selectArchivedClubs = createSelector([selectAllClubs], (clubs) =>
    clubs.filter((club) => club.archived && !club.deleted)
);
