import { z } from 'zod';
import { identifierSchema, timestampSchema } from '../../http/schemas';

const MAX_BATCH_EVENT_COUNT = 100;
const MAX_PROPERTY_LENGTH = 200;
const MAX_PROPERTIES_JSON_LENGTH = 1000;

const propertyValueSchema = z.union([z.string().max(MAX_PROPERTY_LENGTH), z.number(), z.boolean()]);

const analyticsEventSchema = z
  .object({
    name: identifierSchema,
    occurredAt: timestampSchema,
    properties: z
      .record(identifierSchema, propertyValueSchema)
      .refine(
        (properties) => JSON.stringify(properties).length <= MAX_PROPERTIES_JSON_LENGTH,
        `Expected at most ${MAX_PROPERTIES_JSON_LENGTH} characters of JSON`,
      )
      .default({}),
  })
  .meta({ id: 'AnalyticsEvent' });

export const analyticsBatchSchema = z
  .object({
    installationId: identifierSchema.describe('Random id that the app creates after consent'),
    events: z.array(analyticsEventSchema).min(1).max(MAX_BATCH_EVENT_COUNT),
  })
  .meta({ id: 'AnalyticsBatch' });

export const integrationAnalyticsEventSchema = z
  .object({ id: z.int(), installationId: z.string(), ...analyticsEventSchema.shape })
  .meta({ id: 'IntegrationAnalyticsEvent' });

export type AnalyticsBatch = z.infer<typeof analyticsBatchSchema>;
export type IntegrationAnalyticsEvent = z.infer<typeof integrationAnalyticsEventSchema>;
