import { buildLeapFrogSession, buildSession, buildShotsWithRate } from '../../../tests/factories';
import { calculateClubStatistics, rankClubs } from '../clubStatistics';

const buildClubSession = (club_id: string, tapInCount: number, shotCount: number) =>
    buildSession({ club_id, shots: buildShotsWithRate(tapInCount, shotCount) });

it('skips a better club that has 29 shots', () => {
    const statistics = calculateClubStatistics([buildClubSession('a', 29, 29), buildClubSession('b', 12, 30)]);

    expect(rankClubs(statistics)).toMatchObject({ leader: { clubId: 'b' }, runnerUp: undefined });
});

it('gives a tie to the club with more shots', () => {
    const statistics = calculateClubStatistics([buildClubSession('a', 15, 30), buildClubSession('b', 30, 60)]);

    expect(rankClubs(statistics)).toMatchObject({ leader: { clubId: 'b' }, runnerUp: { clubId: 'a' } });
});

it('reports the shots that the closest club lacks when none has 30', () => {
    const statistics = calculateClubStatistics([buildClubSession('a', 5, 5), buildClubSession('b', 1, 22)]);

    expect(rankClubs(statistics)).toMatchObject({ clubWithMostShots: { clubId: 'b' }, missingShotCount: 8 });
});

it('has no ranking for Leap Frog sessions', () => {
    expect(rankClubs(calculateClubStatistics([buildLeapFrogSession([40])]))).toBeNull();
});

it('assigns both boundaries of each distance band to that band', () => {
    const history = [1, 5, 6, 10, 11, 20, 21, 40].map((distance_m) => buildSession({ distance_m }));

    expect(calculateClubStatistics(history)[0]?.bandTotals.map(({ shotCount }) => shotCount)).toEqual([2, 2, 2, 2]);
});
