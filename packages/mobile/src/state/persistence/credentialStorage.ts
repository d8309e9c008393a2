import type { TokenStore } from '../../services/types';
import type { Credentials } from '../types';
import { parseStoredObject } from './storedJson';

export async function readCredentials(tokenStore: TokenStore): Promise<Credentials | null> {
    return parseStoredObject<Credentials>(await tokenStore.readToken(), ['account', 'accessToken']);
}

/** The token and its account are one value, so that a token is never paired with the rows of another account. */
export function writeCredentials(tokenStore: TokenStore, credentials: Credentials): Promise<void> {
    return tokenStore.writeToken(JSON.stringify(credentials));
}
