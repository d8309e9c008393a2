import type { Clock } from '../../src/services/types';

/** A clock that moves only when a test moves it. It is independent of Jest's timers. */
export interface FakeClock extends Clock {
    setTime(time: Date | string): void;
    advanceTime(durationMs: number): void;
}

export function createFakeClock(startTime: Date | string = '2027-01-09T10:00:00.000Z'): FakeClock {
    let timeMs = new Date(startTime).getTime();
    return {
        getCurrentTime: () => new Date(timeMs),
        setTime(time) {
            timeMs = new Date(time).getTime();
        },
        advanceTime(durationMs) {
            timeMs += durationMs;
        },
    };
}
