import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { groupBy } from '@/server/src/group-by';

import { getImageNames } from '../illustrations/render-illustration';
import { type Article, isDiscontinued, isStockItem } from './article';
import { COPPER } from './copper';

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

function formatCsv(articles: Article[]): string {
  const attributeNames = [...new Set(articles.flatMap((article) => Object.keys(article.attributes)))];
  const header = [...Object.keys(COLUMNS), ...attributeNames.map((name) => `attribute:${name}`)];
  const rows = articles.map((article) => [
    ...Object.values(COLUMNS).map((getValue) => getValue(article)),
    ...attributeNames.map((name) => article.attributes[name]),
  ]);
  return stringify([header, ...rows], { cast: { boolean: String } });
}

/**
 * Writes `articles` in the product CSV format and returns the file paths.
 * Each family gets its own file, because the column order becomes the order of a product's attributes.
 */
export function writeCatalogCsv(articles: Article[], outputDirectory: string): string[] {
  const articlesByFamily = groupBy(articles, (article) => article.categoryPath.join());
  return [...articlesByFamily.values()].map((familyArticles, familyIndex) => {
    const filePath = path.join(outputDirectory, `family-${String(familyIndex).padStart(2, '0')}.csv`);
    writeFileSync(filePath, formatCsv(familyArticles));
    return filePath;
  });
}
