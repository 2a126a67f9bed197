import { findNearbyPartitionPoint, findPartitionPoint, type IndexRange } from '../collections/binary-search';
import { getAdjacentLists, getListCount } from '../collections/packed-lists';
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
  const phrase = matchTokens(index, tokens);
  if (phrase.occurrences.length === 0) return [];
  return [...excludedTokenIds, getListCount(index.occurrences)].map((end, position) => {
    const start = position === 0 ? 0 : (excludedTokenIds[position - 1] ?? 0) + 1;
    return extendPhrase(index, phrase, { start, end }).occurrences;
  });
}

/** Finds every run of tokens that spells `text`, so that "221413" finds "221-413" and the other way round. */
export function findIgnoringSeparators(index: TextIndex, text: string, minTokenLength = 1): LiteralMatches {
  const matches: Required<LiteralMatches> = { whole: [], continued: [], final: [] };

  function matchRemainder(phrase: PhraseMatch, remainder: string): void {
    let tokenIds = getFullRange(index.tokens);
    for (let length = minTokenLength; length < remainder.length; length += 1) {
      const { equal, longer } = findTokenIds(index, remainder.slice(0, length), tokenIds);
      const extendedPhrase = extendPhrase(index, phrase, equal);
      if (extendedPhrase.occurrences.length > 0) matchRemainder(extendedPhrase, remainder.slice(length));
      if (longer.start === longer.end) return;
      tokenIds = longer;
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
