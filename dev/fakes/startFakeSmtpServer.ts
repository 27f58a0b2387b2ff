import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps each email in memory. */
export async function startFakeSmtpServer() {
  const deliveries: { recipients: string[]; email: ParsedMail }[] = [];
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(isAvailable ? null : new Error('Service unavailable')),
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream, { skipTextToHtml: true }).then((email) => {
        deliveries.push({ recipients, email });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its connection.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    listEmailsTo: (address: string) =>
      deliveries.filter(({ recipients }) => recipients.includes(address)).map(({ email }) => email),
    /** While unavailable, the server rejects every connection. */
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
