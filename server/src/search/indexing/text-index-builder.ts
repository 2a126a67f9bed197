import { Interner } from '../collections/interner';
import { getList, groupByKey, type PackedLists, PackedListsBuilder } from '../collections/packed-lists';
import { createSortedMultimap, type MultimapEntry } from '../collections/sorted-multimap';
import { createStringTable } from '../collections/string-table';
import { findWordsWithUmlauts, isNumber, tokenize } from '../normalize';
import { findUnit } from '../units';
import type { IndexedProduct } from './read-catalog';
import {
  encodeOccurrence,
  FIELD_END_ID,
  getFollowingTokenId,
  MAX_POSITION,
  MIN_SUFFIX_LENGTH,
  SORTED_PHRASE_LENGTH,
  type TextIndex,
} from './text-index';

const MAX_WORD_LENGTH = 50;
const MIN_NOUN_LENGTH = 6;
const MAX_HEADING_LENGTH = 6;

export class TextIndexBuilder {
  private readonly tokens = new Interner<string>();
  private readonly productTokens = new PackedListsBuilder();
  private readonly headingLengths: number[] = [];
  private readonly wordsWithUmlauts = new Set<string>();

  constructor() {
    this.tokens.intern('', '');
  }

  /** A discontinued product is not searchable, and neither are tokens beyond `MAX_POSITION`. */
  addProduct(product: IndexedProduct): void {
    const fields = product.isDiscontinued ? [] : listSearchedFields(product);
    const tokensByField = dropRepeatedFields(fields.map(tokenize));
    this.headingLengths.push(getHeadingLength(tokensByField[0] ?? [], product.manufacturer));
    for (const word of findWordsWithUmlauts(fields.join(' '))) this.wordsWithUmlauts.add(word);

    const tokenIds: number[] = [];
    for (const tokens of tokensByField) {
      for (const token of tokens) tokenIds.push(this.tokens.intern(token, token));
      tokenIds.push(FIELD_END_ID);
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
      occurrences: sortOccurrences(
        listOccurrences(productTokens, this.headingLengths),
        productTokens,
        sortedTokens.length,
      ),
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
function sortOccurrences(
  unsortedOccurrences: Uint32Array,
  productTokens: PackedLists,
  tokenCount: number,
): PackedLists {
  const groupByToken = (occurrences: Uint32Array, distance: number): PackedLists =>
    groupByKey(occurrences, tokenCount, (occurrence) =>
      getFollowingTokenId(productTokens, occurrence, distance),
    );

  let occurrences = unsortedOccurrences;
  for (let distance = SORTED_PHRASE_LENGTH - 1; distance > 0; distance -= 1) {
    occurrences = groupByToken(occurrences, distance).values;
  }
  return groupByToken(occurrences, 0);
}

function listOccurrences(productTokens: PackedLists, headingLengths: readonly number[]): Uint32Array {
  const occurrences = new Uint32Array(productTokens.values.length);
  let count = 0;
  for (const [productIndex, headingLength] of headingLengths.entries()) {
    for (const [position, tokenId] of getList(productTokens, productIndex).entries()) {
      if (tokenId === FIELD_END_ID) continue;
      occurrences[count] = encodeOccurrence(productIndex, position, position < headingLength);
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

/** Descriptions and category names stay out, because they name other products and sizes too. */
function listSearchedFields(product: IndexedProduct): string[] {
  return [
    product.name,
    product.manufacturer,
    product.manufacturerPartNo,
    ...Object.values(product.attributes),
  ];
}

/** A field that the name already contains would only make the index larger. */
function dropRepeatedFields([nameTokens = [], ...otherFields]: string[][]): string[][] {
  const name = ` ${nameTokens.join(' ')} `;
  return [
    nameTokens,
    ...otherFields.filter((tokens) => tokens.length > 0 && !name.includes(` ${tokens.join(' ')} `)),
  ];
}

/**
 * The heading of a name says what the product is. It ends with the first long word that is not the
 * manufacturer: "Hager FI-Schutzschalter", but only "Hager Verteiler" in "Hager Verteiler mit FI".
 */
function getHeadingLength(nameTokens: readonly string[], manufacturer: string): number {
  const manufacturerTokens = tokenize(manufacturer);
  const nounPosition = nameTokens.findIndex(
    (token) => token.length >= MIN_NOUN_LENGTH && !isNumber(token) && !manufacturerTokens.includes(token),
  );
  return nounPosition === -1 ? MAX_HEADING_LENGTH : Math.min(nounPosition + 1, MAX_HEADING_LENGTH);
}
