import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '../../hooks/useServices';
import type { Services } from '../../services/types';
import { createStore } from '../../state/store';
import { ErrorNotices } from '../common/ErrorNotices';
import { OverlayHost } from '../common/OverlayHost';
import { AppLoader } from './AppLoader';
import { AppThemeProvider } from './AppThemeProvider';
import { LocaleProvider } from './LocaleProvider';

interface AppProvidersProps {
    services: Services;
    children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
    const [store] = useState(() => createStore(services));
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <ServicesContext value={services}>
                    <StoreProvider store={store}>
                        <LocaleProvider>
                            <AppThemeProvider>
                                <StatusBar style="light" />
                                <OverlayHost>
                                    <AppLoader>{children}</AppLoader>
                                </OverlayHost>
                                <ErrorNotices />
                            </AppThemeProvider>
                        </LocaleProvider>
                    </StoreProvider>
                </ServicesContext>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
