import {
  joinShortTexts,
  readEan,
  readPackSize,
  readPrice,
  readProcessingFlag,
  type RecordReader,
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
    ...readPrice(line, delivery, { typeFieldNumber: 7, priceFieldNumber: 9, priceUnit: priceUnit ?? null }),
  });
}

function readDeletionOrRenumbering(line: DatanormLine, delivery: Delivery): void {
  const flag = readProcessingFlag(line);
  if (flag === 'delete') return stageArticleValues(line, delivery, { isDiscontinued: true });
  if (flag !== 'renumber') return delivery.countSkipped('DATANORM 5 B records with processing flag N or A');

  const successorArticleNumber = line.getRequiredText(4, 'new article number');
  stageArticleValues(line, delivery, { isDiscontinued: true, successorArticleNumber });
  delivery.updateArticle(successorArticleNumber, {
    location: line.location,
    previousArticleNumber: line.getText(3),
    isDiscontinued: false,
  });
}

function readLongText(line: DatanormLine, delivery: Delivery): void {
  const textLineNumber = line.getInteger(5, 'text line number') ?? 0;
  delivery.addTextLines(line.getRequiredText(3, 'text key'), { [textLineNumber]: line.getUntrimmedText(6) });
}

function readDimensionText(line: DatanormLine, delivery: Delivery): void {
  const textLineNumber = line.getInteger(4, 'text line number') ?? 0;
  const text = line.getText(7) || line.getText(6);
  const textLine = line.getText(5) === 'T' ? { textKey: text } : text;
  stageArticleValues(line, delivery, { dimensionLines: { [textLineNumber]: textLine } });
}

function readPriceRecord(line: DatanormLine, delivery: Delivery): void {
  const priceUnit = readPriceUnit(line, 4) ?? null;
  delivery.updateArticle(line.getRequiredText(2, 'article number'), {
    location: line.location,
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
