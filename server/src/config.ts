import path from 'node:path';
import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();
const webUrlSchema = z.url({ protocol: /^https?$/ });

// Express's `true` is not offered: it would let any client choose its address and evade the rate limits.
const trustProxySchema = z
  .string()
  .refine(
    (value) => value !== 'true' && value !== 'false',
    'Expected a proxy count or comma-separated proxy addresses',
  )
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value));

const configSchema = z
  .object({
    DATA_DIRECTORY: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY: trustProxySchema.default(0),
    TIME_ZONE: z.string().refine(isTimeZone, 'Expected an IANA time zone').default('Europe/Berlin'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    REGISTRATION_URL: webUrlSchema.optional(),
    BRANCH_FINDER_URL: webUrlSchema.optional(),
    PRIVACY_POLICY_URL: webUrlSchema.optional(),
    RATE_LIMIT_PER_MINUTE: countSchema.default(1200),
    PUBLIC_RATE_LIMIT_PER_MINUTE: countSchema.default(300),
    LOGIN_FAILURE_LIMIT: countSchema.default(10),
  })
  .transform((environment) => ({
    dataDirectory: path.resolve(environment.DATA_DIRECTORY),
    host: environment.HOST,
    port: environment.PORT,
    trustProxy: environment.TRUST_PROXY,
    timeZone: environment.TIME_ZONE,
    logLevel: environment.LOG_LEVEL,
    registrationUrl: environment.REGISTRATION_URL ?? null,
    branchFinderUrl: environment.BRANCH_FINDER_URL ?? null,
    privacyPolicyUrl: environment.PRIVACY_POLICY_URL ?? null,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    publicRateLimitPerMinute: environment.PUBLIC_RATE_LIMIT_PER_MINUTE,
    loginFailureLimit: environment.LOGIN_FAILURE_LIMIT,
  }));

export type Config = z.output<typeof configSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
