import { buildSession } from '../../../../tests/factories';
import { createTestApi, launchPhone } from '../../../../tests/sync/TestPhone';
import { addClub } from '../../clubs/clubsThunks';
import { selectPendingChangeCount } from '../../sync/syncSelectors';
import { selectHistory } from '../sessionsSelectors';
import { deleteSession, editSession } from '../sessionsThunks';

jest.useFakeTimers();

const SESSION = buildSession({ started_at: '2027-01-05T03:00:00.000Z', utc_offset_minutes: -480 });
const UNCHANGED_FIELDS = { club_id: SESSION.club_id, distance_m: SESSION.distance_m, startTime: null };

function launchPhoneWithSession() {
    return launchPhone(createTestApi({ sessions: [SESSION] }));
}

describe('editSession', () => {
    it('keeps the start and its UTC offset when startTime is null', async () => {
        const phone = await launchPhoneWithSession();
        const clubId = phone.dispatch(addClub('7-iron'));

        phone.dispatch(editSession(SESSION.id, { club_id: clubId, distance_m: 25, startTime: null }));

        expect(phone.select(selectHistory)).toEqual([
            { ...SESSION, club_id: clubId, distance_m: 25, updated_at: '2027-01-09T10:00:00.000Z' },
        ]);
    });

    it('stores a new start with the UTC offset of that date', async () => {
        const phone = await launchPhoneWithSession();

        phone.dispatch(editSession(SESSION.id, { ...UNCHANGED_FIELDS, startTime: new Date('2026-07-01T10:00:00Z') }));

        expect(phone.select(selectHistory)).toMatchObject([{ started_at: '2026-07-01T10:00:00.000Z', utc_offset_minutes: 120 }]);
    });

    it.each([
        ['2027-02-01T10:00:00.000Z', '2027-01-09T10:00:00.000Z'],
        ['1990-01-01T10:00:00.000Z', '2000-01-02T00:00:00.000Z'],
    ])('limits a start of %s to %s', async (startTime, expectedStart) => {
        const phone = await launchPhoneWithSession();

        phone.dispatch(editSession(SESSION.id, { ...UNCHANGED_FIELDS, startTime: new Date(startTime) }));

        expect(phone.select(selectHistory)).toMatchObject([{ started_at: expectedStart }]);
    });

    it('queues nothing when no field changes', async () => {
        const phone = await launchPhoneWithSession();

        phone.dispatch(editSession(SESSION.id, UNCHANGED_FIELDS));

        expect(phone.select(selectPendingChangeCount)).toBe(0);
    });

    it('does not bring back a deleted session', async () => {
        const phone = await launchPhoneWithSession();
        phone.dispatch(deleteSession(SESSION.id));

        phone.dispatch(editSession(SESSION.id, { ...UNCHANGED_FIELDS, distance_m: 25 }));

        expect(phone.listSessionIds()).toEqual([]);
    });
});

describe('deleteSession', () => {
    it('removes the session and pushes a delete without a payload', async () => {
        const phone = await launchPhoneWithSession();

        phone.dispatch(deleteSession(SESSION.id));
        expect(phone.listSessionIds()).toEqual([]);

        await phone.sync();
        expect(phone.listPushedBatches()).toEqual([[{ table: 'sessions', row_id: SESSION.id, op: 'delete' }]]);
    });
});
