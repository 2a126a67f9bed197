import { selectTop } from './collections/select-top';
import type { SearchIndex } from './indexing/search-index';
import { CategoryNames } from './query/category-names';
import { type CachedIndex, type ExpandedQuery, expandNearMisses, expandQuery } from './query/expand-query';
import { findByPartNumber } from './query/find-identifiers';
import { limitTermCount, parseQuery } from './query/parse-query';
import { formatCorrectedQuery, repairTerms } from './query/repair-terms';
import type { Term } from './query/term';
import { VariantCache } from './query/variant-cache';
import { listBrowsedProducts, listCategoryProducts } from './results/browse';
import { buildFacets, type Facets } from './results/build-facets';
import { createFacetCounters, type FacetCounters } from './results/count-facets';
import { Matcher, type ProductPredicate } from './results/matcher';
import { ProductFilter } from './results/product-filter';
import { rankHits, type SortKey } from './results/rank';
import type { Buyer, SearchRequest } from './search-request';

/** Partial matches fill up the first page to this many rows. */
const MIN_ROW_COUNT = 30;

export type RankedProduct = { productId: number; unmatchedTerms: string[] };

type ResultPage = { totalCount: number; productIds: number[]; facets: Facets };
type SearchResult = ResultPage & { partialMatches: RankedProduct[]; correctedQuery: string | null };
type MatchedQuery = { terms: Term[]; expandedQuery: ExpandedQuery };

/** Runs the stages of a search on one index. docs/search.md describes them. */
export class SearchEngine {
  private readonly index: CachedIndex;
  private readonly matcher: Matcher;
  private readonly facetCounters: FacetCounters;
  private readonly categoryNames: CategoryNames;

  constructor(index: SearchIndex) {
    this.index = { ...index, variants: new VariantCache(index.text) };
    this.matcher = new Matcher(index.products);
    this.facetCounters = createFacetCounters(index.facets);
    this.categoryNames = new CategoryNames(index.facets);
  }

  search(request: SearchRequest, buyer: Buyer): SearchResult {
    const { query, filters, page, size } = request;
    const filter = new ProductFilter(this.index, filters, buyer);
    if (query === undefined) return this.browse(listBrowsedProducts(this.index, filters), request, filter);

    const matchedQuery = this.matchQuery(query);
    const correctedQuery = formatCorrectedQuery(this.index.text, query, matchedQuery.terms);
    const fullMatches = this.matcher.listFullMatches();
    const categoryIds =
      fullMatches.length === 0 ? this.categoryNames.findCategoryIds(matchedQuery.terms) : [];
    const categoryProducts = listCategoryProducts(this.index.facets, categoryIds);
    if (categoryProducts.length > 0)
      return { ...this.browse(categoryProducts, request, filter), correctedQuery };

    const resultPage = this.createPage(fullMatches, request, filter, this.getRelevanceKey);
    const isAccepted = filter.acceptsAll ? undefined : filter.accepts.bind(filter);
    const missingRowCount = page === 1 ? Math.min(size, MIN_ROW_COUNT) - resultPage.totalCount : 0;
    return {
      ...resultPage,
      partialMatches: this.findPartialMatches(matchedQuery, missingRowCount, isAccepted),
      correctedQuery,
    };
  }

  /** Returns the best `limit` products for free text: full matches first, without filters or facets. */
  findCandidates(query: string, limit: number): RankedProduct[] {
    const matchedQuery = this.matchQuery(query);
    const fullMatches = selectTop(this.matcher.listFullMatches(), {
      limit,
      getSortKey: this.getRelevanceKey,
    });
    return [
      ...fullMatches.map((productIndex) => this.toRankedProduct(productIndex, matchedQuery.terms)),
      ...this.findPartialMatches(matchedQuery, limit - fullMatches.length),
    ];
  }

  findIdsByPartNumber(partNumber: string): number[] {
    return findByPartNumber(this.index.products, partNumber).map(this.getProductId);
  }

  private browse(products: Uint32Array, request: SearchRequest, filter: ProductFilter): SearchResult {
    const getRelevanceKey: SortKey = (productIndex) => -(this.index.products.baseScores[productIndex] ?? 0);
    return {
      ...this.createPage(products, request, filter, getRelevanceKey),
      partialMatches: [],
      correctedQuery: null,
    };
  }

  /** Leaves the matches in `this.matcher`. */
  private matchQuery(query: string): MatchedQuery {
    const terms = limitTermCount(repairTerms(this.index, parseQuery(query)), query);
    const expandedQuery = expandQuery(this.index, query, terms);
    this.matcher.match(expandedQuery);
    return { terms, expandedQuery };
  }

  private createPage(
    matches: Uint32Array,
    { sort, page, size }: SearchRequest,
    filter: ProductFilter,
    getRelevanceKey: SortKey,
  ): ResultPage {
    const filtered = filter.apply(matches);
    const rankedHits = rankHits(filtered, {
      sort,
      limit: page * size,
      prices: filter.buyer.prices,
      getRelevanceKey,
    });
    return {
      totalCount: filtered.hitCount,
      productIds: rankedHits.slice((page - 1) * size).map(this.getProductId),
      facets: buildFacets(this.index.facets, filtered, filter, this.facetCounters),
    };
  }

  private findPartialMatches(
    { terms, expandedQuery }: MatchedQuery,
    limit: number,
    isAccepted?: ProductPredicate,
  ): RankedProduct[] {
    if (limit <= 0 || terms.length < 2) return [];
    const partialMatches = this.rankPartialMatches(terms, limit, isAccepted);
    if (partialMatches.length === limit || !isAccepted) return partialMatches;

    // The filters may have rejected nearly all candidates, so match again among the products that pass.
    this.matcher.match(expandedQuery, isAccepted);
    return this.rankPartialMatches(terms, limit, isAccepted);
  }

  private rankPartialMatches(
    terms: readonly Term[],
    limit: number,
    isAccepted?: ProductPredicate,
  ): RankedProduct[] {
    for (const [termIndex, term] of terms.entries())
      this.matcher.addNearMisses(expandNearMisses(this.index, term), termIndex);
    const productIndexes = this.matcher.selectBestPartialMatches(limit, isAccepted);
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

  private readonly getRelevanceKey: SortKey = (productIndex) => -this.matcher.getScore(productIndex);
}
