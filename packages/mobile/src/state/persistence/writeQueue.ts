import type { Timers } from '../timers';

const RETRY_DELAY_MS = 3000;

/** Must be idempotent: a failed write is run again in full. */
export type StorageWrite = () => Promise<void>;

/** Runs writes one at a time, in order. A failed write blocks the later ones until a retry succeeds. */
export interface WriteQueue {
    enqueue(write: StorageWrite): void;
    /** Resolves when the queue is empty. Rejects when a write fails; that write stays queued. */
    flush(): Promise<void>;
}

export function createWriteQueue(timers: Timers, onStatusChange: (hasError: boolean) => void): WriteQueue {
    const writes: StorageWrite[] = [];
    let lastFlush: Promise<unknown> = Promise.resolve();
    let hasError = false;

    function setHasError(nextHasError: boolean): void {
        if (nextHasError === hasError) return;
        hasError = nextHasError;
        onStatusChange(hasError);
    }

    async function runWrites(): Promise<void> {
        try {
            while (writes[0]) {
                await writes[0]();
                writes.shift();
            }
        } catch (error) {
            timers.set('writeRetry', RETRY_DELAY_MS, flush);
            setHasError(true);
            throw error;
        }
        setHasError(false);
    }

    function flush(): Promise<void> {
        const result = lastFlush.then(runWrites);
        // This also marks a rejection as handled for callers that do not await the result.
        lastFlush = Promise.allSettled([result]);
        return result;
    }

    function enqueue(write: StorageWrite): void {
        writes.push(write);
        if (writes.length === 1) void flush();
    }

    return { enqueue, flush };
}
