import { countCharacters } from './countCharacters';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, RESET_CODE_LENGTH } from './limits';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeWord(word: string): string {
    return word.trim().normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Ignores letter case, accents and surrounding whitespace. */
export function matchesConfirmWord(input: string, confirmWord: string): boolean {
    return normalizeWord(input) === normalizeWord(confirmWord);
}

/** Checks the shape only; the server does the full validation. */
export function isEmailValid(email: string): boolean {
    return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim());
}

export function isPasswordValid(password: string): boolean {
    const characterCount = countCharacters(password);
    return characterCount >= MIN_PASSWORD_LENGTH && characterCount <= MAX_PASSWORD_LENGTH;
}

export function normalizeResetCode(resetCode: string): string {
    return resetCode.replace(/\D/g, '');
}

export function isResetCodeValid(resetCode: string): boolean {
    return normalizeResetCode(resetCode).length === RESET_CODE_LENGTH;
}
