import { useQuery } from '@tanstack/react-query';

import type { Audit, AuditPage } from '@tapsake/data/audits/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import { useRefetchOnFocus } from '@app/api/useRefetchOnFocus';
import { usePendingPayloads } from '@app/features/offline/hooks/usePendingPayloads';
import { useIsOnline } from '@app/hooks/useIsOnline';

import { auditDiscardKind } from '../operationKinds';
import { listLocalAudits } from '../replica/localAudits';
import { mapById } from '../replica/mapById';
import { useAuditContext } from './useAuditContext';

const LOCAL_AUDITS_KEY = 'localAudits';

const getAuditRows = (page: AuditPage) => page.audits;

/** As on the server: in progress first, then the newest. */
function compareAudits(first: Audit, second: Audit): number {
  return (
    Number(first.finishedAt !== null) - Number(second.finishedAt !== null) ||
    Date.parse(second.startedAt) - Date.parse(first.startedAt)
  );
}

/** The local version of an audit takes precedence unless the server's has a later revision. */
function mergeAudits(serverAudits: Audit[], localAudits: Audit[], isServerListCurrent: boolean) {
  const auditsById = mapById(serverAudits);
  for (const audit of localAudits) {
    const serverAudit = auditsById.get(audit.id);
    // An uploaded audit that a current list lacks was discarded, or is on a later page.
    if (!serverAudit && isServerListCurrent && audit.revision > 0) continue;
    if (audit.revision >= (serverAudit?.revision ?? 0)) auditsById.set(audit.id, audit);
  }
  return [...auditsById.values()].sort(compareAudits);
}

/** The audits of an organization or one of its sites, with the work that is only on this phone. */
export function useAuditListQuery(orgId: string, siteId?: string) {
  const context = useAuditContext(orgId);
  const isOnline = useIsOnline();
  const pendingDiscards = usePendingPayloads(auditDiscardKind);
  const path = `/api/orgs/${orgId}/audits`;
  const serverQuery = usePagedQuery({ path, params: { siteId }, getRows: getAuditRows });
  const { data: localAudits = [] } = useQuery({
    queryKey: [LOCAL_AUDITS_KEY, orgId],
    queryFn: () => listLocalAudits(context, orgId),
    select: (audits) => audits.filter((audit) => !siteId || audit.siteId === siteId),
    networkMode: 'always',
    staleTime: 0,
  });
  useRefetchOnFocus(path);
  useRefetchOnFocus(LOCAL_AUDITS_KEY);

  const isServerListCurrent = isOnline && serverQuery.data !== undefined && !serverQuery.error;
  const audits = mergeAudits(serverQuery.data ?? [], localAudits, isServerListCurrent).filter(
    ({ id }) => !pendingDiscards.some(({ auditId }) => auditId === id),
  );
  const hasData = serverQuery.data !== undefined || audits.length > 0;
  return { ...serverQuery, data: hasData ? audits : undefined };
}
