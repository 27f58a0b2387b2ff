import type { OperationQueue } from '../../offline/queue/OperationQueue';
import { auditEventKind, auditFinishKind, auditStartKind } from '../operationKinds';

/** What the queue has yet to upload for one audit. */
export function getPendingOperations(queue: OperationQueue, auditId: string) {
  const isForAudit = (payload: { auditId: string }) => payload.auditId === auditId;
  return {
    hasStart: queue.listPendingPayloads(auditStartKind).some(({ id }) => id === auditId),
    events: queue
      .listPendingPayloads(auditEventKind)
      .filter(isForAudit)
      .map(({ event }) => event),
    finishedAt: queue.listPendingPayloads(auditFinishKind).find(isForAudit)?.finishedAt ?? null,
  };
}
