import { concatenate } from '../collections/concatenate';

/** One way in which a term occurs in the catalog. `quality` is 1 for the term as a whole token. */
export type Variant = { quality: number; occurrences: Uint32Array };

export const QUALITY = {
  completePartNumber: 1.3,
  /** "WDU 2.5" is a better match for itself than for "WDU 2.5 BL". */
  final: 1.05,
  whole: 1,
  inflection: 0.98,
  abbreviation: 0.98,
  notation: 0.98,
  synonym: 0.98,
  /** The last part of a German compound says what the thing is. */
  compoundEnd: 0.8,
  prefix: 0.6,
  compoundMiddle: 0.5,
  nearMiss: 0.3,
  /** A name with another value is a worse partial match than one that leaves the value out. */
  contradiction: -0.4,
};

/** Returns no variant if all `occurrenceLists` are empty. */
export function createVariant(quality: number, occurrenceLists: Uint32Array[]): Variant[] {
  if (occurrenceLists.every((occurrences) => occurrences.length === 0)) return [];
  return [{ quality, occurrences: concatenate(occurrenceLists) }];
}

export function countOccurrences(variants: readonly Pick<Variant, 'occurrences'>[]): number {
  return variants.reduce((count, { occurrences }) => count + occurrences.length, 0);
}
