import { randomUUID } from 'node:crypto';

import type { PoolClient } from 'pg';

import type { FinderMessageRequest, FinderThreadAccess } from '@tapsake/data/finder/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { generateToken, hashToken } from '../auth/tokens.ts';
import { insertFinderToken } from '../chat/finderTokens.ts';
import { appendMessage } from '../chat/sendMessage.ts';
import { createThread } from '../chat/threadLifecycle.ts';
import { recordAnonymousScan } from '../scans/service.ts';
import { subscribeFinderEmail } from './emails.ts';
import {
  findFinderRequest,
  insertFinderRequest,
  lockPublicItem,
  type ResolvedTag,
} from './queries.ts';
import { SCANS_BY_CLIENT, THREADS_BY_CLIENT, THREADS_BY_ITEM } from './rateLimits.ts';

export async function recordVisit(
  context: ServerContext,
  { itemId }: ResolvedTag,
  scanId: string,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(context, SCANS_BY_CLIENT, clientAddress);
  await runTransaction(context.pool, (transaction) =>
    recordAnonymousScan(transaction, { id: scanId, itemId }, context.clock.getCurrentTime()),
  );
}

async function issueThreadAccess(
  transaction: PoolClient,
  threadId: string,
): Promise<FinderThreadAccess> {
  const finderToken = generateToken();
  await insertFinderToken(transaction, threadId, finderToken);
  return { threadId, finderToken };
}

async function storeFinderMessage(
  { clock, config }: ServerContext,
  transaction: PoolClient,
  tag: ResolvedTag,
  { body, pin, email, scanId = randomUUID() }: FinderMessageRequest,
): Promise<FinderThreadAccess> {
  const { itemId, item } = tag;
  const threadId = tag.threadId ?? randomUUID();
  const now = clock.getCurrentTime();

  await recordAnonymousScan(transaction, { id: scanId, itemId }, now);
  if (!tag.threadId) {
    await createThread(transaction, { id: threadId, kind: 'found', itemId, scanId }, now);
  }
  const { finderToken } = await issueThreadAccess(transaction, threadId);
  await appendMessage(transaction, { finderToken }, { id: randomUUID(), threadId, body, pin }, now);
  if (email) {
    await subscribeFinderEmail(transaction, config, { threadId, email, subject: item.name });
  }
  return { threadId, finderToken };
}

/** Stores the message in `tag.threadId`, or else in a new thread, and issues a token for it. */
export async function messageOwner(
  context: ServerContext,
  tag: ResolvedTag,
  request: FinderMessageRequest,
  clientAddress: string,
): Promise<FinderThreadAccess> {
  await consumeRateLimit(context, SCANS_BY_CLIENT, clientAddress);
  if (!tag.threadId) {
    await consumeRateLimit(context, THREADS_BY_CLIENT, clientAddress);
    await consumeRateLimit(context, THREADS_BY_ITEM, tag.itemId);
  }
  // `body` is part of the hash, so that an edited form with a reused `id` is not dropped.
  const requestHash = hashToken(`${tag.itemId}:${request.id}:${request.body}`);

  return runTransaction(context.pool, async (transaction) => {
    if (!(await lockPublicItem(transaction, tag.itemId))) throw new RequestError('NOT_FOUND');
    const earlierRequest = await findFinderRequest(transaction, requestHash);
    if (earlierRequest) return issueThreadAccess(transaction, earlierRequest.threadId);

    const access = await storeFinderMessage(context, transaction, tag, request);
    await insertFinderRequest(transaction, requestHash, access.threadId);
    return access;
  });
}
