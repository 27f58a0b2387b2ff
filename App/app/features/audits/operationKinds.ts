import type {
  Audit,
  AuditEvent,
  AuditEventsRequest,
  AuditEventsResult,
  FinishAuditRequest,
} from '@tapsake/data/audits/schemas';

import { hasErrorCode } from '../../api/ApiError';
import { formatQuantity } from '../../utils/formatCounts';
import type { OperationKind } from '../offline/queue/OperationKind';

/** Part of the payload of every audit operation. */
export interface AuditReference {
  auditId: string;
  siteName: string;
}

export function buildAuditReference({ id, siteName }: Audit): AuditReference {
  return { auditId: id, siteName };
}

export const auditStartKind: OperationKind<AuditReference & { audit: Audit }, Audit> = {
  name: 'auditStart',
  upload([{ audit }], { api }) {
    const { id, orgId, siteId, startedAt } = audit;
    const request = { id, siteId, startedAt, sentAt: new Date().toISOString() };
    return api.post(`/api/orgs/${orgId}/audits`, request);
  },
  describe: ([{ siteName }]) => ({
    icon: 'clipboard-plus',
    title: `Start of the audit of ${siteName}`,
  }),
};

export const auditEventKind: OperationKind<
  AuditReference & { event: AuditEvent },
  AuditEventsResult
> = {
  name: 'auditEvent',
  getBatchKey: ({ auditId }) => auditId,
  upload(payloads, { api }) {
    const request: AuditEventsRequest = {
      events: payloads.map(({ event }) => event),
      sentAt: new Date().toISOString(),
    };
    return api.post(`/api/audits/${payloads[0].auditId}/events`, request);
  },
  findErrorMessage: ({ event }, { ignoredEventIds }) =>
    ignoredEventIds.includes(event.id) ? 'The audit had already been finished.' : undefined,
  describe: (payloads) => ({
    icon: 'clipboard-edit',
    title: `${formatQuantity(payloads.length, 'change')} to the audit of ${payloads[0].siteName}`,
  }),
};

export const auditFinishKind: OperationKind<AuditReference & { finishedAt: string }, Audit> = {
  name: 'auditFinish',
  upload([{ auditId, finishedAt }], { api }) {
    const request: FinishAuditRequest = { finishedAt, sentAt: new Date().toISOString() };
    return api.put(`/api/audits/${auditId}/finish`, request);
  },
  describe: ([{ siteName }]) => ({
    icon: 'clipboard-check',
    title: `End of the audit of ${siteName}`,
  }),
};

export const auditDiscardKind: OperationKind<AuditReference, void> = {
  name: 'auditDiscard',
  async upload([{ auditId }], { api }) {
    try {
      await api.delete(`/api/audits/${auditId}`);
    } catch (error) {
      // A retry gets NOT_FOUND, as does the discard of an audit whose start was rejected.
      if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
    }
  },
  describe: ([{ siteName }]) => ({
    icon: 'clipboard-remove',
    title: `Removal of the audit of ${siteName}`,
  }),
};

export const AUDIT_OPERATION_KINDS: OperationKind[] = [
  auditStartKind,
  auditEventKind,
  auditFinishKind,
  auditDiscardKind,
];
