import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from './config.ts';
import { connectDatabase } from './database/connectDatabase.ts';
import { type Clock, systemClock } from './services/Clock.ts';
import { createSmtpEmailSender, type EmailSender } from './services/EmailSender.ts';
import { createPayPalClient, type PayPalClient } from './services/paypal/PayPalClient.ts';
import { type PushSender, WebSocketPushSender } from './services/PushSender.ts';

/** The dependencies of every route, job and command. */
export interface ServerContext {
  config: ServerConfig;
  logger: Logger;
  pool: Pool;
  clock: Clock;
  emailSender: EmailSender;
  payPalClient: PayPalClient;
  pushSender: PushSender;
}

/** Connects to the database and builds the production services. */
export async function createServerContext(
  config: ServerConfig,
  logger: Logger,
): Promise<ServerContext> {
  const pool = await connectDatabase(config.databaseUrl, logger);
  return {
    config,
    logger,
    pool,
    clock: systemClock,
    emailSender: createSmtpEmailSender(config),
    payPalClient: createPayPalClient(config.payPal),
    pushSender: new WebSocketPushSender(pool),
  };
}
