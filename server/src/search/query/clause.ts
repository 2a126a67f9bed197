import { encodeOccurrence } from '../indexing/text-index';
import type { Weight } from './term-weight';
import { countOccurrences, type Variant } from './variant';

/** Added to the inverse document frequency, so that matching several terms beats matching one rare term. */
const BASE_RARITY = 3;
/** Scores are integers, with this many points per unit of rarity. */
const POINTS_PER_RARITY = 100;
/** Higher than any sum of term scores. */
const EXACT_MATCH_SCORE = 1_000_000;

export type Alternative = { headingScore: number; score: number; occurrences: Uint32Array };

export type Clause = {
  /** By descending score. A product gets the score of the first one that it occurs in. */
  alternatives: Alternative[];
  occurrenceCount: number;
};

/** Scores each variant by its quality, the weight of the term, and how rare the term is. */
export function createClause(variants: readonly Variant[], weight: Weight, productCount: number): Clause {
  const occurrenceCount = countOccurrences(variants);
  const points = POINTS_PER_RARITY * (BASE_RARITY + Math.log(1 + productCount / occurrenceCount));
  const alternatives = variants
    .toSorted((left, right) => right.quality - left.quality)
    .map(({ quality, occurrences }) => ({
      headingScore: Math.round(points * quality * weight.heading),
      score: Math.round(points * quality * weight.elsewhere),
      occurrences,
    }));
  return { alternatives, occurrenceCount };
}

/** Ranks each list of product indexes above the next one, and all above any other match. */
export function createExactClause(exactMatches: readonly number[][]): Clause {
  const alternatives = exactMatches.map((productIndexes, rank) => {
    const score = EXACT_MATCH_SCORE * (exactMatches.length - rank);
    const occurrences = new Uint32Array(productIndexes.map((productIndex) => encodeOccurrence(productIndex)));
    return { headingScore: score, score, occurrences };
  });
  return { alternatives, occurrenceCount: countOccurrences(alternatives) };
}
