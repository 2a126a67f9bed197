import { findNearbyPartitionPoint, findPartitionPoint, type IndexRange } from '../collections/binary-search';
import { getAdjacentLists } from '../collections/packed-lists';
import { findEqualRange, findPrefixRange, getFullRange, getStringLength } from '../collections/string-table';
import {
  FIELD_END_ID,
  getFollowingTokenId,
  SORTED_PHRASE_LENGTH,
  type TextIndex,
} from '../indexing/text-index';

/** The occurrences of a phrase of `length` tokens. */
type PhraseMatch = { occurrences: Uint32Array; length: number };

export type LiteralMatches = {
  whole: Uint32Array[];
  /** The last token goes on, as "3x1" does in "3x1,5". */
  continued: Uint32Array[];
  /** Those of `whole` that end a name or another field. Only part numbers have them. */
  final?: Uint32Array[];
};

const FIELD_END: IndexRange = { start: FIELD_END_ID, end: FIELD_END_ID + 1 };
const EMPTY_PHRASE: PhraseMatch = { occurrences: new Uint32Array(), length: 0 };

export function findPhrase(index: TextIndex, tokens: readonly string[]): LiteralMatches {
  const leadingPhrase = matchTokens(index, tokens.slice(0, -1));
  if (isAbsent(leadingPhrase)) return { whole: [], continued: [] };
  const { equal, longer } = findTokenIds(index, tokens.at(-1) ?? '');
  return {
    whole: [extendPhrase(index, leadingPhrase, equal).occurrences],
    continued: [extendPhrase(index, leadingPhrase, longer).occurrences],
  };
}

/** Finds `tokens` where the next token is none of `excludedTokenIds`, which must be ascending. */
export function findPhraseNotFollowedBy(
  index: TextIndex,
  tokens: readonly string[],
  excludedTokenIds: readonly number[],
): Uint32Array[] {
  const { occurrences, length } = matchTokens(index, tokens);
  const getNextTokenId = (position: number): number =>
    getFollowingTokenId(index.productTokens, occurrences[position] ?? 0, length);
  if (length >= SORTED_PHRASE_LENGTH)
    return [occurrences.filter((_, position) => !excludedTokenIds.includes(getNextTokenId(position)))];

  const occurrenceLists: Uint32Array[] = [];
  let start = 0;
  for (const tokenId of excludedTokenIds) {
    const end = findNearbyPartitionPoint(
      start,
      occurrences.length,
      (position) => getNextTokenId(position) < tokenId,
    );
    if (end > start) occurrenceLists.push(occurrences.subarray(start, end));
    start = findNearbyPartitionPoint(
      end,
      occurrences.length,
      (position) => getNextTokenId(position) === tokenId,
    );
  }
  return [...occurrenceLists, occurrences.subarray(start)];
}

/** Finds every run of tokens that spells `text`, so that "221413" finds "221-413" and the other way round. */
export function findIgnoringSeparators(index: TextIndex, text: string, minTokenLength = 1): LiteralMatches {
  const matches: Required<LiteralMatches> = { whole: [], continued: [], final: [] };

  function matchRemainder(leadingPhrase: PhraseMatch, remainder: string): void {
    // Each character of `remainder` narrows the possible next tokens, and the occurrences that one follows.
    let tokenIds = getFullRange(index.tokens);
    let phrase = leadingPhrase;
    for (let length = minTokenLength; length < remainder.length; length += 1) {
      const { equal, longer } = findTokenIds(index, remainder.slice(0, length), tokenIds);
      const extendedPhrase = extendPhrase(index, phrase, equal);
      if (extendedPhrase.occurrences.length > 0) matchRemainder(extendedPhrase, remainder.slice(length));
      tokenIds = longer;
      phrase = { occurrences: selectFollowedBy(index, phrase, longer), length: phrase.length };
      if (phrase.occurrences.length === 0) return;
    }
    const { equal, longer } = findTokenIds(index, remainder, tokenIds);
    const wholePhrase = extendPhrase(index, phrase, equal);
    matches.whole.push(wholePhrase.occurrences);
    matches.final.push(selectFollowedBy(index, wholePhrase, FIELD_END));
    matches.continued.push(extendPhrase(index, phrase, longer).occurrences);
  }

  matchRemainder(EMPTY_PHRASE, text);
  return matches;
}

/** Returns the id of the token `text`, and the ids of the longer tokens that start with it. */
function findTokenIds(
  index: TextIndex,
  text: string,
  searchedIds?: IndexRange,
): { equal: IndexRange; longer: IndexRange } {
  const { start, end } = findPrefixRange(index.tokens, text, searchedIds);
  const isToken = start < end && getStringLength(index.tokens, start) === text.length;
  const boundary = isToken ? start + 1 : start;
  return { equal: { start, end: boundary }, longer: { start: boundary, end } };
}

function matchTokens(index: TextIndex, tokens: readonly string[]): PhraseMatch {
  let phrase = EMPTY_PHRASE;
  for (const token of tokens) {
    phrase = extendPhrase(index, phrase, findEqualRange(index.tokens, token));
    if (isAbsent(phrase)) break;
  }
  return phrase;
}

/** Whether no product has the phrase, and so none has a longer one that starts with it. */
function isAbsent({ occurrences, length }: PhraseMatch): boolean {
  return length > 0 && occurrences.length === 0;
}

function extendPhrase(index: TextIndex, phrase: PhraseMatch, tokenIds: IndexRange): PhraseMatch {
  return { occurrences: selectFollowedBy(index, phrase, tokenIds), length: phrase.length + 1 };
}

function selectFollowedBy(
  index: TextIndex,
  { occurrences, length }: PhraseMatch,
  tokenIds: IndexRange,
): Uint32Array {
  if (tokenIds.start === tokenIds.end) return EMPTY_PHRASE.occurrences;
  if (length === 0) return getAdjacentLists(index.occurrences, tokenIds);
  if (occurrences.length === 0) return occurrences;

  const isBelow = (occurrence: number, tokenId: number): boolean =>
    getFollowingTokenId(index.productTokens, occurrence, length) < tokenId;
  if (length >= SORTED_PHRASE_LENGTH) {
    return occurrences.filter(
      (occurrence) => !isBelow(occurrence, tokenIds.start) && isBelow(occurrence, tokenIds.end),
    );
  }

  const isBeforeStart = (position: number): boolean => isBelow(occurrences[position] ?? 0, tokenIds.start);
  const isBeforeEnd = (position: number): boolean => isBelow(occurrences[position] ?? 0, tokenIds.end);
  const start = findPartitionPoint(0, occurrences.length, isBeforeStart);
  const end = findNearbyPartitionPoint(start, occurrences.length, isBeforeEnd);
  return start === end ? EMPTY_PHRASE.occurrences : occurrences.subarray(start, end);
}
