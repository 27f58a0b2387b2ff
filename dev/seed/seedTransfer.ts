import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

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
    expires_at: dayjs().add(13, 'days').toDate(),
  });
}
