import { hasGtinFormat, normalizeGtin } from '@/domain/barcode-gtin';
import { findValues } from '../collections/sorted-multimap';
import { findPrefixRange } from '../collections/string-table';
import { findByArticleNumber, type ProductColumns } from '../indexing/product-columns';
import { encodeOccurrence } from '../indexing/text-index';
import { normalizePartNumber } from '../normalize';
import { isPartNumber } from './shapes';
import type { Term } from './term';
import { createVariant, QUALITY, type Variant } from './variant';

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
  const matches = findValues(columns.partNumbers, normalizePartNumber(partNumber));
  return [
    ...(matches.length > 0 ? matches : findValues(columns.unpunctuatedPartNumbers, partNumber.toLowerCase())),
  ];
}

/** Finds the products that one term of a query identifies. */
export function findIdentifierVariants(columns: ProductColumns, term: Term): Variant[] {
  return [...findCompletePartNumber(columns, term), ...findArticleNumberOrEan(columns, term)];
}

/** Ranks 221-413 itself above 221-413/995 and above a set that contains it. */
function findCompletePartNumber(columns: ProductColumns, { tokens }: Term): Variant[] {
  if (!isPartNumber(tokens)) return [];
  const occurrenceLists = [columns.partNumbers, columns.typeDesignations].map((multimap) =>
    findValues(multimap, tokens.join('')).map((productIndex) => encodeOccurrence(productIndex)),
  );
  return createVariant(QUALITY.completePartNumber, occurrenceLists);
}

function findArticleNumberOrEan(columns: ProductColumns, { text, isPrefix }: Term): Variant[] {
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
  return hasGtinFormat(digits) ? [...findValues(columns.gtins, normalizeGtin(digits))] : [];
}

function toOccurrences(columns: ProductColumns, productIndexes: readonly number[]): Uint32Array {
  const currentProducts = productIndexes.filter((productIndex) => columns.isDiscontinued[productIndex] === 0);
  return new Uint32Array(currentProducts.map((productIndex) => encodeOccurrence(productIndex)));
}
