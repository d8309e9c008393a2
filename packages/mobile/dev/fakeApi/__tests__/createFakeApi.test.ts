import { createApiClient } from '../../../src/services/apiClient';
import { postResetRequest, postSignIn } from '../../../src/state/auth/api/authApi';
import { createFakeClock } from '../../../tests/fakes/createFakeClock';
import { createFakeApi } from '../createFakeApi';

jest.useFakeTimers();

const LOGIN = { email: 'golfer@example.com', password: 'test-password' };

function createApiWithClient() {
    const onResetCode = jest.fn();
    const api = createFakeApi({ clock: createFakeClock(), onResetCode });
    api.addAccount(LOGIN);
    return { api, onResetCode, apiClient: createApiClient({ baseURL: '', adapter: api.adapter }) };
}

describe('the fake API', () => {
    it('replies after delayMs', async () => {
        const { api, apiClient } = createApiWithClient();
        const onResponse = jest.fn();
        api.switches.delayMs = 2000;

        void postSignIn(apiClient, LOGIN).then(onResponse);
        await jest.advanceTimersByTimeAsync(1999);
        expect(onResponse).not.toHaveBeenCalled();

        await jest.advanceTimersByTimeAsync(1);
        expect(onResponse).toHaveBeenCalled();
    });

    it('gives no response while isOffline is set', async () => {
        const { api, apiClient } = createApiWithClient();
        api.switches.isOffline = true;

        await expect(postSignIn(apiClient, LOGIN)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
    });

    it('refuses with refusalStatus', async () => {
        const { api, apiClient } = createApiWithClient();
        api.switches.refusalStatus = 429;

        await expect(postSignIn(apiClient, LOGIN)).rejects.toMatchObject({
            response: { status: 429, data: { error_code: 'rate_limited' } },
        });
    });

    it('reports a reset code for a registered email only', async () => {
        const { api, apiClient, onResetCode } = createApiWithClient();

        await postResetRequest(apiClient, { email: 'unknown@example.com', language: 'en' });
        await postResetRequest(apiClient, { email: LOGIN.email, language: 'en' });

        expect(onResetCode.mock.calls).toEqual([[LOGIN.email, api.getResetCode(LOGIN.email)]]);
    });
});
