import type { SearchIndex } from '../indexing/search-index';
import type { TextIndex } from '../indexing/text-index';
import { findIdentifierVariants } from './find-identifiers';
import { findEquivalentVariants, findLiteralVariants, findVariants, type Variant } from './find-variants';
import { isLongWord } from './parse-query';
import type { Term } from './term';

const MAX_SPAN_TERM_COUNT = 4;
const ADJACENCY_WEIGHT = 0.3;
/** Scores are integers. One unit of inverse document frequency is worth this many points. */
const POINTS_PER_WEIGHT = 100;

type Alternative = { score: number; occurrenceLists: Uint32Array[] };

/** Alternatives by descending score. A product gets the score of the first one that it occurs in. */
export type Clause = Alternative[];

export type ExpandedQuery = {
  /** One clause for each term. */
  termClauses: Clause[];
  /** They raise the score of a product, but do not make it match. */
  bonusClauses: Clause[];
};

/** Adjacent terms read as one: "circuit breaker" has a synonym, and "221 413" is a part number. */
type Span = { terms: Term[]; literalVariants: Variant[]; equivalentVariants: Variant[] };

export function expandTerms(index: SearchIndex, terms: readonly Term[]): ExpandedQuery {
  const productCount = index.products.ids.length;
  const spans = listAdjacentTerms(terms).map((spanTerms) => expandSpan(index.text, spanTerms));

  const termClauses = terms.map((term) => {
    const variants = [
      ...findVariants(index.text, term.tokens, term.isPrefix),
      ...findIdentifierVariants(index.products, term),
      ...spans
        .filter((span) => span.terms.includes(term))
        .flatMap((span) => [...span.literalVariants, ...span.equivalentVariants]),
    ];
    return createClause(variants, productCount, 1);
  });
  const bonusClauses = spans
    .filter((span) => span.terms.length === 2)
    .map((span) => createClause(span.literalVariants, productCount, ADJACENCY_WEIGHT));
  return { termClauses, bonusClauses };
}

function listAdjacentTerms(terms: readonly Term[]): Term[][] {
  const spans: Term[][] = [];
  for (let length = 2; length <= MAX_SPAN_TERM_COUNT; length += 1) {
    for (let start = 0; start + length <= terms.length; start += 1)
      spans.push(terms.slice(start, start + length));
  }
  return spans;
}

function expandSpan(index: TextIndex, terms: Term[]): Span {
  const tokens = terms.flatMap((term) => term.tokens);
  const isPrefix = terms.some((term) => term.isPrefix);
  const canBeJoined = terms.length === 2 || !tokens.some(isLongWord);
  return {
    terms,
    literalVariants: canBeJoined ? findLiteralVariants(index, tokens, isPrefix) : [],
    equivalentVariants: findEquivalentVariants(index, tokens),
  };
}

/** Rare terms weigh more than frequent ones, by their inverse document frequency. */
function createClause(variants: readonly Variant[], productCount: number, weight: number): Clause {
  const inverseFrequency = Math.log(1 + productCount / countOccurrences(variants));
  return variants
    .toSorted((left, right) => right.quality - left.quality)
    .map(({ quality, occurrenceLists }) => ({
      score: Math.round(POINTS_PER_WEIGHT * weight * quality * (BASE_WEIGHT + inverseFrequency)),
      occurrenceLists,
    }));
}

const BASE_WEIGHT = 2;

function countOccurrences(variants: readonly Variant[]): number {
  let count = 0;
  for (const { occurrenceLists } of variants) {
    for (const occurrences of occurrenceLists) count += occurrences.length;
  }
  return count;
}
