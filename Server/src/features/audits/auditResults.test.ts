import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import {
  buildAuditEvent,
  createBulkItemFixtures,
  createFinishedAuditFixture,
  createWarehouseFixture,
  fetchAudit,
  fetchAuditLines,
  fetchAudits,
  finishAuditFixture,
  startAuditFixture,
  uploadAuditEvents,
  uploadAuditPdf,
} from '@tapsake/dev/testing/auditFixtures';
import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createMemberFixture, createSiteFixture } from '@tapsake/dev/testing/orgFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

describe('PDF', () => {
  test('serves an uploaded PDF to another manager', async () => {
    const { org, owner, audit } = await createFinishedAuditFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });

    const { pdfUrl } = (await uploadAuditPdf(owner, audit)).data;

    assert.equal((await admin.client.get(pdfUrl)).data, PDF_FIXTURE.toString());
  });

  test('writes one Activity entry for a repeated upload', async () => {
    const { org, owner, audit } = await createFinishedAuditFixture(server);

    await uploadAuditPdf(owner, audit);
    await uploadAuditPdf(owner, audit);

    assert.deepEqual((await listActivitySentences(org)).slice(0, 2), [
      'Olivia Owner exported the audit of Warehouse',
      'Olivia Owner finished the audit of Warehouse',
    ]);
  });

  test('deletes the PDF when a late scan counts', async () => {
    const { owner, ben, audit, drill } = await createFinishedAuditFixture(server);
    const { pdfUrl } = (await uploadAuditPdf(owner, audit)).data;

    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { occurredAt: audit.startedAt }));

    assert.equal((await fetchAudit(owner, audit)).pdfUrl, null);
    assert.equal((await owner.client.get(pdfUrl)).status, 404);
  });

  test('rejects a PDF that was rendered before a late scan', async () => {
    const { owner, ben, audit, drill } = await createFinishedAuditFixture(server);
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { occurredAt: audit.startedAt }));

    const response = await uploadAuditPdf(owner, audit);

    assert.equal(response.data.error.code, 'AUDIT_CHANGED');
    assert.equal((await fetchAudit(owner, audit)).pdfUrl, null);
  });

  test('rejects a PDF before the finish', async () => {
    const warehouse = await createWarehouseFixture(server);
    const audit = await startAuditFixture(warehouse);

    const response = await uploadAuditPdf(warehouse.owner, audit);

    assert.equal(response.data.error.code, 'AUDIT_NOT_FINISHED');
    assert.deepEqual(await fetchAudit(warehouse.owner, audit), audit);
  });

  test('rejects a file that is not a PDF', async () => {
    const { owner, audit } = await createFinishedAuditFixture(server);

    const response = await uploadAuditPdf(owner, audit, '<html></html>');

    assert.equal(response.status, 415);
    assert.deepEqual(await fetchAudit(owner, audit), audit);
  });
});

describe('reading', () => {
  test('lists an older audit in progress before the finished ones', async () => {
    const { org, site, owner, ben, audit } = await createFinishedAuditFixture(server);
    const olderAudit = await startAuditFixture({ org, site, owner }, '2025-01-01T09:00:00Z');

    assert.deepEqual(await fetchAudits(ben, org), [olderAudit, audit]);
  });

  test('filters the list by site', async () => {
    const { org, site, owner, audit } = await createFinishedAuditFixture(server);
    await startAuditFixture({
      org,
      owner,
      site: await createSiteFixture(server, org, { name: 'Van' }),
    });

    assert.deepEqual(await fetchAudits(owner, org, { siteId: site.id }), [audit]);
  });

  test('pages the list', async () => {
    const { org, site, owner, audit } = await createFinishedAuditFixture(server);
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
    const { org, site, owner } = await createFinishedAuditFixture(server);
    await startAuditFixture({ org, site, owner });

    const response = await owner.client.get(`/api/orgs/${org.id}/summary`);

    assert.equal(response.data.openAuditCount, 1);
  });

  test('returns the latest finished audit of an item', async () => {
    const { org, site, owner, ben, drill } = await createFinishedAuditFixture(server);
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
    const { ben, drill } = await createFinishedAuditFixture(server);
    await server.pool.query(
      'UPDATE items SET owner_user_id = $2, org_id = NULL, site_id = NULL WHERE id = $1',
      [drill.id, ben.id],
    );

    const response = await ben.client.get(`/api/items/${drill.id}/last-audit`);

    assert.deepEqual(response.data, { lastAudit: null });
  });

  test('shows a deleted account as "Deleted user"', async () => {
    const { owner, ben, audit, drill } = await createFinishedAuditFixture(server);
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { occurredAt: audit.startedAt }));

    await server.pool.query('DELETE FROM users WHERE id = $1', [ben.id]);

    const { auditors } = await fetchAudit(owner, audit);
    assert.deepEqual(
      auditors.map(({ name }) => name),
      ['Olivia Owner', 'Deleted user'],
    );
  });
});
