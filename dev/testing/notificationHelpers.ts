import type { TestServer } from './startTestServer.ts';

/** Waits for the queued notifications, and returns the titles of the pushes to `user`. */
export async function listPushTitles(server: TestServer, user: { id: string }): Promise<string[]> {
  await server.waitForJobs();
  return server.pushSender.listPushesTo(user.id).map(({ payload }) => payload.title);
}

/** Waits for the queued emails, and returns those that were sent to `address`. */
export async function listDeliveredEmails(server: TestServer, address: string) {
  await server.waitForJobs();
  return server.smtp.listEmailsTo(address);
}
