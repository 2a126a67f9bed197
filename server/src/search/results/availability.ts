import type { ArticleStock } from '../../modules/stock/schemas';
import { Bitset } from '../collections/bitset';
import { findByArticleNumber, type ProductColumns } from '../indexing/product-columns';
import { StockQuantities } from './stock-quantities';

/** The stock of the catalog's products: as bits for filters and facets, and as quantities for result rows. */
export class Availability {
  readonly deliverable: Bitset;
  readonly quantities: StockQuantities;
  private readonly productsByBranchId = new Map<string, Bitset>();

  constructor(private readonly products: ProductColumns) {
    this.deliverable = new Bitset(products.ids.length);
    this.quantities = new StockQuantities(products.ids.reduce((maxId, id) => Math.max(maxId, id), 0));
  }

  getBranchStock(branchId: string): Bitset {
    const branchStock = this.productsByBranchId.get(branchId) ?? new Bitset(this.products.ids.length);
    this.productsByBranchId.set(branchId, branchStock);
    return branchStock;
  }

  /** Replaces everything known about the article. One that is not in the catalog is ignored. */
  update(stock: ArticleStock): void {
    const productIndex = findByArticleNumber(this.products, stock.articleNumber);
    if (productIndex === undefined) return;

    this.quantities.update(this.products.ids[productIndex] ?? 0, stock);
    this.deliverable.set(productIndex, stock.deliveryQty > 0);
    for (const branchStock of this.productsByBranchId.values()) branchStock.set(productIndex, false);
    for (const { branchId, qty } of stock.branches) this.getBranchStock(branchId).set(productIndex, qty > 0);
  }
}
