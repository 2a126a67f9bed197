import { calculateCheckDigit } from '@/domain/barcode-gtin';

import type { Illustration } from '../illustrations/illustration';
import { KNOWN_ARTICLES, type KnownArticle } from '../known-articles';
import { getRandomFraction, getRandomInteger } from '../random';
import type { DiscountGroup, ProductFamily, ProductRange, ProductVariant } from './product-family';

export type Article = {
  articleNumber: string;
  name: string;
  description: string;
  manufacturer: string;
  manufacturerPartNo: string;
  ean: string;
  categoryPath: string[];
  attributes: ProductVariant['attributes'];
  illustration: Illustration | null;
  unit: string;
  packSize: number;
  listPriceCents: number | null;
  priceUnit: number;
  discountGroup: DiscountGroup;
  copperKgPerKm: number | null;
  isNew: boolean;
  /** Null for a stock item. */
  leadTimeDays: number | null;
  /** Null unless the article is discontinued. */
  successorArticleNumber: string | null;
};

/** One manufacturer's version of one variant, with its indexes in the catalog. */
export type ArticleSource = {
  range: ProductRange;
  family: ProductFamily;
  familyIndex: number;
  variant: ProductVariant;
  variantIndex: number;
  manufacturer: string;
  manufacturerIndex: number;
};

/** Lower numbers are reserved for `KNOWN_ARTICLES`. */
const FIRST_ARTICLE_NUMBER = 11_201_000;
const ARTICLE_NUMBER_STRIDES = { family: 1_000_000, series: 10_000, variant: 10 };

/** GS1 reserves the prefix 952 for demonstrations, so no EAN belongs to a real product. */
const EAN_PREFIX = '9520';

const MIN_PRICE_PERCENT = 86;
const MAX_PRICE_PERCENT = 120;
const NON_STOCK_SHARE_OF_RAREST_VARIANT = 0.5;
const IRREGULARITY_SHARE = 0.01;

const KNOWN_ARTICLES_BY_TITLE = new Map<string, KnownArticle>(
  Object.values(KNOWN_ARTICLES).map((article) => [`${article.manufacturer} ${article.name}`, article]),
);

export function findKnownArticle(manufacturer: string | undefined, name: string): KnownArticle | undefined {
  return KNOWN_ARTICLES_BY_TITLE.get(`${manufacturer} ${name}`);
}

function createArticleNumber(source: ArticleSource, seriesIndex: number): string {
  return String(
    FIRST_ARTICLE_NUMBER +
      source.familyIndex * ARTICLE_NUMBER_STRIDES.family +
      seriesIndex * ARTICLE_NUMBER_STRIDES.series +
      source.variantIndex * ARTICLE_NUMBER_STRIDES.variant +
      source.manufacturerIndex,
  );
}

function createEan(articleNumber: string): string {
  const payload = EAN_PREFIX + articleNumber;
  return `${payload}${calculateCheckDigit(payload)}`;
}

function createPartNumber(
  { manufacturer, familyIndex, variantIndex }: ArticleSource,
  seriesIndex: number,
): string {
  const familyCode = getRandomInteger(`familyCode:${manufacturer}`, 100, 900) + familyIndex;
  const variantCode = seriesIndex * 1000 + 100 + variantIndex;
  return `${manufacturer.slice(0, 2).toUpperCase()}-${familyCode}-${variantCode}`;
}

/** The first manufacturer charges the typical price, which keeps its known articles in line with their family. */
function calculateListPriceCents(source: ArticleSource, seriesIndex: number): number {
  const key = `price:${source.manufacturer}:${source.familyIndex}`;
  const percent =
    source.manufacturerIndex === 0 ? 100 : getRandomInteger(key, MIN_PRICE_PERCENT, MAX_PRICE_PERCENT);
  return Math.round(source.variant.listPriceEuros * (percent + seriesIndex));
}

export function isStockItem(article: Article): boolean {
  return article.leadTimeDays === null;
}

export function isDiscontinued(article: Article): boolean {
  return article.successorArticleNumber !== null;
}

export function getLeadTimeDays(articleNumber: string): number {
  return getRandomInteger(`leadTime:${articleNumber}`, 2, 10);
}

/** Returns a stock item with a price and an image. A `seriesIndex` above 0 repeats the variant under a series name. */
export function createRegularArticle(source: ArticleSource, seriesIndex: number): Article {
  const { range, family, variant, manufacturer } = source;
  const articleNumber = createArticleNumber(source, seriesIndex);
  return {
    articleNumber,
    name: seriesIndex === 0 ? variant.name : `${variant.name}, series X${seriesIndex}`,
    description: family.description,
    manufacturer,
    manufacturerPartNo: createPartNumber(source, seriesIndex),
    ean: createEan(articleNumber),
    categoryPath: [range.category, ...family.categories],
    attributes: variant.attributes,
    illustration: variant.illustration,
    unit: family.unit ?? 'pc',
    packSize: variant.packSize ?? 1,
    listPriceCents: calculateListPriceCents(source, seriesIndex),
    priceUnit: family.priceUnit ?? 1,
    discountGroup: range.discountGroup,
    copperKgPerKm: variant.copperKgPerKm ?? null,
    isNew: false,
    leadTimeDays: null,
    successorArticleNumber: null,
  };
}

function applyKnownArticle(article: Article, knownArticle: KnownArticle): Article {
  return {
    ...article,
    articleNumber: knownArticle.articleNumber,
    ean: knownArticle.ean,
    listPriceCents: knownArticle.listPriceCents,
    illustration: knownArticle.hasImage === false ? null : article.illustration,
    leadTimeDays: knownArticle.leadTimeDays ?? null,
    successorArticleNumber: knownArticle.successorArticleNumber ?? null,
  };
}

/** Returns the first manufacturer's article of the same variant, unless a known article has replaced it. */
function findSuccessorArticleNumber(source: ArticleSource): string | null {
  const isReplaced = findKnownArticle(source.range.manufacturers[0], source.variant.name) !== undefined;
  return isReplaced ? null : createArticleNumber({ ...source, manufacturerIndex: 0 }, 0);
}

/** Makes rare variants non-stock, and takes price, image or availability from a few articles. */
function applyIrregularities(article: Article, source: ArticleSource): Article {
  const isSelected = (trait: string, share: number): boolean =>
    getRandomFraction(`${trait}:${article.articleNumber}`) < share;
  const nonStockShare =
    (NON_STOCK_SHARE_OF_RAREST_VARIANT * source.variantIndex) / source.family.variants.length;
  // The first manufacturer supplies the successors, offers and order history, so its articles stay orderable.
  const share = source.manufacturerIndex === 0 ? 0 : IRREGULARITY_SHARE;
  return {
    ...article,
    leadTimeDays: isSelected('nonStock', nonStockShare) ? getLeadTimeDays(article.articleNumber) : null,
    listPriceCents: isSelected('noPrice', share) ? null : article.listPriceCents,
    illustration: isSelected('noImage', share) ? null : article.illustration,
    successorArticleNumber: isSelected('discontinued', share) ? findSuccessorArticleNumber(source) : null,
  };
}

/** Returns the article of `source` in the first series, which every seed size draws from. */
export function createBaseArticle(source: ArticleSource): Article {
  const isFirstOfFamily = source.variantIndex === 0 && source.manufacturerIndex === 0;
  const article = {
    ...createRegularArticle(source, 0),
    isNew: isFirstOfFamily && source.family.hasNewArticle === true,
  };
  const knownArticle = findKnownArticle(source.manufacturer, source.variant.name);
  return knownArticle ? applyKnownArticle(article, knownArticle) : applyIrregularities(article, source);
}
