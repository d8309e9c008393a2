import { MIN_TIME, RESET_CODE_LENGTH } from '../../src/domain/limits';
import type { Club, Language, Session } from '../../src/domain/types';
import type { ApiSchemas } from '../../src/services/apiClient';
import type { Clock } from '../../src/services/types';
import { DEFAULT_WEEKLY_GOAL } from '../../src/state/profile/profileSlice';
import { createFakeAccountRows, type FakeAccountRows } from './fakeAccountRows';
import { RefusalError } from './fakeHttp';
import { generateInteger, generateUuid } from './random';

export const DEV_GOOGLE_ID_TOKEN = 'dev-google-id-token';
export const DEV_GOOGLE_EMAIL = 'google-demo@example.com';

type SignInResponse = ApiSchemas['SignInResponse'];

export interface AccountOptions {
    email: string;
    /** Null creates a Google account. */
    password: string | null;
    clubs?: readonly Club[];
    sessions?: readonly Session[];
    weeklyGoal?: number;
    language?: Language | null;
}

export interface FakeAccount {
    email: string;
    password: string | null;
    isGoogleAccount: boolean;
    resetCode: string | null;
    rows: FakeAccountRows;
}

function normalizeEmail(email: string): string {
    return email.trim().toLowerCase();
}

/** The server's accounts and tokens, without hashing, expiry or rate limits. */
export class FakeAccounts {
    private readonly accountsByEmail = new Map<string, FakeAccount>();
    private readonly accountsByToken = new Map<string, FakeAccount>();
    private readonly clock: Clock;

    constructor(clock: Clock) {
        this.clock = clock;
    }

    findAccount(email: string): FakeAccount | undefined {
        return this.accountsByEmail.get(normalizeEmail(email));
    }

    addAccount(options: AccountOptions): FakeAccount {
        const { email, password, clubs = [], sessions = [], weeklyGoal = DEFAULT_WEEKLY_GOAL, language = null } = options;
        if (this.findAccount(email)) throw new RefusalError({ status: 409, errorCode: 'email_taken' });
        const profile = {
            id: generateUuid(Math.random),
            weekly_goal: weeklyGoal,
            language,
            created_at: this.clock.getCurrentTime().toISOString(),
            // The first edit wins, whatever the phone's clock reads.
            updated_at: MIN_TIME.toISOString(),
        };
        const rows = createFakeAccountRows({ profile, clubs, sessions });
        const account = { email: normalizeEmail(email), password, isGoogleAccount: password === null, resetCode: null, rows };
        this.accountsByEmail.set(account.email, account);
        return account;
    }

    signUp({ email, password }: ApiSchemas['SignUpRequest']): SignInResponse {
        return this.issueToken(this.addAccount({ email, password }));
    }

    signIn({ email, password }: ApiSchemas['SignInRequest']): SignInResponse {
        const account = this.findAccount(email);
        if (account?.password !== password) throw new RefusalError({ status: 401, errorCode: 'invalid_credentials' });
        return this.issueToken(account);
    }

    signInWithGoogle({ id_token }: ApiSchemas['GoogleSignInRequest']): SignInResponse {
        if (id_token !== DEV_GOOGLE_ID_TOKEN) throw new RefusalError({ status: 401, errorCode: 'invalid_google_token' });
        const account = this.findAccount(DEV_GOOGLE_EMAIL) ?? this.addAccount({ email: DEV_GOOGLE_EMAIL, password: null });
        if (!account.isGoogleAccount) throw new RefusalError({ status: 409, errorCode: 'password_account_exists' });
        return this.issueToken(account);
    }

    /** Returns null for an unknown email. */
    issueResetCode(email: string): string | null {
        const account = this.findAccount(email);
        if (!account) return null;
        account.resetCode = Array.from({ length: RESET_CODE_LENGTH }, () => generateInteger(Math.random, 0, 9)).join('');
        return account.resetCode;
    }

    resetPassword({ email, reset_code, password }: ApiSchemas['ResetConfirmRequest']): SignInResponse {
        const account = this.findAccount(email);
        if (account?.resetCode !== reset_code) throw new RefusalError({ status: 422, errorCode: 'invalid_reset_code' });
        account.password = password;
        account.resetCode = null;
        this.revokeTokens(email);
        return this.issueToken(account);
    }

    authenticate(accessToken: string): FakeAccount {
        const account = this.accountsByToken.get(accessToken);
        if (!account) throw new RefusalError({ status: 401, errorCode: 'invalid_token' });
        if (account !== this.findAccount(account.email)) throw new RefusalError({ status: 401, errorCode: 'account_deleted' });
        return account;
    }

    signOut(accessToken: string): void {
        this.authenticate(accessToken);
        this.accountsByToken.delete(accessToken);
    }

    revokeTokens(email: string): void {
        for (const [accessToken, account] of this.accountsByToken) {
            if (account === this.findAccount(email)) this.accountsByToken.delete(accessToken);
        }
    }

    deleteAccount(email: string): void {
        this.accountsByEmail.delete(normalizeEmail(email));
    }

    private issueToken(account: FakeAccount): SignInResponse {
        const accessToken = generateUuid(Math.random);
        this.accountsByToken.set(accessToken, account);
        return { access_token: accessToken, email: account.email, profile: account.rows.getProfile() };
    }
}
