import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance, UnitSystem } from '../../domain/types';
import type { RootState } from '../store';

/** Settings of the phone. They do not sync, and they outlast a sign-out. */
export interface Preferences {
    /** Null follows the phone's measurement system. */
    unitSystem: UnitSystem | null;
    appearance: Appearance;
}

const initialState: Preferences = { unitSystem: null, appearance: 'system' };

function mergePreferences(state: Preferences, action: PayloadAction<Partial<Preferences>>): Preferences {
    return { ...state, ...action.payload };
}

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    // Only preferencesChanged causes a storage write.
    reducers: { preferencesLoaded: mergePreferences, preferencesChanged: mergePreferences },
});

export const { preferencesChanged, preferencesLoaded } = preferencesSlice.actions;

export const selectPreferences = (state: RootState): Preferences => state.preferences;
