import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';

import { getImageNames } from '../illustrations/render-illustration';
import { type Article, isDiscontinued, isStockItem } from './article';
import { COPPER } from './copper';
import { listVariants } from './generate-catalog';

type CsvValue = string | number | boolean | null | undefined;

function formatEuros(cents: number): string {
  return (cents / 100).toFixed(2);
}

const COLUMNS: Record<string, (article: Article) => CsvValue> = {
  articleNumber: (article) => article.articleNumber,
  name: (article) => article.name,
  description: (article) => article.description,
  manufacturer: (article) => article.manufacturer,
  manufacturerPartNo: (article) => article.manufacturerPartNo,
  ean: (article) => article.ean,
  images: (article) => article.illustration && getImageNames(article.illustration).join('|'),
  categoryPath: (article) => article.categoryPath.join(' > '),
  unit: (article) => article.unit,
  packSize: (article) => article.packSize,
  listPrice: (article) => (article.listPriceCents === null ? null : formatEuros(article.listPriceCents)),
  priceUnit: (article) => article.priceUnit,
  discountGroup: (article) => article.discountGroup,
  isStockItem,
  isNew: (article) => article.isNew,
  leadTimeDays: (article) => article.leadTimeDays,
  isDiscontinued,
  successorArticleNumber: (article) => article.successorArticleNumber,
  metalCode: (article) => (article.copperKgPerKm === null ? null : COPPER.metalCode),
  metalWeightKgPer1000Units: (article) => article.copperKgPerKm,
  metalBasePricePer100Kg: (article) =>
    article.copperKgPerKm === null ? null : formatEuros(COPPER.basePriceCentsPer100Kg),
};

function* generateRows(articles: Iterable<Article>): Generator<CsvValue[]> {
  const attributeNames = [...new Set(listVariants().flatMap((variant) => Object.keys(variant.attributes)))];
  const valueGetters = Object.values(COLUMNS);
  yield [...Object.keys(COLUMNS), ...attributeNames.map((name) => `attribute:${name}`)];
  for (const article of articles) {
    yield [
      ...valueGetters.map((getValue) => getValue(article)),
      ...attributeNames.map((name) => article.attributes[name]),
    ];
  }
}

/** Writes `articles` in the product CSV format, as the supplier's ERP would export them. */
export async function writeCatalogCsv(articles: Iterable<Article>, filePath: string): Promise<void> {
  await pipeline(
    generateRows(articles),
    stringify({ cast: { boolean: String } }),
    createWriteStream(filePath),
  );
}
