import { getRetryAfterMs } from '../../services/apiErrors';
import type { Timers } from '../timers';

const EDIT_DEBOUNCE_MS = 500;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

type Task<Result> = (signal: AbortSignal) => Promise<Result>;

/** Decides when a sync runs, and runs one task at a time. */
export interface SyncScheduler {
    /** Calls made during a running task share the one sync that follows it. Never rejects. */
    syncNow(): Promise<boolean>;
    syncAfterEdit(): void;
    /** Cancels the running sync, runs `task` while sync is blocked, then syncs. */
    runExclusively(task: Task<void>): Promise<void>;
    /** Aborts the signal of the running and the waiting tasks, and drops the scheduled sync. */
    cancel(): void;
}

export function createSyncScheduler(timers: Timers, runSync: Task<boolean>): SyncScheduler {
    let abortController = new AbortController();
    let lastTask: Promise<unknown> = Promise.resolve();
    let waitingSync: Promise<boolean> | null = null;
    let retryDelayMs = INITIAL_RETRY_DELAY_MS;

    function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
        const { signal } = abortController;
        const result = lastTask.then(() => task(signal));
        lastTask = Promise.allSettled([result]);
        return result;
    }

    async function attemptSync(signal: AbortSignal): Promise<boolean> {
        if (signal.aborted) return false;
        waitingSync = null;
        timers.clear('sync');
        try {
            const hasSynced = await runSync(signal);
            retryDelayMs = INITIAL_RETRY_DELAY_MS;
            return hasSynced;
        } catch (error) {
            if (signal.aborted) return false;
            timers.set('sync', Math.max(retryDelayMs, getRetryAfterMs(error)), syncNow);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
            return false;
        }
    }

    function syncNow(): Promise<boolean> {
        waitingSync ??= enqueueTask(attemptSync);
        return waitingSync;
    }

    function syncAfterEdit(): void {
        timers.set('sync', EDIT_DEBOUNCE_MS, syncNow);
    }

    function cancel(): void {
        abortController.abort();
        abortController = new AbortController();
        waitingSync = null;
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
        timers.clear('sync');
    }

    function runExclusively(task: Task<void>): Promise<void> {
        cancel();
        const result = enqueueTask(task);
        void syncNow();
        return result;
    }

    return { syncNow, syncAfterEdit, runExclusively, cancel };
}
