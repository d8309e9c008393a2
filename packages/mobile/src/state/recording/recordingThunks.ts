import { clampValue } from '../../domain/clampValue';
import { getNextLadderNumber, isLeapResultAllowed } from '../../domain/ladders';
import { MAX_OFFSET_CM, MAX_SHOT_COUNT } from '../../domain/limits';
import { calculateDurationSeconds } from '../../domain/shotSummary';
import type { LeapResult, Offset, Session, SessionMode, SessionSetup, Shot } from '../../domain/types';
import { classifyOffset } from '../../domain/zones';
import { toSessionChange } from '../rowChanges';
import { clampDistanceM, clampSessionStart } from '../sessions/sessionFields';
import type { AppThunk } from '../store';
import { queueChanges } from '../sync/syncThunks';
import { selectRecording } from './recordingSelectors';
import { undoLastShot, discardRecording, resumeRecording, recordingStarted, shotRecorded } from './recordingSlice';

/** `startTime` defaults to the current time. Does nothing while a recording with shots exists. */
export function createRecording({ mode, club_id, distance_m }: SessionSetup, startTime?: Date | null): AppThunk {
    return (dispatch, getState, { clock, generateId }) => {
        const recording = selectRecording(getState());
        if (recording && recording.shots.length > 0) return;
        const currentTime = clock.getCurrentTime();
        dispatch(
            recordingStarted({
                id: generateId(),
                mode,
                club_id,
                distance_m: clampDistanceM(distance_m),
                ...clampSessionStart(startTime ?? currentTime, currentTime),
                status: 'recording',
                shots: [],
            })
        );
    };
}

function recordShot(mode: SessionMode, fields: Partial<Shot>): AppThunk<Shot | null> {
    return (dispatch, getState, { clock, generateId }) => {
        const recording = selectRecording(getState());
        if (recording?.mode !== mode || recording.shots.length >= MAX_SHOT_COUNT) return null;
        const shot: Shot = {
            id: generateId(),
            seq: recording.shots.length + 1,
            x_cm: null,
            y_cm: null,
            zone: null,
            leap_result: null,
            ladder_no: null,
            shot_at: clock.getCurrentTime().toISOString(),
            ...fields,
        };
        dispatch(shotRecorded(shot));
        return shot;
    };
}

function roundCoordinateCm(coordinateCm: number): number {
    // Adding 0 turns the -0 that rounding a small negative value gives into 0.
    return clampValue(Math.round(coordinateCm), -MAX_OFFSET_CM, MAX_OFFSET_CM) + 0;
}

/** Returns null without a target recording, at MAX_SHOT_COUNT, or when a coordinate is NaN. */
export function recordTargetShot(position: Offset | 'holed'): AppThunk<Shot | null> {
    return (dispatch) => {
        if (position === 'holed') return dispatch(recordShot('target', { zone: 'holed' }));
        const offset = { xCm: roundCoordinateCm(position.xCm), yCm: roundCoordinateCm(position.yCm) };
        if (Number.isNaN(offset.xCm) || Number.isNaN(offset.yCm)) return null;
        return dispatch(recordShot('target', { x_cm: offset.xCm, y_cm: offset.yCm, zone: classifyOffset(offset) }));
    };
}

/** Returns null without a Leap Frog recording, at MAX_SHOT_COUNT, or when the ladder's state does not allow `result`. */
export function recordLeapFrogShot(result: LeapResult): AppThunk<Shot | null> {
    return (dispatch, getState) => {
        const recording = selectRecording(getState());
        if (!recording || !isLeapResultAllowed(recording.shots, result)) return null;
        return dispatch(recordShot('leapfrog', { leap_result: result, ladder_no: getNextLadderNumber(recording.shots, result) }));
    };
}

/** Returns the saved session's id. Returns null without a recording, and discards one that has no shots. */
export function finishRecording(): AppThunk<string | null> {
    return (dispatch, getState, { clock }) => {
        const recording = selectRecording(getState());
        if (!recording || recording.shots.length === 0) {
            dispatch(discardRecording());
            return null;
        }
        const { status, shots, ...sessionFields } = recording;
        const session: Session = {
            ...sessionFields,
            duration_s: calculateDurationSeconds(shots),
            status: 'saved',
            updated_at: clock.getCurrentTime().toISOString(),
            deleted: false,
            shots,
        };
        dispatch(queueChanges([toSessionChange(session)]));
        return session.id;
    };
}

export { undoLastShot, discardRecording, resumeRecording };
