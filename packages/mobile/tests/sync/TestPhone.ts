import { createFakeApi, type AccountOptions, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import { startApp } from '../../src/state/app/appThunks';
import { signIn } from '../../src/state/auth/authThunks';
import { selectAllClubs } from '../../src/state/clubs/clubsSelectors';
import { finishRecording, recordTargetShot, createRecording } from '../../src/state/recording/recordingThunks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { editSession } from '../../src/state/sessions/sessionsThunks';
import { createStore, type AppStore, type RootState } from '../../src/state/store';
import { syncNow } from '../../src/state/sync/syncThunks';
import type { Change } from '../../src/state/types';
import { DEFAULT_CLUB } from '../factories';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from '../fakes/createFakeServices';

export const EMAIL = 'golfer@example.com';
export const OTHER_EMAIL = 'other@example.com';
export const PASSWORD = 'test-password';

/** Resolves when the app waits only for timers and deferred responses. Requires Jest's fake timers. */
export function waitUntilIdle() {
    return jest.advanceTimersByTimeAsync(0);
}

/** Creates a fake API with the account EMAIL, which has DEFAULT_CLUB unless `options` says otherwise. */
export function createTestApi({ pageSize, ...accountOptions }: Partial<AccountOptions> & { pageSize?: number } = {}) {
    const api = createFakeApi({ clock: createFakeClock(), pageSize });
    api.addAccount({ email: EMAIL, password: PASSWORD, clubs: [DEFAULT_CLUB], ...accountOptions });
    return api;
}

export function listServerSessionIds(api: FakeApi, email = EMAIL) {
    return api.getRows(email).sessions.map((session) => session.id);
}

/** Returns `sessions` for the key `chipmark:v1:<user id>:sessions:<row id>`. */
export function getKeyField(key: string) {
    return key.split(':')[3];
}

/** A real store on fake services. */
export class TestPhone {
    readonly fakes: FakeServices;
    private store: AppStore;
    private stopApp?: () => void;

    constructor(options: FakeServicesOptions) {
        this.fakes = createFakeServices(options);
        this.store = createStore(this.fakes.services);
    }

    get dispatch() {
        return this.store.dispatch;
    }

    get network() {
        return this.fakes.network;
    }

    get storage() {
        return this.fakes.storage;
    }

    select<Result>(selector: (state: RootState) => Result) {
        return selector(this.store.getState());
    }

    stop() {
        this.stopApp?.();
    }

    /** Kills the running app, if any, and starts a new one on the same storage. */
    async launch() {
        this.stop();
        this.storage.remainingWriteCount = 0;
        await waitUntilIdle();
        this.storage.remainingWriteCount = Infinity;
        this.store = createStore(this.fakes.services);
        this.stopApp = this.dispatch(startApp());
        await waitUntilIdle();
    }

    async signIn(email = EMAIL) {
        await this.dispatch(signIn({ email, password: PASSWORD }));
        await waitUntilIdle();
    }

    async sync() {
        const hasSynced = await this.dispatch(syncNow());
        await waitUntilIdle();
        return hasSynced;
    }

    /** Starts a sync and holds the response to its request for `route`. The returned function delivers it. */
    async startDeferredSync(route: string) {
        const deliverResponse = this.network.deferNextResponse(route);
        void this.dispatch(syncNow());
        await waitUntilIdle();
        return async () => {
            deliverResponse();
            await waitUntilIdle();
        };
    }

    async startRecordingWithShot(clubId = DEFAULT_CLUB.id) {
        this.dispatch(createRecording({ mode: 'target', club_id: clubId, distance_m: 10 }));
        this.dispatch(recordTargetShot('holed'));
        await waitUntilIdle();
    }

    /** Records and stores a session, and returns its id. It stays pending until a sync. */
    async saveSession(clubId = DEFAULT_CLUB.id) {
        await this.startRecordingWithShot(clubId);
        const sessionId = this.dispatch(finishRecording());
        if (sessionId === null) throw new Error('finishRecording saved no session');
        await waitUntilIdle();
        return sessionId;
    }

    editDistance(sessionId: string, distanceM: number) {
        this.dispatch(editSession(sessionId, { club_id: DEFAULT_CLUB.id, distance_m: distanceM, startTime: null }));
    }

    listSessionIds() {
        return this.select(selectHistory).map((session) => session.id);
    }

    listClubNames() {
        return this.select(selectAllClubs).map((club) => club.name);
    }

    listRequests(route: string) {
        return this.network.requests.filter((request) => request.route === route);
    }

    listRequestedRoutes() {
        return this.network.requests.map((request) => request.route);
    }

    listPushedBatches(): Change[][] {
        return this.listRequests('POST /sync').map((request) => JSON.parse(String(request.body)).changes);
    }
}

export async function launchSignedOutPhone(api = createTestApi()) {
    const phone = new TestPhone({ api });
    await phone.launch();
    return phone;
}

/** Returns a signed-in, synced phone with empty request and write logs. */
export async function launchPhone(api = createTestApi()) {
    const phone = await launchSignedOutPhone(api);
    await phone.signIn();
    phone.network.requests.length = 0;
    phone.storage.writeLog.length = 0;
    return phone;
}
