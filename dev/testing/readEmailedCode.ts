import type { TestServer } from './startTestServer.ts';

/** Waits for pending emails, and returns the code in the latest email to `address`. */
export async function readEmailedCode(server: TestServer, address: string): Promise<string> {
  await server.waitForJobs();
  const latestEmail = server.smtp.listEmailsTo(address).at(-1);
  const code = latestEmail?.text?.match(/^\d{6}$/m)?.[0];
  if (!code) throw new Error(`The latest email to address ${address} has no six-digit code`);
  return code;
}
