import { randomUUID } from 'node:crypto';

import type { FinderMessageRequest } from '@tapsake/data/finder/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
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

const SCAN_RATE_LIMIT: RateLimit = { name: 'finderScan', maxCount: 120, windowSeconds: 600 };

// The item's limit is the higher one, so that one client cannot lock out other finders.
const THREADS_BY_ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'finderThreadsByAddress',
  maxCount: 10,
  windowSeconds: 3_600,
};
const THREADS_BY_ITEM_RATE_LIMIT: RateLimit = {
  name: 'finderThreadsByItem',
  maxCount: 25,
  windowSeconds: 3_600,
};

export async function recordVisit(
  context: ServerContext,
  { itemId }: ResolvedTag,
  scanId: string,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(context, SCAN_RATE_LIMIT, clientAddress);
  await runTransaction(context.pool, (transaction) =>
    recordAnonymousScan(transaction, { id: scanId, itemId }, context.clock.getCurrentTime()),
  );
}

/** Stores the message in `tag.threadId`, or else in a new thread, and issues a token for it. */
export async function messageOwner(
  context: ServerContext,
  tag: ResolvedTag,
  { id, body, pin, email, scanId = randomUUID() }: FinderMessageRequest,
  clientAddress: string,
) {
  const { itemId } = tag;
  await consumeRateLimit(context, SCAN_RATE_LIMIT, clientAddress);
  if (!tag.threadId) {
    await consumeRateLimit(context, THREADS_BY_ADDRESS_RATE_LIMIT, clientAddress);
    await consumeRateLimit(context, THREADS_BY_ITEM_RATE_LIMIT, itemId);
  }
  // `body` is part of the hash, so that an edited form with a reused `id` is not dropped.
  const requestHash = hashToken(`${itemId}:${id}:${body}`);
  const finderToken = generateToken();
  const now = context.clock.getCurrentTime();

  return runTransaction(context.pool, async (transaction) => {
    if (!(await lockPublicItem(transaction, itemId))) throw new RequestError('NOT_FOUND');
    const earlierRequest = await findFinderRequest(transaction, requestHash);
    if (earlierRequest) {
      await insertFinderToken(transaction, earlierRequest.threadId, finderToken);
      return { threadId: earlierRequest.threadId, finderToken };
    }

    const threadId = tag.threadId ?? randomUUID();
    await recordAnonymousScan(transaction, { id: scanId, itemId }, now);
    if (!tag.threadId) {
      await createThread(transaction, { id: threadId, kind: 'found', itemId, scanId }, now);
    }
    await insertFinderToken(transaction, threadId, finderToken);
    await insertFinderRequest(transaction, requestHash, threadId);
    await appendMessage(
      transaction,
      { finderToken },
      { id: randomUUID(), threadId, body, pin },
      now,
    );
    if (email)
      await subscribeFinderEmail(transaction, context.config, {
        threadId,
        email,
        subject: tag.item.name,
      });
    return { threadId, finderToken };
  });
}
