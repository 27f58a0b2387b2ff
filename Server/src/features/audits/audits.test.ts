import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import { insertRow } from '@tapsake/dev/seed/seedHelpers';
import {
  buildAuditEvent,
  createBulkItemFixtures,
  createWarehouseFixture,
  fetchAudit,
  fetchAuditLines,
  fetchAudits,
  finishAuditFixture,
  startAuditFixture,
  uploadAuditEvents,
} from '@tapsake/dev/testing/auditFixtures';
import { createCheckoutFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { buildUploadForm, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

function requestStart(user, { org, site }, id = randomUUID()) {
  return user.client.post(`/api/orgs/${org.id}/audits`, { id, siteId: site.id });
}

function uploadPdf(user, audit, content = PDF_FIXTURE) {
  const form = buildUploadForm(content, 'Audit.pdf', { revision: String(audit.revision) });
  return user.client.put(`/api/audits/${audit.id}/pdf`, form);
}

async function createFinishedAudit() {
  const warehouse = await createWarehouseFixture(server);
  const audit = await finishAuditFixture(warehouse.owner, await startAuditFixture(warehouse));
  return { ...warehouse, audit };
}

describe('start', () => {
  test('expects the items of the site and no others', async () => {
    const warehouse = await createWarehouseFixture(server);
    await createItemFixture(server, { org: warehouse.org });

    const response = await requestStart(warehouse.owner, warehouse);

    assert.equal(response.status, 201);
    assert.partialDeepStrictEqual(response.data.tally, { expectedCount: 5, missingCount: 5 });
  });

  test('stores one audit and one Activity entry for concurrent requests with one id', async () => {
    const warehouse = await createWarehouseFixture(server);
    const { org, owner } = warehouse;
    const id = randomUUID();

    const responses = await Promise.all([1, 2].map(() => requestStart(owner, warehouse, id)));

    assert.deepEqual(responses[0].data, responses[1].data);
    assert.deepEqual(await listActivitySentences(org), [
      'Olivia Owner started an audit of Warehouse',
    ]);
  });

  test('returns 403 for a Member', async () => {
    const warehouse = await createWarehouseFixture(server);

    const response = await requestStart(warehouse.ben, warehouse);

    assert.equal(response.status, 403);
    assert.deepEqual(await fetchAudits(warehouse.owner, warehouse.org), []);
  });

  test('rejects the site of another organization', async () => {
    const { site } = await createWarehouseFixture(server);
    const org = await createOrgFixture(server);

    const response = await requestStart(org.owner, { org, site });

    assert.equal(response.data.error.code, 'SITE_NOT_FOUND');
    assert.deepEqual(await fetchAudits(org.owner, org), []);
  });

  test('rejects the id of an audit of another organization', async () => {
    const { audit } = await createFinishedAudit();
    const warehouse = await createWarehouseFixture(server);

    const response = await requestStart(warehouse.owner, warehouse, audit.id);

    assert.equal(response.data.error.code, 'ID_ALREADY_USED');
    assert.deepEqual(await fetchAudits(warehouse.owner, warehouse.org), []);
  });

  test('rejects a new audit in a lapsed organization', async () => {
    const warehouse = await createWarehouseFixture(server);
    await lapseOrgPlan(server, warehouse.org);

    const response = await requestStart(warehouse.owner, warehouse);

    assert.equal(response.data.error.code, 'ORG_PLAN_LAPSED');
    assert.deepEqual(await listActivitySentences(warehouse.org), []);
  });
});

describe('finish', () => {
  test('completes a started audit in a lapsed organization', async () => {
    const { org, site, owner, drill } = await createWarehouseFixture(server);
    const audit = await startAuditFixture({ org, site, owner });
    await lapseOrgPlan(server, org);

    await uploadAuditEvents(owner, audit, buildAuditEvent(drill));
    const response = await uploadPdf(owner, await finishAuditFixture(owner, audit));

    assert.partialDeepStrictEqual(response.data.tally, { presentCount: 1, missingCount: 4 });
  });

  test('returns 403 for a Member', async () => {
    const warehouse = await createWarehouseFixture(server);
    const audit = await startAuditFixture(warehouse);

    const response = await warehouse.ben.client.put(`/api/audits/${audit.id}/finish`);

    assert.equal(response.status, 403);
    assert.deepEqual(await fetchAudit(warehouse.owner, audit), audit);
  });

  test('changes nothing when repeated', async () => {
    const { org, owner, audit } = await createFinishedAudit();

    assert.deepEqual(await finishAuditFixture(owner, audit), audit);
    assert.equal((await listActivitySentences(org)).length, 2);
  });

  test('names the holder at the finish on a missing line', async () => {
    const { org, site, owner, ben, drill, saw } = await createWarehouseFixture(server);
    const audit = await startAuditFixture({ org, site, owner });
    await createCheckoutFixture(ben, drill);
    const finishedAt = new Date().toISOString();
    await createCheckoutFixture(ben, saw);

    await finishAuditFixture(owner, audit, finishedAt);

    const lines = await fetchAuditLines(owner, audit);
    assert.equal(lines.get(drill.id).holderName, 'Ben');
    assert.equal(lines.get(saw.id).holderName, null);
  });

  test('names the borrower of a lent item', async () => {
    const { org, site, owner, drill } = await createWarehouseFixture(server);
    const loan = { id: randomUUID(), item_id: drill.id, due_at: '2030-01-01', time_zone: 'UTC' };
    await insertRow(server, 'loans', { ...loan, borrower_name: 'Sam' });

    const audit = await finishAuditFixture(owner, await startAuditFixture({ org, site, owner }));

    assert.equal((await fetchAuditLines(owner, audit)).get(drill.id).holderName, 'Sam');
  });

  test('keeps the audit as it was after edits and deletions', async () => {
    const { org, site, owner, audit, drill, saw } = await createFinishedAudit();
    const expectedLines = await fetchAuditLines(owner, audit);

    await owner.client.patch(`/api/items/${drill.id}`, { name: 'Renamed' });
    await owner.client.delete(`/api/items/${saw.id}`);
    await owner.client.delete(`/api/orgs/${org.id}/sites/${site.id}`);

    assert.deepEqual(await fetchAudit(owner, audit), { ...audit, siteId: null });
    assert.deepEqual(await fetchAuditLines(owner, audit), expectedLines);
  });
});

describe('discard', () => {
  test('deletes an audit in progress with one Activity entry', async () => {
    const { org, site, owner } = await createWarehouseFixture(server);
    const audit = await startAuditFixture({ org, site, owner });

    await owner.client.delete(`/api/audits/${audit.id}`);

    assert.deepEqual(await fetchAudits(owner, org), []);
    assert.deepEqual(await listActivitySentences(org), [
      'Olivia Owner discarded the audit of Warehouse',
      'Olivia Owner started an audit of Warehouse',
    ]);
  });

  test('rejects a finished audit', async () => {
    const { owner, audit } = await createFinishedAudit();

    const response = await owner.client.delete(`/api/audits/${audit.id}`);

    assert.equal(response.data.error.code, 'AUDIT_FINISHED');
    assert.deepEqual(await fetchAudit(owner, audit), audit);
  });
});

describe('PDF', () => {
  test('serves an uploaded PDF to another manager', async () => {
    const { org, owner, audit } = await createFinishedAudit();
    const admin = await createMemberFixture(server, org, { role: 'admin' });

    const { pdfUrl } = (await uploadPdf(owner, audit)).data;

    assert.equal((await admin.client.get(pdfUrl)).data, PDF_FIXTURE.toString());
  });

  test('writes one Activity entry for a repeated upload', async () => {
    const { org, owner, audit } = await createFinishedAudit();

    await uploadPdf(owner, audit);
    await uploadPdf(owner, audit);

    assert.deepEqual((await listActivitySentences(org)).slice(0, 2), [
      'Olivia Owner exported the audit of Warehouse',
      'Olivia Owner finished the audit of Warehouse',
    ]);
  });

  test('lets a Member neither upload nor download', async () => {
    const { owner, ben, audit } = await createFinishedAudit();
    const { pdfUrl } = (await uploadPdf(owner, audit)).data;

    const responses = [await uploadPdf(ben, audit), await ben.client.get(pdfUrl)];

    assert.deepEqual(
      responses.map(({ status }) => status),
      [403, 403],
    );
    assert.equal((await fetchAudit(owner, audit)).pdfUrl, pdfUrl);
  });

  test('deletes the PDF when a late scan counts', async () => {
    const { owner, ben, audit, drill } = await createFinishedAudit();
    const { pdfUrl } = (await uploadPdf(owner, audit)).data;

    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { occurredAt: audit.startedAt }));

    assert.equal((await fetchAudit(owner, audit)).pdfUrl, null);
    assert.equal((await owner.client.get(pdfUrl)).status, 404);
  });

  test('rejects a PDF that was rendered before a late scan', async () => {
    const { owner, ben, audit, drill } = await createFinishedAudit();
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { occurredAt: audit.startedAt }));

    const response = await uploadPdf(owner, audit);

    assert.equal(response.data.error.code, 'AUDIT_CHANGED');
    assert.equal((await fetchAudit(owner, audit)).pdfUrl, null);
  });

  test('rejects a PDF before the finish', async () => {
    const warehouse = await createWarehouseFixture(server);
    const audit = await startAuditFixture(warehouse);

    const response = await uploadPdf(warehouse.owner, audit);

    assert.equal(response.data.error.code, 'AUDIT_NOT_FINISHED');
    assert.deepEqual(await fetchAudit(warehouse.owner, audit), audit);
  });

  test('rejects a file that is not a PDF', async () => {
    const { owner, audit } = await createFinishedAudit();

    const response = await uploadPdf(owner, audit, '<html></html>');

    assert.equal(response.status, 415);
    assert.deepEqual(await fetchAudit(owner, audit), audit);
  });
});

