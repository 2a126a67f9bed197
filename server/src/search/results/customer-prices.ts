import {
  applyPriceTerms,
  calculatePrice,
  getListPriceTerms,
  type PriceClass,
  type PriceList,
  type PriceTerms,
} from '../../modules/pricing/calculate-price';
import { Bitset } from '../collections/bitset';
import type { PriceIndex } from '../indexing/price-index';
import { findByArticleNumber } from '../indexing/product-columns';
import type { SearchIndex } from '../indexing/search-index';

type Price = ReturnType<typeof calculatePrice>;
type ArticlePrice = { productIndex: number; price: Price };

/** Calculates one of the article prices of `priceList`. Returns none for an article outside the catalog. */
export function resolveArticlePrice(
  { products, prices }: SearchIndex,
  priceList: PriceList,
  articleNumber: string,
): ArticlePrice | undefined {
  const productIndex = findByArticleNumber(products, articleNumber);
  if (productIndex === undefined) return undefined;
  const priceClass = getPriceClass(prices, productIndex);
  if (!priceClass) return undefined;
  return {
    productIndex,
    price: calculatePrice({ articleNumber, listPriceCents: null, ...priceClass }, priceList),
  };
}

/** One customer's prices by product index. Discount and surcharge are looked up once per price class. */
export class CustomerPrices {
  private readonly index: PriceIndex;
  private readonly termsByClassId: (PriceTerms | null | undefined)[];
  private readonly hasArticlePrice: Bitset;
  private readonly articlePrices = new Map<number, Price>();

  constructor(
    { products, prices }: SearchIndex,
    private readonly priceList: PriceList,
    articlePrices: readonly ArticlePrice[],
  ) {
    this.index = prices;
    this.termsByClassId = prices.priceClasses.map(() => undefined);
    this.hasArticlePrice = new Bitset(products.ids.length);
    for (const { productIndex, price } of articlePrices) {
      this.hasArticlePrice.set(productIndex, true);
      this.articlePrices.set(productIndex, price);
    }
  }

  /** Returns the price as it is displayed, or null for a price on request. */
  getNetPriceCents(productIndex: number): number | null {
    if (this.hasArticlePrice.has(productIndex))
      return this.articlePrices.get(productIndex)?.netPriceCents ?? null;
    const terms = this.getTerms(this.index.priceClassIds[productIndex] ?? 0);
    return terms && applyPriceTerms(this.index.listPricesCents[productIndex] ?? 0, terms);
  }

  /** Returns the number of units to which the net price refers. */
  getPriceUnit(productIndex: number): number {
    const pricing = this.hasArticlePrice.has(productIndex)
      ? this.articlePrices.get(productIndex)
      : getPriceClass(this.index, productIndex);
    return pricing?.priceUnit ?? 1;
  }

  private getTerms(classId: number): PriceTerms | null {
    const knownTerms = this.termsByClassId[classId];
    if (knownTerms !== undefined) return knownTerms;

    const priceClass = this.index.priceClasses[classId];
    const terms = priceClass ? getListPriceTerms(priceClass, this.priceList) : null;
    this.termsByClassId[classId] = terms;
    return terms;
  }
}

function getPriceClass(index: PriceIndex, productIndex: number): PriceClass | undefined {
  return index.priceClasses[index.priceClassIds[productIndex] ?? 0];
}
