import { MIN_SUFFIX_LENGTH, type TextIndex } from '../indexing/text-index';
import { isNumber } from '../normalize';
import { findCommonSpelling } from './correct-typo';
import {
  findIgnoringSeparators,
  findPhrase,
  findPhraseNotFollowedBy,
  type LiteralMatches,
} from './find-phrases';
import { findAbbreviations, findCompoundsAround, findCompoundsEndingIn, findInflections } from './find-words';
import { listNotations } from './notations';
import { isBreakerRating, isPartNumber, MIN_PART_NUMBER_LENGTH } from './shapes';
import { getWord, isLongWord } from './term';
import { createVariant, QUALITY, type Variant } from './variant';
import { findSynonyms } from './vocabulary';

/** Longer runs of letters are words, which only split into other words. */
const MAX_DESIGNATION_LENGTH = 7;

/** Finds `tokens` as they were typed: whole, within compounds and, if `isPrefix`, as a prefix. */
export function findLiteralVariants(
  index: TextIndex,
  tokens: readonly string[],
  isPrefix: boolean,
): Variant[] {
  return listVariants(index, tokens, findLiteralMatches(index, tokens), isPrefix);
}

/** Finds `tokens` in other notations and through synonyms. */
export function findEquivalentVariants(index: TextIndex, tokens: readonly string[]): Variant[] {
  const notationLists = listNotations(tokens).flatMap((notation) => findNotation(index, notation));
  const synonymVariants = listSynonyms(index, tokens).flatMap((synonym) => findSynonym(index, synonym));
  return [
    ...createVariant(QUALITY.notation, notationLists),
    ...synonymVariants.map(({ quality, occurrences }) => ({
      quality: quality * QUALITY.synonym,
      occurrences,
    })),
  ];
}

/** An abbreviation such as "REG" or "vio" is not looked for within other words. */
function findSynonym(index: TextIndex, synonym: readonly string[]): Variant[] {
  if (!isLongWord(getWord(synonym) ?? '')) return createVariant(QUALITY.whole, findNotation(index, synonym));
  return listVariants(index, synonym, findPhrase(index, synonym), false);
}

function listSynonyms(index: TextIndex, tokens: readonly string[]): string[][] {
  const commonSpelling = findCommonSpelling(index, getWord(tokens) ?? '');
  if (commonSpelling === undefined) return findSynonyms(tokens);
  return [[commonSpelling], ...findSynonyms([commonSpelling]), ...findSynonyms(tokens)];
}

function findLiteralMatches(index: TextIndex, tokens: readonly string[]): LiteralMatches {
  if (isBreakerRating(tokens)) return findBreakerRating(index, tokens);

  const hasWord = tokens.some((token) => token.length > MAX_DESIGNATION_LENGTH && !isNumber(token));
  if (hasWord) return findWords(index, tokens);

  // In a shorter text, separators matter: "1-60" is not "160".
  const text = tokens.join('');
  const isLongPartNumber = text.length >= MIN_PART_NUMBER_LENGTH && isPartNumber(tokens);
  if (isLongPartNumber) return findIgnoringSeparators(index, text);

  const isAbbreviation = tokens.length === 1 && !isLongWord(text);
  if (isAbbreviation || tokens.some(isNumber)) return findPhrase(index, tokens);

  const { whole, continued } = findIgnoringSeparators(index, text);
  return { whole, continued };
}

/** "B6" matches "B6" and "B 6 A", but not "16A B 6kA". */
function findBreakerRating(index: TextIndex, tokens: readonly string[]): LiteralMatches {
  const whole = [...findNotation(index, tokens), ...findNotation(index, [...tokens, 'a'])];
  return { whole, continued: findPhrase(index, tokens).continued };
}

/** Finds a compound where the catalog writes it apart, and separate words where it joins them. */
function findWords(index: TextIndex, tokens: readonly string[]): LiteralMatches {
  const text = tokens.join('');
  const matches =
    tokens.length === 1
      ? [findIgnoringSeparators(index, text, MIN_SUFFIX_LENGTH)]
      : [findPhrase(index, tokens), findPhrase(index, [text])];
  return {
    whole: matches.flatMap(({ whole }) => whole),
    continued: matches.flatMap(({ continued }) => continued),
  };
}

function listVariants(
  index: TextIndex,
  tokens: readonly string[],
  matches: LiteralMatches,
  isPrefix: boolean,
): Variant[] {
  const wholeVariants = [
    ...createVariant(QUALITY.final, matches.final ?? []),
    ...createVariant(QUALITY.whole, matches.whole),
  ];
  const prefixVariants = createVariant(QUALITY.prefix, matches.continued);
  const word = getWord(tokens) ?? '';
  const canBeCompoundPart = word.length >= MIN_SUFFIX_LENGTH;
  if (!canBeCompoundPart) return isPrefix ? [...wholeVariants, ...prefixVariants] : wholeVariants;
  return [
    ...wholeVariants,
    ...createVariant(QUALITY.inflection, findInflections(index, word)),
    ...createVariant(QUALITY.abbreviation, findAbbreviations(index, word)),
    ...createVariant(QUALITY.compoundEnd, findCompoundsEndingIn(index, word)),
    ...prefixVariants,
    ...createVariant(QUALITY.compoundMiddle, findCompoundsAround(index, word)),
  ];
}

/** A notation that ends in a number matches only where no unit follows. */
export function findNotation(index: TextIndex, notation: readonly string[]): Uint32Array[] {
  const endsInNumber = isNumber(notation.at(-1) ?? '');
  return endsInNumber
    ? findPhraseNotFollowedBy(index, notation, index.unitTokenIds)
    : findPhrase(index, notation).whole;
}
