import { z } from 'zod';
import { MAX_SEARCH_QUERY_LENGTH, MIN_SEARCH_QUERY_LENGTH, SEARCH_PAGE_SIZE } from '@/domain/limits';
import { branchQuerySchema, createRepeatableSchema, identifierSchema } from '../../http/schemas';
import { SORT_ORDERS } from '../../search/search-request';
import { categoryReferenceSchema } from '../categories/schemas';
import { productWithStockSchema } from '../products/schemas';

export const MAX_RESULT_DEPTH = 3000;
const MAX_PAGE_SIZE = 100;
const MAX_FILTER_VALUE_COUNT = 50;

const integerSchema = z.coerce.number<number>().int();
const flagSchema = z.stringbool().meta({ type: 'boolean' }).optional();

export const searchQuerySchema = z
  .object({
    q: z
      .string()
      .trim()
      .max(MAX_SEARCH_QUERY_LENGTH)
      .optional()
      .describe('May be absent with categoryId or isNew'),
    page: integerSchema.min(1).default(1),
    size: integerSchema.min(1).max(MAX_PAGE_SIZE).default(SEARCH_PAGE_SIZE),
    sort: z.enum(SORT_ORDERS).default('relevance'),
    ...branchQuerySchema.shape,
    categoryId: identifierSchema.optional().describe('Includes its subcategories'),
    manufacturer: createRepeatableSchema(z.array(z.string().min(1)).max(MAX_FILTER_VALUE_COUNT)).optional(),
    attribute: createRepeatableSchema(
      z.array(z.string().regex(/:/, 'Expected name:value')).max(MAX_FILTER_VALUE_COUNT),
    )
      .optional()
      .describe('name:value. Values of the same attribute are alternatives.'),
    minPriceCents: integerSchema.min(0).optional(),
    maxPriceCents: integerSchema.min(0).optional(),
    inStockAtBranch: flagSchema,
    deliverable: flagSchema,
    isNew: flagSchema,
  })
  .refine(
    ({ q, categoryId, isNew }) => (q ? q.length >= MIN_SEARCH_QUERY_LENGTH : Boolean(categoryId ?? isNew)),
    {
      path: ['q'],
      error: `Expected at least ${MIN_SEARCH_QUERY_LENGTH} characters, or no q with categoryId or isNew`,
    },
  )
  .refine(({ page, size }) => page * size <= MAX_RESULT_DEPTH, {
    path: ['page'],
    error: `Expected page × size of at most ${MAX_RESULT_DEPTH}`,
  });

const facetValueSchema = z.object({ value: z.string(), count: z.int() }).meta({ id: 'FacetValue' });

const facetsSchema = z
  .object({
    manufacturers: z.array(facetValueSchema),
    categories: z.array(z.object({ ...categoryReferenceSchema.shape, count: z.int() })),
    attributes: z.array(z.object({ name: z.string(), values: z.array(facetValueSchema) })),
    priceRange: z.object({ minCents: z.int(), maxCents: z.int() }).nullable(),
    inStockAtBranchCount: z.int(),
    deliverableCount: z.int(),
  })
  .meta({ id: 'SearchFacets', description: 'Each facet is counted with all filters except its own.' });

const partialMatchSchema = z
  .object({
    ...productWithStockSchema.shape,
    unmatchedTerms: z.array(z.string()).describe('The parts of q that the product lacks, as they were typed'),
  })
  .meta({ id: 'PartialMatch' });

export const searchResultSchema = z
  .object({
    totalCount: z.int().describe('Number of products that match every term and filter'),
    items: z.array(productWithStockSchema),
    nextPage: z.int().nullable().describe(`Null after the last hit, and after ${MAX_RESULT_DEPTH} hits`),
    facets: facetsSchema,
    partialMatches: z.array(partialMatchSchema).describe('Fills up a short first page'),
    correctedQuery: z.string().nullable().describe('The query that was searched, if q had a typo'),
  })
  .meta({ id: 'SearchResult' });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResponse = z.infer<typeof searchResultSchema>;
