import type { Language, Profile } from '../../domain/types';
import type { RootState } from '../store';
import { DEFAULT_WEEKLY_GOAL } from './profileSlice';

/** Null when no account is signed in. */
export const selectProfile = (state: RootState): Profile | null => state.profile;

export const selectWeeklyGoal = (state: RootState): number => state.profile?.weekly_goal ?? DEFAULT_WEEKLY_GOAL;

/** Null follows the phone's language. */
export const selectLanguage = (state: RootState): Language | null => state.profile?.language ?? null;
