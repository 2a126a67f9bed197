import type { ProductFields } from '../product-record';
import type { BmecatContext } from './bmecat-context';
import { findChild, findElements, findNumber, findText, type XmlElement } from './xml-element';

/** The importable price types, most preferred first. */
const PRICE_TYPES = ['net_list', 'nrp', 'net_customer'];

type Price = {
  type: string;
  euros: number;
  lowerBound: number;
  startDate: string;
  isExpired: boolean;
};

/** Version 2005 has an element for each date, and version 1.2 a DATETIME with a type. */
function findDate(priceBlock: XmlElement, name: 'VALID_START_DATE' | 'VALID_END_DATE'): string | undefined {
  const dateTime = findElements(priceBlock, 'DATETIME').find(
    ({ attributes }) => attributes.type === name.toLowerCase(),
  );
  const text = findText(priceBlock, name) ?? findText(dateTime, 'DATE') ?? '';
  return /^\d{4}-\d{2}-\d{2}/.exec(text)?.[0];
}

function getPriceType(element: XmlElement): string {
  return element.attributes.price_type?.toLowerCase() ?? '';
}

/** Returns the kind under which an unusable price is counted, or null for a usable one. */
function findSkippedKind(element: XmlElement, priceBlock: XmlElement, context: BmecatContext): string | null {
  const currency = findText(element, 'PRICE_CURRENCY') ?? context.currency;
  const priceBase = findChild(element, 'PRICE_BASE') ?? findChild(priceBlock, 'PRICE_BASE');
  if (!PRICE_TYPES.includes(getPriceType(element))) return 'prices that are neither list nor net prices';
  if (currency.toUpperCase() !== 'EUR') return 'prices in another currency than EUR';
  if ((findDate(priceBlock, 'VALID_START_DATE') ?? '') > context.today)
    return 'prices that are not valid yet';
  if ((findNumber(priceBase, 'PRICE_UNIT_FACTOR') ?? 1) !== 1)
    return 'prices for another unit than the order unit';
  return null;
}

function readUsablePrices(priceBlock: XmlElement, context: BmecatContext): Price[] {
  const prices: Price[] = [];
  for (const element of findElements(priceBlock, 'PRODUCT_PRICE')) {
    const amount = findNumber(element, 'PRICE_AMOUNT');
    if (amount === undefined) continue;
    const skippedKind = findSkippedKind(element, priceBlock, context);
    if (skippedKind) {
      context.countSkipped(skippedKind);
      continue;
    }
    prices.push({
      type: getPriceType(element),
      euros: amount * (findNumber(element, 'PRICE_FACTOR') ?? 1),
      lowerBound: findNumber(element, 'LOWER_BOUND') ?? 1,
      startDate: findDate(priceBlock, 'VALID_START_DATE') ?? '',
      isExpired: (findDate(priceBlock, 'VALID_END_DATE') ?? context.today) < context.today,
    });
  }
  return prices;
}

/** An expired price is the fallback for a price type that has no current one. */
function compareByPreference(left: Price, right: Price): number {
  return (
    Number(left.euros === 0) - Number(right.euros === 0) ||
    PRICE_TYPES.indexOf(left.type) - PRICE_TYPES.indexOf(right.type) ||
    Number(left.isExpired) - Number(right.isExpired) ||
    left.lowerBound - right.lowerBound ||
    right.startDate.localeCompare(left.startDate)
  );
}

export function readPrice(
  product: XmlElement,
  context: BmecatContext,
): Pick<ProductFields, 'listPrice' | 'netPrice'> | null {
  const [price, ...otherPrices] = findElements(product, 'PRODUCT_PRICE_DETAILS')
    .flatMap((priceBlock) => readUsablePrices(priceBlock, context))
    .toSorted(compareByPreference);
  if (!price) return null;

  for (const { lowerBound } of otherPrices) {
    context.countSkipped(lowerBound > price.lowerBound ? 'quantity tiers' : 'further prices of an article');
  }
  return price.type === 'net_customer' ? { netPrice: price.euros } : { listPrice: price.euros };
}
