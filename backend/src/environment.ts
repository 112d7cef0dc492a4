import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    TOKEN_SECRET: z.string().min(MIN_SECRET_LENGTH),
    SMTP_URL: z.string().regex(/^smtps?:\/\//),
    MAIL_FROM: z.string().includes('@'),
    OIDC_ISSUER: z.url().startsWith('https://').optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(',').map(address => address.trim()))
      .default(['loopback']),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(values => !values.OIDC_ISSUER === !values.OIDC_CLIENT_ID, {
    path: ['OIDC_CLIENT_ID'],
    error: 'must be set together with OIDC_ISSUER',
  });

/** Treats an empty variable as unset. The error names every invalid variable and no value. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const { data, error } = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    { error: issue => (issue.input === undefined ? 'is not set' : undefined) },
  );
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) => `  ${path.join()}: ${message}`,
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return data;
}
