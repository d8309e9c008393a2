import { createSelector } from '@reduxjs/toolkit';
import type { Session } from '../../domain/types';
import type { RootState } from '../store';

/** Includes the id, so that every phone shows the same order. */
function getTieBreakKey(session: Session): string {
    return `${session.shots[0]?.shot_at}${session.id}`;
}

function compareNewestFirst(first: Session, second: Session): number {
    if (first.started_at !== second.started_at) return first.started_at > second.started_at ? -1 : 1;
    return getTieBreakKey(first) > getTieBreakKey(second) ? -1 : 1;
}

export const selectSessionEntities = (state: RootState): Record<string, Session> => state.sessions;

/** In descending `started_at` order; of two equal ones, the session with the later first shot comes first. */
export const selectHistory = createSelector([selectSessionEntities], (sessions) =>
    Object.values(sessions).sort(compareNewestFirst)
);

/** `sessionId` can come from a link, so an inherited property such as `constructor` must not match. */
export const selectSessionById = (state: RootState, sessionId: string): Session | undefined =>
    Object.hasOwn(state.sessions, sessionId) ? state.sessions[sessionId] : undefined;
