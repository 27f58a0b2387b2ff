import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { recordActivity } from '@tapsake/server/features/activity/recordActivity';

import type { DevServer } from '../startDevServer.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getPastTime, insertRow } from './seedHelpers.ts';

export async function seedCheckouts(server: DevServer, { users, org, items }: Seed): Promise<void> {
  const earlierDay = dayjs().subtract(4, 'days');
  const checkouts = [
    {
      item: items.drill,
      holder: users.admin,
      at: earlierDay.hour(7).minute(42).toISOString(),
      returnedAt: earlierDay.hour(16).minute(10).toISOString(),
    },
    { item: items.saw, holder: users.admin, at: getPastTime(27, 'hours') },
    { item: items.level, holder: users.member, at: getPastTime(184, 'minutes') },
    { item: items.drill, holder: users.member, at: getPastTime(3, 'hours') },
  ];

  for (const { item, holder, at, returnedAt } of checkouts) {
    await insertRow(server, 'checkouts', {
      id: randomUUID(),
      org_id: org.id,
      item_id: item.id,
      item_name: item.name,
      holder_user_id: holder.id,
      checked_out_at: at,
      checkout_method: 'tag',
      returned_at: returnedAt,
      return_method: returnedAt ? 'tag' : null,
    });
    const activity = { orgId: org.id, userId: holder.id, item };
    await recordActivity(server.pool, { ...activity, action: 'checkout.created', at });
    if (returnedAt) {
      await recordActivity(server.pool, {
        ...activity,
        action: 'checkout.returned',
        at: returnedAt,
      });
    }
  }
}
