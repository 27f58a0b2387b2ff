import { randomBytes, randomUUID } from 'node:crypto';

import { type ItemFields, itemSchema } from '@tapsake/data/items/schemas';

import { insertRow } from '../seed/seedHelpers.ts';
import type { DevServer } from '../startDevServer.ts';
import type { UserFixture } from './userFixtures.ts';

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
  await insertRow(server, 'items', {
    ...item,
    owner_user_id: options.owner?.id,
    org_id: options.org?.id,
    site_id: options.site?.id,
    category: options.category ?? 'Bag',
    public_note: options.publicNote ?? '',
    serial_number: options.serialNumber,
    asset_number: options.assetNumber,
    lost_since: options.isLost ? new Date() : null,
  });
  return item;
}

/** Inserts an item with a linked NTAG213. */
export async function createItemFixture(
  server: DevServer,
  options: ItemOptions & { tagUid?: string; tagCode?: string },
) {
  const item = await createUntaggedItemFixture(server, options);
  const { tagUid = `04${generateHex(6)}`, tagCode = generateHex(6) } = options;
  await insertRow(server, 'tags', {
    uid: tagUid,
    chip: 'ntag213',
    code: tagCode,
    item_id: item.id,
  });
  return { ...item, tagUid, tagCode, tagUrl: `${server.url}/t/${tagCode}` };
}

/** Inserts `itemCount` tagged items. */
export function createItemFixtures(server: DevServer, itemCount: number, options: ItemOptions) {
  return Promise.all(Array.from({ length: itemCount }, () => createItemFixture(server, options)));
}

export async function fetchItem(user: UserFixture, item: { id: string }) {
  return itemSchema.parse((await user.client.get(`/api/items/${item.id}`)).data);
}

export async function fetchItemStatus(user: UserFixture, item: { id: string }) {
  return (await fetchItem(user, item)).status;
}
