import type { Request } from 'express';

import { tagCodeSchema } from '@tapsake/data/tags/tagCode';

import type { ServerContext } from '../../context.ts';
import { consumeRateLimit, getClientAddress } from '../../http/rateLimit.ts';
import { RequestError } from '../../http/RequestError.ts';
import { findPublicTag, type ResolvedTag } from './queries.ts';
import { UNKNOWN_CODES_BY_CLIENT } from './rateLimits.ts';

/** Resolves `:tagCode`. A malformed, unknown or revoked code throws the same NOT_FOUND. */
export async function requirePublicTag(
  context: ServerContext,
  request: Request,
  finderToken?: string,
): Promise<ResolvedTag> {
  const { data: tagCode } = tagCodeSchema.safeParse(request.params.tagCode);
  const tag = tagCode && (await findPublicTag(context.pool, tagCode, finderToken));
  if (tag) return tag;

  await consumeRateLimit(context, UNKNOWN_CODES_BY_CLIENT, getClientAddress(request));
  throw new RequestError('NOT_FOUND', 'This tag isn’t in use.');
}
