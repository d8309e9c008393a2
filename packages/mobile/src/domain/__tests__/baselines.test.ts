import { buildLeapFrogSession, buildSession, buildShotsWithRate, DEFAULT_CLUB } from '../../../tests/factories';
import { calculateBestRuns, calculateEarlierAverage } from '../baselines';

describe('calculateEarlierAverage', () => {
    const session = buildSession({ started_at: '2027-01-09T10:00:00.000Z' });

    it('averages sessions of 1/1 and 10/100 to 55%', () => {
        const history = [
            session,
            buildSession({ shots: buildShotsWithRate(1, 1) }),
            buildSession({ shots: buildShotsWithRate(10, 100) }),
        ];

        expect(calculateEarlierAverage(history, session)?.tapInRate).toBeCloseTo(0.55, 10);
    });

    it.each([
        ['a later session', buildSession({ started_at: '2027-01-09T11:00:00.000Z' })],
        ['a session with another club', buildSession({ club_id: 'other-club' })],
        ['a Leap Frog session', buildLeapFrogSession([3])],
    ])('excludes %s', (_description, otherSession) => {
        expect(calculateEarlierAverage([session, otherSession], session)).toBeNull();
    });
});

describe('calculateBestRuns', () => {
    it('separates the best run on a date from the best before it', () => {
        const history = [buildLeapFrogSession([7], { started_at: '2027-01-09T09:00:00.000Z' }), buildLeapFrogSession([2, 5])];

        expect(calculateBestRuns(history, DEFAULT_CLUB.id, '2027-01-09')).toEqual({ beforeDate: 5, onDate: 7, allTime: 7 });
    });

    it('excludes other clubs', () => {
        expect(calculateBestRuns([buildLeapFrogSession([5])], 'other-club', '2027-01-09').allTime).toBeNull();
    });
});
