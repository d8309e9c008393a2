import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { AccountOptions } from '../dev/fakeApi/createFakeApi';
import { AppProviders } from '../src/components/app/AppProviders';
import { NativeDateTimePicker } from '../src/components/setup/NativeDateTimePicker';
import type { FakeServices } from './fakes/createFakeServices';
import { createTestApi, launchPhone, launchSignedOutPhone } from './sync/TestPhone';

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTimers(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp({ services }: Pick<FakeServices, 'services'>, initialUrl = '/') {
    const appServices = { ...services, DateTimePicker: NativeDateTimePicker };
    renderRouter('./app', {
        initialUrl,
        wrapper: ({ children }) => <AppProviders services={appServices}>{children}</AppProviders>,
    });
    await advanceTimers();
    await advanceTimers();
}

/** Unmounts the app and starts a new one on the same storage. */
export async function restartApp(fakes: FakeServices) {
    screen.unmount();
    await mountApp(fakes);
}

/** Renders the whole app at 11:00 on Saturday 9 January 2027 in Berlin, signed in to a synced account on the fake API. */
export async function renderApp({ initialUrl, ...account }: Partial<AccountOptions> & { initialUrl?: string } = {}) {
    jest.useFakeTimers();
    const api = createTestApi(account);
    const phone = await launchPhone(api);
    phone.stop();
    await mountApp(phone.fakes, initialUrl);
    return { api, ...phone.fakes };
}

export async function renderSignedOutApp(account: Partial<AccountOptions> = {}) {
    jest.useFakeTimers();
    const api = createTestApi(account);
    const phone = await launchSignedOutPhone(api);
    phone.stop();
    await mountApp(phone.fakes);
    return { api, ...phone.fakes };
}
