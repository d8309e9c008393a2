import { createTestApi, launchPhone, launchSignedOutPhone } from '../../../../tests/sync/TestPhone';
import { selectLanguage, selectProfile, selectWeeklyGoal } from '../profileSelectors';
import { updateProfile } from '../profileThunks';

jest.useFakeTimers();

describe('updateProfile', () => {
    it('keeps the field that is not given', async () => {
        const phone = await launchPhone(createTestApi({ language: 'pl' }));

        phone.dispatch(updateProfile({ weekly_goal: 5 }));

        expect(phone.select(selectProfile)).toMatchObject({ weekly_goal: 5, language: 'pl' });
    });

    it('returns to the system language for null', async () => {
        const phone = await launchPhone(createTestApi({ language: 'pl' }));

        phone.dispatch(updateProfile({ language: null }));

        expect(phone.select(selectLanguage)).toBeNull();
    });

    it.each([
        [0, 1],
        [15, 14],
    ])('limits a goal of %i to %i', async (weeklyGoal, expectedGoal) => {
        const phone = await launchPhone();

        phone.dispatch(updateProfile({ weekly_goal: weeklyGoal }));

        expect(phone.select(selectWeeklyGoal)).toBe(expectedGoal);
    });

    it("keeps the server's goal when the token outlived the stored profile", async () => {
        const phone = await launchPhone(createTestApi({ weeklyGoal: 8 }));
        phone.storage.entries.clear();
        phone.network.setConnected(false);
        await phone.launch();

        phone.dispatch(updateProfile({ language: 'de' }));
        phone.network.setConnected(true);
        await phone.sync();

        expect(phone.select(selectWeeklyGoal)).toBe(8);
    });

    it('leaves the default goal while signed out', async () => {
        const phone = await launchSignedOutPhone();

        phone.dispatch(updateProfile({ weekly_goal: 5 }));

        expect(phone.select(selectWeeklyGoal)).toBe(3);
    });
});
