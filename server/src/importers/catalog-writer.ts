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
  readonly #options: WriterOptions;
  readonly #products: ProductStore;
  readonly #categories: CategoryStore;
  readonly #outcomesByProductId = new Map<number, Outcome>();
  readonly #lineNumbersByProductId = new Map<number, number>();
  readonly #previouslyActiveIds: number[];
  #maxProductId: number;

  constructor(database: Database, options: WriterOptions) {
    this.#options = options;
    this.#products = createProductStore(database);
    this.#categories = new CategoryStore(database);
    this.#previouslyActiveIds = options.replace ? this.#products.listActiveProductIds() : [];
    this.#maxProductId = this.#products.getMaxProductId();
  }

  /** Writes the records of one source. A source may update an earlier one, but not contradict itself. */
  async writeRecords(records: AsyncIterable<ProductRecord>): Promise<void> {
    for await (const record of records) this.#writeRecord(validateProductRecord(record));
    this.#lineNumbersByProductId.clear();
  }

  finishCatalog(): OutcomeCounts {
    if (this.#options.replace) this.#discontinueMissingProducts();
    this.#categories.updateSummaries();
    return this.#countOutcomes();
  }

  #writeRecord(record: ProductRecord): void {
    const stored = this.#products.findProduct(record.fields.articleNumber);
    if (!stored && record.fields.name === undefined) {
      this.#options.countSkipped('updates of articles that are not in the catalog');
      return;
    }

    const base = stored ?? createDefaultProduct(++this.#maxProductId, record.fields.articleNumber);
    const merged = this.#applyRecord(base, record);
    const outcome = getOutcome(stored, merged);
    if (outcome !== 'unchanged') {
      this.#refuseContradiction(merged.id, record);
      this.#products.saveProduct(merged, base.eans);
    }
    this.#lineNumbersByProductId.set(merged.id, record.location.lineNumber);
    this.#recordOutcome(merged.id, outcome);
  }

  #applyRecord(base: ProductRow, record: ProductRecord): ProductRow {
    const { categoryPath, name, isDiscontinued, netPrice } = record.fields;
    const { countSkipped, replace } = this.#options;
    const categoryId = categoryPath ? this.#categories.resolvePath(categoryPath) : base.categoryId;
    const merged = mergeProduct(base, record, categoryId);

    // The files of a replacing import are the whole range, so an article in them is on sale again.
    if (replace && name !== undefined) merged.isDiscontinued = isDiscontinued ?? false;
    if (netPrice && !merged.isNetPrice) countSkipped('net prices of articles that have a list price');

    const eans = merged.eans.filter((ean) => EAN_PATTERN.test(ean));
    countSkipped('EANs that are not a barcode number', merged.eans.length - eans.length);
    merged.eans = eans;
    return merged;
  }

  #refuseContradiction(productId: number, { fields, location }: ProductRecord): void {
    const earlierLineNumber = this.#lineNumbersByProductId.get(productId);
    if (earlierLineNumber === undefined) return;
    throw new ImportError(
      `Article ${quoteValue(fields.articleNumber)} is already on line ${earlierLineNumber} with other values`,
      { ...location, field: 'articleNumber' },
    );
  }

  /** A product that several sources mention counts once, by its first change. */
  #recordOutcome(productId: number, outcome: Outcome): void {
    const earlierOutcome = this.#outcomesByProductId.get(productId) ?? 'unchanged';
    if (earlierOutcome === 'unchanged') this.#outcomesByProductId.set(productId, outcome);
  }

  #discontinueMissingProducts(): void {
    const missingIds = this.#previouslyActiveIds.filter((id) => !this.#outcomesByProductId.has(id));
    for (const productId of missingIds) this.#recordOutcome(productId, 'discontinued');

    const activeCount = this.#previouslyActiveIds.length;
    const { discontinuedCount } = this.#countOutcomes();
    if (!this.#options.force && discontinuedCount > activeCount * MAX_DISCONTINUED_SHARE) {
      throw new ImportError(
        `--replace would discontinue ${discontinuedCount} of ${activeCount} articles, which is more than ` +
          'a fifth of the range. Check that the files are complete, or add --force',
      );
    }
    for (const productId of missingIds) this.#products.discontinueProduct(productId);
  }

  #countOutcomes(): OutcomeCounts {
    const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0, discontinuedCount: 0 };
    for (const outcome of this.#outcomesByProductId.values()) counts[`${outcome}Count`] += 1;
    return counts;
  }
}
