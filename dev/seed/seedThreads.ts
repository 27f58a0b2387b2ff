import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { encodeImage } from '@tapsake/server/features/files/encodeImage';
import { writeFileContent } from '@tapsake/server/features/files/fileContent';
import { insertFile } from '@tapsake/server/features/files/queries';

import type { DevServer } from '../startDevServer.ts';
import { insertThread } from './insertThread.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getPastTime } from './seedHelpers.ts';
import { CAFE_PIN_COLUMNS, PARK_PIN_COLUMNS } from './seedScans.ts';

async function storeCafePhoto({ context, pool }: DevServer): Promise<string> {
  const id = randomUUID();
  const { original, thumbnail, ...dimensions } = await encodeImage(
    path.join(import.meta.dirname, 'pictures/cafe.svg'),
  );
  await writeFileContent(context, id, 'original', original);
  await writeFileContent(context, id, 'thumbnail', thumbnail);
  await insertFile(pool, {
    id,
    name: 'Backpack.jpg',
    mimeType: 'image/jpeg',
    byteCount: original.length,
    ...dimensions,
  });
  return id;
}

export async function seedFinderThreads(server: DevServer, { users, items }: Seed): Promise<void> {
  const buildThread = (itemId: string, createdAt: string) => ({
    kind: 'found',
    item_id: itemId,
    owner_id: users.pro.id,
    created_at: createdAt,
  });

  await insertThread(
    server,
    { ...buildThread(items.backpack.id, getPastTime(14, 'minutes')), owner_read_sequence: 3 },
    [
      { side: 'other', body: 'Found your backpack at the café on Mill Lane.', ...CAFE_PIN_COLUMNS },
      { side: 'other', body: '', attachment_file_id: await storeCafePhoto(server) },
      { side: 'owner', body: 'Thank you so much! Could you leave it with the staff?' },
      { side: 'other', body: 'Done. It’s behind the counter, and they close at six.' },
    ],
  );
  await insertThread(server, buildThread(items.dog.id, getPastTime(20, 'days')), [
    { side: 'other', body: 'Biscuit is with me by the boating lake.', ...PARK_PIN_COLUMNS },
    { side: 'owner', body: 'What a relief. I’m five minutes away!' },
  ]);
}
