import { selectTop } from './collections/select-top';
import type { SearchIndex } from './indexing/search-index';
import { expandTerms } from './query/expand-terms';
import { findByPartNumber, findExactMatches } from './query/find-identifiers';
import { parseQuery } from './query/parse-query';
import { formatCorrectedQuery, repairTerms } from './query/repair-terms';
import type { Term } from './query/term';
import { buildFacets, type Facets } from './results/build-facets';
import { listBrowsedProducts } from './results/browse';
import { Matcher, MAX_TERM_COUNT } from './results/matcher';
import { ProductFilter } from './results/product-filter';
import { createSortKey, type SortKey } from './results/rank';
import type { Buyer, SearchRequest } from './search-request';

/** Partial matches fill up the first page to this many rows. */
const MIN_ROW_COUNT = 30;

export type RankedProduct = { productId: number; unmatchedTerms: string[] };

type ResultPage = { totalCount: number; productIds: number[]; facets: Facets };

export type SearchResult = ResultPage & { partialMatches: RankedProduct[]; correctedQuery: string | null };

/** Runs the stages of a search on one index. docs/search.md describes them. */
export class SearchEngine {
  private readonly matcher: Matcher;

  constructor(private readonly index: SearchIndex) {
    this.matcher = new Matcher(index.products.ids.length);
  }

  search(request: SearchRequest, buyer: Buyer): SearchResult {
    const { query, filters, page, size } = request;
    const filter = new ProductFilter(this.index, filters, buyer);
    if (query === undefined) {
      const products = listBrowsedProducts(this.index, filters);
      return {
        ...this.createPage(products, request, filter, this.getPenalty),
        partialMatches: [],
        correctedQuery: null,
      };
    }

    const terms = this.matchQuery(query);
    const resultPage = this.createPage(
      this.matcher.getFullMatches(terms.length),
      request,
      filter,
      this.getRelevanceKey,
    );
    const rowCount = Math.min(size, MIN_ROW_COUNT);
    const needsPartialMatches = page === 1 && resultPage.totalCount < rowCount;
    return {
      ...resultPage,
      partialMatches: needsPartialMatches
        ? this.rankPartialMatches(terms, rowCount - resultPage.totalCount, filter)
        : [],
      correctedQuery: formatCorrectedQuery(this.index.text, query, terms),
    };
  }

  /** Returns the best `limit` products for free text: full matches first, without filters or facets. */
  findCandidates(query: string, limit: number): RankedProduct[] {
    const terms = this.matchQuery(query);
    const fullMatches = selectTop(this.matcher.getFullMatches(terms.length), {
      limit,
      getSortKey: this.getRelevanceKey,
    });
    const partialMatches =
      fullMatches.length < limit ? this.rankPartialMatches(terms, limit - fullMatches.length) : [];
    return [
      ...fullMatches.map((productIndex) => this.toRankedProduct(productIndex, terms)),
      ...partialMatches,
    ];
  }

  /** Returns the ids of the products with this manufacturer part number, ignoring case and separators. */
  findIdsByPartNumber(partNumber: string): number[] {
    return findByPartNumber(this.index.products, partNumber).map(this.getProductId);
  }

  /** Leaves the matches in `this.matcher`, and returns the terms that they refer to. */
  private matchQuery(query: string): Term[] {
    const terms = repairTerms(this.index, parseQuery(query));
    const expandedQuery = expandTerms(this.index, terms.slice(0, MAX_TERM_COUNT));
    this.matcher.match(expandedQuery, findExactMatches(this.index.products, query));
    return terms;
  }

  private createPage(
    matches: Uint32Array,
    { sort, page, size }: SearchRequest,
    filter: ProductFilter,
    getRelevanceKey: SortKey,
  ): ResultPage {
    const filtered = filter.apply(matches);
    const getSortKey = createSortKey(sort, filter.buyer.prices, getRelevanceKey);
    const rankedHits = selectTop(filtered.hits, { limit: page * size, getSortKey });
    return {
      totalCount: filtered.hits.length,
      productIds: rankedHits.slice((page - 1) * size).map(this.getProductId),
      facets: buildFacets(this.index.facets, filtered, filter),
    };
  }

  private rankPartialMatches(terms: readonly Term[], limit: number, filter?: ProductFilter): RankedProduct[] {
    const isEligible = (productIndex: number): boolean =>
      !this.matcher.isFullMatch(productIndex, terms.length) && (filter?.accepts(productIndex) ?? true);
    const productIndexes = selectTop(this.matcher.getCandidates(), {
      limit,
      getSortKey: this.getRelevanceKey,
      isEligible,
    });
    return productIndexes.map((productIndex) => this.toRankedProduct(productIndex, terms));
  }

  private toRankedProduct(productIndex: number, terms: readonly Term[]): RankedProduct {
    const unmatchedTerms = terms.filter((_, termIndex) => !this.matcher.matchesTerm(productIndex, termIndex));
    return {
      productId: this.getProductId(productIndex),
      unmatchedTerms: unmatchedTerms.map((term) => term.text),
    };
  }

  private readonly getProductId = (productIndex: number): number =>
    this.index.products.ids[productIndex] ?? 0;

  private readonly getPenalty: SortKey = (productIndex) =>
    this.index.products.scorePenalties[productIndex] ?? 0;

  private readonly getRelevanceKey: SortKey = (productIndex) =>
    this.getPenalty(productIndex) - this.matcher.getScore(productIndex);
}
