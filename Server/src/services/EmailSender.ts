import { createTransport, type SendMailOptions } from 'nodemailer';

import type { ServerConfig } from '../config.ts';

const SMTP_TIMEOUT_MS = 20_000;

export interface EmailSender {
  send(email: SendMailOptions): Promise<void>;
}

export function createSmtpEmailSender({ smtpUrl, emailFrom }: ServerConfig): EmailSender {
  const transport = createTransport(
    { url: smtpUrl, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from: emailFrom },
  );
  return {
    async send(email) {
      await transport.sendMail(email);
    },
  };
}
