import type { Audit, AuditLine, AuditLinePage } from '@tapsake/data/audits/schemas';

import type { ApiClient } from '@app/api/createApiClient';

/** Fetches the audit, and its lines that changed after `afterRevision`. */
export async function fetchAuditChanges(api: ApiClient, auditId: string, afterRevision: number) {
  const path = `/api/audits/${auditId}`;
  const audit = await api.get<Audit>(path);
  const lines: AuditLine[] = [];
  if (audit.revision === afterRevision) return { audit, lines };

  let cursor: string | null = null;
  do {
    const page: AuditLinePage = await api.get(`${path}/lines`, { afterRevision, cursor });
    lines.push(...page.lines);
    cursor = page.nextCursor;
  } while (cursor);
  return { audit, lines };
}
