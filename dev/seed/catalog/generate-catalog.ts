import type { SeedSize } from '../seed-size';
import {
  type Article,
  type ArticleSource,
  createBaseArticle,
  createRegularArticle,
  findKnownArticle,
  getLeadTimeDays,
  isStockItem,
} from './article';
import type { ProductVariant } from './product-family';
import { AUTOMATION } from './ranges/automation';
import { BUILDING_TECHNOLOGY } from './ranges/building-technology';
import { CABLES } from './ranges/cables';
import { CIRCUIT_PROTECTION } from './ranges/circuit-protection';
import { INSTALLATION_MATERIAL } from './ranges/installation/installation-material';
import { LIGHTING } from './ranges/lighting';
import { RENEWABLE_ENERGY } from './ranges/renewable-energy';
import { SATELLITE } from './ranges/satellite';
import { TOOLS } from './ranges/tools';

const RANGES = [
  CABLES,
  INSTALLATION_MATERIAL,
  CIRCUIT_PROTECTION,
  LIGHTING,
  TOOLS,
  BUILDING_TECHNOLOGY,
  SATELLITE,
  AUTOMATION,
  RENEWABLE_ENERGY,
];

const SMALL_VARIANT_COUNT = 10;
const SMALL_MANUFACTURER_COUNT = 3;
const FULL_ARTICLE_COUNT = 500_000;
const FULL_STOCK_ITEM_COUNT = 100_000;

function listArticleSources(): ArticleSource[] {
  const families = RANGES.flatMap((range) => range.families.map((family) => ({ range, family })));
  return families.flatMap(({ range, family }, familyIndex) =>
    family.variants.flatMap((variant, variantIndex) =>
      range.manufacturers.map((manufacturer, manufacturerIndex) => ({
        range,
        family,
        familyIndex,
        variant,
        variantIndex,
        manufacturer,
        manufacturerIndex,
      })),
    ),
  );
}

function isInSmallCatalog({
  family,
  variant,
  variantIndex,
  manufacturer,
  manufacturerIndex,
}: ArticleSource): boolean {
  const isCommonVariant = variantIndex < (family.smallCatalogVariantCount ?? SMALL_VARIANT_COUNT);
  const isKnownArticle = findKnownArticle(manufacturer, variant.name) !== undefined;
  return isKnownArticle || (isCommonVariant && manufacturerIndex < SMALL_MANUFACTURER_COUNT);
}

/** Extends the default catalog with further series until both counts of the full catalog are met. */
function generateFullCatalog(sources: ArticleSource[]): Article[] {
  const baseArticles = sources.map(createBaseArticle);
  const extraCount = FULL_ARTICLE_COUNT - baseArticles.length;
  const extraStockItemCount = FULL_STOCK_ITEM_COUNT - baseArticles.filter(isStockItem).length;

  const seriesIndexes = Array.from(
    { length: Math.ceil(extraCount / sources.length) },
    (_, index) => index + 1,
  );
  const extraArticles = seriesIndexes
    .flatMap((seriesIndex) => sources.map((source) => createRegularArticle(source, seriesIndex)))
    .slice(0, extraCount)
    .map((article, index) =>
      index < extraStockItemCount
        ? article
        : { ...article, leadTimeDays: getLeadTimeDays(article.articleNumber) },
    );
  return [...baseArticles, ...extraArticles];
}

/** Each size contains the articles of the smaller sizes unchanged. */
export function generateCatalog(size: SeedSize): Article[] {
  const sources = listArticleSources();
  switch (size) {
    case 'small':
      return sources.filter(isInSmallCatalog).map(createBaseArticle);
    case 'default':
      return sources.map(createBaseArticle);
    case 'full':
      return generateFullCatalog(sources);
  }
}

export function listVariants(): ProductVariant[] {
  return RANGES.flatMap((range) => range.families).flatMap((family) => family.variants);
}
