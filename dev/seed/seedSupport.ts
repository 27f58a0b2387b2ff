import { randomUUID } from 'node:crypto';

import { SUPPORT_TOPIC_NAMES, type SupportTopic } from '@tapsake/data/support/schemas';

import type { DevServer } from '../startDevServer.ts';
import { insertThread } from './insertThread.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getPastTime, insertRow } from './seedHelpers.ts';

function buildSupportThread(user: { id: string }, topic: SupportTopic, createdAt: string) {
  const subject = SUPPORT_TOPIC_NAMES[topic];
  return { kind: 'support', owner_id: user.id, subject, created_at: createdAt };
}

export async function seedSupportThreads(server: DevServer, { users }: Seed): Promise<void> {
  await insertThread(
    server,
    buildSupportThread(users.pro, 'tag_replacement', getPastTime(1, 'day')),
    [
      { side: 'owner', body: 'The tag on my house keys is cracked and only scans now and then.' },
      { side: 'other', sender_user_id: users.staff.id, body: 'Your new tag is on its way.' },
    ],
  );
  await insertThread(
    server,
    buildSupportThread(users.business, 'business_onboarding', getPastTime(2, 'hours')),
    [{ side: 'owner', body: 'We open a new depot next month. Can you help us import 400 tools?' }],
  );
  await insertThread(server, buildSupportThread(users.member, 'question', getPastTime(4, 'days')), [
    { side: 'owner', body: 'Do the tags work on a steel toolbox?' },
  ]);
}

export async function seedReport(server: DevServer, { users, items }: Seed): Promise<void> {
  const threadId = await insertThread(
    server,
    {
      kind: 'found',
      item_id: items.wallet.id,
      owner_id: users.free.id,
      blocked_by: ['owner'],
      created_at: getPastTime(3, 'hours'),
    },
    [
      { side: 'other', body: 'I have this. What is it worth to you?' },
      { side: 'owner', body: 'Thanks for finding it. Could you leave it at the station?' },
      { side: 'other', body: 'Send me a £100 gift card first or you won’t see it again.' },
    ],
  );
  await insertRow(server, 'reports', {
    id: randomUUID(),
    thread_id: threadId,
    reporter_side: 'owner',
    reporter_id: users.free.id,
    reason: 'The finder is demanding a gift card before giving it back.',
    created_at: getPastTime(2, 'hours'),
  });
}
