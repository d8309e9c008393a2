import type { AxiosAdapter } from 'axios';
import { getRoute } from '../../dev/fakeApi/fakeHttp';
import { createSeededRandom, generateUuid } from '../../dev/fakeApi/random';
import { selectAccount } from '../../src/state/auth/authSelectors';
import { createTestApi, listServerSessionIds, TestPhone, waitUntilIdle } from './TestPhone';

const PHONE_COUNT = 3;

/** Three phones of one account, and the record of what must become of their sessions. */
export class Simulation {
    readonly api = createTestApi({ pageSize: 2 });
    readonly phones: TestPhone[];
    /** Finished while the phone's storage worked. */
    readonly finishedSessionIds = new Set<string>();
    /** Deleted while the phone's storage worked, or on the server during a wipe. */
    readonly deletedSessionIds = new Set<string>();
    /** Deleted while the phone could not write, so a kill may undo the deletion. */
    readonly undecidedSessionIds = new Set<string>();
    readonly deferredRequests: (() => Promise<void>)[] = [];
    readonly deferredResponses: (() => void)[] = [];

    constructor() {
        const random = createSeededRandom(1);
        const options = { api: { ...this.api, adapter: this.sendRequest }, generateId: () => generateUuid(random) };
        this.phones = Array.from({ length: PHONE_COUNT }, () => new TestPhone(options));
    }

    private readonly sendRequest: AxiosAdapter = async (config) => {
        const wipedSessionIds = getRoute(config) === 'POST /data/wipe' ? listServerSessionIds(this.api) : [];
        const response = await this.api.adapter(config);
        wipedSessionIds.forEach((sessionId) => this.deletedSessionIds.add(sessionId));
        return response;
    };

    listRequiredSessionIds() {
        return [...this.finishedSessionIds].filter((id) => !this.deletedSessionIds.has(id) && !this.undecidedSessionIds.has(id));
    }

    deliverResponses() {
        this.deferredResponses.splice(0).forEach((deliverResponse) => deliverResponse());
    }

    async deliverRequests() {
        for (const deliverRequest of this.deferredRequests.splice(0)) await deliverRequest();
    }

    async relaunchPhone(phone: TestPhone) {
        const launch = phone.launch();
        // Delivered now, while the killed app cannot write, so that it does not resume beside the new one.
        this.deliverResponses();
        await launch;
    }

    /** Ends all faults, then signs in and syncs every phone. */
    async syncAllPhones() {
        for (const phone of this.phones) {
            phone.network.clearFaults();
            phone.storage.isFull = false;
            phone.network.setConnected(true);
            if (phone.storage.remainingWriteCount !== Infinity) await this.relaunchPhone(phone);
        }
        this.deliverResponses();
        await this.deliverRequests();
        await waitUntilIdle();
        for (const phone of this.phones) {
            if (!phone.select(selectAccount)) await phone.signIn();
            await phone.sync();
        }
        for (const phone of this.phones) await phone.sync();
        // Lets the retry of a failed storage write run.
        await jest.advanceTimersByTimeAsync(3000);
    }
}

export async function startSimulation() {
    const simulation = new Simulation();
    for (const phone of simulation.phones) await phone.launch();
    await simulation.syncAllPhones();
    return simulation;
}
