import { type SiteKind, siteKindSchema } from '@tapsake/data/orgs/sites';

import { visitInBatches } from '../batches.ts';
import { getComparisonKey } from '../itemValues.ts';
import type { ImportRow } from '../parsing/validateRecord.ts';

export interface NewSite {
  name: string;
  kind: SiteKind;
}

export interface SitePlan {
  newSites: NewSite[];
  /** Returns the row's site in the spelling under which it is or will be stored. */
  resolveSiteName: (row: ImportRow) => string | undefined;
}

/** "Van 3" and "Ben’s truck" are vans; "Van Ness Avenue" is not. */
function inferSiteKind(name: string): SiteKind {
  if (/\b(van|truck)[\s#-]*(\d+|$)/i.test(name)) return 'van';
  return /\bwarehouse\b/i.test(name) ? 'warehouse' : 'site';
}

/** Finds the sites that `rows` name and the organization lacks. Names are compared without case. */
export async function planSites(rows: ImportRow[], storedNames: string[]): Promise<SitePlan> {
  const namesByKey = new Map(storedNames.map((name) => [getComparisonKey(name), name]));
  const newSites: NewSite[] = [];

  function resolveSiteName({ values }: ImportRow) {
    return namesByKey.get(getComparisonKey(values.site ?? ''));
  }

  await visitInBatches(rows, (row) => {
    const name = row.values.site;
    if (!name || resolveSiteName(row)) return;
    const kind = siteKindSchema.safeParse(row.siteKind?.toLowerCase()).data ?? inferSiteKind(name);
    namesByKey.set(getComparisonKey(name), name);
    newSites.push({ name, kind });
  });
  return { newSites, resolveSiteName };
}
