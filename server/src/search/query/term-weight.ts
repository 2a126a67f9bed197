import type { SearchIndex } from '../indexing/search-index';
import { isPackSize, isPartNumber, isQuantity } from './shapes';
import { getWord, type Term } from './term';
import { findSynonyms, isProperty } from './vocabulary';

/** Factors on the score of a match within a product's heading, and of one anywhere else. */
export type Weight = { heading: number; elsewhere: number };

/**
 * Catalog names always say what a product is and who makes it, but often leave out its ratings, color
 * and material. Lacking one of those is therefore weaker evidence against a product.
 */
const WEIGHTS_BY_ROLE = {
  partNumber: { heading: 1.3, elsewhere: 1.3 },
  manufacturer: { heading: 1.75, elsewhere: 1.75 },
  word: { heading: 1.1, elsewhere: 0.95 },
  dimensions: { heading: 0.95, elsewhere: 0.95 },
  fragment: { heading: 0.8, elsewhere: 0.7 },
  property: { heading: 0.75, elsewhere: 0.75 },
  rating: { heading: 0.6, elsewhere: 0.6 },
  packSize: { heading: 0.3, elsewhere: 0.3 },
} satisfies Record<string, Weight>;

export const ADJACENCY_WEIGHT: Weight = { heading: 0.1, elsewhere: 0.1 };
export const NEAR_MISS_WEIGHT: Weight = { heading: 1, elsewhere: 0.7 };

export function getTermWeight(
  index: SearchIndex,
  { tokens, isFragment }: Term,
  occurrenceCount: number,
): Weight {
  if (isPackSize(tokens)) return WEIGHTS_BY_ROLE.packSize;
  if (isQuantity(tokens)) return tokens.includes('x') ? WEIGHTS_BY_ROLE.dimensions : WEIGHTS_BY_ROLE.rating;
  if (isProperty(tokens)) return WEIGHTS_BY_ROLE.property;
  if (isFragment) return WEIGHTS_BY_ROLE.fragment;
  if (isPartNumber(tokens)) return WEIGHTS_BY_ROLE.partNumber;

  const word = getWord(tokens);
  if (word === undefined || word.length === 1) return WEIGHTS_BY_ROLE.property;
  const isManufacturer = countManufacturerProducts(index, word) > occurrenceCount / 2;
  return isManufacturer ? WEIGHTS_BY_ROLE.manufacturer : WEIGHTS_BY_ROLE.word;
}

function countManufacturerProducts({ facets }: SearchIndex, word: string): number {
  const names = new Set([word, ...findSynonyms([word]).flatMap((synonym) => synonym.slice(0, 1))]);
  return [...names].reduce(
    (count, name) => count + (facets.productCountsByManufacturerWord.get(name) ?? 0),
    0,
  );
}
