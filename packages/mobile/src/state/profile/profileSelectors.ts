import type { Language, Profile } from '../../domain/types';
import type { RootState } from '../store';
import { DEFAULT_WEEKLY_GOAL } from './profileSlice';

/** Null when signed out, and until the first pull on a phone where the token outlived the stored data. */
export const selectProfile = (state: RootState): Profile | null => state.profile;

export const selectWeeklyGoal = (state: RootState): number => state.profile?.weekly_goal ?? DEFAULT_WEEKLY_GOAL;

/** Null follows the phone's language. */
export const selectLanguage = (state: RootState): Language | null => state.profile?.language ?? null;
