import { randomBytes } from 'node:crypto';

import type { AxiosResponse } from 'axios';

import { errorResponseSchema } from '@tapsake/data/errors';
import { tagReservationSchema } from '@tapsake/data/tags/schemas';

import type { DevServer } from '../startDevServer.ts';
import { createItemFixtures } from './itemFixtures.ts';
import { createUserFixture, type UserFixture } from './userFixtures.ts';

export function generateTagUid(): string {
  return `04${randomBytes(6).toString('hex').toUpperCase()}`;
}

/** The error code of a rejected request, or else its status. */
export function getOutcome({ data, status }: AxiosResponse): string | number {
  return errorResponseSchema.safeParse(data).data?.error.code ?? status;
}

export function postTag(user: UserFixture, fields = {}) {
  return user.client.post('/api/tags', { uid: generateTagUid(), chip: 'ntag215', ...fields });
}

export async function reserveCode(user: UserFixture, fields = {}): Promise<string> {
  return tagReservationSchema.parse((await postTag(user, fields)).data).code;
}

/** Inserts a user with `tagCount` tagged items, and returns the first of them as `item`. */
export async function createTagOwnerFixture(
  server: DevServer,
  tagCount: number,
  userOptions?: Parameters<typeof createUserFixture>[1],
) {
  const owner = await createUserFixture(server, userOptions);
  const [item] = await createItemFixtures(server, tagCount, { owner });
  return { owner, item };
}
