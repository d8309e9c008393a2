import { AppState, type AppStateStatus } from 'react-native';
import { deviceAppLifecycle } from '../appLifecycle';

const nativeListeners = new Set<(appState: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_eventType, nativeListener) => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
});

function emitAppState(appState: AppStateStatus) {
    nativeListeners.forEach((nativeListener) => nativeListener(appState));
}

beforeEach(() => nativeListeners.clear());

it('calls the listener when the app becomes active', () => {
    const listener = jest.fn();
    deviceAppLifecycle.subscribeToForeground(listener);

    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
});

it.each(['background', 'inactive'] as const)('ignores the %s state', (appState) => {
    const listener = jest.fn();
    deviceAppLifecycle.subscribeToForeground(listener);

    emitAppState(appState);

    expect(listener).not.toHaveBeenCalled();
});

it('does not call the listener after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = deviceAppLifecycle.subscribeToForeground(listener);
    unsubscribe();

    emitAppState('active');

    expect(listener).not.toHaveBeenCalled();
});
