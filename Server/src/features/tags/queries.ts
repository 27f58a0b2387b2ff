import pg from 'pg';

import type { CreateItemRequest, Tag, TagIdentity, TagProgress } from '@tapsake/data/tags/schemas';

import {
  type Database,
  executeStatement,
  queryOneRow,
  queryOptionalRow,
} from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';

interface LinkedTag extends Tag {
  itemId: string;
}

const TAG_SQL = 'SELECT uid, chip, code, item_id AS "itemId" FROM tags';

export function findTagByUid(database: Database, uid: string): Promise<LinkedTag | null> {
  return queryOptionalRow(database, `${TAG_SQL} WHERE uid = $1`, [uid]);
}

export function findTagByCode(database: Database, code: string): Promise<LinkedTag | null> {
  return queryOptionalRow(database, `${TAG_SQL} WHERE code = $1`, [code]);
}

export function findTagByItemId(database: Database, itemId: string): Promise<LinkedTag | null> {
  return queryOptionalRow(database, `${TAG_SQL} WHERE item_id = $1`, [itemId]);
}

/** The unique constraint on `uid` decides between concurrent links of one sticker. */
function rethrowUidConflict(error: unknown): never {
  const isUidConflict = error instanceof pg.DatabaseError && error.constraint === 'tags_uid_key';
  throw isUidConflict ? new RequestError('TAG_ALREADY_IN_USE') : error;
}

export async function insertTag(database: Database, itemId: string, tag: Tag): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO tags (item_id, uid, chip, code) VALUES ($1, $2, $3, $4)',
    [itemId, tag.uid, tag.chip, tag.code],
  ).catch(rethrowUidConflict);
}

export async function updateTagIdentity(
  database: Database,
  itemId: string,
  { uid, chip }: TagIdentity,
): Promise<void> {
  const sql = 'UPDATE tags SET uid = $2, chip = $3 WHERE item_id = $1';
  await executeStatement(database, sql, [itemId, uid, chip]).catch(rethrowUidConflict);
}

/** Inserts an item of `item.orgId`, or else of `userId`. Returns false if the id exists. */
export async function insertItem(
  database: Database,
  userId: string,
  item: CreateItemRequest,
): Promise<boolean> {
  const { id, orgId, siteId, name, category, publicNote = '', serialNumber, assetNumber } = item;
  const ownerUserId = orgId ? null : userId;
  const rowCount = await executeStatement(
    database,
    `INSERT INTO items (id, owner_user_id, org_id, site_id, name, category, public_note,
                        serial_number, asset_number)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (id) DO NOTHING`,
    [id, ownerUserId, orgId, siteId, name, category, publicNote, serialNumber, assetNumber],
  );
  return rowCount === 1;
}

export function getTagProgress(
  database: Database,
  orgId: string,
  siteId: string | undefined,
): Promise<TagProgress> {
  const condition = siteId
    ? 'site_id = (SELECT id FROM sites WHERE org_id = $1 AND id = $2)'
    : 'org_id = $1';
  return queryOneRow(
    database,
    `SELECT count(*) AS "itemCount", count(*) FILTER (WHERE has_tag) AS "taggedCount"
     FROM items WHERE ${condition}`,
    siteId ? [orgId, siteId] : [orgId],
  );
}
