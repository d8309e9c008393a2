import { addDays, differenceInMilliseconds, startOfDay } from 'date-fns';
import { toLocalDate } from '../../domain/calendar';
import type { Unsubscribe } from '../../services/types';
import { openAccount } from '../auth/accountLifecycle';
import { readAccountData } from '../persistence/accountReader';
import { readCredentials } from '../persistence/credentialStorage';
import { readPreferences } from '../persistence/preferenceStorage';
import { preferencesLoaded } from '../preferences/preferencesSlice';
import type { AppThunk } from '../store';
import { selectIsConnected } from '../sync/syncSelectors';
import { connectionChanged } from '../sync/syncSlice';
import { selectLoadStatus } from './appSelectors';
import { loadStatusChanged, todayChanged } from './appSlice';

function loadStoredState(signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState, { storage, tokenStore }) => {
        if (selectLoadStatus(getState()) === 'loaded') return;
        dispatch(loadStatusChanged('loading'));
        try {
            const [preferences, credentials] = await Promise.all([readPreferences(storage), readCredentials(tokenStore)]);
            const storedAccount = credentials && (await readAccountData(storage, credentials.account.userId));
            if (signal.aborted) return;
            if (preferences) dispatch(preferencesLoaded(preferences));
            if (storedAccount) dispatch(openAccount(credentials, storedAccount));
            dispatch(loadStatusChanged('loaded'));
        } catch {
            dispatch(loadStatusChanged('failed'));
        }
    };
}

/** Updates `today` now and at every midnight. */
function trackToday(): AppThunk {
    return (dispatch, _getState, { clock, timers }) => {
        const currentTime = clock.getCurrentTime();
        const nextMidnight = startOfDay(addDays(currentTime, 1));
        dispatch(todayChanged(toLocalDate(currentTime)));
        timers.set('midnight', differenceInMilliseconds(nextMidnight, currentTime), () => dispatch(trackToday()));
    };
}

/** Loads the stored state and starts all background work. Returns a function that stops it. */
export function startApp(): AppThunk<Unsubscribe> {
    return (dispatch, getState, { appLifecycle, networkStatus, syncScheduler, timers, writeQueue }) => {
        timers.enable();
        // An earlier stop can have cancelled the retry of a failed write.
        void writeQueue.flush();
        dispatch(trackToday());
        void syncScheduler.runExclusively((signal) => dispatch(loadStoredState(signal)));

        const unsubscribeFromNetwork = networkStatus.subscribe((isConnected) => {
            if (isConnected === selectIsConnected(getState())) return;
            dispatch(connectionChanged({ isConnected }));
            if (isConnected) void syncScheduler.syncNow();
        });
        const unsubscribeFromForeground = appLifecycle.subscribeToForeground(() => {
            // Timers do not run in the background, and the time zone can change there.
            dispatch(trackToday());
            void syncScheduler.syncNow();
        });

        return () => {
            unsubscribeFromNetwork();
            unsubscribeFromForeground();
            syncScheduler.cancel();
            timers.disable();
        };
    };
}
