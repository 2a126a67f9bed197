import { MIN_SUFFIX_LENGTH, type TextIndex } from '../indexing/text-index';
import { isNumber } from '../normalize';
import {
  findIgnoringSeparators,
  findPhrase,
  findPhraseNotFollowedBy,
  type LiteralMatches,
} from './find-phrases';
import { findCompoundsAround, findCompoundsEndingIn, findInflections } from './find-words';
import { isBreakerRating, isQuantity, listNotations } from './quantities';
import { getWord } from './term';
import { findSynonyms } from './vocabulary';

/** One way in which a term occurs in the catalog. `quality` runs from 0 to 1 for the term itself. */
export type Variant = { quality: number; occurrenceLists: Uint32Array[] };

export const QUALITY = {
  whole: 1,
  inflection: 0.95,
  notation: 0.9,
  synonym: 0.9,
  /** The last part of a German compound says what the thing is. */
  compoundEnd: 0.8,
  prefix: 0.6,
  compoundMiddle: 0.5,
};

/** In shorter texts, separators matter: "1-6" is not "16". */
const MIN_PART_NUMBER_LENGTH = 5;

/** Finds the occurrences of `tokens` as typed, in other notations and through synonyms. */
export function findVariants(index: TextIndex, tokens: readonly string[], isPrefix: boolean): Variant[] {
  return [...findLiteralVariants(index, tokens, isPrefix), ...findEquivalentVariants(index, tokens)];
}

export function findLiteralVariants(
  index: TextIndex,
  tokens: readonly string[],
  isPrefix: boolean,
): Variant[] {
  return listVariants(index, tokens, findLiteralMatches(index, tokens), isPrefix);
}

export function findEquivalentVariants(index: TextIndex, tokens: readonly string[]): Variant[] {
  const notationLists = listNotations(tokens).flatMap((notation) => findNotation(index, notation));
  const synonymVariants = findSynonyms(tokens).flatMap((synonym) =>
    listVariants(index, synonym, findPhrase(index, synonym), false),
  );
  return [
    ...createVariant(QUALITY.notation, notationLists),
    ...synonymVariants.map((variant) => ({ ...variant, quality: variant.quality * QUALITY.synonym })),
  ];
}

/** Returns no variant if all `occurrenceLists` are empty. */
export function createVariant(quality: number, occurrenceLists: Uint32Array[]): Variant[] {
  const filledLists = occurrenceLists.filter((occurrences) => occurrences.length > 0);
  return filledLists.length > 0 ? [{ quality, occurrenceLists: filledLists }] : [];
}

function findLiteralMatches(index: TextIndex, tokens: readonly string[]): LiteralMatches {
  const text = tokens.join('');
  const isPartNumber = text.length >= MIN_PART_NUMBER_LENGTH && !isQuantity(tokens);
  const isTypeDesignation = !tokens.some(isNumber) && (tokens.length > 1 || text.length > MIN_SUFFIX_LENGTH);
  if (isPartNumber || isTypeDesignation) return findIgnoringSeparators(index, text);

  const matches = findPhrase(index, tokens);
  if (!isBreakerRating(tokens)) return matches;
  // "B6" is no match for "16A B 6kA".
  return { ...matches, whole: [...findNotation(index, tokens), ...findNotation(index, [...tokens, 'a'])] };
}

function listVariants(
  index: TextIndex,
  tokens: readonly string[],
  matches: LiteralMatches,
  isPrefix: boolean,
): Variant[] {
  const wholeVariants = createVariant(QUALITY.whole, matches.whole);
  const prefixVariants = createVariant(QUALITY.prefix, matches.continued);
  const word = getWord(tokens) ?? '';
  if (word.length < MIN_SUFFIX_LENGTH)
    return isPrefix ? [...wholeVariants, ...prefixVariants] : wholeVariants;
  return [
    ...wholeVariants,
    ...createVariant(QUALITY.inflection, findInflections(index, word)),
    ...createVariant(QUALITY.compoundEnd, findCompoundsEndingIn(index, word)),
    ...prefixVariants,
    ...createVariant(QUALITY.compoundMiddle, findCompoundsAround(index, word)),
  ];
}

function findNotation(index: TextIndex, notation: readonly string[]): Uint32Array[] {
  const endsInNumber = isNumber(notation.at(-1) ?? '');
  return endsInNumber
    ? findPhraseNotFollowedBy(index, notation, index.unitTokenIds)
    : findPhrase(index, notation).whole;
}
