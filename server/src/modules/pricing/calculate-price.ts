import { calculateMetalSurchargeCents } from '@/domain/metal-surcharge';
import { applyDiscount } from '@/domain/money';
import type { ProductRow } from '../../db/schema/catalog';
import type { MetalQuotationRow } from '../../db/schema/prices';

export type BasePrice = { priceCents: number; priceUnit: number };

/** Everything that determines one customer's prices. An update replaces the object and never mutates it. */
export type PriceList = {
  discountBasisPointsByGroup: ReadonlyMap<string, number>;
  pricesByArticleNumber: ReadonlyMap<string, BasePrice>;
  quotationsByMetalCode: ReadonlyMap<string, MetalQuotationRow>;
};

export type PriceFields = Pick<
  ProductRow,
  | 'articleNumber'
  | 'listPriceCents'
  | 'priceUnit'
  | 'discountGroup'
  | 'metalCode'
  | 'metalWeightKgPer1000Units'
  | 'metalBasePriceCentsPer100Kg'
>;

type Price = {
  /** Price of `priceUnit` units, including `metalSurchargeCents`. */
  netPriceCents: number;
  priceUnit: number;
  metalSurchargeCents: number;
};

/** The fields that many products share. With a price list they determine the `PriceTerms`. */
export type PriceClass = Omit<PriceFields, 'articleNumber' | 'listPriceCents'>;

export type PriceTerms = { discountBasisPoints: number; metalSurchargeCents: number };

/** Returns the customer's price, or null if the product has no price or its metal has no quotation. */
export function calculatePrice(product: PriceFields, priceList: PriceList): Price | null {
  const articlePrice = priceList.pricesByArticleNumber.get(product.articleNumber);
  const priceUnit = articlePrice?.priceUnit ?? product.priceUnit;
  const terms = articlePrice
    ? getArticlePriceTerms(product, priceList, priceUnit)
    : getListPriceTerms(product, priceList);
  if (!terms) return null;

  const netPriceCents = applyPriceTerms(articlePrice?.priceCents ?? product.listPriceCents ?? 0, terms);
  if (netPriceCents === null) return null;
  return { netPriceCents, priceUnit, metalSurchargeCents: terms.metalSurchargeCents };
}

/** Returns null if the metal has no quotation. */
export function getListPriceTerms(product: PriceClass, priceList: PriceList): PriceTerms | null {
  const metalSurchargeCents = getMetalSurchargeCents(product, priceList, product.priceUnit);
  if (metalSurchargeCents === null) return null;
  const discountBasisPoints = priceList.discountBasisPointsByGroup.get(product.discountGroup ?? '') ?? 0;
  return { discountBasisPoints, metalSurchargeCents };
}

/** Returns the net price, which is never 0: catalog files write 0 for "price on request". */
export function applyPriceTerms(priceCents: number, terms: PriceTerms): number | null {
  if (priceCents === 0) return null;
  const netPriceCents = applyDiscount(priceCents, terms.discountBasisPoints) + terms.metalSurchargeCents;
  return netPriceCents === 0 ? null : netPriceCents;
}

function getArticlePriceTerms(
  product: PriceClass,
  priceList: PriceList,
  priceUnit: number,
): PriceTerms | null {
  const metalSurchargeCents = getMetalSurchargeCents(product, priceList, priceUnit);
  return metalSurchargeCents === null ? null : { discountBasisPoints: 0, metalSurchargeCents };
}

function getMetalSurchargeCents(product: PriceClass, priceList: PriceList, priceUnit: number): number | null {
  if (product.metalCode === null) return 0;
  const quotation = priceList.quotationsByMetalCode.get(product.metalCode);
  if (!quotation) return null;

  const metal = {
    weightKgPer1000Units: product.metalWeightKgPer1000Units ?? 0,
    basePriceCentsPer100Kg: product.metalBasePriceCentsPer100Kg ?? 0,
  };
  return calculateMetalSurchargeCents(metal, quotation, priceUnit);
}
