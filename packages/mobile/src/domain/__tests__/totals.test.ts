import { buildLeapFrogSession, buildSession, buildShotsWithRate, buildTargetShots } from '../../../tests/factories';
import { calculateTapInRate } from '../shotSummary';
import { sumActivityTotals, summarizeLastSevenDays, sumShotTotals } from '../totals';

it('pools sessions of 1/1 and 10/100 into 11%', () => {
    const sessions = [buildSession({ shots: buildShotsWithRate(1, 1) }), buildSession({ shots: buildShotsWithRate(10, 100) })];

    expect(calculateTapInRate(sumShotTotals(sessions))).toBeCloseTo(0.11, 2);
});

it('counts the sessions, shots and minutes of both modes', () => {
    const sessions = [
        buildSession({ shots: buildTargetShots(['holed', [0, 50]]), duration_s: 80 }),
        buildLeapFrogSession([2], { duration_s: 80 }),
    ];

    expect(sumActivityTotals(sessions)).toEqual({ sessionCount: 2, shotCount: 6, holedCount: 1, durationMinutes: 3 });
});

describe('summarizeLastSevenDays', () => {
    const sixDaysAgo = buildSession({ started_at: '2027-01-03T10:00:00.000Z', shots: buildShotsWithRate(6, 10) });
    const sevenDaysAgo = buildSession({ started_at: '2027-01-02T10:00:00.000Z', shots: buildShotsWithRate(4, 10) });

    it('compares the 7 days to today with the 7 days before', () => {
        expect(summarizeLastSevenDays([sixDaysAgo, sevenDaysAgo], '2027-01-09')).toMatchObject({
            tapInCount: 6,
            shotCount: 10,
            pointDifference: 20,
        });
    });

    it('has no difference when the 7 days before have no target shots', () => {
        expect(summarizeLastSevenDays([sixDaysAgo], '2027-01-09').pointDifference).toBeNull();
    });
});
