import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './components/app/AppProviders';
import type { Services } from './services/types';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('../app');

interface AppProps {
    services: Services;
}

export function App({ services }: AppProps): ReactNode {
    return (
        <AppProviders services={services}>
            <ExpoRoot context={routes} />
        </AppProviders>
    );
}
