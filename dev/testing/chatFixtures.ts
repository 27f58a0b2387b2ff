import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import {
  type Message,
  messagePageSchema,
  threadPageSchema,
  threadSchema,
} from '@tapsake/data/chat/schemas';
import { runTransaction } from '@tapsake/server/database/runTransaction';
import { generateToken } from '@tapsake/server/features/auth/tokens';
import { insertFinderToken } from '@tapsake/server/features/chat/finderTokens';
import { createThread } from '@tapsake/server/features/chat/threadLifecycle';

import type { DevServer } from '../startDevServer.ts';
import { createHttpClient } from './createHttpClient.ts';
import { buildUploadForm, PDF_FIXTURE } from './fileFixtures.ts';
import { createItemFixture } from './itemFixtures.ts';
import { createOrgFixture } from './orgFixtures.ts';
import { createUserFixture } from './userFixtures.ts';

interface Participant {
  client: AxiosInstance;
}

export const PDF_ATTACHMENT = { content: PDF_FIXTURE, fileName: 'Receipt.pdf' };

/** Inserts a thread without messages. */
export async function createThreadFixture(
  server: DevServer,
  thread: Parameters<typeof createThread>[1],
) {
  await runTransaction(server.pool, (transaction) =>
    createThread(transaction, thread, server.clock.getCurrentTime()),
  );
  return thread.id;
}

/** Inserts a found thread without messages about `item`, and returns it with its finder. */
export async function createFinderFixture(server: DevServer, item: { id: string }) {
  const threadId = await createThreadFixture(server, {
    id: randomUUID(),
    kind: 'found',
    itemId: item.id,
  });
  const token = generateToken();
  await insertFinderToken(server.pool, threadId, token);
  return { threadId, finder: { token, client: createHttpClient(server, token) } };
}

/** Inserts an owner, a lost item and a found thread without messages. */
export async function createFoundThreadFixture(server: DevServer) {
  const owner = await createUserFixture(server);
  const item = await createItemFixture(server, { owner, isLost: true });
  return { owner, item, ...(await createFinderFixture(server, item)) };
}

/** Inserts an organization, an item of it and a found thread without messages. */
export async function createOrgThreadFixture(server: DevServer) {
  const org = await createOrgFixture(server);
  const item = await createItemFixture(server, { org });
  return { org, ...(await createFinderFixture(server, item)) };
}

/** Inserts a support thread of `user` without messages, and returns its id. */
export function createSupportThreadFixture(server: DevServer, user: { id: string }) {
  return createThreadFixture(server, {
    id: randomUUID(),
    kind: 'support',
    userId: user.id,
    subject: 'Question',
  });
}

export function postMessage(
  { client }: Participant,
  threadId: string,
  body = 'Hello',
  fields = {},
) {
  return client.post<Message>(`/api/threads/${threadId}/messages`, {
    id: randomUUID(),
    body,
    ...fields,
  });
}

export function postAttachment(
  { client }: Participant,
  threadId: string,
  { content, fileName, id = randomUUID() }: { content: Buffer; fileName: string; id?: string },
) {
  const form = buildUploadForm(content, fileName, { id });
  return client.post<Message>(`/api/threads/${threadId}/attachments`, form);
}

export function putReadPosition({ client }: Participant, threadId: string, sequence: number) {
  return client.put(`/api/threads/${threadId}/read`, { sequence });
}

export async function fetchThread({ client }: Participant, threadId: string) {
  return threadSchema.parse((await client.get(`/api/threads/${threadId}`)).data);
}

export async function fetchThreadStatusCode({ client }: Participant, threadId: string) {
  return (await client.get(`/api/threads/${threadId}`)).status;
}

export async function fetchInbox({ client }: Participant, params = {}) {
  return threadPageSchema.parse((await client.get('/api/threads', { params })).data);
}

export async function fetchMessages({ client }: Participant, threadId: string) {
  const response = await client.get(`/api/threads/${threadId}/messages`);
  return messagePageSchema.parse(response.data).messages;
}
