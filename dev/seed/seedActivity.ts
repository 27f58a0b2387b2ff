import { recordActivity } from '@tapsake/server/features/activity/recordActivity';

import type { DevServer } from '../startDevServer.ts';
import type { LoginName } from './logins.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getPastTime } from './seedHelpers.ts';

type ActivityFields = Pick<Parameters<typeof recordActivity>[1], 'action' | 'item' | 'details'>;

export async function seedActivity(server: DevServer, { users, org, items }: Seed): Promise<void> {
  function addEntry(ageDays: number, login: LoginName, fields: ActivityFields) {
    const at = getPastTime(ageDays, 'days');
    return recordActivity(server.pool, { orgId: org.id, userId: users[login].id, at, ...fields });
  }

  await addEntry(83, 'business', { action: 'org.created', details: { orgName: org.name } });
  for (const site of Object.values(org.sites)) {
    await addEntry(82, 'business', { action: 'site.created', details: { siteName: site.name } });
  }
  await addEntry(81, 'admin', { action: 'invitation.accepted', details: { role: 'admin' } });
  await addEntry(81, 'member', { action: 'invitation.accepted', details: { role: 'member' } });
  await addEntry(80, 'admin', { action: 'item.created', item: items.drill });
  await addEntry(27, 'admin', { action: 'equipment.updated', item: items.generator });
  await addEntry(6, 'admin', { action: 'service_entry.added', item: items.drill });
  await addEntry(2, 'member', { action: 'item.marked_lost', item: items.thermalCamera });
  await addEntry(1, 'admin', {
    action: 'invitation.sent',
    details: { email: 'dana@example.com', role: 'member' },
  });
}
