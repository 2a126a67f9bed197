import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { identifierSchema } from '../../http/schemas';

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const userSettingsSchema = z.object({
  defaultBranchId: identifierSchema,
  biometricEnabled: z.boolean(),
  trackingConsent: z.boolean(),
});

export const userSchema = z
  .object({
    id: z.string(),
    customerNumber: z.string(),
    username: z.string(),
    companyName: z.string(),
    ...userSettingsSchema.shape,
  })
  .meta({ id: 'User' });

export const userUpdateSchema = userSettingsSchema.partial().meta({ id: 'UserUpdate' });

export const userInputSchema = z
  .object({
    defaultBranchId: identifierSchema.describe("Replaces the user's own choice only when it changes"),
    password: newPasswordSchema
      .optional()
      .describe('Unchanged if absent. A user without one cannot sign in.'),
    isDisabled: z.boolean().optional().describe('Unchanged if absent'),
  })
  .meta({ id: 'UserInput' });

export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
export type UserInput = z.infer<typeof userInputSchema>;
