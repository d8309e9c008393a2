import { shallowEqual } from 'react-redux';
import { changesQueued } from '../actions';
import { getNextTimestamp } from '../getNextTimestamp';
import type { AppThunk } from '../store';
import type { Change } from '../types';

/** Resolves with true when a sync that started after this call succeeds. Never rejects. */
export function syncNow(): AppThunk<Promise<boolean>> {
    return (_dispatch, _getState, { syncScheduler }) => syncScheduler.syncNow();
}

/** Applies `changes` to the phone's rows and queues them for the server. */
export function queueChanges(changes: readonly Change[]): AppThunk {
    return (dispatch, _getState, { clock, generateId, syncScheduler }) => {
        if (changes.length === 0) return;
        const queuedAt = clock.getCurrentTime().toISOString();
        dispatch(changesQueued(changes.map((change) => ({ ...change, id: generateId(), queued_at: queuedAt }))));
        syncScheduler.syncAfterEdit();
    };
}

/** Ignores an edit that changes no field, because its `updated_at` would overrule a real edit from another phone. */
export function queueRowEdit<Row extends { updated_at: string }>(
    row: Row,
    fields: Partial<NoInfer<Row>>,
    toChange: (row: NoInfer<Row>) => Change
): AppThunk {
    return (dispatch, _getState, { clock }) => {
        const editedRow = { ...row, ...fields };
        if (shallowEqual(row, editedRow)) return;
        dispatch(queueChanges([toChange({ ...editedRow, updated_at: getNextTimestamp(clock.getCurrentTime(), row.updated_at) })]));
    };
}
