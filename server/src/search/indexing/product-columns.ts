import {
  createSortedMultimap,
  type MultimapEntry,
  type SortedMultimap,
} from '../collections/sorted-multimap';
import { createStringTable, findEqualRange, type StringTable } from '../collections/string-table';
import { normalizePartNumber } from '../normalize';
import type { IndexedProduct } from './read-catalog';

const GTIN_LENGTH = 14;
const MAX_NAME_LENGTH_PENALTY = 150;
const NON_STOCK_ITEM_PENALTY = 20;

/**
 * Search refers to a product by its product index: its position in article number order. The columns
 * are by product index, and the multimaps lead to product indexes.
 */
export type ProductColumns = {
  ids: Uint32Array;
  articleNumbers: StringTable;
  gtins: SortedMultimap;
  partNumbers: SortedMultimap;
  isNew: Uint8Array;
  isDiscontinued: Uint8Array;
  /** The product indexes that are new and not discontinued. */
  newProducts: Uint32Array;
  /** Subtracted from the score. Of products that match equally well, plain stock items come first. */
  scorePenalties: Uint8Array;
};

export function findByArticleNumber(columns: ProductColumns, articleNumber: string): number | undefined {
  const { start, end } = findEqualRange(columns.articleNumbers, articleNumber);
  return start < end ? start : undefined;
}

export function getGtinKey(ean: string): string {
  return ean.padStart(GTIN_LENGTH, '0');
}

export class ProductColumnsBuilder {
  private readonly ids: number[] = [];
  private readonly articleNumbers: string[] = [];
  private readonly gtins: MultimapEntry[] = [];
  private readonly partNumbers: MultimapEntry[] = [];
  private readonly isNew: number[] = [];
  private readonly isDiscontinued: number[] = [];
  private readonly newProducts: number[] = [];
  private readonly scorePenalties: number[] = [];

  addProduct(product: IndexedProduct, productIndex: number): void {
    this.ids.push(product.id);
    this.articleNumbers.push(product.articleNumber);
    this.isNew.push(Number(product.isNew));
    this.isDiscontinued.push(Number(product.isDiscontinued));
    this.scorePenalties.push(calculateScorePenalty(product));
    for (const ean of product.eans) this.gtins.push({ key: getGtinKey(ean), value: productIndex });
    if (product.isDiscontinued) return;

    if (product.isNew) this.newProducts.push(productIndex);
    const partNumber = normalizePartNumber(product.manufacturerPartNo);
    if (partNumber !== '') this.partNumbers.push({ key: partNumber, value: productIndex });
  }

  build(): ProductColumns {
    return {
      ids: new Uint32Array(this.ids),
      articleNumbers: createStringTable(this.articleNumbers),
      gtins: createSortedMultimap(this.gtins),
      partNumbers: createSortedMultimap(this.partNumbers),
      isNew: new Uint8Array(this.isNew),
      isDiscontinued: new Uint8Array(this.isDiscontinued),
      newProducts: new Uint32Array(this.newProducts),
      scorePenalties: new Uint8Array(this.scorePenalties),
    };
  }
}

function calculateScorePenalty({ name, isStockItem }: IndexedProduct): number {
  return Math.min(name.length, MAX_NAME_LENGTH_PENALTY) + (isStockItem ? 0 : NON_STOCK_ITEM_PENALTY);
}
