import type { ArticleValues } from './article-values';
import {
  joinShortTexts,
  readEan,
  readPackSize,
  readPrice,
  readProcessingFlag,
  readTextLineNumber,
  type RecordReader,
  skipTextDeletion,
  stageArticleRecord,
  stageArticleValues,
} from './common-fields';
import type { DatanormLine } from './datanorm-line';
import type { Delivery } from './delivery';

const PRICE_UNITS_BY_CODE = { '': 1, 0: 1, 1: 10, 2: 100, 3: 1000 };

/** The number of units whose copper weight field 9 states. */
const WEIGHED_UNITS_BY_CODE = { 0: 0, 1: 100, 2: 1000 };
const COPPER_WEIGHT_SCALE = 100;

const DISCOUNT_KIND_GROUP = '0';

function readArticle(line: DatanormLine, delivery: Delivery): void {
  const priceUnit = line.getCodedValue(8, 'price unit code', PRICE_UNITS_BY_CODE);
  const statesPriceUnit = line.getText(8) !== '' || line.getText(10) !== '';
  const price = readPrice(line, delivery, { typeFieldNumber: 7, priceFieldNumber: 10, priceUnit });
  stageArticleRecord(line, delivery, {
    name: joinShortTexts(line, 5),
    priceUnit: statesPriceUnit ? priceUnit : undefined,
    unit: line.getOptionalText(9),
    discountGroup: line.getOptionalText(11),
    mainGroup: line.getOptionalText(12),
    longTextKey: line.getOptionalText(13),
    listPrice: price.listPrice,
    netPrice: price.netPrice,
  });
}

function readCopper(line: DatanormLine, delivery: Delivery): ArticleValues['copper'] {
  if (line.getText(7) === '') {
    if (/[1-9]/.test(line.getText(9))) delivery.countSkipped('copper weights without a weight code');
    return undefined;
  }
  const scaledWeightKg = line.getInteger(9, 'copper weight') ?? 0;
  const unitCount = line.getCodedValue(7, 'copper weight code', WEIGHED_UNITS_BY_CODE);
  if (unitCount === 0 || scaledWeightKg === 0) return null;
  return {
    weightKgPer1000Units: (scaledWeightKg * 1000) / (unitCount * COPPER_WEIGHT_SCALE),
    basePricePer100Kg: line.getInteger(8, 'copper base price') ?? 0,
  };
}

function readArticleSupplement(line: DatanormLine, delivery: Delivery): void {
  const flag = readProcessingFlag(line);
  if (flag === 'delete' || flag === 'renumber') {
    delivery.countSkipped('DATANORM B records with processing flag L or X');
    return;
  }
  stageArticleValues(line, delivery, {
    manufacturerPartNo: line.getOptionalText(5),
    copper: readCopper(line, delivery),
    ean: readEan(line, 10),
    productGroup: line.getOptionalText(12),
    packSize: readPackSize(line, 14),
  });
}

function readLongText(line: DatanormLine, delivery: Delivery): void {
  if (skipTextDeletion(line, delivery)) return;
  const textLines: Record<number, string> = {};
  for (const blockStart of [5, 8]) {
    const text = line.getUntrimmedText(blockStart + 2);
    const textLineNumber = readTextLineNumber(line, blockStart, text);
    if (textLineNumber !== undefined) textLines[textLineNumber] = text;
  }
  delivery.addTextLines(line.getRequiredText(3, 'text key'), textLines);
}

function readDimensionText(line: DatanormLine, delivery: Delivery): void {
  if (skipTextDeletion(line, delivery)) return;
  const dimensionLines: ArticleValues['dimensionLines'] = {};
  for (const blockStart of [4, 8]) {
    const text = line.getUntrimmedText(blockStart + 3);
    const textLineNumber = readTextLineNumber(line, blockStart, text);
    if (textLineNumber === undefined) continue;
    const insertsTextBlock = ['T', 'E'].includes(line.getText(blockStart + 1));
    const textKey = line.getText(blockStart + 2) || text.trim();
    dimensionLines[textLineNumber] = insertsTextBlock ? { textKey } : text;
  }
  stageArticleValues(line, delivery, { dimensionLines });
}

/** Reads three pairs of discount kind and value. Only a discount group belongs to the product. */
function readDiscountGroup(
  line: DatanormLine,
  delivery: Delivery,
  firstFieldNumber: number,
): string | undefined {
  let discountGroup: string | undefined;
  for (const pairStart of [firstFieldNumber, firstFieldNumber + 2, firstFieldNumber + 4]) {
    const value = line.getText(pairStart + 1);
    if (value === '' || value === '0') continue;
    if (line.getText(pairStart) === DISCOUNT_KIND_GROUP) discountGroup ??= value;
    else delivery.countSkipped('customer discounts in price records');
  }
  return discountGroup;
}

function readPrices(line: DatanormLine, delivery: Delivery): void {
  for (const blockStart of [3, 12, 21]) {
    const articleNumber = line.getText(blockStart);
    if (articleNumber === '') continue;
    const layout = { typeFieldNumber: blockStart + 1, priceFieldNumber: blockStart + 2 };
    const { listPrice, netPrice } = readPrice(line, delivery, layout);
    const discountGroup = readDiscountGroup(line, delivery, blockStart + 3);
    delivery.addArticleValues(articleNumber, line.location, { listPrice, netPrice, discountGroup });
  }
}

function readGroupNames(line: DatanormLine, delivery: Delivery): void {
  const mainGroup = line.getText(3);
  const mainGroupName = line.getText(4);
  const productGroupName = line.getText(6);
  if (mainGroupName !== '') delivery.nameMainGroup(mainGroup, mainGroupName);
  if (productGroupName !== '') delivery.nameProductGroup(mainGroup, line.getText(5), productGroupName);
}

export const VERSION_4_READERS: Record<string, RecordReader> = {
  A: readArticle,
  B: readArticleSupplement,
  T: readLongText,
  D: readDimensionText,
  P: readPrices,
  S: readGroupNames,
};
