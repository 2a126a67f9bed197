import { z } from 'zod';
import { MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '@/domain/limits';
import { feedback } from '../../db/schema/feedback';
import { identifierSchema, timestampSchema } from '../../http/schemas';

export const feedbackSchema = z
  .object({
    category: z.enum(feedback.category.enumValues).meta({ id: 'FeedbackCategory' }),
    message: z.string().trim().min(MIN_FEEDBACK_LENGTH).max(MAX_FEEDBACK_LENGTH),
    appVersion: identifierSchema,
    sentAt: timestampSchema,
  })
  .meta({ id: 'Feedback' });

export const integrationFeedbackSchema = z
  .object({
    id: z.int(),
    ...feedbackSchema.shape,
    receivedAt: timestampSchema,
    customerNumber: z.string().nullable().describe('Null unless the request had a valid access token'),
  })
  .meta({ id: 'IntegrationFeedback' });

export type Feedback = z.infer<typeof feedbackSchema>;
export type IntegrationFeedback = z.infer<typeof integrationFeedbackSchema>;
