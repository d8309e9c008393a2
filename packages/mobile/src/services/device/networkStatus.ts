import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkStatus, Unsubscribe } from '../types';

function subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    let isSubscribed = true;
    let lastIsConnected: boolean | null = null;

    function handleNetworkState({ isConnected = false }: NetworkState): void {
        // Android also emits an event when only the network's capabilities change, such as its signal strength.
        if (isConnected !== lastIsConnected) {
            lastIsConnected = isConnected;
            listener(isConnected);
        }
    }

    const subscription = addNetworkStateListener(handleNetworkState);

    // Android emits no event on subscription. An event that arrives before `initialState` is newer than it.
    getNetworkStateAsync().then((initialState) => {
        if (isSubscribed && lastIsConnected === null) {
            handleNetworkState(initialState);
        }
    });

    return () => {
        isSubscribed = false;
        subscription.remove();
    };
}

export const deviceNetworkStatus: NetworkStatus = { subscribe };
