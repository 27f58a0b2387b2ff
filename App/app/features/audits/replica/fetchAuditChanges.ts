import type { Audit, AuditLinePage } from '@tapsake/data/audits/schemas';

import type { ApiClient } from '@app/api/createApiClient';

import { fetchAllRows } from '../../../api/fetchAllRows';

const getLineRows = (page: AuditLinePage) => page.lines;

/** Fetches the audit, and its lines that changed after `afterRevision`. */
export async function fetchAuditChanges(api: ApiClient, auditId: string, afterRevision: number) {
  const path = `/api/audits/${auditId}`;
  const audit = await api.get<Audit>(path);
  if (audit.revision === afterRevision) return { audit, lines: [] };
  return { audit, lines: await fetchAllRows(api, `${path}/lines`, getLineRows, { afterRevision }) };
}
