import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { App } from '../src/App';
import { layout } from '../src/styles/layout';
import { createDemoFakeApi } from './createDemoFakeApi';
import { createDevServices } from './createDevServices';
import { FakeApiPanel } from './FakeApiPanel';

const fakeApi = process.env.EXPO_PUBLIC_FAKE_API ? createDemoFakeApi() : undefined;
const services = createDevServices(fakeApi?.adapter);

registerRootComponent(() => (
    <View style={layout.fill}>
        <App services={services} />
        {fakeApi && <FakeApiPanel onChange={(switches) => Object.assign(fakeApi.switches, switches)} />}
    </View>
));
