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

/** Version 5 states the price unit as a number, where version 4 has a code. */
function readPriceUnit(line: DatanormLine, fieldNumber: number): number | undefined {
  const priceUnit = line.getInteger(fieldNumber, 'price unit');
  return priceUnit === 0 ? 1 : priceUnit;
}

function readArticle(line: DatanormLine, delivery: Delivery): void {
  const priceUnit = readPriceUnit(line, 8);
  const price = readPrice(line, delivery, { typeFieldNumber: 7, priceFieldNumber: 9, priceUnit });
  stageArticleRecord(line, delivery, {
    name: joinShortTexts(line, 4),
    unit: line.getOptionalText(6),
    priceUnit,
    discountGroup: line.getOptionalText(10),
    mainGroup: line.getOptionalText(11),
    productGroup: line.getOptionalText(12),
    manufacturerPartNo: line.getOptionalText(17),
    ean: readEan(line, 19),
    packSize: readPackSize(line, 21),
    longTextKey: line.getOptionalText(24),
    listPrice: price.listPrice,
    netPrice: price.netPrice,
  });
}

function readDeletionOrRenumbering(line: DatanormLine, delivery: Delivery): void {
  const flag = readProcessingFlag(line);
  if (flag === 'delete') return stageArticleValues(line, delivery, { isDiscontinued: true });
  if (flag !== 'renumber') return delivery.countSkipped('DATANORM 5 B records with processing flag N or A');

  const successorArticleNumber = line.getRequiredText(4, 'new article number');
  stageArticleValues(line, delivery, { isDiscontinued: true, successorArticleNumber });
  delivery.addArticleValues(successorArticleNumber, line.location, {
    previousArticleNumber: line.getText(3),
    isDiscontinued: false,
  });
}

function readLongText(line: DatanormLine, delivery: Delivery): void {
  if (skipTextDeletion(line, delivery)) return;
  const text = line.getUntrimmedText(6);
  const textLineNumber = readTextLineNumber(line, 5, text);
  if (textLineNumber === undefined) return;
  delivery.addTextLines(line.getRequiredText(3, 'text key'), { [textLineNumber]: text });
}

function readDimensionText(line: DatanormLine, delivery: Delivery): void {
  if (skipTextDeletion(line, delivery)) return;
  const text = line.getText(7) || line.getText(6);
  const textLineNumber = readTextLineNumber(line, 4, text);
  if (textLineNumber === undefined) return;
  const textLine = line.getText(5) === 'T' ? { textKey: text } : text;
  stageArticleValues(line, delivery, { dimensionLines: { [textLineNumber]: textLine } });
}

function readPriceRecord(line: DatanormLine, delivery: Delivery): void {
  const priceUnit = readPriceUnit(line, 4);
  delivery.addArticleValues(line.getRequiredText(2, 'article number'), line.location, {
    discountGroup: line.getOptionalText(6),
    ...readPrice(line, delivery, { typeFieldNumber: 3, priceFieldNumber: 5, priceUnit }),
  });
}

function readGroupName(line: DatanormLine, delivery: Delivery): void {
  const productGroup = line.getText(3);
  if (productGroup === '') delivery.nameMainGroup(line.getText(2), line.getText(4));
  else delivery.nameProductGroup(line.getText(2), productGroup, line.getText(4));
}

export const VERSION_5_READERS: Record<string, RecordReader> = {
  A: readArticle,
  B: readDeletionOrRenumbering,
  T: readLongText,
  D: readDimensionText,
  P: readPriceRecord,
  S: readGroupName,
};
