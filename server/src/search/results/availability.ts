import { Bitset } from '../collections/bitset';
import { findByArticleNumber, type ProductColumns } from '../indexing/product-columns';

/** Where an article has a positive quantity. */
export type ArticleAvailability = { articleNumber: string; isDeliverable: boolean; branchIds: string[] };

/** Which products are deliverable, and which are in stock at each branch. */
export class Availability {
  readonly deliverable: Bitset;
  private readonly productsByBranchId = new Map<string, Bitset>();

  constructor(private readonly products: ProductColumns) {
    this.deliverable = new Bitset(products.ids.length);
  }

  getBranchStock(branchId: string): Bitset {
    const branchStock = this.productsByBranchId.get(branchId) ?? new Bitset(this.products.ids.length);
    this.productsByBranchId.set(branchId, branchStock);
    return branchStock;
  }

  /** Replaces everything known about the article. One that is not in the catalog is ignored. */
  update({ articleNumber, isDeliverable, branchIds }: ArticleAvailability): void {
    const productIndex = findByArticleNumber(this.products, articleNumber);
    if (productIndex === undefined) return;

    this.deliverable.set(productIndex, isDeliverable);
    for (const branchStock of this.productsByBranchId.values()) branchStock.set(productIndex, false);
    for (const branchId of branchIds) this.getBranchStock(branchId).set(productIndex, true);
  }
}
