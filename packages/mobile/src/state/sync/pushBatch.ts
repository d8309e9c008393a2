import type { PendingChange } from '../types';

const MAX_CHANGES_PER_PUSH = 100;

/** The server accepts 2 MiB. The remainder covers the request's other fields and multi-byte characters in club names. */
const MAX_BATCH_CHARACTER_COUNT = 2_000_000;

/** Returns the changes for the next push. Sessions come last, because the server refuses one whose club it lacks. */
export function buildPushBatch(changes: readonly PendingChange[]): PendingChange[] {
    const orderedChanges = [
        ...changes.filter((change) => change.table !== 'sessions'),
        ...changes.filter((change) => change.table === 'sessions'),
    ];
    const batch: PendingChange[] = [];
    let characterCount = 0;
    for (const change of orderedChanges.slice(0, MAX_CHANGES_PER_PUSH)) {
        characterCount += JSON.stringify(change).length;
        if (characterCount > MAX_BATCH_CHARACTER_COUNT && batch.length > 0) break;
        batch.push(change);
    }
    return batch;
}
