import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { NativeDateTimePicker } from './src/components/setup/NativeDateTimePicker';
import { createApiClient } from './src/services/apiClient';
import { getApiUrl, getGoogleClientId } from './src/services/device/appSettings';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createGoogleSignIn } from './src/services/device/googleSignIn';
import type { Services } from './src/services/types';

const services: Services = {
    ...createDeviceServices(),
    apiClient: createApiClient({ baseURL: getApiUrl() }),
    googleSignIn: createGoogleSignIn(getGoogleClientId()),
    DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => <App services={services} />);
