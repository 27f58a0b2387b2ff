import type { Request } from 'express';

import { tagCodeSchema } from '@tapsake/data/tags/tagCode';

import type { ServerContext } from '../../context.ts';
import { consumeRateLimit, getClientAddress, type RateLimit } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { findPublicTag, type ResolvedTag } from './queries.ts';

const UNKNOWN_CODE_RATE_LIMIT: RateLimit = {
  name: 'unknownTagCode',
  maxCount: 20,
  windowSeconds: 600,
};

/** Resolves `:tagCode`. A malformed, unknown or revoked code throws the same NOT_FOUND. */
export async function requirePublicTag(
  context: ServerContext,
  request: Request,
  finderToken?: string,
): Promise<ResolvedTag> {
  const { data: tagCode } = tagCodeSchema.safeParse(request.params.tagCode);
  const tag = tagCode && (await findPublicTag(context.pool, tagCode, finderToken));
  if (tag) return tag;

  await consumeRateLimit(context, UNKNOWN_CODE_RATE_LIMIT, getClientAddress(request));
  throw new RequestError('NOT_FOUND', 'This tag isn’t in use.');
}
