import { divideRoundingHalfUp } from '@/domain/money';
import type { ProductRow } from '../db/schema/catalog';
import type { ProductRecord } from './product-record';

const MAX_RAISED_PRICE_UNIT = 1000;
const MICROCENTS_PER_EURO = 100_000_000;
const MICROCENTS_PER_CENT = 1_000_000n;

type StoredPrice = Pick<ProductRow, 'listPriceCents' | 'priceUnit' | 'sourcePriceUnit' | 'isNetPrice'>;

/** Returns `euros` × `factor` in cents. The integer step keeps 1.005 from rounding down. */
export function convertToCents(euros: number, factor = 1): number {
  const microcents = BigInt(Math.round(euros * MICROCENTS_PER_EURO));
  return divideRoundingHalfUp(microcents * BigInt(factor), MICROCENTS_PER_CENT);
}

/** Keeps fractions of a cent by raising the price unit: 17.779 per 1 becomes 177.79 per 10. */
function createStoredPrice(euros: number | null, sourcePriceUnit: number, isNetPrice: boolean): StoredPrice {
  let factor = 1;
  while (sourcePriceUnit * factor * 10 <= MAX_RAISED_PRICE_UNIT) factor *= 10;
  let cents = convertToCents(euros ?? 0, factor);
  while (factor > 1 && cents % 10 === 0) {
    cents /= 10;
    factor /= 10;
  }
  // Suppliers write a price of 0 for "on request".
  return {
    listPriceCents: cents > 0 ? cents : null,
    priceUnit: sourcePriceUnit * factor,
    sourcePriceUnit,
    isNetPrice: isNetPrice && cents > 0,
  };
}

/** A price per metre says nothing about an article that is now sold by the ring. */
function hasListPriceForUnit(stored: ProductRow, unit = stored.unit): boolean {
  return (
    stored.listPriceCents !== null && !stored.isNetPrice && unit.toLowerCase() === stored.unit.toLowerCase()
  );
}

/** Returns the price columns after `record`. A list price, new or stored, wins over a net price. */
export function mergePrice(stored: ProductRow, record: ProductRecord): StoredPrice {
  const { listPrice, netPrice, priceUnit: sourcePriceUnit = stored.sourcePriceUnit } = record.fields;
  const { listPriceCents, priceUnit, isNetPrice } = stored;
  const hasListPrice =
    listPrice === undefined ? hasListPriceForUnit(stored, record.fields.unit) : Boolean(listPrice);

  if (netPrice !== undefined && !hasListPrice) return createStoredPrice(netPrice, sourcePriceUnit, true);
  if (listPrice !== undefined) return createStoredPrice(listPrice, sourcePriceUnit, false);
  if (record.keepsStoredPrice) return { listPriceCents, priceUnit, sourcePriceUnit, isNetPrice };

  const factor = priceUnit / stored.sourcePriceUnit;
  return { listPriceCents, priceUnit: sourcePriceUnit * factor, sourcePriceUnit, isNetPrice };
}
