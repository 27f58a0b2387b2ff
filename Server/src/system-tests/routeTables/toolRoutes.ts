import { randomUUID } from 'node:crypto';

import type { Audit } from '@tapsake/data/audits/schemas';
import { finishAuditFixture, startAuditFixture } from '@tapsake/dev/testing/auditFixtures';
import { createCheckoutFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { buildUploadForm, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';

import { parseFileId, type Scenario } from '../support/scenario.ts';
import { MANAGERS, MEMBERS } from './access.ts';
import type { RouteTable } from './RouteTable.ts';

const CHECKOUT = {
  id: ':newId',
  method: 'tag',
  occurredAt: ':now',
  scan: { id: ':newId', tagUid: ':tagUid' },
};
const SERVICE_ENTRY = { date: '2025-01-01', note: 'New brushes' };
const AUDIT_EVENT = { id: ':newId', lineId: ':itemId', occurredAt: ':now' };

async function checkOutToColleague({ server, org, item }: Scenario) {
  return { checkoutId: await createCheckoutFixture(await createMemberFixture(server, org), item) };
}

async function addServiceEntry({ removedMember, item }: Scenario) {
  const entryId = randomUUID();
  await removedMember.client.put(`/api/items/${item.id}/service-entries/${entryId}`, SERVICE_ENTRY);
  return { entryId };
}

async function addManual({ removedMember, item }: Scenario) {
  const id = randomUUID();
  await removedMember.client.post(
    `/api/items/${item.id}/manuals`,
    buildUploadForm(PDF_FIXTURE, 'manual.pdf', { id }),
  );
  return { manualId: id };
}

async function startAudit({ org, site, removedMember }: Scenario) {
  return { auditId: (await startAuditFixture({ org, site, owner: removedMember })).id };
}

async function finishAudit(scenario: Scenario) {
  const { auditId } = await startAudit(scenario);
  const { revision } = await finishAuditFixture(scenario.removedMember, { id: auditId });
  return { auditId, revision: String(revision) };
}

async function saveAuditPdf(scenario: Scenario) {
  const { auditId, revision } = await finishAudit(scenario);
  const form = buildUploadForm(PDF_FIXTURE, 'audit.pdf', { revision });
  const { data } = await scenario.removedMember.client.put<Audit>(
    `/api/audits/${auditId}/pdf`,
    form,
  );
  return { auditId, fileId: parseFileId(data.pdfUrl) };
}

/** Checkouts, equipment records and audits. */
export const TOOL_ROUTES: RouteTable = {
  'GET /api/orgs/:orgId/holders': { access: MEMBERS, setUp: checkOutToColleague },
  'GET /api/items/:itemId/checkouts': { access: MEMBERS },
  'POST /api/items/:itemId/checkouts': { access: MEMBERS, body: CHECKOUT },
  'POST /api/items/:itemId/returns': {
    access: MANAGERS,
    setUp: checkOutToColleague,
    body: { id: ':newId', checkoutId: ':checkoutId', occurredAt: ':now' },
  },
  'POST /api/items/:itemId/reassignments': {
    access: MANAGERS,
    setUp: checkOutToColleague,
    body: { id: ':newId', checkoutId: ':checkoutId', holderUserId: ':userId' },
  },

  'GET /api/inspections': { access: MEMBERS, query: { orgId: ':orgId' } },
  'GET /api/items/:itemId/equipment-record': { access: MEMBERS },
  'PATCH /api/items/:itemId/equipment-record': {
    access: MANAGERS,
    body: { installDate: '2025-01-01', warrantyEnd: '2027-01-01', nextInspection: null },
  },
  'GET /api/items/:itemId/service-entries': { access: MEMBERS },
  'PUT /api/items/:itemId/service-entries/:entryId': {
    access: MANAGERS,
    setUp: addServiceEntry,
    body: { ...SERVICE_ENTRY, note: 'New chuck' },
  },
  'DELETE /api/items/:itemId/service-entries/:entryId': {
    access: MANAGERS,
    setUp: addServiceEntry,
  },
  'POST /api/items/:itemId/manuals': {
    access: MANAGERS,
    body: { id: ':newId' },
    file: PDF_FIXTURE,
  },
  'GET /api/items/:itemId/manuals/:manualId': { access: MEMBERS, setUp: addManual },
  'DELETE /api/items/:itemId/manuals/:manualId': { access: MANAGERS, setUp: addManual },

  'GET /api/orgs/:orgId/audits': { access: MEMBERS, query: { siteId: ':siteId' } },
  'POST /api/orgs/:orgId/audits': {
    access: MANAGERS,
    body: { id: ':newId', siteId: ':siteId', startedAt: ':now', sentAt: ':now' },
  },
  'GET /api/audits/:auditId': { access: MEMBERS, setUp: startAudit },
  'DELETE /api/audits/:auditId': { access: MANAGERS, setUp: startAudit },
  'GET /api/audits/:auditId/lines': {
    access: MEMBERS,
    setUp: startAudit,
    query: { afterRevision: 0 },
  },
  'POST /api/audits/:auditId/events': {
    access: MEMBERS,
    setUp: startAudit,
    body: {
      events: [
        { ...AUDIT_EVENT, type: 'scan' },
        { ...AUDIT_EVENT, type: 'flag', note: 'Cracked' },
      ],
      sentAt: ':now',
    },
  },
  'PUT /api/audits/:auditId/finish': {
    access: MANAGERS,
    setUp: startAudit,
    body: { finishedAt: ':now', sentAt: ':now' },
  },
  'PUT /api/audits/:auditId/pdf': {
    access: MANAGERS,
    setUp: finishAudit,
    body: { revision: ':revision' },
    file: PDF_FIXTURE,
  },
  'GET /api/audits/:auditId/pdf/:fileId': { access: MANAGERS, setUp: saveAuditPdf },
  'GET /api/items/:itemId/last-audit': { access: MEMBERS, setUp: finishAudit },
};
