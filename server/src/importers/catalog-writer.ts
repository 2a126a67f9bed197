import type { Database } from '../db/databases';
import type { ProductRow } from '../db/schema/catalog';
import { CategoryStore } from './category-store';
import { ImportError, quoteValue } from './import-error';
import { createDefaultProduct, mergeProduct } from './merge-product';
import { getOutcome, type OutcomeCounts, ProductOutcomes } from './product-outcomes';
import { type ProductRecord, validateProductRecord } from './product-record';
import { ProductStore } from './product-store';
import type { ReaderContext } from './reader-context';
import { syncWriteAheadLog } from './sync-write-ahead-log';

const MAX_DISCONTINUED_SHARE = 1 / 5;
/** Alternating between reading and writing for each record is slower than doing so for each batch. */
const BATCH_LENGTH = 100;
const BATCHES_PER_LOG_SYNC = 30;
const REPLACEMENT_CHARACTER = '\uFFFD';
const UNKNOWN_ARTICLE_KIND = 'updates of articles that are not in the catalog';

/** Check digits are not tested, and a spreadsheet may have dropped leading zeros. */
const EAN_PATTERN = /^(?!0+$)\d{7,14}$/;

type WriterOptions = Pick<ReaderContext, 'countSkipped'> & { replace: boolean; force: boolean };

function isDeletion({ fields }: ProductRecord): boolean {
  return fields.isDiscontinued === true && fields.name === undefined;
}

/** Without a metal, the product would be sold without its surcharge. */
function validateMetalFields(merged: ProductRow, { fields, location }: ProductRecord): void {
  if (!fields.metalWeightKgPer1000Units || merged.metalCode !== null) return;
  throw new ImportError('A metal weight needs a metal, such as CU', { ...location, field: 'metalCode' });
}

/** The validation and write path of every format. It runs inside the import's transaction. */
export class CatalogWriter {
  private readonly database: Database;
  private readonly options: WriterOptions;
  private readonly products: ProductStore;
  private readonly categories: CategoryStore;
  private readonly outcomes = new ProductOutcomes();
  private lineNumbersByProductId: number[] = [];
  private readonly previouslyActiveIds: number[];
  private readonly previousMaxProductId: number;
  private maxProductId: number;
  private batchCount = 0;

  constructor(database: Database, options: WriterOptions) {
    this.database = database;
    this.options = options;
    this.products = new ProductStore(database);
    this.categories = new CategoryStore(database);
    this.previouslyActiveIds = options.replace ? this.products.listActiveProductIds() : [];
    this.previousMaxProductId = this.products.getMaxProductId();
    this.maxProductId = this.previousMaxProductId;
  }

  /** Writes the records of one source. A source may update an earlier one, but not contradict itself. */
  async writeRecords(records: AsyncIterable<ProductRecord>): Promise<void> {
    const batch: ProductRecord[] = [];
    for await (const record of records) {
      batch.push(validateProductRecord(record));
      if (batch.length === BATCH_LENGTH) this.writeBatch(batch.splice(0));
    }
    this.writeBatch(batch);
    this.lineNumbersByProductId = [];
  }

  finishCatalog(): OutcomeCounts {
    if (!this.options.force) this.refuseDroppedLeadingZeros();
    if (this.options.replace) this.discontinueMissingProducts();
    this.categories.updateSummaries();
    return this.outcomes.countOutcomes();
  }

  private writeBatch(records: ProductRecord[]): void {
    for (const record of records) {
      if (record.isCategoryAssignment) this.assignCategory(record);
      else this.writeRecord(record);
    }
    this.batchCount += 1;
    if (this.batchCount % BATCHES_PER_LOG_SYNC === 0) syncWriteAheadLog(this.database);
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
      this.products.saveProduct(merged, stored);
    }
    // An update may delete an article and then create it again.
    if (!isDeletion(record)) this.lineNumbersByProductId[merged.id] = record.location.lineNumber;
    this.outcomes.recordOutcome(merged.id, outcome);
  }

  private assignCategory({ fields }: ProductRecord): void {
    const stored = this.products.findCategoryAssignment(fields.articleNumber);
    if (!stored) {
      this.options.countSkipped(UNKNOWN_ARTICLE_KIND);
      return;
    }

    const [productId, storedCategoryId] = stored;
    const categoryId = this.categories.resolvePath(fields.categoryPath ?? []);
    if (categoryId === storedCategoryId) return;
    this.products.assignCategory(productId, categoryId);
    this.outcomes.recordOutcome(productId, 'changed');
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

  private resolveCategory(base: ProductRow, { fields, keepsSubcategory }: ProductRecord): number | null {
    const { categoryPath, defaultCategoryPath = [] } = fields;
    if (!categoryPath) return base.categoryId ?? this.categories.resolvePath(defaultCategoryPath);

    const categoryId = this.categories.resolvePath(categoryPath);
    if (keepsSubcategory && this.categories.isInSubtree(base.categoryId, categoryId)) return base.categoryId;
    return categoryId;
  }

  private applyRecord(base: ProductRow, record: ProductRecord): ProductRow {
    const { name, description, isDiscontinued, netPrice } = record.fields;
    const { countSkipped, replace } = this.options;
    const merged = mergeProduct(base, record, this.resolveCategory(base, record));

    // The files of a replacing import are the whole range, so an article in them is on sale again.
    if (replace && name !== undefined) merged.isDiscontinued = isDiscontinued ?? false;
    if (netPrice && !merged.isNetPrice) countSkipped('net prices of articles that have a list price');
    if (name?.includes(REPLACEMENT_CHARACTER) || description?.includes(REPLACEMENT_CHARACTER)) {
      countSkipped("parts of texts that are invalid in the file's encoding");
    }
    validateMetalFields(merged, record);

    const eans = merged.eans.filter((ean) => EAN_PATTERN.test(ean));
    countSkipped('EANs that are not a barcode number', merged.eans.length - eans.length);
    merged.eans = eans;
    return merged;
  }

  private refuseContradiction(productId: number, { fields, location }: ProductRecord): void {
    const earlierLineNumber = this.lineNumbersByProductId[productId];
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
      .find(({ storedId }) => !this.outcomes.hasOutcome(storedId));
    if (!duplicate) return;
    throw new ImportError(
      `The new articleNumber ${quoteValue(duplicate.newArticleNumber)} is the stored ` +
        `${quoteValue(duplicate.storedArticleNumber)} without its leading zeros. ` +
        'Format the column as text in the spreadsheet, or add --force if it is another article',
    );
  }

  private discontinueMissingProducts(): void {
    const missingIds = this.previouslyActiveIds.filter((id) => !this.outcomes.hasOutcome(id));
    for (const productId of missingIds) this.outcomes.recordOutcome(productId, 'discontinued');

    const activeCount = this.previouslyActiveIds.length;
    const { discontinuedCount } = this.outcomes.countOutcomes();
    if (!this.options.force && discontinuedCount > activeCount * MAX_DISCONTINUED_SHARE) {
      throw new ImportError(
        `--replace would discontinue ${discontinuedCount} of ${activeCount} articles, which is more than ` +
          'a fifth of the range. Check that the files are complete, or add --force',
      );
    }
    for (const productId of missingIds) this.products.discontinueProduct(productId);
  }
}
