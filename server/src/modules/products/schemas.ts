import { z } from 'zod';
import { allowNull } from '../../http/schemas';
import { categoryReferenceSchema } from '../categories/schemas';
import { metalQuotationSchema } from '../pricing/schemas';
import { stockInfoSchema } from '../stock/schemas';

export const productSchema = z
  .object({
    articleNumber: z.string(),
    name: z.string(),
    manufacturer: z.string(),
    manufacturerPartNo: z.string(),
    ean: z.array(z.string()),
    categoryId: z.string().nullable(),
    attributes: z.record(z.string(), z.string()),
    imageUrls: z.array(z.string()),
    unit: z.string(),
    packSize: z.int(),
    priceUnit: z.int().describe('Number of units to which the prices refer'),
    netPriceCents: z
      .int()
      .nullable()
      .describe("The customer's price including the metal surcharge. Null means price on request."),
    listPriceCents: z.int().nullable(),
    metalSurchargeCents: z.int(),
    metalCode: z.string().nullable(),
    metalWeightKgPer1000Units: z.number().nullable(),
    metalBasePriceCentsPer100Kg: z.int().nullable(),
    isStockItem: z.boolean(),
    isNew: z.boolean(),
    leadTimeDays: z.int().nullable(),
    isDiscontinued: z.boolean(),
    successorArticleNumber: z.string().nullable(),
  })
  .meta({ id: 'Product' });

export const productWithStockSchema = z
  .object({ ...productSchema.shape, stock: stockInfoSchema })
  .meta({ id: 'ProductWithStock' });

export const productDetailSchema = z
  .object({
    ...productSchema.shape,
    description: z.string(),
    categoryPath: z.array(categoryReferenceSchema),
    successor: allowNull(productSchema),
    metalQuotation: allowNull(metalQuotationSchema),
  })
  .meta({ id: 'ProductDetail' });

export type Product = z.infer<typeof productSchema>;
export type ProductWithStock = z.infer<typeof productWithStockSchema>;
export type ProductDetail = z.infer<typeof productDetailSchema>;
