import type { LocalDate } from '../../domain/types';
import type { RootState } from '../store';
import type { LoadStatus } from './appSlice';

export const selectLoadStatus = (state: RootState): LoadStatus => state.app.loadStatus;

export const selectToday = (state: RootState): LocalDate => state.app.today;

/** True while a failed storage write is being retried. */
export const selectHasStorageError = (state: RootState): boolean => state.app.hasStorageError;
