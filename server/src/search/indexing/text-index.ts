import type { PackedLists } from '../collections/packed-lists';
import type { SortedMultimap } from '../collections/sorted-multimap';
import type { StringTable } from '../collections/string-table';

// An occurrence is one integer: the product index, one bit for HEADING_FLAG, and the token's position.
export const MAX_POSITION = 0xff;
const HEADING_FLAG = 0x100;
export const PRODUCT_INDEX_SHIFT = 9;

/** The empty token ends each field, so that no phrase spans two fields. It sorts first. */
export const FIELD_END_ID = 0;

/** Occurrences are sorted by this many tokens, so those of a phrase up to this length are adjacent. */
export const SORTED_PHRASE_LENGTH = 3;
export const MIN_SUFFIX_LENGTH = 3;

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

export function encodeOccurrence(productIndex: number, position = 0, isHeadingToken = true): number {
  return (productIndex << PRODUCT_INDEX_SHIFT) | (isHeadingToken ? HEADING_FLAG : 0) | position;
}

export function getProductIndex(occurrence: number): number {
  return occurrence >>> PRODUCT_INDEX_SHIFT;
}

export function isInHeading(occurrence: number): boolean {
  return (occurrence & HEADING_FLAG) !== 0;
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
