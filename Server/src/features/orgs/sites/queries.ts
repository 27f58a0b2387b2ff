import type { Site, SiteListQuery, SitePage } from '@tapsake/data/orgs/schemas';

import { buildPage, PAGE_QUERY_LIMIT } from '../../../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../../../database/query.ts';
import { decodeNameCursor } from '../decodeNameCursor.ts';

const SITE_COLUMNS = 'id, org_id AS "orgId", name, kind';
const COUNTED_SITE_COLUMNS = `
  ${SITE_COLUMNS}, (SELECT count(*) FROM items WHERE site_id = sites.id) AS "itemCount"`;

export async function listSites(
  database: Database,
  orgId: string,
  { cursor, includeItemCount }: SiteListQuery,
): Promise<SitePage> {
  const rows = await queryRows<Site>(
    database,
    `SELECT ${includeItemCount ? COUNTED_SITE_COLUMNS : SITE_COLUMNS} FROM sites
     WHERE org_id = $1 AND (name COLLATE natural_order, id) > ($2, $3)
     ORDER BY name COLLATE natural_order, id LIMIT ${PAGE_QUERY_LIMIT}`,
    [orgId, ...decodeNameCursor(cursor)],
  );
  const page = buildPage(rows, ({ name, id }) => [name, id]);
  return { sites: page.rows, nextCursor: page.nextCursor };
}

/** Names are compared without case. */
export function findSiteByName(
  database: Database,
  orgId: string,
  name: string,
): Promise<Site | null> {
  const sql = `SELECT ${SITE_COLUMNS} FROM sites WHERE org_id = $1 AND lower(name) = lower($2)`;
  return queryOptionalRow<Site>(database, sql, [orgId, name]);
}

/** Returns false when the id or the name is already used. */
export async function insertSite(
  database: Database,
  { id, orgId, name, kind }: Site,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO sites (id, org_id, name, kind) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [id, orgId, name, kind],
  );
  return rowCount > 0;
}

export async function updateSiteFields(
  database: Database,
  { id, name, kind }: Site,
): Promise<void> {
  // A new kind cascades to the items. Locking them first, as an item edit does, avoids a deadlock.
  await executeStatement(
    database,
    'SELECT FROM items WHERE site_id = $1 AND site_kind <> $2 ORDER BY id FOR NO KEY UPDATE',
    [id, kind],
  );
  const sql = 'UPDATE sites SET name = $2, kind = $3 WHERE id = $1';
  await executeStatement(database, sql, [id, name, kind]);
}

/** The site's items stay in the organization, without a site. */
export async function deleteSiteRow(database: Database, siteId: string): Promise<void> {
  // An item edit locks the item before the site; the same order here avoids a deadlock.
  await executeStatement(database, 'UPDATE items SET site_id = NULL WHERE site_id = $1', [siteId]);
  await executeStatement(database, 'DELETE FROM sites WHERE id = $1', [siteId]);
}
