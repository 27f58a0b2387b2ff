import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { TRANSFER_LIFETIME_DAYS } from '@tapsake/data/transfers/schemas';

import type { DevServer } from '../startDevServer.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getPastTime, insertRow } from './seedHelpers.ts';

export async function seedTransfer(server: DevServer, { users, items }: Seed): Promise<void> {
  await insertRow(server, 'transfers', {
    id: randomUUID(),
    item_id: items.bike.id,
    from_user_id: users.business.id,
    to_email: users.pro.email,
    created_at: getPastTime(1, 'day'),
    expires_at: dayjs()
      .add(TRANSFER_LIFETIME_DAYS - 1, 'days')
      .toDate(),
  });
}
