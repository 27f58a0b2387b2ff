import { useCurrentUser } from '@app/api/useCurrentUser';
import { useOfflineStore } from '@app/features/offline/hooks/useOfflineStore';
import { useServices } from '@app/services/ServicesContext';

import type { AuditContext } from '../replica/AuditContext';
import { AuditStorage } from '../replica/AuditStorage';

export function useAuditContext(orgId: string): AuditContext {
  const { api, itemCache, queue } = useOfflineStore();
  const { storage } = useServices();
  const user = useCurrentUser();
  return {
    api,
    itemCache,
    queue,
    auditStorage: new AuditStorage(storage, user.id, orgId),
    auditor: { id: user.id, name: user.displayName },
  };
}
