import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../db/databases';
import type { ProductRow } from '../db/schema/catalog';
import { CategoryStore } from './category-store';
import { ImportError, quoteValue } from './import-error';
import { createDefaultProduct, mergeProduct } from './merge-product';
import { type ProductRecord, validateProductRecord } from './product-record';
import { createProductStore, type ProductStore } from './product-store';
import type { ReaderContext } from './reader-context';

const MAX_DISCONTINUED_SHARE = 1 / 5;
const UNKNOWN_ARTICLE_KIND = 'updates of articles that are not in the catalog';

/** Check digits are not tested, and a spreadsheet may have dropped leading zeros. */
const EAN_PATTERN = /^(?!0+$)\d{7,14}$/;

type Outcome = 'added' | 'changed' | 'unchanged' | 'discontinued';

export type OutcomeCounts = Record<`${Outcome}Count`, number>;

type WriterOptions = Pick<ReaderContext, 'countSkipped'> & { replace: boolean; force: boolean };

function getOutcome(stored: ProductRow | undefined, merged: ProductRow): Outcome {
  if (!stored) return 'added';
  if (merged.isDiscontinued && !stored.isDiscontinued) return 'discontinued';
  return isDeepStrictEqual(stored, merged) ? 'unchanged' : 'changed';
}

/** The validation and write path of every format. It runs inside the import's transaction. */
export class CatalogWriter {
  private readonly options: WriterOptions;
  private readonly products: ProductStore;
  private readonly categories: CategoryStore;
  private readonly outcomesByProductId = new Map<number, Outcome>();
  private readonly lineNumbersByProductId = new Map<number, number>();
  private readonly previouslyActiveIds: number[];
  private readonly previousMaxProductId: number;
  private maxProductId: number;

  constructor(database: Database, options: WriterOptions) {
    this.options = options;
    this.products = createProductStore(database);
    this.categories = new CategoryStore(database);
    this.previouslyActiveIds = options.replace ? this.products.listActiveProductIds() : [];
    this.previousMaxProductId = this.products.getMaxProductId();
    this.maxProductId = this.previousMaxProductId;
  }

  /** Writes the records of one source. A source may update an earlier one, but not contradict itself. */
  async writeRecords(records: AsyncIterable<ProductRecord>): Promise<void> {
    for await (const sourceRecord of records) {
      const record = validateProductRecord(sourceRecord);
      if (record.isCategoryAssignment) this.assignCategory(record);
      else this.writeRecord(record);
    }
    this.lineNumbersByProductId.clear();
  }

  finishCatalog(): OutcomeCounts {
    if (!this.options.force) this.refuseDroppedLeadingZeros();
    if (this.options.replace) this.discontinueMissingProducts();
    this.categories.updateSummaries();
    return this.countOutcomes();
  }

  private writeRecord(record: ProductRecord): void {
    const stored = this.products.findProduct(record.fields.articleNumber);
    const base = stored ?? this.createBase(record);
    if (!base) {
      this.options.countSkipped(UNKNOWN_ARTICLE_KIND);
      return;
    }

    const merged = this.applyRecord(base, record);
    const outcome = getOutcome(stored, merged);
    if (outcome !== 'unchanged') {
      this.refuseContradiction(merged.id, record);
      this.products.saveProduct(merged, stored?.eans ?? []);
    }
    this.lineNumbersByProductId.set(merged.id, record.location.lineNumber);
    this.recordOutcome(merged.id, outcome);
  }

  private assignCategory({ fields }: ProductRecord): void {
    const stored = this.products.findCategoryAssignment(fields.articleNumber);
    if (!stored) {
      this.options.countSkipped(UNKNOWN_ARTICLE_KIND);
      return;
    }

    const categoryId = this.categories.resolvePath(fields.categoryPath ?? []);
    if (categoryId === stored.categoryId) return;
    this.products.saveCategoryAssignment({ id: stored.id, categoryId });
    this.recordOutcome(stored.id, 'changed');
  }