describe('reading', () => {
  test('lists an older audit in progress before the finished ones', async () => {
    const { org, site, owner, ben, audit } = await createFinishedAudit();
    const olderAudit = await startAuditFixture({ org, site, owner }, '2025-01-01T09:00:00Z');

    assert.deepEqual(await fetchAudits(ben, org), [olderAudit, audit]);
  });

  test('filters the list by site', async () => {
    const { org, site, owner, audit } = await createFinishedAudit();
    await startAuditFixture({
      org,
      owner,
      site: await createSiteFixture(server, org, { name: 'Van' }),
    });

    assert.deepEqual(await fetchAudits(owner, org, { siteId: site.id }), [audit]);
  });

  test('pages the list', async () => {
    const { org, site, owner, audit } = await createFinishedAudit();
    await Promise.all(
      Array.from({ length: PAGE_SIZE }, () => startAuditFixture({ org, site, owner })),
    );

    const { nextCursor } = (await owner.client.get(`/api/orgs/${org.id}/audits`)).data;

    assert.deepEqual(await fetchAudits(owner, org, { cursor: nextCursor }), [audit]);
  });

  test('pages the lines', async () => {
    const warehouse = await createWarehouseFixture(server);
    await createBulkItemFixtures(server, warehouse.site, 1_200);

    const lines = await fetchAuditLines(warehouse.ben, await startAuditFixture(warehouse));

    assert.equal(lines.size, 1_205);
  });

  test('counts the audits in progress in the summary of the organization', async () => {
    const { org, site, owner } = await createFinishedAudit();
    await startAuditFixture({ org, site, owner });

    const response = await owner.client.get(`/api/orgs/${org.id}/summary`);

    assert.equal(response.data.openAuditCount, 1);
  });

  test('returns the latest finished audit of an item', async () => {
    const { org, site, owner, ben, drill } = await createFinishedAudit();
    const audit = await startAuditFixture({ org, site, owner });
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill));
    await finishAuditFixture(owner, audit);
    await startAuditFixture({ org, site, owner });

    const response = await ben.client.get(`/api/items/${drill.id}/last-audit`);

    assert.partialDeepStrictEqual(response.data.lastAudit, {
      audit: { id: audit.id },
      line: { result: 'present' },
    });
  });

  test('hides the audits of an item from its next owner', async () => {
    const { ben, drill } = await createFinishedAudit();
    await server.pool.query(
      'UPDATE items SET owner_user_id = $2, org_id = NULL, site_id = NULL WHERE id = $1',
      [drill.id, ben.id],
    );

    const response = await ben.client.get(`/api/items/${drill.id}/last-audit`);

    assert.deepEqual(response.data, { lastAudit: null });
  });

  test('shows a deleted account as "Deleted user"', async () => {
    const { owner, ben, audit, drill } = await createFinishedAudit();
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { occurredAt: audit.startedAt }));

    await server.pool.query('DELETE FROM users WHERE id = $1', [ben.id]);

    const { auditors } = await fetchAudit(owner, audit);
    assert.deepEqual(
      auditors.map(({ name }) => name),
      ['Olivia Owner', 'Deleted user'],
    );
  });
});
