import { findValues } from '../collections/sorted-multimap';
import { findPrefixRange } from '../collections/string-table';
import { findByArticleNumber, getGtinKey, type ProductColumns } from '../indexing/product-columns';
import { encodeOccurrence } from '../indexing/text-index';
import { normalizePartNumber } from '../normalize';
import { createVariant, QUALITY, type Variant } from './find-variants';
import type { Term } from './term';

/** Within a longer query, a shorter number is a size or a rating rather than an article number. */
const MIN_IDENTIFIER_TERM_LENGTH = 5;

/** Returns the products that the whole `query` identifies: by article number, then EAN, then part number. */
export function findExactMatches(columns: ProductColumns, query: string): number[][] {
  return [
    findByTypedArticleNumber(columns, query),
    findByEan(columns, query),
    findByPartNumber(columns, query),
  ];
}

export function findByPartNumber(columns: ProductColumns, partNumber: string): number[] {
  return [...findValues(columns.partNumbers, normalizePartNumber(partNumber))];
}

/** Lets one term of a query be an article number, the beginning of one, or an EAN. */
export function findIdentifierVariants(columns: ProductColumns, { text, isPrefix }: Term): Variant[] {
  if (text.length < MIN_IDENTIFIER_TERM_LENGTH || !/\d/.test(text)) return [];
  const exactMatches = [...findByTypedArticleNumber(columns, text), ...findByEan(columns, text)];
  const prefixMatches = isPrefix ? findByArticleNumberPrefix(columns, text) : [];
  return [
    ...createVariant(QUALITY.whole, [toOccurrences(columns, exactMatches)]),
    ...createVariant(QUALITY.prefix, [toOccurrences(columns, prefixMatches)]),
  ];
}

function findByTypedArticleNumber(columns: ProductColumns, text: string): number[] {
  const productIndex = findByArticleNumber(columns, text) ?? findByArticleNumber(columns, text.toUpperCase());
  return productIndex === undefined ? [] : [productIndex];
}

function findByArticleNumberPrefix(columns: ProductColumns, text: string): number[] {
  const { start, end } = findPrefixRange(columns.articleNumbers, text.toUpperCase());
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function findByEan(columns: ProductColumns, text: string): number[] {
  // Labels print an EAN in groups of digits.
  const digits = text.replaceAll(' ', '');
  return /^\d{8,14}$/.test(digits) ? [...findValues(columns.gtins, getGtinKey(digits))] : [];
}

function toOccurrences(columns: ProductColumns, productIndexes: readonly number[]): Uint32Array {
  const currentProducts = productIndexes.filter((productIndex) => columns.isDiscontinued[productIndex] === 0);
  return new Uint32Array(currentProducts.map((productIndex) => encodeOccurrence(productIndex, 0)));
}
