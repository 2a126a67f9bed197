import type { Tokens } from '../api/authenticated-requests';
import type { KeyValueStorage } from '../device/device-adapters';

const TOKENS_KEY = 'session-tokens';

/** Returns null if no tokens are stored or the keystore can no longer decrypt them. */
export async function readTokens(secureStorage: KeyValueStorage): Promise<Tokens | null> {
  try {
    const json = await secureStorage.getItem(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as Tokens);
  } catch {
    return null;
  }
}

export function writeTokens(secureStorage: KeyValueStorage, tokens: Tokens): Promise<void> {
  return secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function deleteTokens(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(TOKENS_KEY);
}
