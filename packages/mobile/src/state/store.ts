import {
    combineSlices,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import { toLocalDate } from '../domain/calendar';
import type { Services } from '../services/types';
import { appSlice, storageStatusChanged } from './app/appSlice';
import { authSlice } from './auth/authSlice';
import { clubsSlice } from './clubs/clubsSlice';
import { createPersistenceMiddleware } from './persistence/persistenceMiddleware';
import { createWriteQueue, type WriteQueue } from './persistence/writeQueue';
import { preferencesSlice } from './preferences/preferencesSlice';
import { profileSlice } from './profile/profileSlice';
import { recordingSlice } from './recording/recordingSlice';
import { sessionsSlice } from './sessions/sessionsSlice';
import { runSync } from './sync/syncProtocol';
import { createSyncScheduler, type SyncScheduler } from './sync/syncScheduler';
import { syncSlice } from './sync/syncSlice';
import { createTimers, type Timers } from './timers';

const rootReducer = combineSlices(
    appSlice,
    authSlice,
    clubsSlice,
    preferencesSlice,
    profileSlice,
    recordingSlice,
    sessionsSlice,
    syncSlice
);

interface ThunkContext extends Services {
    syncScheduler: SyncScheduler;
    timers: Timers;
    writeQueue: WriteQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export interface AppStore extends Store<RootState> {
    dispatch: AppDispatch;
}

export function createStore(services: Services): AppStore {
    const timers = createTimers();
    const writeQueue = createWriteQueue(timers, (hasError) => store.dispatch(storageStatusChanged({ hasError })));
    const syncScheduler = createSyncScheduler(timers, (signal) => store.dispatch(runSync(signal)));
    const extraArgument: ThunkContext = { ...services, syncScheduler, timers, writeQueue };

    const store: AppStore = configureStore({
        reducer: rootReducer,
        preloadedState: { app: { ...appSlice.getInitialState(), today: toLocalDate(services.clock.getCurrentTime()) } },
        middleware: (getDefaultMiddleware) =>
            // Both development checks traverse the whole history on every action.
            getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
                createPersistenceMiddleware(services.storage, writeQueue)
            ),
    });
    return store;
}
