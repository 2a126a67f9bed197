import type { ProductFields } from '../product-record';

/** Without a `priceUnit`, the price unit of the article's A record applies. */
type Price = { cents: number; priceUnit?: number };

/** What one record, or all records of a delivery, say about an article. */
export type ArticleValues = Pick<
  ProductFields,
  'name' | 'unit' | 'priceUnit' | 'packSize' | 'ean' | 'manufacturerPartNo' | 'isDiscontinued'
> & {
  listPrice?: Price;
  netPrice?: Price;
  /** '' removes the stored discount group. */
  discountGroup?: string;
  mainGroup?: string;
  productGroup?: string;
  longTextKey?: string;
  /** The lines of D records by line number: free text, or the key of a text block to insert. */
  dimensionLines?: Record<number, string | { textKey: string }>;
  /** null removes the stored copper fields. */
  copper?: { weightKgPer1000Units: number; basePricePer100Kg: number } | null;
  successorArticleNumber?: string;
  previousArticleNumber?: string;
};

/** Returns `earlier` overridden by `later`. It extends `earlier.dimensionLines` in place. */
export function mergeArticleValues(earlier: ArticleValues, later: ArticleValues): ArticleValues {
  return {
    name: later.name ?? earlier.name,
    unit: later.unit ?? earlier.unit,
    priceUnit: later.priceUnit ?? earlier.priceUnit,
    packSize: later.packSize ?? earlier.packSize,
    ean: later.ean ?? earlier.ean,
    manufacturerPartNo: later.manufacturerPartNo ?? earlier.manufacturerPartNo,
    isDiscontinued: later.isDiscontinued ?? earlier.isDiscontinued,
    listPrice: later.listPrice ?? earlier.listPrice,
    netPrice: later.netPrice ?? earlier.netPrice,
    discountGroup: later.discountGroup ?? earlier.discountGroup,
    mainGroup: later.mainGroup ?? earlier.mainGroup,
    productGroup: later.productGroup ?? earlier.productGroup,
    longTextKey: later.longTextKey ?? earlier.longTextKey,
    dimensionLines: Object.assign(earlier.dimensionLines ?? {}, later.dimensionLines),
    copper: later.copper === undefined ? earlier.copper : later.copper,
    successorArticleNumber: later.successorArticleNumber ?? earlier.successorArticleNumber,
    previousArticleNumber: later.previousArticleNumber ?? earlier.previousArticleNumber,
  };
}
