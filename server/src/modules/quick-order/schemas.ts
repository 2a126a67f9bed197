import { z } from 'zod';
import { QUANTITY_PROBLEMS } from '../../material-lists/quantity';
import { productWithStockSchema } from '../products/schemas';

const candidateSchema = z
  .object({
    ...productWithStockSchema.shape,
    requestedQty: z.number().nullable().describe("The row's quantity in the unit of this product"),
    qty: z.int().nullable().describe("`requestedQty` in whole packs. Null if the row's quantity is invalid."),
    hasUnitMismatch: z.boolean().describe('The row asks for a length, but the product is not sold by length'),
    unmatchedTerms: z.array(z.string()).describe('The words of the row that this product lacks'),
  })
  .meta({ id: 'QuickOrderCandidate' });

const rowSchema = z
  .object({
    rowNumber: z.int().describe('The line of the text or the row of the sheet, from 1'),
    rawText: z.string(),
    identifier: z.string().describe('The number or the free text that names the item'),
    quantityText: z.string().describe('The quantity as written, with its unit'),
    requestedQty: z.number().nullable().describe('The number in `quantityText`'),
    qtyOptions: z.array(z.number()).describe('The possible readings of an ambiguous quantity'),
    qty: z.int().nullable().describe('The quantity to order of the first candidate'),
    status: z.enum(['matched', 'ambiguous', 'notFound', 'invalid']),
    problem: z
      .enum([...QUANTITY_PROBLEMS, 'roundedIdentifier', 'discontinued'])
      .nullable()
      .describe('Why the row is invalid'),
    candidates: z.array(candidateSchema).describe('Best first. For a discontinued product, its successor.'),
  })
  .meta({ id: 'QuickOrderRow' });

export const quickOrderResultSchema = z.object({ rows: z.array(rowSchema) });

export type QuickOrderCandidate = z.infer<typeof candidateSchema>;
export type QuickOrderRow = z.infer<typeof rowSchema>;
