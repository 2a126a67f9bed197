import { normalizeGtin } from '@/domain/barcode-gtin';
import {
  createSortedMultimap,
  type MultimapEntry,
  type SortedMultimap,
} from '../collections/sorted-multimap';
import { createStringTable, findEqualRange, type StringTable } from '../collections/string-table';
import { normalizePartNumber, removePunctuation } from '../normalize';
import type { IndexedProduct } from './read-catalog';

const STOCK_ITEM_POINTS = 1;
const SHORT_NAME_POINTS = 2;
/** A name earns `SHORT_NAME_POINTS` for each of these lengths that it stays below. */
const NAME_LENGTH_STEPS = [32, 48, 64, 80];

/**
 * Search refers to a product by its product index: its position in article number order. The columns
 * are by product index, and the multimaps lead to product indexes.
 */
export type ProductColumns = {
  ids: Uint32Array;
  articleNumbers: StringTable;
  gtins: SortedMultimap;
  partNumbers: SortedMultimap;
  /** Part numbers that contain a decimal number, as they are typed without any punctuation. */
  unpunctuatedPartNumbers: SortedMultimap;
  /** The last word of each name if it has a digit. Wholesalers put the type designation there. */
  typeDesignations: SortedMultimap;
  isNew: Uint8Array;
  isDiscontinued: Uint8Array;
  /** The product indexes that are new and not discontinued. */
  newProducts: Uint32Array;
  /** Orders products that match equally well: plain articles before special versions, then stock items. */
  baseScores: Uint8Array;
};

export function findByArticleNumber(columns: ProductColumns, articleNumber: string): number | undefined {
  const { start, end } = findEqualRange(columns.articleNumbers, articleNumber);
  return start < end ? start : undefined;
}

export class ProductColumnsBuilder {
  private readonly ids: number[] = [];
  private readonly articleNumbers: string[] = [];
  private readonly gtins: MultimapEntry[] = [];
  private readonly partNumbers: MultimapEntry[] = [];
  private readonly unpunctuatedPartNumbers: MultimapEntry[] = [];
  private readonly typeDesignations: MultimapEntry[] = [];
  private readonly isNew: number[] = [];
  private readonly isDiscontinued: number[] = [];
  private readonly newProducts: number[] = [];
  private readonly baseScores: number[] = [];

  addProduct(product: IndexedProduct, productIndex: number): void {
    this.ids.push(product.id);
    this.articleNumbers.push(product.articleNumber);
    this.isNew.push(Number(product.isNew));
    this.isDiscontinued.push(Number(product.isDiscontinued));
    this.baseScores.push(calculateBaseScore(product));
    for (const ean of product.eans) this.gtins.push({ key: normalizeGtin(ean), value: productIndex });
    if (product.isDiscontinued) return;

    if (product.isNew) this.newProducts.push(productIndex);
    this.addPartNumber(product.manufacturerPartNo, productIndex);
    this.addTypeDesignation(product.name, productIndex);
  }

  build(): ProductColumns {
    return {
      ids: new Uint32Array(this.ids),
      articleNumbers: createStringTable(this.articleNumbers),
      gtins: createSortedMultimap(this.gtins),
      partNumbers: createSortedMultimap(this.partNumbers),
      unpunctuatedPartNumbers: createSortedMultimap(this.unpunctuatedPartNumbers),
      typeDesignations: createSortedMultimap(this.typeDesignations),
      isNew: new Uint8Array(this.isNew),
      isDiscontinued: new Uint8Array(this.isDiscontinued),
      newProducts: new Uint32Array(this.newProducts),
      baseScores: new Uint8Array(this.baseScores),
    };
  }

  private addPartNumber(partNumber: string, productIndex: number): void {
    const key = normalizePartNumber(partNumber);
    if (key === '') return;
    this.partNumbers.push({ key, value: productIndex });

    const unpunctuatedKey = removePunctuation(partNumber);
    if (unpunctuatedKey !== key)
      this.unpunctuatedPartNumbers.push({ key: unpunctuatedKey, value: productIndex });
  }

  private addTypeDesignation(name: string, productIndex: number): void {
    const lastWord = name.split(/[ #]/).at(-1) ?? '';
    if (/\d/.test(lastWord))
      this.typeDesignations.push({ key: normalizePartNumber(lastWord), value: productIndex });
  }
}

function calculateBaseScore({ name, isStockItem }: IndexedProduct): number {
  const stepCount = NAME_LENGTH_STEPS.filter((length) => name.length < length).length;
  return (1 + stepCount) * SHORT_NAME_POINTS + (isStockItem ? STOCK_ITEM_POINTS : 0);
}
