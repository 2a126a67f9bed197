import { z } from 'zod';
import { MAX_QUANTITY } from '@/domain/quantity';
import { normalizeLine, normalizeMultilineText } from '../text-files/normalize-text';
import { ImportError, quoteValue, type SourceLocation } from './import-error';

const MAX_CATEGORY_DEPTH = 10;
const MAX_CODE_LENGTH = 50;
const MAX_LABEL_LENGTH = 500;
const MAX_TEXT_LENGTH = 64_000;
const MAX_LIST_LENGTH = 100;
const MAX_PRICE_EUROS = 10_000_000;
const MAX_PRICE_UNIT = 1_000_000;
const MAX_LEAD_TIME_DAYS = 999;
const MAX_METAL_WEIGHT_KG = 1_000_000;

const lineSchema = z.string().overwrite(normalizeLine);
const codeSchema = lineSchema.min(1, 'Must not be empty').max(MAX_CODE_LENGTH);
const labelSchema = lineSchema.max(MAX_LABEL_LENGTH);
const requiredLabelSchema = labelSchema.min(1, 'Must not be empty');
const categoryPathSchema = z.array(requiredLabelSchema).max(MAX_CATEGORY_DEPTH);
const eurosSchema = z.number().min(0).max(MAX_PRICE_EUROS);

// The keys are the product CSV's column names, so an error names the column.
const productFieldsSchema = z
  .object({
    name: requiredLabelSchema,
    description: z.string().overwrite(normalizeMultilineText).max(MAX_TEXT_LENGTH),
    manufacturer: labelSchema,
    manufacturerPartNo: labelSchema,
    ean: z.array(codeSchema).max(MAX_LIST_LENGTH),
    images: z.array(requiredLabelSchema).max(MAX_LIST_LENGTH),
    categoryPath: categoryPathSchema,
    /** Used only for a product that has no category. */
    defaultCategoryPath: categoryPathSchema,
    /** Pairs of name and value. An empty value removes the attribute. */
    attributes: z.array(z.tuple([requiredLabelSchema, lineSchema.max(MAX_TEXT_LENGTH)])),
    unit: codeSchema,
    packSize: z.int().min(1).max(MAX_QUANTITY),
    listPrice: eurosSchema.nullable(),
    /** Used only for a product that has no list price. */
    netPrice: eurosSchema,
    priceUnit: z.int().min(1).max(MAX_PRICE_UNIT),
    discountGroup: codeSchema.nullable(),
    isStockItem: z.boolean(),
    isNew: z.boolean(),
    leadTimeDays: z.int().min(0).max(MAX_LEAD_TIME_DAYS).nullable(),
    isDiscontinued: z.boolean(),
    successorArticleNumber: codeSchema.nullable(),
    metalCode: codeSchema.toUpperCase().nullable(),
    metalWeightKgPer1000Units: z.number().min(0).max(MAX_METAL_WEIGHT_KG).nullable(),
    metalBasePricePer100Kg: eurosSchema.nullable(),
  })
  .partial()
  .extend({ articleNumber: codeSchema });

const compiledFieldsSchema = z.compile(productFieldsSchema, { strict: true });

/** A field that is undefined leaves the stored value unchanged. Prices are in euros per `priceUnit`. */
export type ProductFields = z.infer<typeof productFieldsSchema>;

/** What one source says about one article. Every format is read into these. */
export type ProductRecord = {
  location: SourceLocation;
  fields: ProductFields;
  /** Set if `fields.attributes` is the whole set, which replaces the stored one. */
  replacesAttributes?: boolean;
  /** Set if `fields.priceUnit` applies to the supplier's prices from now on, but not to the stored price. */
  keepsStoredPrice?: boolean;
  /** Set if `fields.categoryPath` names only the upper levels, so a stored category below it stays. */
  keepsSubcategory?: boolean;
  /** Set if the record only assigns `fields.categoryPath` to a product that is already stored. */
  isCategoryAssignment?: boolean;
  /** The old number of a renumbered article, whose stored values the new one starts from. */
  previousArticleNumber?: string;
};

/** Returns the record with normalized texts, or throws an ImportError that names the field. */
export function validateProductRecord(record: ProductRecord): ProductRecord {
  const result = compiledFieldsSchema.safeParse(record.fields, { reportInput: true });
  if (result.success) return { ...record, fields: result.data };

  const [issue] = result.error.issues;
  throw new ImportError(`${issue?.message} (found ${quoteValue(String(issue?.input))})`, {
    ...record.location,
    field: String(issue?.path[0]),
  });
}
