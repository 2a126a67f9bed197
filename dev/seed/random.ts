import { hash } from 'node:crypto';

const UINT32_RANGE = 2 ** 32;

/**
 * Returns a uniform number in [0, 1) that depends only on `key`.
 * Unlike a sequential generator, it gives an article the same values at every seed size.
 */
export function getRandomFraction(key: string): number {
  return hash('sha1', key, 'buffer').readUInt32BE() / UINT32_RANGE;
}

/** Returns an integer from `min` to `max`, both inclusive, that depends only on `key`. */
export function getRandomInteger(key: string, min: number, max: number): number {
  return min + Math.floor(getRandomFraction(key) * (max - min + 1));
}
