import type { ProductRow } from '../db/schema/catalog';
import type { ProductRecord } from './product-record';
import { convertToCents, mergePrice } from './stored-price';

export const DEFAULT_UNIT = 'pc';

export function createDefaultProduct(id: number, articleNumber: string): ProductRow {
  return {
    id,
    articleNumber,
    name: '',
    description: '',
    manufacturer: '',
    manufacturerPartNo: '',
    eans: [],
    imageNames: [],
    attributes: {},
    categoryId: null,
    unit: DEFAULT_UNIT,
    packSize: 1,
    listPriceCents: null,
    priceUnit: 1,
    sourcePriceUnit: 1,
    isNetPrice: false,
    discountGroup: null,
    isStockItem: false,
    isNew: false,
    leadTimeDays: null,
    isDiscontinued: false,
    successorArticleNumber: null,
    metalCode: null,
    metalWeightKgPer1000Units: null,
    metalBasePriceCentsPer100Kg: null,
  };
}

/** Unlike `??`, lets null clear the stored value. */
function mergeNullable<Value>(value: Value | null | undefined, storedValue: Value | null): Value | null {
  return value === undefined ? storedValue : value;
}

function mergeAttributes(stored: ProductRow, record: ProductRecord): ProductRow['attributes'] {
  if (!record.fields.attributes) return stored.attributes;
  const attributes = new Map(record.replacesAttributes ? [] : Object.entries(stored.attributes));
  const storedNames = [...attributes.keys()];
  for (const [name, value] of record.fields.attributes) {
    // A header retyped in capitals means the stored attribute, not a second one.
    const key = storedNames.find((storedName) => storedName.toLowerCase() === name.toLowerCase()) ?? name;
    if (value === '') attributes.delete(key);
    else attributes.set(key, value);
  }
  return Object.fromEntries(attributes);
}

/** Returns the row that results from applying `record` to `stored`. */
export function mergeProduct(
  stored: ProductRow,
  record: ProductRecord,
  categoryId: number | null,
): ProductRow {
  const { fields } = record;
  const price = mergePrice(stored, record);
  return {
    id: stored.id,
    articleNumber: stored.articleNumber,
    name: fields.name ?? stored.name,
    description: fields.description ?? stored.description,
    manufacturer: fields.manufacturer ?? stored.manufacturer,
    manufacturerPartNo: fields.manufacturerPartNo ?? stored.manufacturerPartNo,
    eans: fields.ean ? [...new Set(fields.ean)] : stored.eans,
    imageNames: fields.images ? [...new Set(fields.images)] : stored.imageNames,
    attributes: mergeAttributes(stored, record),
    categoryId,
    unit: fields.unit ?? stored.unit,
    packSize: fields.packSize ?? stored.packSize,
    listPriceCents: price.listPriceCents,
    priceUnit: price.priceUnit,
    sourcePriceUnit: price.sourcePriceUnit,
    isNetPrice: price.isNetPrice,
    // A net price already includes the discount.
    discountGroup: price.isNetPrice ? null : mergeNullable(fields.discountGroup, stored.discountGroup),
    isStockItem: fields.isStockItem ?? stored.isStockItem,
    isNew: fields.isNew ?? stored.isNew,
    leadTimeDays: mergeNullable(fields.leadTimeDays, stored.leadTimeDays),
    isDiscontinued: fields.isDiscontinued ?? stored.isDiscontinued,
    successorArticleNumber: mergeNullable(fields.successorArticleNumber, stored.successorArticleNumber),
    metalCode: mergeNullable(fields.metalCode, stored.metalCode),
    metalWeightKgPer1000Units: mergeNullable(
      fields.metalWeightKgPer1000Units,
      stored.metalWeightKgPer1000Units,
    ),
    metalBasePriceCentsPer100Kg: mergeNullable(
      fields.metalBasePricePer100Kg && convertToCents(fields.metalBasePricePer100Kg),
      stored.metalBasePriceCentsPer100Kg,
    ),
  };
}
