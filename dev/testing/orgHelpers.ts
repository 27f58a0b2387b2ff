import { randomUUID } from 'node:crypto';

import { type ActivityListQuery, activityPageSchema } from '@tapsake/data/activity/schemas';
import { orgPageSchema } from '@tapsake/data/orgs/schemas';
import { executeStatement } from '@tapsake/server/database/query';

import { insertRow } from '../seed/seedHelpers.ts';
import type { DevServer } from '../startDevServer.ts';
import { createItemFixture } from './itemFixtures.ts';
import type { UserFixture } from './userFixtures.ts';

interface OrgFixture {
  id: string;
  owner: UserFixture;
}

/** Inserts an item that is checked out to `holder`, without an Activity entry. */
export async function createHeldItemFixture(
  server: DevServer,
  org: OrgFixture,
  holder: { id: string },
  { isLost = false } = {},
) {
  const item = await createItemFixture(server, { org, isLost });
  await insertRow(server, 'checkouts', {
    id: randomUUID(),
    org_id: org.id,
    item_id: item.id,
    item_name: item.name,
    holder_user_id: holder.id,
    checkout_method: 'tag',
  });
  return item;
}

export async function lapseOrgPlan(server: DevServer, org: OrgFixture): Promise<void> {
  await executeStatement(
    server.pool,
    `UPDATE users SET plan_status = 'cancelled', paid_until = $2::timestamptz - interval '1 day'
     WHERE id = $1`,
    [org.owner.id, server.clock.getCurrentTime()],
  );
}

/** The first page of the Activity log as the Owner reads it, newest first. */
export async function listActivitySentences(org: OrgFixture, params: ActivityListQuery = {}) {
  const response = await org.owner.client.get(`/api/orgs/${org.id}/activity`, { params });
  const { activities } = activityPageSchema.parse(response.data);
  return activities.map(({ userName, description }) => `${userName} ${description}`);
}

export async function fetchOrgs(user: UserFixture) {
  return orgPageSchema.parse((await user.client.get('/api/orgs')).data).orgs;
}
