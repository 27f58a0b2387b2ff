import path from 'node:path';

import { z } from 'zod';

const requiredTextSchema = z.string().min(1);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema,
  PUBLIC_URL: httpUrlSchema,
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d+$/, 'must be a whole number').transform(Number),
  SECRET_KEY: z.string().min(32),
  FILE_STORAGE_DIRECTORY: requiredTextSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: requiredTextSchema,
  MODERATION_EMAIL: z.email(),
  APPLE_TEAM_ID: requiredTextSchema,
  ANDROID_CERT_FINGERPRINTS: requiredTextSchema,
  PAYPAL_API_URL: httpUrlSchema,
  PAYPAL_CLIENT_ID: requiredTextSchema,
  PAYPAL_CLIENT_SECRET: requiredTextSchema,
  PAYPAL_WEBHOOK_ID: requiredTextSchema,
  PAYPAL_PRO_PLAN_ID: requiredTextSchema,
  PAYPAL_BUSINESS_PLAN_ID: requiredTextSchema,
});

/** An error in the server's environment. Its message alone tells the operator what to change. */
export class ConfigError extends Error {}

export function parseConfig(environment: Record<string, string | undefined>) {
  // A line such as `SECRET_KEY=` in .env sets no value.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const errorLines = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ConfigError(errorLines.join('\n'));
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    secretKey: variables.SECRET_KEY,
    fileStorageDirectory: path.resolve(variables.FILE_STORAGE_DIRECTORY),
    smtpUrl: variables.SMTP_URL,
    emailFrom: variables.EMAIL_FROM,
    moderationEmail: variables.MODERATION_EMAIL,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS.split(',').map((text) =>
      text.trim(),
    ),
    payPal: {
      apiUrl: variables.PAYPAL_API_URL,
      clientId: variables.PAYPAL_CLIENT_ID,
      clientSecret: variables.PAYPAL_CLIENT_SECRET,
      webhookId: variables.PAYPAL_WEBHOOK_ID,
      planIds: { pro: variables.PAYPAL_PRO_PLAN_ID, business: variables.PAYPAL_BUSINESS_PLAN_ID },
    },
  };
}

export type ServerConfig = ReturnType<typeof parseConfig>;
