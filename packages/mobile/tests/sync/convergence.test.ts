import { array, assert, asyncProperty, constant, nat, oneof, record } from 'fast-check';
import { selectAccount } from '../../src/state/auth/authSelectors';
import { selectAllClubs, selectClubEntities } from '../../src/state/clubs/clubsSelectors';
import { selectProfile } from '../../src/state/profile/profileSelectors';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { selectPendingChanges } from '../../src/state/sync/syncSelectors';
import { startSimulation, type Simulation } from './Simulation';
import { chooseItem, FAULT_STEPS, USER_STEPS } from './simulationSteps';
import { EMAIL, listServerSessionIds, waitUntilIdle, type TestPhone } from './TestPhone';

jest.useFakeTimers();

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 50);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 1000;

const STEPS = { ...USER_STEPS, ...FAULT_STEPS };
const stepNameArbitrary = oneof(...Object.entries(STEPS).map(([name, { weight }]) => ({ arbitrary: constant(name), weight })));
const stepArbitrary = record({ name: stepNameArbitrary, phoneIndex: nat(2), choice: nat(999) });
const scheduleArbitrary = array(stepArbitrary, { maxLength: 120, size: 'max' });

async function runStep(simulation: Simulation, { name, phoneIndex, choice }: { name: string; phoneIndex: number; choice: number }) {
    const phone = chooseItem(simulation.phones, phoneIndex);
    // On the Sign-in screen, signing in is all that the user can do.
    if (name in USER_STEPS && !phone.select(selectAccount)) void Promise.allSettled([phone.signIn()]);
    else await STEPS[name]?.run({ simulation, phone, choice });
    await waitUntilIdle();
}

function listSessionsWithoutClub(phone: TestPhone) {
    return phone.select(selectHistory).filter((session) => !phone.select(selectClubEntities)[session.club_id]);
}

function expectPhonesToMatchServer({ api, phones }: Simulation) {
    const { profile, clubs, sessions } = api.getRows(EMAIL);
    for (const phone of phones) {
        expect(phone.select(selectPendingChanges)).toEqual([]);
        expect(phone.select(selectProfile)).toEqual(profile);
        expect(new Set(phone.select(selectAllClubs))).toEqual(new Set(clubs));
        expect(new Set(phone.select(selectHistory))).toEqual(new Set(sessions));
    }
}

async function relaunchPhonesOffline({ phones }: Simulation) {
    for (const phone of phones) {
        phone.network.setConnected(false);
        await phone.launch();
    }
}

const convergenceProperty = asyncProperty(scheduleArbitrary, async (schedule) => {
    jest.clearAllTimers();
    const simulation = await startSimulation();

    for (const step of schedule) {
        await runStep(simulation, step);
        expect(simulation.phones.flatMap(listSessionsWithoutClub)).toEqual([]);
    }
    await simulation.syncAllPhones();

    const sessionIds = listServerSessionIds(simulation.api);
    expect(sessionIds).toEqual(expect.arrayContaining(simulation.listRequiredSessionIds()));
    expect(sessionIds.filter((sessionId) => simulation.deletedSessionIds.has(sessionId))).toEqual([]);
    expectPhonesToMatchServer(simulation);

    await relaunchPhonesOffline(simulation);
    expectPhonesToMatchServer(simulation);
});

it(
    'converges on three phones, loses no finished session and brings back no deleted one',
    () => assert(convergenceProperty, { seed: SEED, numRuns: SCHEDULE_COUNT }),
    TIMEOUT_MS
);
