import {z} from 'zod';

const requiredTextSchema = z.string('is not set');
const portSchema = z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535);

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: requiredTextSchema.pipe(z.url({protocol: /^smtps?$/, error: 'must be an SMTP URL'})),
  MAIL_FROM: requiredTextSchema,
  AUTH_SECRET: requiredTextSchema.pipe(z.string().min(16, 'must have at least 16 characters')),
  PUBLIC_URL: requiredTextSchema.pipe(z.url({protocol: /^https?$/, error: 'must be an HTTP URL'})),
  PORT: portSchema.default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().optional(),
  APP_STORE_URL: z.httpUrl('must be an HTTP URL').optional(),
  PLAY_STORE_URL: z.httpUrl('must be an HTTP URL').optional(),
});

function parseEnvironment(schema, environment) {
  // An empty HOST would otherwise listen on every interface, and an empty PORT on a random port.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path[0]} ${issue.message}`);
    throw new Error(`invalid environment (see .env.example): ${problems.join('; ')}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({DATABASE_URL: true}), environment).DATABASE_URL;
}

export function readConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    port: variables.PORT,
    host: variables.HOST,
    trustProxy: variables.TRUST_PROXY,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    logLevel: 'info',
  };
}
