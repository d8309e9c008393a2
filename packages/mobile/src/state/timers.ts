type TimerName = 'midnight' | 'sync' | 'writeRetry';

/** The store's timeouts. While they are disabled, `set` does nothing, so work that ends after `disable` leaves no timer. */
export interface Timers {
    /** Replaces the timeout with the same name. */
    set(name: TimerName, delayMs: number, callback: () => void): void;
    clear(name: TimerName): void;
    enable(): void;
    disable(): void;
}

export function createTimers(): Timers {
    const timeouts = new Map<TimerName, ReturnType<typeof setTimeout>>();
    let isEnabled = false;

    return {
        set(name, delayMs, callback) {
            clearTimeout(timeouts.get(name));
            if (isEnabled) timeouts.set(name, setTimeout(callback, delayMs));
        },
        clear(name) {
            clearTimeout(timeouts.get(name));
        },
        enable() {
            isEnabled = true;
        },
        disable() {
            isEnabled = false;
            timeouts.forEach((timeout) => clearTimeout(timeout));
        },
    };
}
