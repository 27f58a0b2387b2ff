import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { insertRow } from '@tapsake/dev/seed/seedHelpers';
import {
  buildAuditEvent,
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
import { createCheckoutFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

function requestStart(user, { org, site }, id = randomUUID()) {
  return user.client.post(`/api/orgs/${org.id}/audits`, { id, siteId: site.id });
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

  test('rejects the site of another organization', async () => {
    const { site } = await createWarehouseFixture(server);
    const org = await createOrgFixture(server);

    const response = await requestStart(org.owner, { org, site });

    assert.equal(response.data.error.code, 'SITE_NOT_FOUND');
    assert.deepEqual(await fetchAudits(org.owner, org), []);
  });

  test('rejects the id of an audit of another organization', async () => {
    const { audit } = await createFinishedAuditFixture(server);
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
    const response = await uploadAuditPdf(owner, await finishAuditFixture(owner, audit));

    assert.partialDeepStrictEqual(response.data.tally, { presentCount: 1, missingCount: 4 });
  });

  test('changes nothing when repeated', async () => {
    const { org, owner, audit } = await createFinishedAuditFixture(server);

    assert.deepEqual(await finishAuditFixture(owner, audit), audit);
    assert.equal((await listActivitySentences(org)).length, 2);
  });

  test('names the holder at the finish on a missing line', async () => {
    const { org, site, owner, ben, drill, saw } = await createWarehouseFixture(server);
    const audit = await startAuditFixture({ org, site, owner }, '2026-05-04T08:00:00Z');
    await createCheckoutFixture(ben, drill, { occurredAt: '2026-05-04T09:00:00Z' });
    await createCheckoutFixture(ben, saw, { occurredAt: '2026-05-04T11:00:00Z' });

    await finishAuditFixture(owner, audit, '2026-05-04T10:00:00Z');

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
    const { org, site, owner, audit, drill, saw } = await createFinishedAuditFixture(server);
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
    const { owner, audit } = await createFinishedAuditFixture(server);

    const response = await owner.client.delete(`/api/audits/${audit.id}`);

    assert.equal(response.data.error.code, 'AUDIT_FINISHED');
    assert.deepEqual(await fetchAudit(owner, audit), audit);
  });
});
