import type { Illustration } from '../illustrations/illustration';

export type DiscountGroup =
  | 'CABLE'
  | 'PROTECTION'
  | 'INSTALLATION'
  | 'LIGHTING'
  | 'TOOLS'
  | 'BUILDING'
  | 'SATELLITE'
  | 'AUTOMATION'
  | 'RENEWABLE';

/** One technical version of a family. Each of the range's manufacturers makes an article of it. */
export type ProductVariant = {
  name: string;
  attributes: Record<string, string | number>;
  /** Typical list price per price unit. Each manufacturer's price deviates from it. */
  listPriceEuros: number;
  illustration: Illustration;
  /** Defaults to 1. */
  packSize?: number;
  copperKgPerKm?: number;
};

export type ProductFamily = {
  /** The second and third level of the category tree. */
  categories: [string, string];
  description: string;
  /** Defaults to `pc`. */
  unit?: 'm' | 'pc';
  /** Defaults to 1. */
  priceUnit?: number;
  /** Marks the family's first article as new. */
  hasNewArticle?: boolean;
  /** Overrides the number of variants that the small catalog contains. */
  smallCatalogVariantCount?: number;
  /** Ordered from the most common variant to the rarest. */
  variants: ProductVariant[];
};

export type ProductRange = {
  /** The top level of the category tree. */
  category: string;
  discountGroup: DiscountGroup;
  /** Invented names. */
  manufacturers: string[];
  families: ProductFamily[];
};
