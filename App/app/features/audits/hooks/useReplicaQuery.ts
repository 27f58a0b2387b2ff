import { onlineManager, type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';

import type { Audit } from '@tapsake/data/audits/schemas';

import { limitResponseTime } from '@app/features/offline/limitResponseTime';

import type { AuditReplica } from '../replica/AuditReplica';
import { loadAuditReplica } from '../replica/localAudits';
import { useAuditContext } from './useAuditContext';

/** Being a query, a download also runs on reconnection, and is aborted at sign-out. */
export function buildDownloadOptions(replica: AuditReplica) {
  return queryOptions({
    queryKey: ['auditDownload', replica.auditId],
    queryFn: ({ signal }) => replica.downloadChanges(signal).then(() => null),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Waits briefly for the server's changes. Without a response, the replica stays as it is. */
export async function refreshReplica(client: QueryClient, replica: AuditReplica): Promise<void> {
  if (!onlineManager.isOnline()) return;
  await limitResponseTime(client.query(buildDownloadOptions(replica)).catch(() => null));
}

/** Loads the replica of `audit`, which every open screen of that audit shares. */
export function useReplicaQuery(audit: Audit) {
  const context = useAuditContext(audit.orgId);
  return useQuery({
    queryKey: ['auditReplica', audit.id],
    async queryFn({ client }) {
      await context.auditStorage.removeExpiredAudits({ exceptAuditId: audit.id });
      const replica = await loadAuditReplica(context, audit);
      if (replica.getState().lineRevision < audit.revision) await refreshReplica(client, replica);
      return replica;
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}
