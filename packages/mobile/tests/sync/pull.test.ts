import { signUp } from '../../src/state/auth/authThunks';
import { renameClub } from '../../src/state/clubs/clubsThunks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { selectIsRestoring } from '../../src/state/sync/syncSelectors';
import { buildHistory, DEFAULT_CLUB } from '../factories';
import { createTestApi, launchPhone, launchSignedOutPhone, OTHER_EMAIL, PASSWORD, waitUntilIdle } from './TestPhone';

jest.useFakeTimers();

const SESSIONS = buildHistory(['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08']);

describe('pull', () => {
    it('restores every page on a new phone', async () => {
        const phone = await launchSignedOutPhone(createTestApi({ sessions: SESSIONS, pageSize: 2 }));

        await phone.signIn();

        expect(phone.select(selectHistory)).toEqual(SESSIONS);
        expect(phone.listRequests('GET /sync')).toHaveLength(3);
    });

    it('continues from the stored cursor after a launch', async () => {
        const phone = await launchPhone(createTestApi({ sessions: SESSIONS }));

        await phone.launch();

        expect(phone.listRequests('GET /sync')).toMatchObject([{ params: { since: expect.any(String) } }]);
    });

    it('keeps the identity of a history that the server returns unchanged', async () => {
        const phone = await launchPhone(createTestApi({ sessions: SESSIONS }));
        await phone.saveSession();
        const history = phone.select(selectHistory);

        await phone.sync();

        expect(phone.select(selectHistory)).toBe(history);
    });

    it('does not replace a row that has a pending change', async () => {
        const api = createTestApi();
        const [phone, secondPhone] = [await launchPhone(api), await launchPhone(api)];
        secondPhone.dispatch(renameClub(DEFAULT_CLUB.id, 'Gap wedge'));
        await secondPhone.sync();
        const deliverResponse = await phone.startDeferredSync('GET /sync');
        phone.dispatch(renameClub(DEFAULT_CLUB.id, 'Lob wedge'));
        phone.network.setConnected(false);

        await deliverResponse();

        expect(phone.listClubNames()).toEqual(['Lob wedge']);
    });
});

describe('the restoring state', () => {
    it('lasts until the last page arrives', async () => {
        const phone = await launchSignedOutPhone(createTestApi({ sessions: SESSIONS, pageSize: 3 }));
        const deliverFirstPage = phone.network.deferNextResponse('GET /sync');
        await phone.signIn();
        const deliverLastPage = phone.network.deferNextResponse('GET /sync');

        deliverFirstPage();
        await waitUntilIdle();
        expect(phone.select(selectIsRestoring)).toBe(true);

        deliverLastPage();
        await waitUntilIdle();
        expect(phone.select(selectIsRestoring)).toBe(false);
    });

    it('continues after a launch when the first pull failed', async () => {
        const phone = await launchSignedOutPhone();
        phone.network.loseNextResponse('GET /sync');
        await phone.signIn();
        phone.network.setConnected(false);

        await phone.launch();

        expect(phone.select(selectIsRestoring)).toBe(true);
    });

    it('does not return at an offline launch', async () => {
        const phone = await launchPhone();
        phone.network.setConnected(false);

        await phone.launch();

        expect(phone.select(selectIsRestoring)).toBe(false);
    });

    it('is skipped after a sign-up', async () => {
        const phone = await launchSignedOutPhone();
        phone.network.loseNextResponse('GET /sync');

        await phone.dispatch(signUp({ email: OTHER_EMAIL, password: PASSWORD }));

        expect(phone.select(selectIsRestoring)).toBe(false);
    });
});
