import { wipeData } from '../../src/state/accountData/accountDataThunks';
import { selectHasStorageError } from '../../src/state/app/appSelectors';
import { selectAccount } from '../../src/state/auth/authSelectors';
import { signOut } from '../../src/state/auth/authThunks';
import { selectActiveClubs } from '../../src/state/clubs/clubsSelectors';
import { addClub, deleteClub, renameClub } from '../../src/state/clubs/clubsThunks';
import { updateProfile } from '../../src/state/profile/profileThunks';
import { finishRecording } from '../../src/state/recording/recordingThunks';
import { deleteSession, editSession } from '../../src/state/sessions/sessionsThunks';
import { syncNow } from '../../src/state/sync/syncThunks';
import type { Simulation } from './Simulation';
import { waitUntilIdle, type TestPhone } from './TestPhone';

const ROUTES = ['POST /sync', 'POST /sync', 'GET /sync', 'GET /sync', 'POST /data/wipe'];

interface StepContext {
    simulation: Simulation;
    phone: TestPhone;
    /** A random integer from 0 to 999 that selects the step's row, route or value. */
    choice: number;
}

interface StepType {
    weight: number;
    run(context: StepContext): unknown;
}

export function chooseItem<Item>(items: readonly Item[], choice: number) {
    const item = items[choice % items.length];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
}

function chooseClubId({ phone, choice }: StepContext) {
    const clubs = phone.select(selectActiveClubs);
    return clubs.length > 0 ? chooseItem(clubs, choice).id : phone.dispatch(addClub(`Club ${choice}`));
}

function chooseSessionId({ phone, choice }: StepContext) {
    return chooseItem([...phone.listSessionIds(), 'unknown-session-id'], choice);
}

async function haveWritesSucceeded(phone: TestPhone) {
    await waitUntilIdle();
    return !phone.select(selectHasStorageError) && phone.storage.remainingWriteCount > 0;
}

async function finishSession(context: StepContext) {
    const { simulation, phone } = context;
    await phone.startRecordingWithShot(chooseClubId(context));
    const sessionId = phone.dispatch(finishRecording());
    if (sessionId && (await haveWritesSucceeded(phone))) simulation.finishedSessionIds.add(sessionId);
}

function editChosenSession(context: StepContext) {
    const edit = { club_id: chooseClubId(context), distance_m: 1 + (context.choice % 40), startTime: null };
    context.phone.dispatch(editSession(chooseSessionId(context), edit));
}

async function deleteChosenSession(context: StepContext) {
    const { simulation, phone } = context;
    const sessionId = chooseSessionId(context);
    phone.dispatch(deleteSession(sessionId));
    const sessionIds = (await haveWritesSucceeded(phone)) ? simulation.deletedSessionIds : simulation.undecidedSessionIds;
    sessionIds.add(sessionId);
}

/** Independent steps rarely change a row while its own push is in flight. */
async function changeSessionDuringPush(context: StepContext) {
    const { simulation, phone, choice } = context;
    editChosenSession(context);
    simulation.deferredResponses.push(phone.network.deferNextResponse('POST /sync'));
    void phone.dispatch(syncNow());
    await waitUntilIdle();
    if (choice < 500) await deleteChosenSession(context);
    else if (phone.select(selectAccount)) editChosenSession({ ...context, choice: choice + phone.listSessionIds().length });
}

function refuseRequest({ phone, choice }: StepContext) {
    phone.network.refuseNextRequest(chooseItem(ROUTES, choice), { status: chooseItem([401, 429, 500], choice) });
}

function deferRequest({ simulation, phone, choice }: StepContext) {
    simulation.deferredRequests.push(phone.network.deferNextRequest(chooseItem(ROUTES, choice)));
}

function deferResponse({ simulation, phone, choice }: StepContext) {
    simulation.deferredResponses.push(phone.network.deferNextResponse(chooseItem(ROUTES, choice)));
}

/** Requests are not awaited, so later steps run while they are in flight. */
export const USER_STEPS: Record<string, StepType> = {
    finishSession: { weight: 8, run: finishSession },
    recordShot: { weight: 2, run: (context) => context.phone.startRecordingWithShot(chooseClubId(context)) },
    editSession: { weight: 6, run: editChosenSession },
    deleteSession: { weight: 4, run: deleteChosenSession },
    changeSessionDuringPush: { weight: 3, run: changeSessionDuringPush },
    addClub: { weight: 2, run: ({ phone, choice }) => phone.dispatch(addClub(`Club ${choice}`)) },
    renameClub: {
        weight: 2,
        run: (context) => context.phone.dispatch(renameClub(chooseClubId(context), `Club ${context.choice}`)),
    },
    deleteClub: { weight: 1, run: (context) => context.phone.dispatch(deleteClub(chooseClubId(context))) },
    updateProfile: { weight: 1, run: ({ phone, choice }) => phone.dispatch(updateProfile({ weekly_goal: 1 + (choice % 14) })) },
    sync: { weight: 10, run: ({ phone }) => void phone.dispatch(syncNow()) },
    wipe: { weight: 2, run: ({ phone }) => void Promise.allSettled([phone.dispatch(wipeData())]) },
    signOut: { weight: 1, run: ({ phone }) => void phone.dispatch(signOut()) },
};

export const FAULT_STEPS: Record<string, StepType> = {
    setConnection: { weight: 3, run: ({ phone, choice }) => phone.network.setConnected(choice % 3 !== 0) },
    refuseRequest: { weight: 2, run: refuseRequest },
    loseResponse: { weight: 3, run: ({ phone, choice }) => phone.network.loseNextResponse(chooseItem(ROUTES, choice)) },
    deferRequest: { weight: 3, run: deferRequest },
    deferResponse: { weight: 3, run: deferResponse },
    deliverRequests: { weight: 2, run: ({ simulation }) => simulation.deliverRequests() },
    deliverResponses: { weight: 2, run: ({ simulation }) => simulation.deliverResponses() },
    setDiskFull: { weight: 2, run: ({ phone, choice }) => (phone.storage.isFull = choice % 3 === 0) },
    killAfterWrites: { weight: 3, run: ({ phone, choice }) => (phone.storage.remainingWriteCount &&= choice % 8) },
    relaunch: { weight: 5, run: ({ simulation, phone }) => simulation.relaunchPhone(phone) },
    skewClock: { weight: 3, run: ({ phone, choice }) => phone.fakes.clock.advanceTime(((choice % 121) - 60) * 60_000) },
    runTimers: { weight: 2, run: () => jest.advanceTimersByTimeAsync(5000) },
};
