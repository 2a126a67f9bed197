import { Interner } from '../collections/interner';
import {
  getList,
  getListCount,
  groupByKey,
  type PackedLists,
  PackedListsBuilder,
} from '../collections/packed-lists';
import {
  createSortedMultimap,
  type MultimapEntry,
  type SortedMultimap,
} from '../collections/sorted-multimap';
import { createStringTable, type StringTable } from '../collections/string-table';
import { findWordsWithUmlauts, isNumber, tokenize } from '../normalize';
import { findUnit } from '../units';

// An occurrence is one integer: the product's index, followed by the token's position in POSITION_BITS.
const POSITION_BITS = 8;
const MAX_POSITION = 2 ** POSITION_BITS - 1;

/** The empty token ends each field, so that no phrase spans two fields. It sorts first. */
const FIELD_END_ID = 0;

/** Occurrences are sorted by this many tokens, so those of a phrase up to this length are adjacent. */
export const SORTED_PHRASE_LENGTH = 3;
export const MIN_SUFFIX_LENGTH = 3;
const MAX_WORD_LENGTH = 50;

export type TextIndex = {
  /** Every distinct token. A token's id is its index here. */
  tokens: StringTable;
  /** By product index: the ids of its tokens in reading order. */
  productTokens: PackedLists;
  /** By token id: its occurrences, sorted by the tokens that follow. */
  occurrences: PackedLists;
  /** From each proper suffix of a word to the word's token id, for finding the parts of compounds. */
  wordSuffixes: SortedMultimap;
  /** The ids of the tokens that are units, ascending. */
  unitTokenIds: number[];
  /** From a token to its spelling with umlauts, for showing a corrected word. */
  spellings: Map<string, string>;
};

export function encodeOccurrence(productIndex: number, position: number): number {
  return (productIndex << POSITION_BITS) | position;
}

export function getProductIndex(occurrence: number): number {
  return occurrence >>> POSITION_BITS;
}

/** Returns the id of the token that stands `distance` tokens after `occurrence`. */
export function getFollowingTokenId(
  productTokens: PackedLists,
  occurrence: number,
  distance: number,
): number {
  const productOffset = productTokens.offsets[getProductIndex(occurrence)] ?? 0;
  return productTokens.values[productOffset + (occurrence & MAX_POSITION) + distance] ?? FIELD_END_ID;
}

export class TextIndexBuilder {
  private readonly tokens = new Interner<string>();
  private readonly productTokens = new PackedListsBuilder();
  private readonly wordsWithUmlauts = new Set<string>();

  constructor() {
    this.tokens.intern('', '');
  }

  /** Adds the next product. Tokens beyond `MAX_POSITION` are not searchable. */
  addProduct(fields: readonly string[]): void {
    const tokenIds: number[] = [];
    for (const field of fields) {
      for (const token of tokenize(field)) tokenIds.push(this.tokens.intern(token, token));
      tokenIds.push(FIELD_END_ID);
      for (const word of findWordsWithUmlauts(field)) this.wordsWithUmlauts.add(word);
    }
    const isTooLong = tokenIds.length > MAX_POSITION;
    this.productTokens.addList(isTooLong ? [...tokenIds.slice(0, MAX_POSITION), FIELD_END_ID] : tokenIds);
  }

  build(): TextIndex {
    const sortedTokens = this.tokens.values.toSorted();
    const productTokens = this.renumberTokens(sortedTokens);
    return {
      tokens: createStringTable(sortedTokens),
      productTokens,
      occurrences: sortOccurrences(productTokens, sortedTokens.length),
      wordSuffixes: createSortedMultimap(sortedTokens.flatMap(listSuffixes)),
      unitTokenIds: sortedTokens.flatMap((token, tokenId) => (findUnit(token) === token ? [tokenId] : [])),
      spellings: new Map([...this.wordsWithUmlauts].map((word) => [tokenize(word).join(''), word])),
    };
  }

  /** Replaces the ids in order of first appearance with indexes into `sortedTokens`. */
  private renumberTokens(sortedTokens: readonly string[]): PackedLists {
    const sortedIds = new Uint32Array(sortedTokens.length);
    for (const [sortedId, token] of sortedTokens.entries()) {
      sortedIds[this.tokens.intern(token, token)] = sortedId;
    }
    const { offsets, values } = this.productTokens.build();
    return { offsets, values: values.map((tokenId) => sortedIds[tokenId] ?? FIELD_END_ID) };
  }
}

/** Radix sort: one stable pass per token of the phrase, from the last to the first. */
function sortOccurrences(productTokens: PackedLists, tokenCount: number): PackedLists {
  const groupByToken = (occurrences: Uint32Array, distance: number): PackedLists =>
    groupByKey(occurrences, tokenCount, (occurrence) =>
      getFollowingTokenId(productTokens, occurrence, distance),
    );

  let occurrences = listOccurrences(productTokens);
  for (let distance = SORTED_PHRASE_LENGTH - 1; distance > 0; distance -= 1) {
    occurrences = groupByToken(occurrences, distance).values;
  }
  return groupByToken(occurrences, 0);
}

function listOccurrences(productTokens: PackedLists): Uint32Array {
  const occurrences = new Uint32Array(productTokens.values.length);
  let count = 0;
  for (let productIndex = 0; productIndex < getListCount(productTokens); productIndex += 1) {
    for (const [position, tokenId] of getList(productTokens, productIndex).entries()) {
      if (tokenId === FIELD_END_ID) continue;
      occurrences[count] = encodeOccurrence(productIndex, position);
      count += 1;
    }
  }
  return occurrences.subarray(0, count);
}

function listSuffixes(token: string, tokenId: number): MultimapEntry[] {
  if (isNumber(token) || token.length > MAX_WORD_LENGTH) return [];
  const suffixCount = Math.max(0, token.length - MIN_SUFFIX_LENGTH);
  return Array.from({ length: suffixCount }, (_, index) => ({ key: token.slice(index + 1), value: tokenId }));
}
