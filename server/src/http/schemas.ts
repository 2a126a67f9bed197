import { z } from 'zod';
import { BASIS_POINTS_PER_WHOLE } from '@/domain/money';
import { MAX_QUANTITY } from '@/domain/quantity';

const MAX_IDENTIFIER_LENGTH = 100;
const MAX_LABEL_LENGTH = 200;
const MAX_PRICE_CENTS = 1_000_000_000;
const MAX_PRICE_UNIT = 1_000_000;

/** An id, article number, customer number or code. */
export const identifierSchema = z.string().min(1).max(MAX_IDENTIFIER_LENGTH);
export const labelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);
export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);
export const priceCentsSchema = z.int().min(0).max(MAX_PRICE_CENTS);
export const priceUnitSchema = z.int().min(1).max(MAX_PRICE_UNIT);
export const basisPointsSchema = z.int().min(0).max(BASIS_POINTS_PER_WHOLE);
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });
export const binaryBodySchema = z.instanceof(Buffer, { error: 'Expected a request body' });

export const idParamsSchema = z.object({ id: identifierSchema });

export const branchQuerySchema = z.object({
  branchId: identifierSchema
    .optional()
    .describe("Branch of the stock figures. Defaults to the user's branch."),
});

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

/** Express parses a query key that occurs once as a string, and a repeated one as an array. */
export function createRepeatableSchema<Schema extends z.ZodType>(
  arraySchema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (typeof value === 'string' ? [value] : value), arraySchema);
}

/** Returns a refinement that refuses an array in which two items have the same value for `key`. */
export function requireUnique<Key extends string>(
  key: Key,
): (items: Record<Key, unknown>[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const seenValues = new Set<unknown>();
    for (const [index, item] of items.entries()) {
      if (seenValues.has(item[key]))
        context.addIssue({ code: 'custom', path: [index, key], message: `Duplicate ${key}` });
      seenValues.add(item[key]);
    }
  };
}

/** `nullable()` for a named schema. With `nullable()`, the OpenAPI component itself would become nullable. */
export function allowNull<Schema extends z.ZodType>(schema: Schema): z.ZodUnion<[Schema, z.ZodNull]> {
  return schema.or(z.null());
}
