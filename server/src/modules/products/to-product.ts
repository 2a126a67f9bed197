import { calculateLineTotalCents } from '@/domain/money';
import type { ListedProductRow } from '../../db/schema/catalog';
import { getImageUrl } from '../media/image-url';
import { calculatePrice, type PriceList } from '../pricing/calculate-price';
import type { Product } from './schemas';

export function toProduct(row: ListedProductRow, priceList: PriceList): Product {
  const price = calculatePrice(row, priceList);
  const priceUnit = price?.priceUnit ?? row.priceUnit;
  return {
    articleNumber: row.articleNumber,
    name: row.name,
    manufacturer: row.manufacturer,
    manufacturerPartNo: row.manufacturerPartNo,
    ean: row.eans,
    categoryId: row.categoryId?.toString() ?? null,
    attributes: row.attributes,
    imageUrls: row.imageNames.map(getImageUrl),
    unit: row.unit,
    packSize: row.packSize,
    priceUnit,
    netPriceCents: price?.netPriceCents ?? null,
    listPriceCents: convertListPriceCents(row, priceUnit),
    metalSurchargeCents: price?.metalSurchargeCents ?? 0,
    metalCode: row.metalCode,
    metalWeightKgPer1000Units: row.metalWeightKgPer1000Units,
    metalBasePriceCentsPer100Kg: row.metalBasePriceCentsPer100Kg,
    isStockItem: row.isStockItem,
    isNew: row.isNew,
    leadTimeDays: row.leadTimeDays,
    isDiscontinued: row.isDiscontinued,
    successorArticleNumber: row.successorArticleNumber,
  };
}

/** A customer's article price can refer to another `priceUnit` than the catalog's list price. */
function convertListPriceCents(row: ListedProductRow, priceUnit: number): number | null {
  if (row.listPriceCents === null || priceUnit === row.priceUnit) return row.listPriceCents;
  return calculateLineTotalCents({
    qty: priceUnit,
    unitPriceCents: row.listPriceCents,
    priceUnit: row.priceUnit,
  });
}
