import { useQuery } from '@tanstack/react-query';

import type { Audit, AuditPage } from '@tapsake/data/audits/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import { useRefetchOnFocus } from '@app/features/orgs/hooks/useRefetchOnFocus';

import { listLocalAudits } from '../replica/localAudits';
import { useAuditContext } from './useAuditContext';

const LOCAL_AUDITS_KEY = 'localAudits';

const getAudits = (page: AuditPage) => page.audits;

/** As on the server: in progress first, then the newest. */
function compareAudits(first: Audit, second: Audit): number {
  return (
    Number(first.finishedAt !== null) - Number(second.finishedAt !== null) ||
    Date.parse(second.startedAt) - Date.parse(first.startedAt)
  );
}

/** The phone's version of an audit wins unless the server's has a later revision. */
function mergeAudits(serverAudits: Audit[], localAudits: Audit[]): Audit[] {
  const auditsById = new Map(serverAudits.map((audit) => [audit.id, audit]));
  for (const audit of localAudits) {
    const serverRevision = auditsById.get(audit.id)?.revision ?? 0;
    if (audit.revision >= serverRevision) auditsById.set(audit.id, audit);
  }
  return [...auditsById.values()].sort(compareAudits);
}

/** The audits of an organization or one of its sites, with the work that is only on this phone. */
export function useAuditListQuery(orgId: string, siteId?: string) {
  const context = useAuditContext(orgId);
  const path = `/api/orgs/${orgId}/audits`;
  const serverQuery = usePagedQuery({ path, params: { siteId }, getRows: getAudits });
  const { data: localAudits = [] } = useQuery({
    queryKey: [LOCAL_AUDITS_KEY, orgId],
    queryFn: () => listLocalAudits(context, orgId),
    select: (audits) => audits.filter((audit) => !siteId || audit.siteId === siteId),
    networkMode: 'always',
    staleTime: 0,
  });
  useRefetchOnFocus(path);
  useRefetchOnFocus(LOCAL_AUDITS_KEY);

  const hasData = serverQuery.data !== undefined || localAudits.length > 0;
  return {
    ...serverQuery,
    data: hasData ? mergeAudits(serverQuery.data ?? [], localAudits) : undefined,
  };
}
