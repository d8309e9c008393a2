import { clamp } from 'date-fns';
import { toSessionStart } from '../../domain/calendar';
import { clampValue } from '../../domain/clampValue';
import { MAX_DISTANCE_M, MIN_DISTANCE_M, MIN_TIME } from '../../domain/limits';
import type { SessionStart } from '../../domain/types';

export function clampSessionStart(startTime: Date, currentTime: Date): SessionStart {
    return toSessionStart(clamp(startTime, { start: MIN_TIME, end: currentTime }));
}

export function clampDistanceM(distanceM: number): number {
    return clampValue(Math.round(distanceM), MIN_DISTANCE_M, MAX_DISTANCE_M);
}
