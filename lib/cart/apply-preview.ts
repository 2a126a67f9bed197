import type { Schemas } from '../api/api-types';
import { getLineId } from './cart-actions';
import type { CartLine, UnitPrice } from './cart-store';

type PreviewLine = Schemas['CartPreviewLine'];

/** 65.05 per 100 equals 650.50 per 1000. */
function isEqualPrice(first: UnitPrice, second: UnitPrice): boolean {
  return first.unitPriceCents * second.priceUnit === second.unitPriceCents * first.priceUnit;
}

function updatePrice(
  line: CartLine,
  { unitPriceCents, priceUnit, metalSurchargeCents }: PreviewLine,
): CartLine {
  if (unitPriceCents === null) return line;
  const previousPrice = isEqualPrice(line, { unitPriceCents, priceUnit })
    ? line.previousPrice
    : { unitPriceCents: line.unitPriceCents, priceUnit: line.priceUnit };
  return { ...line, unitPriceCents, priceUnit, metalSurchargeCents, previousPrice };
}

function updateLine(line: CartLine, previewLine: PreviewLine): CartLine {
  const { error, product } = previewLine;
  if (error !== null && error !== 'invalidQuantity') return { ...line, previewError: error };
  const { name, unit, packSize } = product ?? line;
  return { ...updatePrice(line, previewLine), name, unit, packSize, previewError: undefined };
}

/** Matches by line id and keeps quantities, because `lines` can change while a preview is in flight. */
export function applyPreview(lines: CartLine[], previewLines: PreviewLine[]): CartLine[] {
  const previewLinesById = new Map(previewLines.map((line) => [getLineId(line), line]));
  return lines.map((line) => {
    const previewLine = previewLinesById.get(line.id);
    return previewLine ? updateLine(line, previewLine) : line;
  });
}