  /** Returns the row that a new product starts from, or null if `record` is too little to create one. */
  private createBase({ fields, previousArticleNumber }: ProductRecord): ProductRow | null {
    const { articleNumber, name } = fields;
    const previous = previousArticleNumber && this.products.findProduct(previousArticleNumber);
    if (!previous && name === undefined) return null;

    this.maxProductId += 1;
    if (previous) return { ...previous, id: this.maxProductId, articleNumber, successorArticleNumber: null };
    return createDefaultProduct(this.maxProductId, articleNumber);
  }

  private resolveCategory(base: ProductRow, { fields }: ProductRecord): number | null {
    if (fields.categoryPath) return this.categories.resolvePath(fields.categoryPath);
    return base.categoryId ?? this.categories.resolvePath(fields.defaultCategoryPath ?? []);
  }

  private applyRecord(base: ProductRow, record: ProductRecord): ProductRow {
    const { name, isDiscontinued, netPrice } = record.fields;
    const { countSkipped, replace } = this.options;
    const merged = mergeProduct(base, record, this.resolveCategory(base, record));

    // The files of a replacing import are the whole range, so an article in them is on sale again.
    if (replace && name !== undefined) merged.isDiscontinued = isDiscontinued ?? false;
    if (netPrice && !merged.isNetPrice) countSkipped('net prices of articles that have a list price');

    const eans = merged.eans.filter((ean) => EAN_PATTERN.test(ean));
    countSkipped('EANs that are not a barcode number', merged.eans.length - eans.length);
    merged.eans = eans;
    return merged;
  }

  private refuseContradiction(productId: number, { fields, location }: ProductRecord): void {
    const earlierLineNumber = this.lineNumbersByProductId.get(productId);
    if (earlierLineNumber === undefined) return;
    throw new ImportError(
      `Article ${quoteValue(fields.articleNumber)} is already on line ${earlierLineNumber} with other values`,
      { ...location, field: 'articleNumber' },
    );
  }

  /** A spreadsheet saves 0606748 as 606748, which would add the article a second time. */
  private refuseDroppedLeadingZeros(): void {
    const duplicate = this.products
      .listZeroPaddedDuplicates(this.previousMaxProductId)
      .find(({ storedId }) => !this.outcomesByProductId.has(storedId));
    if (!duplicate) return;
    throw new ImportError(
      `The new articleNumber ${quoteValue(duplicate.newArticleNumber)} is the stored ` +
        `${quoteValue(duplicate.storedArticleNumber)} without its leading zeros. ` +
        'Format the column as text in the spreadsheet, or add --force if it is another article',
    );
  }

  /** A product that several sources mention counts once, by its first change. */
  private recordOutcome(productId: number, outcome: Outcome): void {
    const earlierOutcome = this.outcomesByProductId.get(productId) ?? 'unchanged';
    if (earlierOutcome === 'unchanged') this.outcomesByProductId.set(productId, outcome);
  }

  private discontinueMissingProducts(): void {
    const missingIds = this.previouslyActiveIds.filter((id) => !this.outcomesByProductId.has(id));
    for (const productId of missingIds) this.recordOutcome(productId, 'discontinued');

    const activeCount = this.previouslyActiveIds.length;
    const { discontinuedCount } = this.countOutcomes();
    if (!this.options.force && discontinuedCount > activeCount * MAX_DISCONTINUED_SHARE) {
      throw new ImportError(
        `--replace would discontinue ${discontinuedCount} of ${activeCount} articles, which is more than ` +
          'a fifth of the range. Check that the files are complete, or add --force',
      );
    }
    for (const productId of missingIds) this.products.discontinueProduct(productId);
  }

  private countOutcomes(): OutcomeCounts {
    const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0, discontinuedCount: 0 };
    for (const outcome of this.outcomesByProductId.values()) counts[`${outcome}Count`] += 1;
    return counts;
  }
}
