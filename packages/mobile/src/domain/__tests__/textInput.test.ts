import { isPasswordValid, isResetCodeValid, matchesConfirmWord } from '../textInput';

it.each([
    [' wipe ', 'WIPE', true],
    ['wyczysc', 'WYCZYŚĆ', true],
    ['Löschen', 'LÖSCHEN', true],
    ['wip', 'WIPE', false],
])('compares %j with the confirm word %s: %s', (input, confirmWord, isExpectedToMatch) => {
    expect(matchesConfirmWord(input, confirmWord)).toBe(isExpectedToMatch);
});

it.each([
    [7, false],
    [8, true],
    [128, true],
    [129, false],
])('validates a password of %i characters: %s', (characterCount, isExpectedValid) => {
    expect(isPasswordValid('🏌'.repeat(characterCount))).toBe(isExpectedValid);
});

it('accepts a reset code with spaces', () => {
    expect(isResetCodeValid(' 1234 5678 ')).toBe(true);
});
