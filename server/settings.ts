import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const postgresUrlSchema = z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL');
const positiveIntegerSchema = z.coerce.number().int().positive();

const settingsSchema = z.object({
  DATABASE_URL: postgresUrlSchema,
  DELETION_LEDGER_URL: postgresUrlSchema,
  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: z.string().pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' })),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  AUTH_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(120),
  SYNC_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(1200),
});

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid settings. ${problems.join('; ')}`);
}
