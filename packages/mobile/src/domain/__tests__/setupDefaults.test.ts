import { buildClub, buildLeapFrogSession, buildSession, DEFAULT_CLUB } from '../../../tests/factories';
import { getSetupDefaults } from '../setupDefaults';

const IRON = buildClub({ id: 'iron', name: '7-iron' });

it('starts at 10 m', () => {
    expect(getSetupDefaults([], [IRON], 'target')).toEqual({ clubId: 'iron', distanceM: 10 });
});

it('takes the last club and distance of the same mode', () => {
    const history = [buildLeapFrogSession([1], { distance_m: 5 }), buildSession({ club_id: 'iron', distance_m: 25 })];

    expect(getSetupDefaults(history, [DEFAULT_CLUB, IRON], 'target')).toEqual({ clubId: 'iron', distanceM: 25 });
});

it('replaces a club that is no longer active', () => {
    expect(getSetupDefaults([buildSession()], [IRON], 'target').clubId).toBe('iron');
});
