import { useRef } from 'react';

/** Returns a function that calls `callback` at most once, so that a double tap cannot leave a screen twice. */
export function useSingleCall<Arguments extends unknown[]>(callback: (...args: Arguments) => void): (...args: Arguments) => void {
    const wasCalledRef = useRef(false);
    return (...args) => {
        if (wasCalledRef.current) return;
        wasCalledRef.current = true;
        callback(...args);
    };
}
