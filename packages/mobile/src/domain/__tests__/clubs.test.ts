import { buildClub, DEFAULT_CLUB } from '../../../tests/factories';
import { normalizeClubName, validateClubRename, validateNewClub } from '../clubs';

it.each([
    ['  Sand \t wedge ', 'Sand wedge'],
    ['Z\u030Celezo 7', 'Železo 7'],
    ['SW\u0000\uD800', 'SW'],
])('normalizes %j to %j', (name, expectedName) => {
    expect(normalizeClubName(name)).toBe(expectedName);
});

it.each([
    ['   ', 'nameEmpty'],
    ['a'.repeat(21), 'nameTooLong'],
    ['🏌'.repeat(20), null],
    ['SAND WEDGE', null],
])('validates the new club %j as %s', (name, expectedError) => {
    expect(validateNewClub([DEFAULT_CLUB], name)).toBe(expectedError);
});

it('refuses a 51st active club', () => {
    const clubs = Array.from({ length: 50 }, (_, index) => buildClub({ name: `Club ${index}` }));

    expect(validateNewClub(clubs, 'Putter')).toBe('tooManyClubs');
});

it("refuses a rename to another club's name in any letter case", () => {
    expect(validateClubRename([DEFAULT_CLUB], 'other-club', ' sand WEDGE')).toBe('nameTaken');
});

it('accepts a rename that changes only the letter case', () => {
    expect(validateClubRename([DEFAULT_CLUB], DEFAULT_CLUB.id, 'Sand Wedge')).toBeNull();
});
