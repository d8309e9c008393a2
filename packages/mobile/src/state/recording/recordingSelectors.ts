import type { Recording } from '../../domain/types';
import type { RootState } from '../store';

export const selectRecording = (state: RootState): Recording | null => state.recording.current;

/** True when the recording came from storage and the user has not resumed it. */
export const selectIsRecordingInterrupted = (state: RootState): boolean => state.recording.isInterrupted;
