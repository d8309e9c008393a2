import { AuthRequest, type DiscoveryDocument, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import type { GoogleSignIn } from '../types';
import { GOOGLE_REDIRECT_URI } from './googleRedirectUri';

const GOOGLE_ENDPOINTS: DiscoveryDocument = {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const TOKEN_REQUEST_TIMEOUT_MS = 15_000;

interface AuthorizationGrant {
    code: string;
    codeVerifier: string;
}

/** Returns null when the user closes the browser or denies access, or when an earlier call still has the browser open. */
async function requestAuthorizationGrant(clientId: string): Promise<AuthorizationGrant | null> {
    const request = new AuthRequest({
        clientId,
        redirectUri: GOOGLE_REDIRECT_URI,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        usePKCE: true,
    });
    const result = await request.promptAsync(GOOGLE_ENDPOINTS);

    if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Google authorization failed with error "${result.error?.code}"`, { cause: result.error });
    }
    if (result.type !== 'success') {
        return null;
    }
    if (!result.params.code || !request.codeVerifier) {
        throw new Error('Google authorization ended without a code or a code verifier');
    }
    return { code: result.params.code, codeVerifier: request.codeVerifier };
}

/** `exchangeCodeAsync` accepts neither a timeout nor an abort signal. */
function applyTimeout<Result>(tokenRequest: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            reject(new Error(`Google token request timed out after ${TOKEN_REQUEST_TIMEOUT_MS} ms`));
        }, TOKEN_REQUEST_TIMEOUT_MS);
        tokenRequest.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

async function exchangeGrantForIdToken(clientId: string, { code, codeVerifier }: AuthorizationGrant): Promise<string> {
    const config = { clientId, code, redirectUri: GOOGLE_REDIRECT_URI, extraParams: { code_verifier: codeVerifier } };
    const { idToken } = await applyTimeout(exchangeCodeAsync(config, GOOGLE_ENDPOINTS));
    if (!idToken) {
        throw new Error('Google token response has no id_token');
    }
    return idToken;
}

export function createGoogleSignIn(clientId: string): GoogleSignIn {
    return {
        async requestIdToken() {
            const grant = await requestAuthorizationGrant(clientId);
            return grant === null ? null : exchangeGrantForIdToken(clientId, grant);
        },
    };
}
