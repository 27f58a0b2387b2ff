import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type { DevServer } from '../startDevServer.ts';
import { createHttpClient } from './createHttpClient.ts';
import { createItemFixture } from './itemFixtures.ts';
import type { TestServer } from './startTestServer.ts';
import { createUserFixture } from './userFixtures.ts';

/** Inserts a lost item and its owner. */
export async function createLostItemFixture(
  server: DevServer,
  itemOptions: Parameters<typeof createItemFixture>[1] = {},
  ownerOptions: Parameters<typeof createUserFixture>[1] = {},
) {
  const owner = await createUserFixture(server, ownerOptions);
  return { owner, item: await createItemFixture(server, { owner, isLost: true, ...itemOptions }) };
}

/** A client that keeps the finder cookie and runs no script. */
export function createBrowserClient(server: DevServer): AxiosInstance {
  const client = createHttpClient(server);
  client.interceptors.response.use((response) => {
    const cookie = response.headers['set-cookie']?.[0]?.split(';')[0];
    if (cookie) client.defaults.headers.Cookie = cookie;
    return response;
  });
  return client;
}

export function submitHtmlForm(
  browser: AxiosInstance,
  path: string,
  fields: Record<string, string> = {},
) {
  return browser.post<string>(path, new URLSearchParams({ id: randomUUID(), ...fields }));
}

/** Submits the form of the item's page in a new browser. */
export async function createWebFinderFixture(
  server: DevServer,
  item: { tagUrl: string },
  fields: Record<string, string> = {},
) {
  const browser = createBrowserClient(server);
  const response = await submitHtmlForm(browser, item.tagUrl, { body: 'Found at café', ...fields });
  if (response.status !== 303) throw new Error(`Expected status 303, received ${response.status}`);
  const threadPath = String(response.headers.location);
  return { browser, threadPath, threadId: threadPath.replace('/threads/', '') };
}

/** Inserts a lost item and its owner, and starts a thread about it in a new browser. */
export async function createWebThreadFixture(server: DevServer) {
  const { owner, item } = await createLostItemFixture(server);
  return { owner, item, ...(await createWebFinderFixture(server, item)) };
}

/** Like `createWebThreadFixture`, with the thread blocked by the owner. */
export async function createBlockedWebThreadFixture(server: DevServer) {
  const fixture = await createWebThreadFixture(server);
  await fixture.owner.client.put(`/api/threads/${fixture.threadId}/block`);
  return fixture;
}

/** The link to the thread in the first email that the finder at `email` received. */
export async function readEmailedThreadUrl(server: TestServer, email: string): Promise<string> {
  await server.waitForJobs();
  const threadUrl = server.smtp
    .listEmailsTo(email)[0]
    ?.text?.match(/http\S+\/replies\/[\w-]+/)?.[0];
  if (!threadUrl) throw new Error(`No email with a thread link was sent to ${email}`);
  return threadUrl;
}
