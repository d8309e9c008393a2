import { DEV_GOOGLE_EMAIL } from '../../../../dev/fakeApi/createFakeApi';
import { createTestApi, EMAIL, launchPhone, launchSignedOutPhone, OTHER_EMAIL, PASSWORD } from '../../../../tests/sync/TestPhone';
import { getFailureCode } from '../../../services/apiErrors';
import { selectLanguage, selectWeeklyGoal } from '../../profile/profileSelectors';
import { selectAccount, selectSignOutReason } from '../authSelectors';
import { confirmPasswordReset, requestPasswordReset, signIn, signInWithGoogle, signUp } from '../authThunks';

jest.useFakeTimers();

describe('signUp', () => {
    it('opens an empty account with a weekly goal of 3', async () => {
        const phone = await launchSignedOutPhone();

        await phone.dispatch(signUp({ email: OTHER_EMAIL, password: PASSWORD }));

        expect(phone.select(selectAccount)?.email).toBe(OTHER_EMAIL);
        expect([phone.select(selectWeeklyGoal), phone.listClubNames(), phone.listSessionIds()]).toEqual([3, [], []]);
    });

    it('rejects for a registered email', async () => {
        const phone = await launchSignedOutPhone();

        const failureCode = await phone.dispatch(signUp({ email: EMAIL, password: PASSWORD })).catch(getFailureCode);

        expect(failureCode).toBe('email_taken');
    });
});

describe('signIn', () => {
    it('accepts an email with capitals and surrounding spaces', async () => {
        const phone = await launchSignedOutPhone();

        await phone.dispatch(signIn({ email: ' Golfer@Example.com ', password: PASSWORD }));

        expect(phone.select(selectAccount)?.email).toBe('golfer@example.com');
    });

    it('applies the profile before the first pull ends', async () => {
        const phone = await launchSignedOutPhone(createTestApi({ language: 'pl' }));
        phone.network.deferNextResponse('GET /sync');

        await phone.signIn();

        expect(phone.select(selectLanguage)).toBe('pl');
    });

    it('rejects for a wrong password, without a sign-out reason', async () => {
        const phone = await launchSignedOutPhone();

        const failureCode = await phone.dispatch(signIn({ email: EMAIL, password: 'wrong-password' })).catch(getFailureCode);

        expect(failureCode).toBe('invalid_credentials');
        expect(phone.select(selectSignOutReason)).toBeNull();
    });

    it('stays signed out when storage cannot be read', async () => {
        const phone = await launchSignedOutPhone();
        phone.storage.isUnreadable = true;

        await expect(phone.signIn()).rejects.toThrow('storage is unreadable');

        expect([phone.select(selectAccount), phone.storage.token]).toEqual([null, null]);
    });

    it('clears the reason of the last sign-out', async () => {
        const phone = await launchPhone();
        phone.network.refuseNextRequest('GET /sync', { status: 401 });
        await phone.sync();

        await phone.signIn();

        expect(phone.select(selectSignOutReason)).toBeNull();
    });
});

describe('signInWithGoogle', () => {
    it('signs in with the ID token', async () => {
        const phone = await launchSignedOutPhone();

        await phone.dispatch(signInWithGoogle());

        expect(phone.select(selectAccount)?.email).toBe(DEV_GOOGLE_EMAIL);
    });

    it('does nothing when the user cancels', async () => {
        const phone = await launchSignedOutPhone();
        phone.fakes.setGoogleResult(null);

        await phone.dispatch(signInWithGoogle());

        expect([phone.select(selectAccount), phone.listRequestedRoutes()]).toEqual([null, []]);
    });

    it('rejects with the error of the Google flow', async () => {
        const phone = await launchSignedOutPhone();
        const error = new Error('no browser is installed');
        phone.fakes.setGoogleResult(error);

        await expect(phone.dispatch(signInWithGoogle())).rejects.toBe(error);
    });
});

describe('password reset', () => {
    it('asks for the mail in the given language', async () => {
        const phone = await launchSignedOutPhone();

        await phone.dispatch(requestPasswordReset({ email: ` ${EMAIL} `, language: 'de' }));

        expect(phone.listRequests('POST /auth/reset-request')).toMatchObject([{ body: `{"email":"${EMAIL}","language":"de"}` }]);
    });

    it('signs in with a code that is typed with spaces', async () => {
        const api = createTestApi();
        const phone = await launchSignedOutPhone(api);
        await phone.dispatch(requestPasswordReset({ email: EMAIL, language: 'en' }));
        const resetCode = [...api.getResetCode(EMAIL)].join(' ');

        await phone.dispatch(confirmPasswordReset({ email: EMAIL, resetCode, password: 'new-password' }));

        expect(phone.select(selectAccount)?.email).toBe(EMAIL);
    });

    it('rejects for a wrong code', async () => {
        const phone = await launchSignedOutPhone();

        const reset = phone.dispatch(confirmPasswordReset({ email: EMAIL, resetCode: '00000000', password: 'new-password' }));

        expect(await reset.catch(getFailureCode)).toBe('invalid_reset_code');
    });
});
