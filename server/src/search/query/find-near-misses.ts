import type { TextIndex } from '../indexing/text-index';
import { isNumber } from '../normalize';
import { findPhrase } from './find-phrases';
import { findNotation } from './find-variants';
import { findToken, isCatalogWord } from './find-words';
import { getShape, isLabeledValue } from './shapes';
import { getWord } from './term';
import { createVariant, QUALITY, type Variant } from './variant';

const MIN_COMPOUND_PART_LENGTH = 4;
/** The units and labels of which a product has one value, unlike lengths and voltages. */
const SINGLE_VALUE_TOKENS = new Set(['ma', 'p', 'fach', 'reihig', 'te', 'typ', 'type', 'ip', 'cat', 'kat']);

/** Finds what resembles or contradicts a term. Near misses only order the partial matches. */
export function findNearMisses(index: TextIndex, tokens: readonly string[]): Variant[] {
  const word = getWord(tokens);
  if (word === undefined) {
    return [
      ...createVariant(QUALITY.nearMiss, findSimilarDesignations(index, tokens)),
      ...createVariant(QUALITY.contradiction, findAnyValue(index, tokens)),
    ];
  }
  if (word.length < 2 * MIN_COMPOUND_PART_LENGTH) return [];
  return [
    ...createVariant(QUALITY.compoundEnd, findWithoutMiddlePart(index, word)),
    ...createVariant(QUALITY.nearMiss, findSameBeginning(index, word)),
  ];
}

/** German drops the middle of a long compound: "Wandsteckdose" is also "Wanddose". */
function findWithoutMiddlePart(index: TextIndex, word: string): Uint32Array[] {
  const occurrenceLists: Uint32Array[] = [];
  for (let start = MIN_COMPOUND_PART_LENGTH; start < word.length; start += 1) {
    if (!isCatalogWord(index, word.slice(0, start))) continue;
    for (
      let end = start + MIN_COMPOUND_PART_LENGTH;
      end <= word.length - MIN_COMPOUND_PART_LENGTH;
      end += 1
    ) {
      occurrenceLists.push(findToken(index, word.slice(0, start) + word.slice(end)));
    }
  }
  return occurrenceLists;
}

/** Finds related compounds, and the abbreviations that catalogs make by cutting a word short. */
function findSameBeginning(index: TextIndex, word: string): Uint32Array[] {
  const { whole, continued } = findPhrase(index, [word.slice(0, Math.floor(word.length / 2))]);
  return [...whole, ...continued];
}

/** "M20" and "20 mm" resemble a bare 20, and a longer designation resembles its beginning. */
function findSimilarDesignations(index: TextIndex, tokens: readonly string[]): Uint32Array[] {
  if (/^([uw]n|nu)$/.test(getShape(tokens))) return findNotation(index, tokens.filter(isNumber));
  if (tokens.length < 3) return [];
  return findPhrase(index, tokens.slice(0, Math.max(2, Math.ceil(tokens.length / 2)))).whole;
}

/** For "30 mA" or "Typ A", finds every product that states a current in mA or a type. */
function findAnyValue(index: TextIndex, tokens: readonly string[]): Uint32Array[] {
  if (getShape(tokens) !== 'nu' && !isLabeledValue(tokens)) return [];
  return tokens.filter((token) => SINGLE_VALUE_TOKENS.has(token)).map((token) => findToken(index, token));
}
