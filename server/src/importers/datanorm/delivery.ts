import { normalizeLine } from '../../text-files/normalize-text';
import type { SourceLocation } from '../import-error';
import type { ProductFields, ProductRecord } from '../product-record';
import type { ReaderContext } from '../reader-context';
import { StagingTable } from '../staging-table';
import { getUnitLabel } from '../trade-terms';
import { type ArticleValues, mergeArticleValues } from './article-values';

const CENTS_PER_EURO = 100;

type TextLines = Record<number, string>;

type StagedRecord = [fileName: string, lineNumber: number, values: ArticleValues];

function createMainGroupKey(mainGroup: string): string {
  return `datanorm;${mainGroup}`;
}

function createProductGroupKey(mainGroup: string, productGroup: string): string {
  return `${createMainGroupKey(mainGroup)};${productGroup}`;
}

/** A single space at the end of a line shows that the supplier's system wrapped a sentence there. */
function joinTextLines(lines: string[]): string {
  return lines.map((line) => (/\S $/.test(line) ? line : `${line}\n`)).join('');
}

/** An error about the article as a whole names its A record, or else its last record. */
function getArticleLocation(records: StagedRecord[]): SourceLocation {
  const articleRecord = records.findLast(([, , values]) => values.name !== undefined);
  const [fileName = '', lineNumber = 0] = articleRecord ?? records.at(-1) ?? [];
  return { fileName, lineNumber };
}

/** Collects the records of all files of a delivery, and joins them to one ProductRecord per article. */
export class Delivery {
  private readonly context: ReaderContext;
  private readonly articles = new StagingTable<StagedRecord>();
  private readonly texts = new StagingTable<TextLines>();

  constructor(context: ReaderContext) {
    this.context = context;
  }

  addArticleValues(articleNumber: string, location: SourceLocation, values: ArticleValues): void {
    this.articles.addValue(articleNumber, [location.fileName, location.lineNumber, values]);
  }

  addTextLines(textKey: string, lines: TextLines): void {
    this.texts.addValue(textKey, lines);
  }

  nameMainGroup(mainGroup: string, name: string): void {
    this.context.productGroups.saveGroup({ key: createMainGroupKey(mainGroup), parentKey: null, name });
  }

  nameProductGroup(mainGroup: string, productGroup: string, name: string): void {
    const key = createProductGroupKey(mainGroup, productGroup);
    this.context.productGroups.saveGroup({ key, parentKey: createMainGroupKey(mainGroup), name });
  }

  countSkipped(kind: string): void {
    this.context.countSkipped(kind);
  }

  *readRecords(): Generator<ProductRecord> {
    const entries = this.articles.readEntries((ratio) =>
      this.context.reportProgress({ step: 'Writing the articles', ratio }),
    );
    for (const { key, values } of entries) yield this.createRecord(key, values);
  }

  close(): void {
    this.articles.close();
    this.texts.close();
  }

  private createRecord(articleNumber: string, records: StagedRecord[]): ProductRecord {
    const article = records.map(([, , values]) => values).reduce(mergeArticleValues);
    const { copper } = article;
    const price = this.getPriceFields(article);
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
      listPrice: price.listPrice,
      netPrice: price.netPrice,
      priceUnit: price.priceUnit,
      discountGroup: price.discountGroup,
      metalCode: copper && 'CU',
      metalWeightKgPer1000Units: copper && copper.weightKgPer1000Units,
      metalBasePricePer100Kg: copper && copper.basePricePer100Kg,
    };
    return {
      location: getArticleLocation(records),
      fields,
      previousArticleNumber: article.previousArticleNumber,
      keepsStoredPrice: true,
      keepsSubcategory: article.productGroup === undefined,
    };
  }

  private getPriceFields({
    listPrice,
    netPrice,
    priceUnit,
    discountGroup,
  }: ArticleValues): Partial<ProductFields> {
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

  private getCategoryPath({ mainGroup = '', productGroup = '' }: ArticleValues): string[] | undefined {
    if (mainGroup === '' && productGroup === '') return undefined;
    const { productGroups } = this.context;
    const categoryPath =
      productGroups.findCategoryPath(createProductGroupKey(mainGroup, productGroup)) ??
      productGroups.findCategoryPath(createMainGroupKey(mainGroup));
    if (!categoryPath) this.countSkipped('product group codes that no .WRG file has named');
    return categoryPath;
  }

  private getDescription({ longTextKey, dimensionLines = {} }: ArticleValues): string | undefined {
    const longText = longTextKey ? this.getTextLines(longTextKey) : [];
    const dimensionText = Object.values(dimensionLines).flatMap((line) =>
      typeof line === 'string' ? line : this.getTextLines(line.textKey),
    );
    return joinTextLines([...longText, ...dimensionText]) || undefined;
  }

  private getTextLines(textKey: string): string[] {
    const records = this.texts.findValues(textKey);
    if (records.length === 0) this.countSkipped('references to a long text that is not in the delivery');
    const lines: TextLines = {};
    for (const record of records) Object.assign(lines, record);
    // Integer keys enumerate in ascending order.
    return Object.values(lines);
  }
}
