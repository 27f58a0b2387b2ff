import type {
  Audit,
  AuditEvent,
  AuditEventsRequest,
  AuditEventsResult,
  FinishAuditRequest,
} from '@tapsake/data/audits/schemas';

import { ApiError } from '../../api/ApiError';
import { formatQuantity } from '../../utils/formatCounts';
import type { OperationKind } from '../offline/queue/OperationKind';

interface AuditReference {
  auditId: string;
  siteName: string;
}

export const auditStartKind: OperationKind<Audit, Audit> = {
  name: 'auditStart',
  upload([{ id, orgId, siteId, startedAt }], { api }) {
    const request = { id, siteId, startedAt, sentAt: new Date().toISOString() };
    return api.post(`/api/orgs/${orgId}/audits`, request);
  },
  describe: ([{ siteName }]) => ({
    icon: 'clipboard-plus',
    title: `Start of the audit of ${siteName}`,
  }),
};

export const auditEventKind: OperationKind<AuditReference & { event: AuditEvent }, void> = {
  name: 'auditEvent',
  getBatchKey: ({ auditId }) => auditId,
  async upload(payloads, { api }) {
    const path = `/api/audits/${payloads[0].auditId}/events`;
    const request: AuditEventsRequest = {
      events: payloads.map(({ event }) => event),
      sentAt: new Date().toISOString(),
    };
    const { ignoredCount } = await api.post<AuditEventsResult>(path, request);
    if (ignoredCount === 0) return;

    // The queue tells the user only about a rejection.
    const message = `${formatQuantity(ignoredCount, 'change')} made after the audit was finished didn’t count. Anything earlier did.`;
    throw new ApiError('AUDIT_EVENTS_IGNORED', 409, message);
  },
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

export const AUDIT_OPERATION_KINDS: OperationKind[] = [
  auditStartKind,
  auditEventKind,
  auditFinishKind,
];
