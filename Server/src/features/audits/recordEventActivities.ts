import type { ActivityAction } from '@tapsake/data/activity/actions';
import type { AuditEvent } from '@tapsake/data/audits/schemas';

import type { Database } from '../../database/query.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import type { AuditAccess } from './access.ts';
import type { AuditedItem } from './eventQueries.ts';

/** As outside an audit, a scan goes into the item's scan history instead of the Activity log. */
const ACTIONS_BY_EVENT_TYPE: Record<AuditEvent['type'], ActivityAction | null> = {
  scan: null,
  manual: 'audit.marked_present',
  undo: 'audit.mark_undone',
  flag: 'audit.flagged',
  unflag: 'audit.unflagged',
};

/** Writes one entry when the user becomes an auditor, and one for each event other than a scan. */
export async function recordEventActivities(
  database: Database,
  { audit, userId }: AuditAccess,
  events: AuditEvent[],
  itemsById: Map<string, AuditedItem>,
): Promise<void> {
  const activity = { orgId: audit.orgId, userId, details: { siteName: audit.siteName } };
  const isNewAuditor = !audit.auditors.some(({ id }) => id === userId);
  if (isNewAuditor) {
    const at = events[0]?.occurredAt;
    await recordActivity(database, { ...activity, action: 'audit.joined', at });
  }
  for (const { type, lineId, occurredAt: at } of events) {
    const action = ACTIONS_BY_EVENT_TYPE[type];
    const item = itemsById.get(lineId);
    if (action) await recordActivity(database, { ...activity, action, item, at });
  }
}
