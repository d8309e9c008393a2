import { launchPhone, launchSignedOutPhone, waitUntilIdle } from '../../../../tests/sync/TestPhone';
import { selectLoadStatus } from '../../app/appSelectors';
import { signOut } from '../../auth/authThunks';
import { PREFERENCES_KEY } from '../../persistence/storageKeys';
import { preferencesChanged, selectPreferences } from '../preferencesSlice';

jest.useFakeTimers();

describe('preferences', () => {
    it('follow the phone by default', async () => {
        const phone = await launchSignedOutPhone();

        expect(phone.select(selectPreferences)).toEqual({ unitSystem: null, appearance: 'system' });
    });

    it('outlast a sign-out and a launch', async () => {
        const phone = await launchPhone();
        phone.dispatch(preferencesChanged({ unitSystem: 'imperial' }));
        phone.dispatch(preferencesChanged({ appearance: 'dark' }));
        await phone.dispatch(signOut());
        await waitUntilIdle();

        await phone.launch();

        expect(phone.select(selectPreferences)).toEqual({ unitSystem: 'imperial', appearance: 'dark' });
    });

    it('return to the defaults when their entry is unreadable', async () => {
        const phone = await launchPhone();
        phone.storage.entries.set(PREFERENCES_KEY, '{');

        await phone.launch();

        expect(phone.select(selectLoadStatus)).toBe('loaded');
        expect(phone.select(selectPreferences)).toEqual({ unitSystem: null, appearance: 'system' });
    });
});
