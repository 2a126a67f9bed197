import { MAX_SEARCH_QUERY_LENGTH } from '@/domain/limits';
import type { Databases } from '../../db/databases';
import type { ListedProductRow } from '../../db/schema/catalog';
import type { RankedProduct } from '../../search/search-engine';
import type { SearchRequest } from '../../search/search-request';
import type { ProductRepository } from '../products/repository';
import type { BuyerContext, ProductService } from '../products/service';
import type { StockService } from '../stock/service';
import { LiveIndex } from './live-index';
import { MAX_RESULT_DEPTH, type SearchQuery, type SearchResponse } from './schemas';

export class SearchService {
  private readonly liveIndex: LiveIndex;

  constructor(
    databases: Databases,
    productRepository: ProductRepository,
    private readonly products: ProductService,
    private readonly stock: StockService,
  ) {
    this.liveIndex = new LiveIndex(databases, productRepository, stock);
  }

  async searchProducts(query: SearchQuery, buyer: BuyerContext): Promise<SearchResponse> {
    const index = this.liveIndex.getCurrent();
    const prices = await index.customerPrices.memo(buyer.priceList);
    const { totalCount, productIds, facets, partialMatches, correctedQuery } = index.engine.search(
      toSearchRequest(query),
      {
        prices,
        inStockAtBranch: index.availability.getBranchStock(buyer.branchId),
        deliverable: index.availability.deliverable,
      },
    );

    // Products are never deleted, so there is a row for every id.
    const rows = index.rows.listByIds([...productIds, ...partialMatches.map((match) => match.productId)]);
    const getStock = this.stock.createStockLookup(buyer.branchId, (row: ListedProductRow) =>
      index.availability.quantities.get(row.id, buyer.branchId),
    );
    const products = this.products.addPricesAndStock(rows, buyer, getStock);
    const partialProducts = products.slice(productIds.length);
    return {
      totalCount,
      items: products.slice(0, productIds.length),
      nextPage: getNextPage(query, totalCount),
      facets,
      partialMatches: partialProducts.map((product, position) =>
        Object.assign(product, { unmatchedTerms: partialMatches[position]?.unmatchedTerms ?? [] }),
      ),
      correctedQuery,
    };
  }

  /** Returns the best `limit` products for free text, those that match every term first. */
  findCandidates(text: string, limit: number): RankedProduct[] {
    return this.liveIndex
      .getCurrent()
      .engine.findCandidates(text.trim().slice(0, MAX_SEARCH_QUERY_LENGTH), limit);
  }

  /** Ignores case and separators, and skips discontinued products. */
  findIdsByPartNumber(partNumber: string): number[] {
    return this.liveIndex.getCurrent().engine.findIdsByPartNumber(partNumber);
  }
}

function getNextPage({ page, size }: SearchQuery, totalCount: number): number | null {
  const hasNextPage = page * size < totalCount && (page + 1) * size <= MAX_RESULT_DEPTH;
  return hasNextPage ? page + 1 : null;
}

function toSearchRequest(query: SearchQuery): SearchRequest {
  return {
    query: query.q === '' ? undefined : query.q,
    sort: query.sort,
    page: query.page,
    size: query.size,
    filters: {
      categoryId: query.categoryId,
      manufacturers: query.manufacturer,
      attributes: query.attribute,
      minPriceCents: query.minPriceCents,
      maxPriceCents: query.maxPriceCents,
      inStockAtBranch: query.inStockAtBranch,
      deliverable: query.deliverable,
      isNew: query.isNew,
    },
  };
}
