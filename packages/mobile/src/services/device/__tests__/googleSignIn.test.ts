import { createHash } from 'node:crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createGoogleSignIn } from '../googleSignIn';

// expo-auth-session itself runs. The browser, the native crypto module and `fetch` are stubs.
jest.mock('expo-application', () => ({ applicationId: 'com.chipmark.app' }));
jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
    const nodeCrypto = jest.requireActual('node:crypto');
    return {
        ...jest.requireActual('expo-crypto'),
        getRandomValues: nodeCrypto.randomFillSync,
        digestStringAsync: async (_algorithm: string, text: string) => nodeCrypto.hash('sha256', text, 'base64'),
    };
});

const fetchStub = jest.fn();
globalThis.fetch = fetchStub;

const googleSignIn = createGoogleSignIn('client-id');

function stubRedirect(parameters: Record<string, string>) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (authorizationUrl, redirectUri) => {
        const state = new URL(authorizationUrl).searchParams.get('state')!;
        return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}` };
    });
}

function stubTokenResponse(body: Record<string, string>) {
    fetchStub.mockResolvedValue({ headers: new Headers(), json: async () => body });
}

function getAuthorizationParameters() {
    const [authorizationUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall!;
    return Object.fromEntries(new URL(authorizationUrl).searchParams);
}

function getTokenRequestParameters() {
    const [, { body }] = fetchStub.mock.lastCall;
    return Object.fromEntries(new URLSearchParams(body));
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    stubRedirect({ code: 'authorization-code' });
    stubTokenResponse({ access_token: 'access-token', id_token: 'id-token' });
});

afterEach(() => jest.restoreAllMocks());

it('resolves with the ID token', async () => {
    expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

it('requests an authorization code for the openid and email scopes', async () => {
    await googleSignIn.requestIdToken();

    expect(getAuthorizationParameters()).toEqual({
        client_id: 'client-id',
        redirect_uri: 'com.chipmark.app:/oauthredirect',
        response_type: 'code',
        scope: 'openid email',
        prompt: 'select_account',
        code_challenge_method: 'S256',
        code_challenge: expect.any(String),
        state: expect.any(String),
    });
});

it('exchanges the code without a client secret', async () => {
    await googleSignIn.requestIdToken();

    expect(getTokenRequestParameters()).toEqual({
        grant_type: 'authorization_code',
        client_id: 'client-id',
        redirect_uri: 'com.chipmark.app:/oauthredirect',
        code: 'authorization-code',
        code_verifier: expect.any(String),
    });
});

it('sends the code verifier whose hash is the code challenge', async () => {
    await googleSignIn.requestIdToken();

    const verifierHash = createHash('sha256').update(getTokenRequestParameters().code_verifier!).digest('base64url');
    expect(verifierHash).toBe(getAuthorizationParameters().code_challenge);
});

it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])('resolves with null on a %s result', async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await googleSignIn.requestIdToken()).toBeNull();
});

it('resolves with null when the user denies access', async () => {
    stubRedirect({ error: 'access_denied' });

    expect(await googleSignIn.requestIdToken()).toBeNull();
});

it('resolves the second of two concurrent calls with null', async () => {
    // expo-auth-session logs a warning about the second call in development.
    jest.spyOn(console, 'warn').mockImplementation();

    const idTokens = await Promise.all([googleSignIn.requestIdToken(), googleSignIn.requestIdToken()]);

    expect(idTokens).toEqual(['id-token', null]);
});

it('resolves with the ID token after a cancelled attempt', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: WebBrowserResultType.CANCEL });
    await googleSignIn.requestIdToken();

    expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

it('rejects on an authorization error other than access_denied', async () => {
    stubRedirect({ error: 'server_error' });

    await expect(googleSignIn.requestIdToken()).rejects.toThrow('server_error');
});

it('rejects when the redirect has the state of another request', async () => {
    stubRedirect({ code: 'authorization-code', state: 'other-state' });

    await expect(googleSignIn.requestIdToken()).rejects.toThrow('state_mismatch');
});

it('rejects when the redirect has no code', async () => {
    stubRedirect({});

    await expect(googleSignIn.requestIdToken()).rejects.toThrow('without a code');
});

it('rejects when the token endpoint refuses the code', async () => {
    stubTokenResponse({ error: 'invalid_grant' });

    await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
});

it('rejects when the token response has no ID token', async () => {
    stubTokenResponse({ access_token: 'access-token' });

    await expect(googleSignIn.requestIdToken()).rejects.toThrow('no id_token');
});

it('rejects when the token endpoint does not respond within 15 seconds', async () => {
    fetchStub.mockReturnValue(new Promise(() => {}));

    const assertion = expect(googleSignIn.requestIdToken()).rejects.toThrow('timed out');
    await jest.advanceTimersByTimeAsync(15_000);

    await assertion;
});
