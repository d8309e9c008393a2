import { countCharacters } from './countCharacters';
import { MAX_ACTIVE_CLUB_COUNT, MAX_CLUB_NAME_LENGTH } from './limits';
import type { Club } from './types';

export type ClubError = 'nameEmpty' | 'nameTooLong' | 'nameTaken' | 'tooManyClubs';

/** Composes accents, trims, and replaces each run of whitespace, control characters and lone surrogates with one space. */
export function normalizeClubName(name: string): string {
    return name
        .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
        .trim()
        .normalize('NFC');
}

export function isClubActive(club: Club): boolean {
    return !club.archived && !club.deleted;
}

/** Ignores letter case. Of several matches, an active club comes first and a deleted one last. */
export function findClubByName(clubs: readonly Club[], name: string): Club | undefined {
    const lowerCaseName = normalizeClubName(name).toLowerCase();
    const matches = clubs.filter((club) => club.name.toLowerCase() === lowerCaseName);
    return matches.find(isClubActive) ?? matches.find((club) => !club.deleted) ?? matches[0];
}

export function isClubLimitReached(clubs: readonly Club[]): boolean {
    return clubs.filter(isClubActive).length >= MAX_ACTIVE_CLUB_COUNT;
}

function validateNameLength(name: string): ClubError | null {
    const characterCount = countCharacters(normalizeClubName(name));
    if (characterCount === 0) return 'nameEmpty';
    return characterCount > MAX_CLUB_NAME_LENGTH ? 'nameTooLong' : null;
}

/** A name that is already in use is valid: adding it selects or restores that club. */
export function validateNewClub(clubs: readonly Club[], name: string): ClubError | null {
    const existingClub = findClubByName(clubs, name);
    if (existingClub && isClubActive(existingClub)) return null;
    return validateNameLength(name) ?? (isClubLimitReached(clubs) ? 'tooManyClubs' : null);
}

export function validateClubRename(clubs: readonly Club[], clubId: string, name: string): ClubError | null {
    const otherClubs = clubs.filter((club) => club.id !== clubId && !club.deleted);
    return validateNameLength(name) ?? (findClubByName(otherClubs, name) ? 'nameTaken' : null);
}
