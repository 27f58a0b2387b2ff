import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { importReportSchema } from '@tapsake/data/csv/schemas';
import { MAX_CSV_BYTES } from '@tapsake/data/limits';
import { buildUploadForm } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { waitForBlockedStatements } from '@tapsake/dev/testing/lockHelpers';
import { createOrgFixture, createSiteFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { listStoredItems } from './queries.ts';

const server = await setUpTestServer();
const NO_ROWS = { items: 0, sites: 0, activities: 0 };

function postImport(org, content, fields = {}, user = org.owner) {
  const form = buildUploadForm(content, 'tools.csv', fields);
  return user.client.post(`/api/orgs/${org.id}/imports`, form);
}

async function getProgress(org) {
  const response = await org.owner.client.get(`/api/orgs/${org.id}/imports/progress`);
  return response.data.progress;
}

async function listItemValues(org) {
  const items = await listStoredItems(server.pool, org.id);
  return items.map((item) => item.values);
}

async function selectOrgRows(org, columns, table) {
  const sql = `SELECT ${columns} FROM ${table} WHERE org_id = $1 ORDER BY 1`;
  return (await server.pool.query(sql, [org.id])).rows;
}

async function countOrgRows(org) {
  const countRows = async (table) => (await selectOrgRows(org, 'id', table)).length;
  return {
    items: await countRows('items'),
    sites: await countRows('sites'),
    activities: await countRows('activities'),
  };
}

/** Starts an import that creates one item and then waits for the row lock of another. */
async function startBlockedImport(org) {
  const item = await createItemFixture(server, { org, assetNumber: 'A1' });
  const lockHolder = await server.pool.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM items WHERE id = $1 FOR UPDATE', [item.id]);
  const pendingResponse = postImport(org, 'Name,Site,Asset number\nDrill,Van 1,A1\nSaw,Van 1,A2\n');
  await waitUntil(() => getProgress(org));
  async function finishImport() {
    await lockHolder.query('ROLLBACK');
    lockHolder.release();
    return pendingResponse;
  }
  return { lockHolder, finishImport };
}

test('keeps the items of two Inventory collections that share a reference number', async () => {
  const org = await createOrgFixture(server);
  await postImport(org, "ID,Name,Reference No.\nab12,Drill,'0001\n");

  await postImport(org, "ID,Name,Reference No.\ncd34,Tent,'0001\n");

  assert.deepEqual(await selectOrgRows(org, 'name', 'items'), [
    { name: 'Drill' },
    { name: 'Tent' },
  ]);
});

test('creates an item with its site and equipment dates', async () => {
  const org = await createOrgFixture(server);

  await postImport(
    org,
    'Name,Category,Site,Serial,Installed,Notes\nDrill,TOOL,Van 1,S1,2024-03-15,PIN 1\n',
  );

  assert.deepEqual(await listItemValues(org), [
    {
      name: 'Drill',
      category: 'Tool',
      site: 'Van 1',
      serialNumber: 'S1',
      installDate: '2024-03-15',
    },
  ]);
});

test('creates each missing site once, with its stated or inferred kind', async () => {
  const org = await createOrgFixture(server);
  await createSiteFixture(server, org, { name: 'Yard', kind: 'site' });

  await postImport(org, 'Name,Site,Site type\nA,YARD\nB,Van 2\nC,van 2\nD,Annex,Warehouse\n');

  assert.deepEqual(await selectOrgRows(org, 'name, kind', 'sites'), [
    { name: 'Annex', kind: 'warehouse' },
    { name: 'Van 2', kind: 'van' },
    { name: 'Yard', kind: 'site' },
  ]);
});

test('reports created, updated and skipped rows and ignored columns', async () => {
  const org = await createOrgFixture(server);
  await createItemFixture(server, { org, name: 'Saw', assetNumber: 'A1' });

  const response = await postImport(org, 'Name,Asset tag,Notes\nJigsaw,A1\nDrill,A2\n,A3\n');

  assert.partialDeepStrictEqual(importReportSchema.parse(response.data), {
    createdRows: [{ rowNumber: 3, name: 'Drill' }],
    updatedRows: [{ rowNumber: 2, name: 'Saw', changes: [{ field: 'name', value: 'Jigsaw' }] }],
    rowErrors: [{ rowNumber: 4, message: 'Name is empty.' }],
    ignoredColumns: ['Notes'],
  });
});

test('saves nothing in a dry run', async () => {
  const org = await createOrgFixture(server);

  const response = await postImport(org, 'Name,Site\nDrill,Van 1\n', { dryRun: 'true' });

  assert.equal(response.data.createdCount, 1);
  assert.deepEqual(await countOrgRows(org), NO_ROWS);
});

test('writes one Activity entry for an import', async () => {
  const org = await createOrgFixture(server);

  await postImport(org, 'Name\nDrill\nSaw\n');

  assert.deepEqual(await selectOrgRows(org, 'action, details', 'activities'), [
    { action: 'items.imported', details: { itemCount: 2 } },
  ]);
});

test('changes nothing when a file with identical rows is imported again', async () => {
  const org = await createOrgFixture(server);
  const content = 'Name,Category,Site\nDrill,,Van 1\nDrill,,Van 1\nSaw,Saws,\n';
  await postImport(org, content);

  const response = await postImport(org, content);

  assert.equal(response.data.unchangedCount, 3);
  assert.deepEqual(await countOrgRows(org), { items: 3, sites: 1, activities: 1 });
});

test('erases nothing for an empty cell', async () => {
  const org = await createOrgFixture(server);
  const header = 'Asset number,Name,Category,Site,Installed,Warranty end';
  await postImport(org, `${header}\nA1,Drill,Tool,Van 1,2024-03-15,\n`);
  const [originalValues] = await listItemValues(org);

  await postImport(org, `${header}\nA1,,,,,2027-03-15\n`);

  assert.deepEqual(await listItemValues(org), [{ ...originalValues, warrantyEnd: '2027-03-15' }]);
});

test('never updates another organization’s item through its id', async () => {
  const [org, otherOrg] = [await createOrgFixture(server), await createOrgFixture(server)];
  const item = await createItemFixture(server, { org: otherOrg, name: 'Saw' });

  const response = await postImport(org, `Name,Tapsake ID\nDrill,${item.id}\n`);

  assert.equal(response.data.createdCount, 1);
  assert.deepEqual(await selectOrgRows(otherOrg, 'name', 'items'), [{ name: 'Saw' }]);
});

test('applies the given column mapping and date order', async () => {
  const org = await createOrgFixture(server);
  const fields = { columnMapping: '{"name":1,"installDate":0}', dateOrder: 'dayFirst' };

  await postImport(org, 'Gekauft;Werkzeug\n03.04.2025;Säge\n', fields);

  assert.deepEqual(await listItemValues(org), [
    { name: 'Säge', category: 'Other', installDate: '2025-04-03' },
  ]);
});

for (const [description, content, fields, expectedCode] of [
  ['an ambiguous date', 'Name,Installed\nDrill,03/04/2025\n', {}, 'DATE_ORDER_REQUIRED'],
  ['a file without a name column', 'Colour,Site\nRed,Van 1\n', {}, 'NAME_COLUMN_REQUIRED'],
  ['an empty file', '', {}, 'INVALID_CSV_FILE'],
  ['a file over the size limit', Buffer.alloc(MAX_CSV_BYTES + 1, 'a'), {}, 'PAYLOAD_TOO_LARGE'],
  ['a malformed mapping', 'Name\nDrill\n', { columnMapping: '{' }, 'INVALID_REQUEST'],
]) {
  test(`rejects ${description}`, async () => {
    const org = await createOrgFixture(server);

    const response = await postImport(org, content, fields);

    assert.equal(response.data.error.code, expectedCode);
    assert.deepEqual(await countOrgRows(org), NO_ROWS);
  });
}

test('rejects an import when the Owner is not on Business', async () => {
  const owner = await createUserFixture(server, { plan: 'pro' });
  const org = await createOrgFixture(server, { owner });

  const response = await postImport(org, 'Name\nDrill\n');

  assert.equal(response.data.error.code, 'ORG_PLAN_LAPSED');
  assert.deepEqual(await countOrgRows(org), NO_ROWS);
});

test('reports the number of saved rows before the commit', async () => {
  const org = await createOrgFixture(server);
  const { finishImport } = await startBlockedImport(org);

  const progress = await getProgress(org);
  await finishImport();

  assert.deepEqual(progress, { savedRowCount: 1, totalRowCount: 2 });
});

test('reports no progress after the commit', async () => {
  const org = await createOrgFixture(server);

  await postImport(org, 'Name\nDrill\n');

  assert.equal(await getProgress(org), null);
});

test('rejects a new site whose name a running import has just used', async () => {
  const org = await createOrgFixture(server);
  const { lockHolder, finishImport } = await startBlockedImport(org);
  const site = { id: randomUUID(), name: 'Van 1', kind: 'van' };

  const pendingResponse = org.owner.client.post(`/api/orgs/${org.id}/sites`, site);
  await waitForBlockedStatements(lockHolder, 2);
  await finishImport();

  assert.equal((await pendingResponse).data.error.code, 'SITE_NAME_ALREADY_USED');
  assert.equal((await countOrgRows(org)).sites, 1);
});

test('rejects a second import while one is running', async () => {
  const org = await createOrgFixture(server);
  const { finishImport } = await startBlockedImport(org);

  const response = await postImport(org, 'Name\nLevel\n');
  await finishImport();

  assert.equal(response.data.error.code, 'IMPORT_IN_PROGRESS');
  assert.deepEqual(await countOrgRows(org), { items: 2, sites: 1, activities: 1 });
});

test('rolls back the saved rows when a later statement fails', async (context) => {
  context.mock.method(server.context.logger, 'error', () => undefined);
  const org = await createOrgFixture(server);
  const { finishImport } = await startBlockedImport(org);

  await server.pool.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE application_name ~ $1',
    [org.id],
  );
  const response = await finishImport();

  assert.equal(response.status, 500);
  assert.deepEqual(await countOrgRows(org), { ...NO_ROWS, items: 1 });
});
