import { AppState } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../types';

function subscribeToForeground(listener: () => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
            listener();
        }
    });
    return () => subscription.remove();
}

export const deviceAppLifecycle: AppLifecycle = { subscribeToForeground };
