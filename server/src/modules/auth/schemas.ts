import { z } from 'zod';
import { MAX_PASSWORD_LENGTH } from '@/domain/limits';
import { labelSchema, timestampSchema } from '../../http/schemas';
import { newPasswordSchema, userSchema } from '../users/schemas';

const MAX_TOKEN_LENGTH = 512;

export const loginRequestSchema = z
  .object({
    customerNumber: labelSchema,
    username: labelSchema,
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  })
  .meta({ id: 'LoginRequest' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: z.string().min(1).max(MAX_TOKEN_LENGTH) })
  .meta({ id: 'RefreshTokenRequest' });

export const passwordChangeSchema = z
  .object({
    currentPassword: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'PasswordChange' });

export const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    expiresAt: timestampSchema.describe('Expiry of the access token'),
  })
  .meta({ id: 'Session' });

export const loginResponseSchema = z
  .object({ ...sessionSchema.shape, user: userSchema })
  .meta({ id: 'LoginResponse' });

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type LoginResponse = z.infer<typeof loginResponseSchema>;
