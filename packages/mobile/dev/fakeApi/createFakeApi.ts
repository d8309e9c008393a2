import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { renderExport, type AccountRows } from '../../src/domain/exportFile';
import type { Clock } from '../../src/services/types';
import { FakeAccounts, type AccountOptions, type FakeAccount } from './fakeAccounts';
import { buildHttpError, buildNetworkError, buildResponse, delayRequest, getRoute, RefusalError } from './fakeHttp';

export { DEV_GOOGLE_EMAIL, DEV_GOOGLE_ID_TOKEN, type AccountOptions } from './fakeAccounts';

export interface FakeApiSwitches {
    delayMs: number;
    isOffline: boolean;
    /** The HTTP status with which every request fails. */
    refusalStatus: number | null;
}

interface FakeApiOptions {
    clock: Clock;
    /** Replaces the reset mail. */
    onResetCode?: (email: string, resetCode: string) => void;
    /** The maximum number of sessions in a pull. */
    pageSize?: number;
}

/** An in-memory fake of the server's routes, without field validation or rate limits. */
export interface FakeApi {
    adapter: AxiosAdapter;
    switches: FakeApiSwitches;
    addAccount(options: AccountOptions): void;
    deleteAccount(email: string): void;
    revokeTokens(email: string): void;
    /** Throws when the account has no unused reset code. */
    getResetCode(email: string): string;
    /** Throws when the account does not exist. */
    getRows(email: string): AccountRows;
}

export function createFakeApi({ clock, onResetCode, pageSize = 200 }: FakeApiOptions): FakeApi {
    const accounts = new FakeAccounts(clock);
    const switches: FakeApiSwitches = { delayMs: 0, isOffline: false, refusalStatus: null };

    function sendResetCode(email: string): void {
        const resetCode = accounts.issueResetCode(email);
        if (resetCode !== null) onResetCode?.(email, resetCode);
    }

    function routeRequest(config: InternalAxiosRequestConfig): AxiosResponse {
        const body = JSON.parse(config.data ?? 'null');
        const accessToken = String(config.headers.Authorization).replace('Bearer ', '');
        const getAccount = (): FakeAccount => accounts.authenticate(accessToken);
        switch (getRoute(config)) {
            case 'POST /auth/signup':
                return buildResponse(config, 200, accounts.signUp(body));
            case 'POST /auth/signin':
                return buildResponse(config, 200, accounts.signIn(body));
            case 'POST /auth/google':
                return buildResponse(config, 200, accounts.signInWithGoogle(body));
            case 'POST /auth/reset-request':
                sendResetCode(body.email);
                return buildResponse(config, 202);
            case 'POST /auth/reset-confirm':
                return buildResponse(config, 200, accounts.resetPassword(body));
            case 'POST /auth/signout':
                accounts.signOut(accessToken);
                return buildResponse(config, 204);
            case 'DELETE /account':
                accounts.deleteAccount(getAccount().email);
                return buildResponse(config, 204);
            case 'GET /sync':
                return buildResponse(config, 200, getAccount().rows.pullChanges(config.params.since, pageSize));
            case 'POST /sync':
                return buildResponse(config, 200, getAccount().rows.pushChanges(body));
            case 'POST /data/wipe':
                return buildResponse(config, 200, getAccount().rows.wipeRows(body, clock.getCurrentTime()));
            case 'GET /export':
                return buildResponse(config, 200, renderExport(getAccount().rows.listRows(), config.params));
            default:
                throw new RefusalError({ status: 404, errorCode: 'invalid_request' });
        }
    }

    return {
        switches,
        async adapter(config) {
            if (switches.delayMs > 0) await delayRequest(config, switches.delayMs);
            if (switches.isOffline) throw buildNetworkError(config);
            if (switches.refusalStatus !== null) throw buildHttpError(config, { status: switches.refusalStatus });
            try {
                return routeRequest(config);
            } catch (error) {
                throw error instanceof RefusalError ? buildHttpError(config, error.refusal) : error;
            }
        },
        addAccount: (options) => void accounts.addAccount(options),
        deleteAccount: (email) => accounts.deleteAccount(email),
        revokeTokens: (email) => accounts.revokeTokens(email),
        getResetCode(email) {
            const resetCode = accounts.findAccount(email)?.resetCode;
            if (!resetCode) throw new Error(`email ${email} has no reset code`);
            return resetCode;
        },
        getRows(email) {
            const account = accounts.findAccount(email);
            if (!account) throw new Error(`email ${email} has no account`);
            return account.rows.listRows();
        },
    };
}
