import type { SearchIndex } from '../indexing/search-index';
import { type Clause, createClause, createExactClause } from './clause';
import { findExactMatches, findIdentifierVariants } from './find-identifiers';
import { isLongWord, type Term } from './term';
import { ADJACENCY_WEIGHT, getTermWeight, NEAR_MISS_WEIGHT } from './term-weight';
import { countOccurrences, type Variant } from './variant';
import type { VariantCache } from './variant-cache';
import { findSynonyms } from './vocabulary';

const MAX_SPAN_TERM_COUNT = 4;

export type CachedIndex = SearchIndex & { variants: VariantCache };

export type ExpandedQuery = {
  /** The products that the whole query identifies. They count as matching every term. */
  exactClause: Clause;
  /** One for each term. */
  termClauses: Clause[];
  /** They reward adjacent terms that are adjacent in a name too, as the words of a series name are. */
  adjacencyClauses: Clause[];
};

/** Adjacent terms read as one: "circuit breaker" has a synonym, and "221 413" is a part number. */
type Span = { terms: Term[]; literalVariants: Variant[]; equivalentVariants: Variant[] };

export function expandQuery(index: CachedIndex, query: string, terms: readonly Term[]): ExpandedQuery {
  const spans = listAdjacentTerms(terms).map((spanTerms) => expandSpan(index.variants, spanTerms));
  return {
    exactClause: createExactClause(findExactMatches(index.products, query)),
    termClauses: terms.map((term) => expandTerm(index, term, spans)),
    adjacencyClauses: spans
      .filter((span) => span.terms.length === 2 && !span.terms.some(hasSynonyms))
      .map((span) => createClause(span.literalVariants, ADJACENCY_WEIGHT, index.products.ids.length)),
  };
}

export function expandNearMisses(index: CachedIndex, term: Term): Clause {
  return createClause(
    index.variants.findNearMisses(term.tokens),
    NEAR_MISS_WEIGHT,
    index.products.ids.length,
  );
}

export function findTermVariants(index: CachedIndex, term: Term): Variant[] {
  return [
    ...index.variants.findLiteralVariants(term.tokens, term.isPrefix),
    ...index.variants.findEquivalentVariants(term.tokens),
    ...findIdentifierVariants(index.products, term),
  ];
}

function expandTerm(index: CachedIndex, term: Term, spans: readonly Span[]): Clause {
  const variants = findTermVariants(index, term);
  for (const span of spans) {
    if (span.terms.includes(term)) variants.push(...span.literalVariants, ...span.equivalentVariants);
  }
  return createClause(
    variants,
    getTermWeight(index, term, countOccurrences(variants)),
    index.products.ids.length,
  );
}

/** Rewarding the adjacency of such a term would rank one wording above its synonyms. */
function hasSynonyms(term: Term): boolean {
  return findSynonyms(term.tokens).length > 0;
}

function listAdjacentTerms(terms: readonly Term[]): Term[][] {
  const spans: Term[][] = [];
  for (let length = 2; length <= MAX_SPAN_TERM_COUNT; length += 1) {
    for (let start = 0; start + length <= terms.length; start += 1)
      spans.push(terms.slice(start, start + length));
  }
  return spans;
}

function expandSpan(variants: VariantCache, terms: Term[]): Span {
  const tokens = terms.flatMap((term) => term.tokens);
  const isPrefix = terms.some((term) => term.isPrefix);
  const canBeJoined = terms.length === 2 || !tokens.some(isLongWord);
  return {
    terms,
    literalVariants: canBeJoined ? variants.findLiteralVariants(tokens, isPrefix) : [],
    equivalentVariants: variants.findEquivalentVariants(tokens),
  };
}
