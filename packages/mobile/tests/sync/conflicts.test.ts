import { selectAllClubs } from '../../src/state/clubs/clubsSelectors';
import { addClub, deleteClub } from '../../src/state/clubs/clubsThunks';
import { selectProfile } from '../../src/state/profile/profileSelectors';
import { updateProfile } from '../../src/state/profile/profileThunks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { deleteSession } from '../../src/state/sessions/sessionsThunks';
import { buildSession, DEFAULT_CLUB } from '../factories';
import { createTestApi, EMAIL, launchPhone, listServerSessionIds } from './TestPhone';

jest.useFakeTimers();

const SESSION = buildSession();
const HOUR_MS = 3_600_000;

async function launchTwoPhones(sessions = [SESSION]) {
    const api = createTestApi({ sessions });
    return { api, firstPhone: await launchPhone(api), secondPhone: await launchPhone(api) };
}

describe('two phones', () => {
    it('keep the later edit, even when it is pushed first', async () => {
        const { firstPhone, secondPhone } = await launchTwoPhones();
        firstPhone.editDistance(SESSION.id, 15);
        secondPhone.fakes.clock.advanceTime(1000);
        secondPhone.editDistance(SESSION.id, 25);

        await secondPhone.sync();
        await firstPhone.sync();

        expect(firstPhone.select(selectHistory)).toMatchObject([{ distance_m: 25 }]);
    });

    it('agree on the first push when two edits have the same time', async () => {
        const { firstPhone, secondPhone } = await launchTwoPhones();
        firstPhone.editDistance(SESSION.id, 15);
        secondPhone.editDistance(SESSION.id, 25);

        await firstPhone.sync();
        await secondPhone.sync();

        expect(secondPhone.select(selectHistory)).toMatchObject([{ distance_m: 15 }]);
    });

    it('accept an edit from a clock that is an hour slow', async () => {
        const { api, firstPhone, secondPhone } = await launchTwoPhones();
        secondPhone.fakes.clock.advanceTime(-HOUR_MS);
        firstPhone.editDistance(SESSION.id, 15);
        await firstPhone.sync();
        await secondPhone.sync();

        secondPhone.editDistance(SESSION.id, 25);
        await secondPhone.sync();

        expect(api.getRows(EMAIL).sessions).toMatchObject([{ distance_m: 25, updated_at: '2027-01-09T10:00:00.001Z' }]);
    });

    it('exchange a session that is uploaded an hour after a newer one', async () => {
        const { firstPhone, secondPhone } = await launchTwoPhones([]);
        const earlierSessionId = await firstPhone.saveSession();
        secondPhone.fakes.clock.advanceTime(HOUR_MS);
        const laterSessionId = await secondPhone.saveSession();
        await secondPhone.sync();

        await firstPhone.sync();
        await secondPhone.sync();

        expect(secondPhone.listSessionIds()).toEqual([laterSessionId, earlierSessionId]);
    });

    it('keep a session deleted when a stale edit has a later time', async () => {
        const { api, firstPhone, secondPhone } = await launchTwoPhones();
        firstPhone.dispatch(deleteSession(SESSION.id));
        await firstPhone.sync();
        secondPhone.fakes.clock.advanceTime(HOUR_MS);
        secondPhone.editDistance(SESSION.id, 25);

        await secondPhone.sync();

        expect(secondPhone.listSessionIds()).toEqual([]);
        expect(listServerSessionIds(api)).toEqual([]);
    });

    it('keep the name of a club that one deletes while the other uses it', async () => {
        const { firstPhone, secondPhone } = await launchTwoPhones([]);
        firstPhone.dispatch(deleteClub(DEFAULT_CLUB.id));
        await firstPhone.sync();
        const sessionId = await secondPhone.saveSession();

        await secondPhone.sync();
        await firstPhone.sync();

        expect(firstPhone.listSessionIds()).toEqual([sessionId]);
        expect(firstPhone.select(selectAllClubs)).toMatchObject([{ name: 'Sand wedge', deleted: true }]);
    });

    it('keep both clubs when each adds the same name', async () => {
        const { firstPhone, secondPhone } = await launchTwoPhones();
        firstPhone.dispatch(addClub('7-iron'));
        secondPhone.dispatch(addClub('7-iron'));

        await firstPhone.sync();
        await secondPhone.sync();

        expect(secondPhone.listClubNames()).toEqual(['Sand wedge', '7-iron', '7-iron']);
    });

    it('share the weekly goal and the language', async () => {
        const { firstPhone, secondPhone } = await launchTwoPhones();
        firstPhone.dispatch(updateProfile({ weekly_goal: 5, language: 'cs' }));

        await firstPhone.sync();
        await secondPhone.sync();

        expect(secondPhone.select(selectProfile)).toMatchObject({ weekly_goal: 5, language: 'cs' });
    });
});
