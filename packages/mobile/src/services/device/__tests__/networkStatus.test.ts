import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { deviceNetworkStatus } from '../networkStatus';

jest.mock('expo-network');

function subscribeToFakeNetwork() {
    const nativeListeners = new Set<(state: NetworkState) => void>();
    jest.mocked(addNetworkStateListener).mockImplementation((nativeListener) => {
        nativeListeners.add(nativeListener);
        return { remove: () => nativeListeners.delete(nativeListener) };
    });
    let resolveState: (state: NetworkState) => void;
    jest.mocked(getNetworkStateAsync).mockReturnValue(new Promise((resolve) => (resolveState = resolve)));

    const reportedStates: boolean[] = [];
    return {
        reportedStates,
        unsubscribe: deviceNetworkStatus.subscribe((isConnected) => reportedStates.push(isConnected)),
        resolveInitialState: async (state: NetworkState) => resolveState(state),
        emitState: (state: NetworkState) => nativeListeners.forEach((nativeListener) => nativeListener(state)),
    };
}

it.each([true, false])('reports an initial isConnected of %s', async (isConnected) => {
    const network = subscribeToFakeNetwork();

    await network.resolveInitialState({ isConnected });

    expect(network.reportedStates).toEqual([isConnected]);
});

it('reports a disconnection and a reconnection', async () => {
    const network = subscribeToFakeNetwork();
    await network.resolveInitialState({ isConnected: true });

    network.emitState({ isConnected: false });
    network.emitState({ isConnected: true });

    expect(network.reportedStates).toEqual([true, false, true]);
});

it('ignores an event that does not change isConnected', async () => {
    const network = subscribeToFakeNetwork();
    await network.resolveInitialState({ isConnected: true });

    network.emitState({ isConnected: true });

    expect(network.reportedStates).toEqual([true]);
});

it('ignores an initial state that arrives after an event', async () => {
    const network = subscribeToFakeNetwork();
    network.emitState({ isConnected: true });

    await network.resolveInitialState({ isConnected: false });

    expect(network.reportedStates).toEqual([true]);
});

it('reports no event after unsubscribing', () => {
    const network = subscribeToFakeNetwork();
    network.unsubscribe();

    network.emitState({ isConnected: true });

    expect(network.reportedStates).toEqual([]);
});

it('reports no initial state after unsubscribing', async () => {
    const network = subscribeToFakeNetwork();
    network.unsubscribe();

    await network.resolveInitialState({ isConnected: true });

    expect(network.reportedStates).toEqual([]);
});
