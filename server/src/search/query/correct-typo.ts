import { distance } from 'fastest-levenshtein';
import { getList } from '../collections/packed-lists';
import { findValues } from '../collections/sorted-multimap';
import { findPrefixRange, getString, getStringLength } from '../collections/string-table';
import { MIN_SUFFIX_LENGTH, type TextIndex } from '../indexing/text-index';
import { findToken } from './find-words';

/** Shorter words are mostly type designations, where one letter makes another product (NHXH, NHXM). */
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_INTACT_PREFIX_LENGTH = 2;

const MIN_CATALOG_TYPO_LENGTH = 13;
const MAX_CATALOG_TYPO_FREQUENCY = 100;
const MIN_FREQUENCY_RATIO = 10;

type Correction = { word: string; editCount: number; frequency: number };

/** Returns the catalog word that is closest to the alphabetic `word`, and the most frequent of equals. */
export function correctTypo(index: TextIndex, word: string): Correction | undefined {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return undefined;
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const transpositions = new Set(listTranspositions(word));

  const corrections: Correction[] = [];
  for (const tokenId of findSimilarTokenIds(index, word)) {
    if (Math.abs(getStringLength(index.tokens, tokenId) - word.length) > maxEditCount) continue;
    const candidate = getString(index.tokens, tokenId);
    const editCount = transpositions.has(candidate) ? 1 : distance(word, candidate);
    if (editCount === 0 || editCount > maxEditCount) continue;
    corrections.push({ word: candidate, editCount, frequency: getList(index.occurrences, tokenId).length });
  }
  return corrections.toSorted(
    (left, right) => left.editCount - right.editCount || right.frequency - left.frequency,
  )[0];
}

/** Catalogs have typos too. Returns the usual spelling of a long word that only a few products have. */
export function findCommonSpelling(index: TextIndex, word: string): string | undefined {
  if (word.length < MIN_CATALOG_TYPO_LENGTH) return undefined;
  const frequency = findToken(index, word).length;
  if (frequency === 0 || frequency > MAX_CATALOG_TYPO_FREQUENCY) return undefined;

  const correction = correctTypo(index, word);
  return correction?.editCount === 1 && correction.frequency > frequency * MIN_FREQUENCY_RATIO
    ? correction.word
    : undefined;
}

/** A typo leaves the first or the last third of a word intact, so only tokens sharing one are compared. */
function findSimilarTokenIds(index: TextIndex, word: string): number[] {
  const intactLength = Math.floor(word.length / 3);
  const { start, end } = findPrefixRange(
    index.tokens,
    word.slice(0, Math.max(intactLength, MIN_INTACT_PREFIX_LENGTH)),
  );
  const idsWithPrefix = Array.from({ length: end - start }, (_, offset) => start + offset);
  const idsWithSuffix = findValues(
    index.wordSuffixes,
    word.slice(-Math.max(intactLength, MIN_SUFFIX_LENGTH)),
  );
  return [...idsWithPrefix, ...idsWithSuffix];
}

/** Swapping two adjacent letters is one slip, although Levenshtein distance counts two edits. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
