import { MAX_QUANTITY } from '@/domain/quantity';
import type { ArticleValues } from './article-values';
import type { DatanormLine } from './datanorm-line';
import type { Delivery } from './delivery';

export type RecordReader = (line: DatanormLine, delivery: Delivery) => void;

type PriceLayout = { typeFieldNumber: number; priceFieldNumber: number; priceUnit?: number };

const PROCESSING_FLAGS = { N: 'new', A: 'change', L: 'delete', X: 'renumber' } as const;

const PRICE_TYPES = {
  '': 'none',
  0: 'none',
  1: 'list',
  2: 'net',
  3: 'other',
  4: 'other',
  5: 'other',
  9: 'onRequest',
} as const;

type ProcessingFlag = (typeof PROCESSING_FLAGS)[keyof typeof PROCESSING_FLAGS];

export function readProcessingFlag(line: DatanormLine): ProcessingFlag {
  return line.getCodedValue(2, 'processing flag', PROCESSING_FLAGS);
}

/** Counts a T or D record that deletes text. Its lines must not become a description. */
export function skipTextDeletion(line: DatanormLine, delivery: Delivery): boolean {
  const isDeletion = line.getText(2).toUpperCase() === 'L';
  if (isDeletion) delivery.countSkipped('DATANORM T and D records with processing flag L');
  return isDeletion;
}

/** Returns undefined for an unused block, which has neither a line number nor `text`. */
export function readTextLineNumber(
  line: DatanormLine,
  fieldNumber: number,
  text: string,
): number | undefined {
  const textLineNumber = line.getInteger(fieldNumber, 'text line number');
  if (textLineNumber !== undefined || text.trim() === '') return textLineNumber;
  throw line.createFieldError(fieldNumber, 'text line number', 'a value');
}

export function readPrice(line: DatanormLine, delivery: Delivery, layout: PriceLayout): ArticleValues {
  const { typeFieldNumber, priceFieldNumber, priceUnit } = layout;
  const priceType = line.getCodedValue(typeFieldNumber, 'price type', PRICE_TYPES);
  const cents = line.getInteger(priceFieldNumber, 'price in cents');
  if (priceType === 'onRequest') return { listPrice: { cents: 0, priceUnit } };
  if (cents === undefined) return {};
  if (priceType === 'list') return { listPrice: { cents, priceUnit } };
  if (priceType === 'net') return { netPrice: { cents, priceUnit } };
  if (cents > 0) delivery.countSkipped('prices that are neither list nor net prices');
  return {};
}

export function joinShortTexts(line: DatanormLine, firstFieldNumber: number): string | undefined {
  return `${line.getText(firstFieldNumber)} ${line.getText(firstFieldNumber + 1)}`.trim() || undefined;
}

/** Suppliers write zeros for "no EAN". */
export function readEan(line: DatanormLine, fieldNumber: number): string[] | undefined {
  const ean = line.getText(fieldNumber);
  return /^0*$/.test(ean) ? undefined : [ean];
}

/** Suppliers write 0 for an article that is sold singly. */
export function readPackSize(line: DatanormLine, fieldNumber: number): number | undefined {
  const packSize = line.getInteger(fieldNumber, 'pack quantity');
  if (packSize !== undefined && packSize > MAX_QUANTITY) {
    throw line.createFieldError(fieldNumber, 'pack quantity', `at most ${MAX_QUANTITY}`);
  }
  return packSize === 0 ? 1 : packSize;
}

/** Stages `values` for the article whose number is in field 3, as in A, B and D records. */
export function stageArticleValues(line: DatanormLine, delivery: Delivery, values: ArticleValues): void {
  delivery.addArticleValues(line.getRequiredText(3, 'article number'), line.location, values);
}

/** Applies the processing flag of an A record. In a change, an empty field keeps the stored value. */
export function stageArticleRecord(line: DatanormLine, delivery: Delivery, values: ArticleValues): void {
  switch (readProcessingFlag(line)) {
    case 'new':
      return stageArticleValues(line, delivery, {
        ...values,
        name: values.name ?? '',
        discountGroup: values.discountGroup ?? '',
        priceUnit: values.priceUnit ?? 1,
        isDiscontinued: false,
      });
    case 'change':
      return stageArticleValues(line, delivery, values);
    case 'delete':
      return stageArticleValues(line, delivery, { isDiscontinued: true });
    case 'renumber':
      return delivery.countSkipped('DATANORM A records with processing flag X');
  }
}
