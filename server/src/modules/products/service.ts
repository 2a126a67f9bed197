import type { ListedProductRow } from '../../db/schema/catalog';
import type { AuthenticatedUser } from '../../http/authentication';
import { NotFoundError } from '../../http/errors';
import type { BranchService } from '../branches/service';
import type { CategoryService } from '../categories/service';
import type { PriceList } from '../pricing/calculate-price';
import type { PricingService } from '../pricing/service';
import type { StockLookup, StockService } from '../stock/service';
import type { ProductRepository } from './repository';
import type { ProductDetail, ProductWithStock } from './schemas';
import { toProduct } from './to-product';

/** Whose prices and which branch's stock a response shows. */
export type BuyerContext = {
  customerNumber: string;
  priceList: PriceList;
  branchId: string;
};

export class ProductService {
  constructor(
    private readonly productRepository: ProductRepository,
    private readonly categories: CategoryService,
    private readonly pricing: PricingService,
    private readonly stock: StockService,
    private readonly branches: BranchService,
  ) {}

  /** `branchId` defaults to the user's branch. An unknown one is a `ValidationError`. */
  async loadBuyerContext(
    { customerNumber, defaultBranchId }: AuthenticatedUser,
    branchId?: string,
  ): Promise<BuyerContext> {
    if (branchId) this.branches.assertExists(branchId);
    return {
      customerNumber,
      priceList: await this.pricing.loadPriceList(customerNumber),
      branchId: branchId ?? defaultBranchId,
    };
  }

  addPricesAndStock(
    rows: ListedProductRow[],
    { priceList, branchId }: BuyerContext,
    getStock: StockLookup<ListedProductRow> = this.stock.loadStockLookup(rows, branchId),
  ): ProductWithStock[] {
    return rows.map((row) => Object.assign(toProduct(row, priceList), { stock: getStock(row) }));
  }

  /** Keeps the order of `articleNumbers` and skips unknown ones. */
  listProducts(articleNumbers: string[], buyer: BuyerContext): ProductWithStock[] {
    return this.addPricesAndStock(this.productRepository.listByArticleNumbers(articleNumbers), buyer);
  }

  listProductsByBarcode(code: string, buyer: BuyerContext): ProductWithStock[] {
    const listByBarcode = this.productRepository.loadBarcodeLookup([code]);
    return this.addPricesAndStock(listByBarcode(code), buyer);
  }

  listNewProducts(limit: number, buyer: BuyerContext): ProductWithStock[] {
    return this.addPricesAndStock(this.productRepository.listNewest(limit), buyer);
  }

  getProductDetail(articleNumber: string, { priceList }: BuyerContext): ProductDetail {
    const row = this.productRepository.findByArticleNumber(articleNumber);
    if (!row) throw new NotFoundError('Product', articleNumber);

    const successorRow =
      row.successorArticleNumber && this.productRepository.findByArticleNumber(row.successorArticleNumber);
    return {
      ...toProduct(row, priceList),
      description: row.description,
      categoryPath: this.categories.getCategoryPath(row.categoryId),
      successor: successorRow ? toProduct(successorRow, priceList) : null,
      metalQuotation: priceList.quotationsByMetalCode.get(row.metalCode ?? '') ?? null,
    };
  }
}
