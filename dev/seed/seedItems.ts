import path from 'node:path';

import sharp from 'sharp';

import type { DevServer } from '../startDevServer.ts';
import { buildUploadForm } from '../testing/fileFixtures.ts';
import { createItemFixture } from '../testing/itemFixtures.ts';
import type { UserFixture } from '../testing/userFixtures.ts';
import { getSeedTag, ORG_ITEMS, PERSONAL_ITEMS, type SeedItem } from './itemCatalog.ts';
import { createRecords, getPastTime } from './seedHelpers.ts';
import type { SeedOrg } from './seedOrg.ts';
import type { SeedUsers } from './seedUsers.ts';

interface Ownership {
  owner?: UserFixture;
  org?: SeedOrg;
  site?: { id: string };
}

export async function seedItems(server: DevServer, users: SeedUsers, org: SeedOrg) {
  async function createItem(definition: SeedItem, ownership: Ownership) {
    const { uid: tagUid, code: tagCode } = getSeedTag(definition);
    const item = await createItemFixture(server, { ...definition, ...ownership, tagUid, tagCode });
    if (definition.pictureName) {
      await uploadPicture(ownership.owner ?? org.owner, item.id, definition.pictureName);
    }
    return item;
  }

  const items = {
    ...(await createRecords(PERSONAL_ITEMS, (item) =>
      createItem(item, { owner: users[item.owner] }),
    )),
    ...(await createRecords(ORG_ITEMS, (item) =>
      createItem(item, { org, site: org.sites[item.site] }),
    )),
  };

  const linkedAt = getPastTime(80, 'days');
  await server.pool.query('UPDATE items SET created_at = $1', [linkedAt]);
  await server.pool.query('UPDATE tags SET created_at = $1', [linkedAt]);
  // uploadPicture records an activity entry at the current time.
  await server.pool.query('UPDATE activities SET at = $1', [getPastTime(79, 'days')]);

  const markLostSql = 'UPDATE items SET lost_since = $2 WHERE id = $1';
  await server.pool.query(markLostSql, [items.backpack.id, getPastTime(16, 'hours')]);
  await server.pool.query(markLostSql, [items.wallet.id, getPastTime(1, 'day')]);
  await server.pool.query(markLostSql, [items.thermalCamera.id, getPastTime(2, 'days')]);
  return items;
}

async function uploadPicture(manager: UserFixture, itemId: string, pictureName: string) {
  const svgPath = path.join(import.meta.dirname, 'pictures', `${pictureName}.svg`);
  const photo = await sharp(svgPath, { density: 216 })
    // The square drawings become landscape photos by extending their plain backgrounds.
    .extend({ left: 280, right: 280, extendWith: 'copy' })
    .jpeg({ quality: 95 })
    .toBuffer();
  await manager.client.put(`/api/items/${itemId}/photo`, buildUploadForm(photo, 'photo.jpg'), {
    validateStatus: (status) => status === 200,
  });
}
