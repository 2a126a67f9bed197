import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/** A token has 256 random bits, so a fast unsalted hash is enough to protect it at rest. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
