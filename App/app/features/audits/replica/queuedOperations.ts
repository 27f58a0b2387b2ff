import type { AuditEvent } from '@tapsake/data/audits/schemas';

import type { OperationQueue } from '../../offline/queue/OperationQueue';
import { isRejected, type QueueEntry } from '../../offline/queue/QueueEntry';
import {
  AUDIT_OPERATION_KINDS,
  auditEventKind,
  auditFinishKind,
  type AuditReference,
  auditStartKind,
  buildAuditReference,
} from '../operationKinds';
import type { AuditRecord } from './AuditStorage';

/** What the queue has yet to upload for one audit. */
export function getPendingOperations(queue: OperationQueue, auditId: string) {
  const isForAudit = (payload: AuditReference) => payload.auditId === auditId;
  return {
    hasStart: queue.listPendingPayloads(auditStartKind).some(isForAudit),
    events: queue
      .listPendingPayloads(auditEventKind)
      .filter(isForAudit)
      .map(({ event }) => event),
    finishedAt: queue.listPendingPayloads(auditFinishKind).find(isForAudit)?.finishedAt ?? null,
  };
}

export async function enqueueWholeAudit(
  queue: OperationQueue,
  { audit, localFinishedAt: finishedAt }: AuditRecord,
  events: AuditEvent[],
): Promise<void> {
  const reference = buildAuditReference(audit);
  await Promise.all([
    queue.enqueueOperation(auditStartKind, { ...reference, audit }),
    ...events.map((event) => queue.enqueueOperation(auditEventKind, { ...reference, event })),
    finishedAt && queue.enqueueOperation(auditFinishKind, { ...reference, finishedAt }),
  ]);
}

export function listRejectedEntries(queue: OperationQueue, auditId: string): QueueEntry[] {
  return queue
    .listEntries()
    .filter((entry) => isRejected(entry) && AUDIT_OPERATION_KINDS.includes(entry.kind))
    .filter(({ payload }) => (payload as AuditReference).auditId === auditId);
}
