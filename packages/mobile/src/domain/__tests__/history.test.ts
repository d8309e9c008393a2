import { buildHistory, buildSession } from '../../../tests/factories';
import { getSessionDate } from '../calendar';
import { filterSessionsInRange, groupSessionsByMonth } from '../history';

const RANGE = { startDate: '2027-01-03', endDate: '2027-01-09' };

it('includes both ends of a range', () => {
    const history = buildHistory(['2027-01-02', '2027-01-03', '2027-01-09', '2027-01-10']);

    expect(filterSessionsInRange(history, RANGE).map(getSessionDate)).toEqual(['2027-01-09', '2027-01-03']);
});

it('includes a session whose UTC date is before the range and whose local date is in it', () => {
    const session = buildSession({ started_at: '2027-01-02T10:00:00.000Z', utc_offset_minutes: 840 });

    expect(filterSessionsInRange([session], RANGE)).toHaveLength(1);
});

it('groups a session under the month of its local date', () => {
    const session = buildSession({ started_at: '2026-12-31T23:30:00.000Z', utc_offset_minutes: 60 });

    expect(groupSessionsByMonth([session])).toEqual([{ firstDate: '2027-01-01', sessions: [session] }]);
});
