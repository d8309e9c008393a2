import { createSlice } from '@reduxjs/toolkit';
import { MIN_START_TIME } from '../../domain/limits';
import type { Profile } from '../../domain/types';
import { hasRowChanges, signedIn, signedOut } from '../actions';
import type { Change } from '../types';

export const DEFAULT_WEEKLY_GOAL = 3;

/** The profile until the first pull, on a phone where the token outlived the stored data. */
function buildDefaultProfile(userId: string): Profile {
    const timestamp = MIN_START_TIME.toISOString();
    return { id: userId, weekly_goal: DEFAULT_WEEKLY_GOAL, language: null, created_at: timestamp, updated_at: timestamp };
}

function findChangedProfile(changes: readonly Change[]): Profile | undefined {
    return changes.find((change) => change.table === 'profiles')?.payload;
}

export const profileSlice = createSlice({
    name: 'profile',
    initialState: (): Profile | null => null,
    reducers: {},
    extraReducers: (builder) => {
        builder
            .addCase(signedIn, (_profile, { payload: { credentials, storedData } }) => {
                const pendingProfile = findChangedProfile(Object.values(storedData.pendingChanges));
                return pendingProfile ?? storedData.profile ?? buildDefaultProfile(credentials.account.userId);
            })
            .addCase(signedOut, () => null)
            .addMatcher(hasRowChanges, (profile, { payload }) => findChangedProfile(payload) ?? profile);
    },
});
