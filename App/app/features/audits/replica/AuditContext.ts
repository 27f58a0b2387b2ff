import type { ApiClient } from '@app/api/createApiClient';

import type { ItemCache } from '../../offline/cache/ItemCache';
import type { OperationQueue } from '../../offline/queue/OperationQueue';
import type { AuditStorage } from './AuditStorage';

/** What the audits of one organization need from the signed-in app. */
export interface AuditContext {
  api: ApiClient;
  auditStorage: AuditStorage;
  itemCache: ItemCache;
  queue: OperationQueue;
  auditor: { id: string; name: string };
}
