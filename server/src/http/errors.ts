import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  INVALID_REFRESH_TOKEN: 401,
  NOT_FOUND: 404,
  PRICE_CHANGED: 409,
  PRODUCT_NOT_ORDERABLE: 409,
  QUOTE_EXPIRED: 409,
  QUOTE_NOT_OPEN: 409,
  IDEMPOTENCY_KEY_REUSED: 409,
  INVALID_STATUS_TRANSITION: 409,
  PAYLOAD_TOO_LARGE: 413,
  VALIDATION_FAILED: 422,
  INCORRECT_PASSWORD: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
};

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const fieldErrorSchema = z.object({
  field: z.string().meta({ example: 'lines.0.qty' }),
  message: z.string(),
});

const conflictingLineSchema = z.object({
  index: z.int(),
  articleNumber: z.string(),
  unitPriceCents: z.int().nullable(),
  priceUnit: z.int(),
  totalCents: z.int().nullable(),
});

const errorDetailsSchema = z
  .object({
    fields: z.array(fieldErrorSchema).describe('The invalid fields of a 422'),
    lines: z.array(conflictingLineSchema).describe('The refused order lines; all lines for PRICE_CHANGED'),
    totalCents: z.int().describe('The current total for PRICE_CHANGED'),
  })
  .partial()
  .meta({ id: 'ErrorDetails' });

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string().describe('For developers. Clients show their own text for `code`.'),
    details: errorDetailsSchema.optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ConflictingLine = z.infer<typeof conflictingLineSchema>;
type FieldError = z.infer<typeof fieldErrorSchema>;
type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** An error that the client receives as it is. Its `code` determines the HTTP status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super('NOT_FOUND', `${resourceName} ${id} not found`);
  }
}

export class ValidationError extends ApiError {
  constructor(...fields: FieldError[]) {
    super('VALIDATION_FAILED', fields.map(({ field, message }) => `${field}: ${message}`).join('; '), {
      fields,
    });
  }
}
