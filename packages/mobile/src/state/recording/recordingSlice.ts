import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Recording, Shot } from '../../domain/types';
import { changesQueued, signedIn, signedOut } from '../actions';
import type { AccountData } from '../types';

interface RecordingState {
    current: Recording | null;
    isInterrupted: boolean;
}

const initialState: RecordingState = { current: null, isInterrupted: false };

/** A kill during Finish can leave the recording in storage beside its saved session. */
function hasResumableRecording({ recording, sessions, pendingChanges }: AccountData): boolean {
    return recording !== null && recording.shots.length > 0 && !sessions[recording.id] && !pendingChanges[recording.id];
}

export const recordingSlice = createSlice({
    name: 'recording',
    initialState,
    reducers: {
        recordingStarted: (_state, action: PayloadAction<Recording>) => ({ current: action.payload, isInterrupted: false }),
        resumeRecording(state) {
            state.isInterrupted = false;
        },
        recordingInterrupted: ({ current }) => (current?.shots.length ? { current, isInterrupted: true } : initialState),
        discardRecording: () => initialState,
        shotRecorded(state, action: PayloadAction<Shot>) {
            state.current?.shots.push(action.payload);
            state.isInterrupted = false;
        },
        undoLastShot(state) {
            state.current?.shots.pop();
            state.isInterrupted = false;
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(signedIn, (_state, { payload: { storedData } }) =>
                hasResumableRecording(storedData) ? { current: storedData.recording, isInterrupted: true } : initialState
            )
            .addCase(signedOut, () => initialState)
            .addCase(changesQueued, (state, { payload }) => {
                const isRecordingSaved = payload.some((change) => change.row_id === state.current?.id);
                return isRecordingSaved ? initialState : state;
            });
    },
});

export const { undoLastShot, discardRecording, recordingInterrupted, resumeRecording, recordingStarted, shotRecorded } =
    recordingSlice.actions;
