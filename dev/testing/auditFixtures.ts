import { randomUUID } from 'node:crypto';

import {
  type Audit,
  type AuditEvent,
  type AuditLine,
  auditLinePageSchema,
  auditPageSchema,
  auditSchema,
} from '@tapsake/data/audits/schemas';
import { queryRows } from '@tapsake/server/database/query';

import type { DevServer } from '../startDevServer.ts';
import { buildUploadForm, PDF_FIXTURE } from './fileFixtures.ts';
import { createItemFixture } from './itemFixtures.ts';
import { createMemberFixture, createOrgFixture, createSiteFixture } from './orgFixtures.ts';
import type { UserFixture } from './userFixtures.ts';

/** Inserts an organization with the Member Ben and a warehouse of five tagged items. */
export async function createWarehouseFixture(server: DevServer) {
  const org = await createOrgFixture(server);
  const site = await createSiteFixture(server, org);
  const createTool = (name: string) =>
    createItemFixture(server, { org, site, name, category: 'Tool' });
  const [ben, drill, generator, ladder, saw, welder] = await Promise.all([
    createMemberFixture(server, org, { displayName: 'Ben' }),
    createTool('Drill'),
    createTool('Generator'),
    createTool('Ladder'),
    createTool('Saw'),
    createTool('Welder'),
  ]);
  return { org, site, owner: org.owner, ben, drill, generator, ladder, saw, welder };
}

/** Inserts `itemCount` untagged items at `site` with one statement. */
export function createBulkItemFixtures(server: DevServer, site: { id: string }, itemCount: number) {
  return queryRows<{ id: string }>(
    server.pool,
    `INSERT INTO items (id, org_id, site_id, name, category)
     SELECT gen_random_uuid(), org_id, id, 'Pallet ' || number, 'Equipment'
     FROM sites, generate_series(1, $2) AS number WHERE id = $1 RETURNING id`,
    [site.id, itemCount],
  );
}

export async function startAuditFixture(
  { org, site, owner }: { org: { id: string }; site: { id: string }; owner: UserFixture },
  startedAt?: string,
): Promise<Audit> {
  const request = { id: randomUUID(), siteId: site.id, startedAt };
  return auditSchema.parse((await owner.client.post(`/api/orgs/${org.id}/audits`, request)).data);
}

export async function finishAuditFixture(
  user: UserFixture,
  audit: { id: string },
  finishedAt?: string,
): Promise<Audit> {
  const response = await user.client.put(`/api/audits/${audit.id}/finish`, { finishedAt });
  return auditSchema.parse(response.data);
}

/** Inserts the warehouse, and finishes an audit of it without a scan. */
export async function createFinishedAuditFixture(server: DevServer) {
  const warehouse = await createWarehouseFixture(server);
  const audit = await finishAuditFixture(warehouse.owner, await startAuditFixture(warehouse));
  return { ...warehouse, audit };
}

export function uploadAuditPdf(
  user: UserFixture,
  audit: Audit,
  content: Buffer | string = PDF_FIXTURE,
) {
  const form = buildUploadForm(content, 'Audit.pdf', { revision: String(audit.revision) });
  return user.client.put(`/api/audits/${audit.id}/pdf`, form);
}

/** A scan of `item` at the current time, unless `overrides` say otherwise. */
export function buildAuditEvent(item: { id: string }, overrides: Partial<AuditEvent> = {}) {
  const occurredAt = new Date().toISOString();
  return { id: randomUUID(), type: 'scan', lineId: item.id, occurredAt, ...overrides };
}

export function uploadAuditEvents(user: UserFixture, audit: { id: string }, ...events: object[]) {
  return user.client.post(`/api/audits/${audit.id}/events`, { events });
}

export async function fetchAudit(user: UserFixture, audit: { id: string }): Promise<Audit> {
  return auditSchema.parse((await user.client.get(`/api/audits/${audit.id}`)).data);
}

export async function fetchAudits(
  user: UserFixture,
  org: { id: string },
  params = {},
): Promise<Audit[]> {
  const response = await user.client.get(`/api/orgs/${org.id}/audits`, { params });
  return auditPageSchema.parse(response.data).audits;
}

/** Every line that changed after `afterRevision`, by line id. */
export async function fetchAuditLines(user: UserFixture, audit: { id: string }, afterRevision = 0) {
  const linesById = new Map<string, AuditLine>();
  let cursor: string | null = null;
  do {
    const params: object = { afterRevision, cursor };
    const response = await user.client.get(`/api/audits/${audit.id}/lines`, { params });
    const page = auditLinePageSchema.parse(response.data);
    for (const line of page.lines) linesById.set(line.id, line);
    cursor = page.nextCursor;
  } while (cursor);
  return linesById;
}
