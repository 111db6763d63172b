import {z} from 'zod';

const requiredTextSchema = z.string('is not set').min(1, 'is not set');

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema,
  SMTP_URL: requiredTextSchema.pipe(z.url({protocol: /^smtps?$/, error: 'must be an SMTP URL'})),
  MAIL_FROM: requiredTextSchema,
  AUTH_SECRET: requiredTextSchema.pipe(z.string().min(16, 'must have at least 16 characters')),
  PUBLIC_URL: requiredTextSchema.pipe(z.url({protocol: /^https?$/, error: 'must be an HTTP URL'})),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().optional(),
});

function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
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
    logLevel: 'info',
  };
}
