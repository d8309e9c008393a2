import { buildClub, buildSession, DEFAULT_CLUB } from '../../../../tests/factories';
import { createTestApi, launchPhone } from '../../../../tests/sync/TestPhone';
import { selectPendingChangeCount } from '../../sync/syncSelectors';
import { selectActiveClubs, selectAllClubs, selectArchivedClubs, selectClubEntities } from '../clubsSelectors';
import { addClub, deleteClub, renameClub, restoreClub } from '../clubsThunks';

jest.useFakeTimers();

describe('addClub', () => {
    it('stores the normalised name under the returned id', async () => {
        const phone = await launchPhone();

        const clubId = phone.dispatch(addClub('  Lob   wedge '));

        expect(phone.select(selectClubEntities)[clubId]?.name).toBe('Lob wedge');
    });

    it('appends the club, even when the clock was set back', async () => {
        const phone = await launchPhone();
        phone.dispatch(addClub('9-iron'));
        phone.fakes.clock.advanceTime(-3_600_000);

        phone.dispatch(addClub('7-iron'));

        expect(phone.listClubNames()).toEqual(['Sand wedge', '9-iron', '7-iron']);
    });

    it('selects the club with the same name in another letter case', async () => {
        const phone = await launchPhone();

        const clubId = phone.dispatch(addClub('SAND WEDGE'));

        expect(clubId).toBe(DEFAULT_CLUB.id);
        expect(phone.select(selectPendingChangeCount)).toBe(0);
    });

    it('restores an archived club with the same name', async () => {
        const club = buildClub({ archived: true });
        const phone = await launchPhone(createTestApi({ clubs: [club] }));

        phone.dispatch(addClub('sand wedge'));

        expect(phone.select(selectActiveClubs)).toMatchObject([{ id: club.id, name: 'Sand wedge' }]);
    });
});

describe('renameClub', () => {
    it('stores the normalised name', async () => {
        const phone = await launchPhone();

        phone.dispatch(renameClub(DEFAULT_CLUB.id, ' 56° '));

        expect(phone.listClubNames()).toEqual(['56°']);
    });

    it('ignores a club that no longer exists', async () => {
        const phone = await launchPhone();

        phone.dispatch(renameClub('unknown-club-id', '56°'));

        expect(phone.select(selectPendingChangeCount)).toBe(0);
    });
});

describe('deleteClub', () => {
    it('marks an unused club as deleted and lists it nowhere', async () => {
        const phone = await launchPhone(createTestApi({ clubs: [{ ...DEFAULT_CLUB, archived: true }] }));

        phone.dispatch(deleteClub(DEFAULT_CLUB.id));

        expect(phone.select(selectAllClubs)).toMatchObject([{ deleted: true }]);
        expect([phone.select(selectActiveClubs), phone.select(selectArchivedClubs)]).toEqual([[], []]);
    });

    it('archives a club that a session uses', async () => {
        const phone = await launchPhone(createTestApi({ sessions: [buildSession()] }));

        phone.dispatch(deleteClub(DEFAULT_CLUB.id));

        expect(phone.select(selectArchivedClubs)).toMatchObject([{ id: DEFAULT_CLUB.id }]);
    });

    it('archives the club of the recording', async () => {
        const phone = await launchPhone();
        await phone.startRecordingWithShot();

        phone.dispatch(deleteClub(DEFAULT_CLUB.id));

        expect(phone.select(selectArchivedClubs)).toMatchObject([{ id: DEFAULT_CLUB.id }]);
    });
});

describe('restoreClub', () => {
    it('makes an archived club active', async () => {
        const club = buildClub({ archived: true });
        const phone = await launchPhone(createTestApi({ clubs: [club] }));

        phone.dispatch(restoreClub(club.id));

        expect(phone.select(selectActiveClubs)).toMatchObject([{ id: club.id }]);
    });
});
