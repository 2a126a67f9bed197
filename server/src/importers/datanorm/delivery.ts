import { normalizeLine } from '../../text-files/normalize-text';
import type { SourceLocation } from '../import-error';
import type { ProductFields, ProductRecord } from '../product-record';
import type { ReaderContext } from '../reader-context';
import { StagingTable } from '../staging-table';
import { getUnitLabel } from '../trade-terms';

const CENTS_PER_EURO = 100;

/** A `priceUnit` of null stands for the price unit of the article's A record. */
type StagedPrice = { cents: number; priceUnit: number | null };

type TextLines = Record<number, string>;

/** What the records of a delivery say about one article. A later record overrides an earlier one. */
export type StagedArticle = Pick<
  ProductFields,
  'name' | 'unit' | 'priceUnit' | 'packSize' | 'ean' | 'manufacturerPartNo' | 'isDiscontinued'
> & {
  location: SourceLocation;
  /** The location of the A record, which an error about the article as a whole names. */
  articleRecordLocation?: SourceLocation;
  listPrice?: StagedPrice;
  netPrice?: StagedPrice;
  /** '' removes the stored discount group. */
  discountGroup?: string;
  mainGroup?: string;
  productGroup?: string;
  longTextKey?: string;
  /** The lines of D records by line number: free text, or the key of a text block to insert. */
  dimensionLines?: Record<number, string | { textKey: string }>;
  copper?: { weightKgPer1000Units: number; basePricePer100Kg: number };
  successorArticleNumber?: string;
  previousArticleNumber?: string;
};

function createGroupKey(...groupCodes: string[]): string {
  return ['datanorm', ...groupCodes].join(';');
}

/** A single space at the end of a line shows that the supplier's system wrapped a sentence there. */
function joinTextLines(lines: string[]): string {
  return lines.map((line) => (/\S $/.test(line) ? line : `${line}\n`)).join('');
}

function getMetalFields({ copper }: StagedArticle): Partial<ProductFields> {
  if (!copper) return {};
  if (copper.weightKgPer1000Units === 0) {
    return { metalCode: null, metalWeightKgPer1000Units: null, metalBasePricePer100Kg: null };
  }
  return {
    metalCode: 'CU',
    metalWeightKgPer1000Units: copper.weightKgPer1000Units,
    metalBasePricePer100Kg: copper.basePricePer100Kg,
  };
}

/** Collects the records of all files of a delivery, and joins them to one ProductRecord per article. */
export class Delivery {
  private readonly context: ReaderContext;
  private readonly articles = new StagingTable<StagedArticle>();
  private readonly texts = new StagingTable<TextLines>();

  constructor(context: ReaderContext) {
    this.context = context;
  }

  updateArticle(articleNumber: string, article: StagedArticle): void {
    this.articles.mergeValue(articleNumber, article);
  }

  addTextLines(textKey: string, lines: TextLines): void {
    this.texts.mergeValue(textKey, lines);
  }

  nameMainGroup(mainGroup: string, name: string): void {
    this.context.productGroups.saveGroup({ key: createGroupKey(mainGroup), parentKey: null, name });
  }

  nameProductGroup(mainGroup: string, productGroup: string, name: string): void {
    const key = createGroupKey(mainGroup, productGroup);
    this.context.productGroups.saveGroup({ key, parentKey: createGroupKey(mainGroup), name });
  }

  countSkipped(kind: string): void {
    this.context.countSkipped(kind);
  }

  *readRecords(): Generator<ProductRecord> {
    const entries = this.articles.readEntries((ratio) =>
      this.context.reportProgress({ step: 'Writing the articles', ratio }),
    );
    for (const [articleNumber, article] of entries) yield this.createRecord(articleNumber, article);
  }

  close(): void {
    this.articles.close();
    this.texts.close();
  }

  private createRecord(articleNumber: string, article: StagedArticle): ProductRecord {
    const description = this.getDescription(article);
    const fields: ProductFields = {
      articleNumber,
      // An article may have a long text in place of its short texts.
      name: article.name === '' ? normalizeLine(description?.trim().split('\n', 1)[0] ?? '') : article.name,
      description,
      manufacturerPartNo: article.manufacturerPartNo,
      ean: article.ean,
      categoryPath: this.getCategoryPath(article),
      unit: article.unit && getUnitLabel(article.unit, this.context.language),
      packSize: article.packSize,
      isDiscontinued: article.isDiscontinued,
      successorArticleNumber: article.successorArticleNumber,
      ...this.getPriceFields(article),
      ...getMetalFields(article),
    };
    return {
      location: article.articleRecordLocation ?? article.location,
      fields,
      previousArticleNumber: article.previousArticleNumber,
      keepsStoredPrice: true,
    };
  }

  private getPriceFields({
    listPrice,
    netPrice,
    priceUnit,
    discountGroup,
  }: StagedArticle): Partial<ProductFields> {
    if (netPrice && !listPrice?.cents) {
      return { netPrice: netPrice.cents / CENTS_PER_EURO, priceUnit: netPrice.priceUnit ?? priceUnit };
    }
    if (netPrice) this.countSkipped('net prices of articles that have a list price');
    return {
      listPrice: listPrice && listPrice.cents / CENTS_PER_EURO,
      priceUnit: listPrice?.priceUnit ?? priceUnit,
      discountGroup: discountGroup === '' ? null : discountGroup,
    };
  }

  private getCategoryPath({ mainGroup = '', productGroup = '' }: StagedArticle): string[] | undefined {
    if (mainGroup === '' && productGroup === '') return undefined;
    const { productGroups } = this.context;
    const categoryPath =
      productGroups.findCategoryPath(createGroupKey(mainGroup, productGroup)) ??
      productGroups.findCategoryPath(createGroupKey(mainGroup));
    if (!categoryPath) this.countSkipped('product group codes that no .WRG file has named');
    return categoryPath;
  }

  private getDescription({ longTextKey, dimensionLines = {} }: StagedArticle): string | undefined {
    const longText = longTextKey ? this.getTextLines(longTextKey) : [];
    const dimensionText = Object.values(dimensionLines).flatMap((line) =>
      typeof line === 'string' ? line : this.getTextLines(line.textKey),
    );
    return joinTextLines([...longText, ...dimensionText]) || undefined;
  }

  private getTextLines(textKey: string): string[] {
    const lines = this.texts.findValue(textKey);
    if (!lines) this.countSkipped('references to a long text that is not in the delivery');
    // Integer keys enumerate in ascending order.
    return Object.values(lines ?? {});
  }
}
