import { getAdjacentLists, getList } from '../collections/packed-lists';
import { findValues } from '../collections/sorted-multimap';
import { findEqualRange, findPrefixRange, getString, getStringLength } from '../collections/string-table';
import type { TextIndex } from '../indexing/text-index';
import { findPhrase } from './find-phrases';
import { listInflections } from './inflection';

/** Fewer letters around a match are an ending, not a word: "Schütz" is no part of "geschützt". */
const MIN_INNER_PART_LENGTH = 4;
const MIN_ABBREVIATED_WORD_LENGTH = 14;
const NEGATION_PREFIX = 'un';

export function findToken(index: TextIndex, token: string): Uint32Array {
  return getAdjacentLists(index.occurrences, findEqualRange(index.tokens, token));
}

export function findInflections(index: TextIndex, word: string): Uint32Array[] {
  return listInflections(word).map((inflection) => findToken(index, inflection));
}

/** "klemme" finds "Verbindungsklemme" and "Reihenklemmen", but "geschirmt" does not find "ungeschirmt". */
export function findCompoundsEndingIn(index: TextIndex, word: string): Uint32Array[] {
  return [word, ...listInflections(word)].flatMap((form) =>
    [...findValues(index.wordSuffixes, form)]
      .filter((tokenId) => !isNegation(index, tokenId, form))
      .map((tokenId) => getList(index.occurrences, tokenId)),
  );
}

function isNegation({ tokens }: TextIndex, tokenId: number, word: string): boolean {
  const hasNegatedLength = getStringLength(tokens, tokenId) === NEGATION_PREFIX.length + word.length;
  return hasNegatedLength && getString(tokens, tokenId).startsWith(NEGATION_PREFIX);
}

/** "schutz" finds "Leitungsschutzschalter". */
export function findCompoundsAround(index: TextIndex, word: string): Uint32Array[] {
  if (word.length < MIN_INNER_PART_LENGTH) return [];
  const { keys, values } = index.wordSuffixes;
  const { start, end } = findPrefixRange(keys, word);
  const tokenIds = values
    .subarray(start, end)
    .filter((_, offset) => getStringLength(keys, start + offset) >= word.length + MIN_INNER_PART_LENGTH);
  return Array.from(tokenIds, (tokenId) => getList(index.occurrences, tokenId));
}

/** Catalogs shorten the first part of a long compound: "Anschlussleitung" finds "Anschl.leitung". */
export function findAbbreviations(index: TextIndex, word: string): Uint32Array[] {
  if (word.length < MIN_ABBREVIATED_WORD_LENGTH) return [];
  const offsets = Array.from(
    { length: word.length - 2 * MIN_INNER_PART_LENGTH + 1 },
    (_, step) => MIN_INNER_PART_LENGTH + step,
  );
  const isToken = (text: string): boolean => findToken(index, text).length > 0;
  const lastPartOffsets = offsets.filter((offset) => isToken(word.slice(offset)));

  // An abbreviation stops before a vowel, which tells it from a first part that is a whole word.
  const cutOffsets = offsets.filter(
    (offset) => /[aeiou]/.test(word.charAt(offset)) && isToken(word.slice(0, offset)),
  );
  return cutOffsets.flatMap((cutOffset) =>
    lastPartOffsets
      .filter((offset) => offset > cutOffset)
      .flatMap((offset) => findPhrase(index, [word.slice(0, cutOffset), word.slice(offset)]).whole),
  );
}

/** Whether the catalog has `word` or one of its forms as a token. */
export function isCatalogWord(index: TextIndex, word: string): boolean {
  return [word, ...listInflections(word)].some((form) => findToken(index, form).length > 0);
}

/** Whether a token of the catalog contains `word`, ends in one of its forms or abbreviates it. */
export function isPartOfCatalogWord(index: TextIndex, word: string): boolean {
  const ranges = [findPrefixRange(index.tokens, word), findPrefixRange(index.wordSuffixes.keys, word)];
  if (ranges.some(({ start, end }) => start < end)) return true;
  return [findInflections, findCompoundsEndingIn, findAbbreviations].some((findOccurrences) =>
    findOccurrences(index, word).some((occurrences) => occurrences.length > 0),
  );
}
