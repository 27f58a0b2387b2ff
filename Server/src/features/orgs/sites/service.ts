import type { Site, SiteFields } from '@tapsake/data/orgs/schemas';

import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../database/runTransaction.ts';
import { RequestError } from '../../../http/RequestError.ts';
import { recordActivity } from '../../activity/recordActivity.ts';
import { lockOrg, requireSite } from '../access.ts';
import type { OrgCaller } from '../authenticateOrgRequest.ts';
import { deleteSiteRow, findSiteByName, insertSite, updateSiteFields } from './queries.ts';

/** A repeated request returns the site of the first. */
export function createSite(
  { pool }: ServerContext,
  { userId, orgId }: OrgCaller,
  request: SiteFields & { id: string },
): Promise<Site> {
  const site = { ...request, orgId };
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageSites');
    if (await insertSite(transaction, site)) {
      const details = { siteName: site.name };
      await recordActivity(transaction, { orgId, userId, action: 'site.created', details });
      return site;
    }

    const siteWithName = await findSiteByName(transaction, orgId, site.name);
    if (siteWithName?.id === site.id) return siteWithName;
    throw new RequestError(siteWithName ? 'SITE_NAME_ALREADY_USED' : 'ID_ALREADY_USED');
  });
}

export function updateSite(
  { pool }: ServerContext,
  { userId, orgId }: OrgCaller,
  siteId: string,
  changes: Partial<SiteFields>,
): Promise<Site> {
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageSites');
    const previousSite = await requireSite(transaction, orgId, siteId);
    const site = { ...previousSite, ...changes };
    if (site.name === previousSite.name && site.kind === previousSite.kind) return site;

    const siteWithName = await findSiteByName(transaction, orgId, site.name);
    if (siteWithName && siteWithName.id !== siteId) {
      throw new RequestError('SITE_NAME_ALREADY_USED');
    }
    await updateSiteFields(transaction, site);
    const details = { siteName: site.name };
    await recordActivity(transaction, { orgId, userId, action: 'site.updated', details });
    return site;
  });
}

export function deleteSite(
  { pool }: ServerContext,
  { userId, orgId }: OrgCaller,
  siteId: string,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageSites');
    const site = await requireSite(transaction, orgId, siteId);
    await deleteSiteRow(transaction, siteId);
    const details = { siteName: site.name };
    await recordActivity(transaction, { orgId, userId, action: 'site.deleted', details });
  });
}
