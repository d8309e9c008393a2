import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/types';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

interface AppState {
    loadStatus: LoadStatus;
    today: LocalDate;
    hasStorageError: boolean;
}

// createStore sets `today` from the clock.
const initialState: AppState = { loadStatus: 'loading', today: '', hasStorageError: false };

export const appSlice = createSlice({
    name: 'app',
    initialState,
    reducers: {
        loadStatusChanged(state, action: PayloadAction<LoadStatus>) {
            state.loadStatus = action.payload;
        },
        todayChanged(state, action: PayloadAction<LocalDate>) {
            state.today = action.payload;
        },
        storageStatusChanged(state, action: PayloadAction<{ hasError: boolean }>) {
            state.hasStorageError = action.payload.hasError;
        },
    },
});

export const { loadStatusChanged, storageStatusChanged, todayChanged } = appSlice.actions;
