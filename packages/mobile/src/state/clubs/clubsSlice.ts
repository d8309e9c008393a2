import { createSlice } from '@reduxjs/toolkit';
import type { Club } from '../../domain/types';
import { hasRowChanges, signedIn, signedOut, wipeDetected } from '../actions';
import { pickRows } from '../pickRows';
import type { Change } from '../types';

const initialState: Record<string, Club> = {};

function applyChanges(clubs: Record<string, Club>, changes: readonly Change[]): Record<string, Club> {
    for (const change of changes) {
        if (change.table === 'clubs') clubs[change.row_id] = change.payload;
    }
    return clubs;
}

export const clubsSlice = createSlice({
    name: 'clubs',
    initialState,
    reducers: {},
    extraReducers: (builder) => {
        builder
            .addCase(signedIn, (_clubs, { payload: { storedData } }) =>
                applyChanges({ ...storedData.clubs }, Object.values(storedData.pendingChanges))
            )
            .addCase(signedOut, () => initialState)
            .addCase(wipeDetected, (clubs, { payload }) => pickRows(clubs, payload.retainedRowIds))
            .addMatcher(hasRowChanges, (clubs, { payload }) => applyChanges(clubs, payload));
    },
});
