import { randomUUID } from 'node:crypto';

import type { DevServer } from '../startDevServer.ts';
import { insertThread } from './insertThread.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getDateFromToday, getPastTime, insertRow, LOCAL_TIME_ZONE } from './seedHelpers.ts';

export async function seedLoans(server: DevServer, { users, items }: Seed): Promise<void> {
  const cameraLoan = {
    item_id: items.camera.id,
    lender_user_id: users.pro.id,
    time_zone: LOCAL_TIME_ZONE,
  };
  await insertRow(server, 'loans', {
    ...cameraLoan,
    id: randomUUID(),
    borrower_name: 'Aunt Rosa',
    start_at: getPastTime(45, 'days'),
    due_at: getDateFromToday(-31),
    returned_at: getPastTime(33, 'days'),
  });

  const startAt = getPastTime(6, 'days');
  const threadId = await insertThread(
    server,
    {
      kind: 'loan',
      item_id: items.camera.id,
      owner_id: users.pro.id,
      other_user_id: users.free.id,
      created_at: startAt,
    },
    [
      { side: 'owner', body: 'There’s a fresh roll in it. Enjoy the coast!' },
      { side: 'other', body: 'Thanks Maya, I’ll bring it back next week.' },
    ],
  );
  await insertRow(server, 'loans', {
    ...cameraLoan,
    id: randomUUID(),
    borrower_user_id: users.free.id,
    thread_id: threadId,
    start_at: startAt,
    due_at: getDateFromToday(1),
  });

  const templates = [
    { borrower_user_id: users.free.id, duration_days: 7 },
    { borrower_name: 'Aunt Rosa', duration_days: 14 },
  ];
  for (const template of templates) {
    await insertRow(server, 'loan_templates', {
      id: randomUUID(),
      user_id: users.pro.id,
      ...template,
    });
  }
}
