import type { ServerConfig } from '@tapsake/server/config';

type DevSettings = Pick<
  ServerConfig,
  'databaseUrl' | 'publicUrl' | 'fileStorageDirectory' | 'smtpUrl' | 'payPal'
>;

/** The environment variables of a server whose external services are the fakes. */
export function buildDevEnvironment({
  databaseUrl,
  publicUrl,
  fileStorageDirectory,
  smtpUrl,
  payPal,
}: DevSettings) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    // Each test client sends its own X-Forwarded-For, so that clients share no rate limit.
    TRUSTED_PROXY_COUNT: '1',
    SECRET_KEY: 'development-only-secret-key-0123456789',
    FILE_STORAGE_DIRECTORY: fileStorageDirectory,
    SMTP_URL: smtpUrl,
    EMAIL_FROM: 'Tapsake <no-reply@example.com>',
    MODERATION_EMAIL: 'moderation@example.com',
    APPLE_TEAM_ID: 'DEVTEAM123',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
    PAYPAL_API_URL: payPal.apiUrl,
    PAYPAL_CLIENT_ID: payPal.clientId,
    PAYPAL_CLIENT_SECRET: payPal.clientSecret,
    PAYPAL_WEBHOOK_ID: payPal.webhookId,
    PAYPAL_PRO_PLAN_ID: payPal.planIds.pro,
    PAYPAL_BUSINESS_PLAN_ID: payPal.planIds.business,
  };
}
