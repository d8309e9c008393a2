import { createSlice } from '@reduxjs/toolkit';
import type { Profile } from '../../domain/types';
import { hasRowChanges, signedIn, signedOut } from '../actions';
import type { Change } from '../types';

export const DEFAULT_WEEKLY_GOAL = 3;

function findChangedProfile(changes: readonly Change[]): Profile | undefined {
    return changes.find((change) => change.table === 'profiles')?.payload;
}

export const profileSlice = createSlice({
    name: 'profile',
    initialState: (): Profile | null => null,
    reducers: {},
    extraReducers: (builder) => {
        builder
            .addCase(signedIn, (_profile, { payload: { storedData } }) => {
                const pendingProfile = findChangedProfile(Object.values(storedData.pendingChanges));
                return pendingProfile ?? storedData.profile;
            })
            .addCase(signedOut, () => null)
            .addMatcher(hasRowChanges, (profile, { payload }) => findChangedProfile(payload) ?? profile);
    },
});
