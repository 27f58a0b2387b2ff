import { randomBytes, randomUUID } from 'node:crypto';

import type { ItemFields } from '@tapsake/data/items/schemas';
import { executeStatement } from '@tapsake/server/database/query';

import type { DevServer } from '../startDevServer.ts';

/** Pass either `owner` or `org`. */
interface ItemOptions extends Partial<Omit<ItemFields, 'siteId'>> {
  owner?: { id: string };
  org?: { id: string };
  site?: { id: string };
  isLost?: boolean;
}

function generateHex(byteCount: number): string {
  return randomBytes(byteCount).toString('hex').toUpperCase();
}

export async function createUntaggedItemFixture(server: DevServer, options: ItemOptions) {
  const item = { id: randomUUID(), name: options.name ?? 'Green backpack' };
  await executeStatement(
    server.pool,
    `INSERT INTO items (id, name, owner_user_id, org_id, site_id, category, public_note,
                        serial_number, asset_number, lost_since)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      item.id,
      item.name,
      options.owner?.id,
      options.org?.id,
      options.site?.id,
      options.category ?? 'Bag',
      options.publicNote ?? '',
      options.serialNumber,
      options.assetNumber,
      options.isLost ? new Date() : null,
    ],
  );
  return item;
}

/** Inserts an item with a linked NTAG213. */
export async function createItemFixture(
  server: DevServer,
  options: ItemOptions & { tagUid?: string; tagCode?: string },
) {
  const item = await createUntaggedItemFixture(server, options);
  const { tagUid = `04${generateHex(6)}`, tagCode = generateHex(6) } = options;
  await executeStatement(
    server.pool,
    `INSERT INTO tags (uid, chip, code, item_id) VALUES ($1, 'ntag213', $2, $3)`,
    [tagUid, tagCode, item.id],
  );
  return { ...item, tagUid, tagCode, tagUrl: `${server.url}/t/${tagCode}` };
}
