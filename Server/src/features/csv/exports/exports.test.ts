import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import { EXPORT_KINDS } from '@tapsake/data/csv/schemas';
import { buildUploadForm } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

function getExport(org, kind, user = org.owner) {
  return user.client.get(`/api/orgs/${org.id}/exports/${kind}`, { responseType: 'arraybuffer' });
}

async function getExportRows(org, kind) {
  const response = await getExport(org, kind);
  return Papa.parse(response.data.toString(), { header: true, skipEmptyLines: true }).data;
}

function postImport(org, content) {
  return org.owner.client.post(`/api/orgs/${org.id}/imports`, buildUploadForm(content, 'a.csv'));
}

async function listActions(org) {
  const sql = 'SELECT action FROM activities WHERE org_id = $1';
  const { rows } = await server.pool.query(sql, [org.id]);
  return rows.map((row) => row.action);
}

test('sends a CSV attachment with the byte order mark and line endings that Excel expects', async () => {
  const org = await createOrgFixture(server);
  await createItemFixture(server, { org, name: 'Säge' });

  const response = await getExport(org, 'items');

  assert.match(response.headers['content-disposition'], /tapsake-items-\d{4}-\d\d-\d\d\.csv/);
  assert.match(response.data.toString(), /^\ufeffName,.*\r\nSäge,.*\r\n$/);
});

for (const name of ['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', '0042', '1234567890123456']) {
  test(`escapes ${JSON.stringify(name)}, which Excel would evaluate or shorten`, async () => {
    const org = await createOrgFixture(server);
    await createItemFixture(server, { org, name });

    const [row] = await getExportRows(org, 'items');

    assert.equal(row.Name, `'${name}`);
  });
}

test('imports its own item export without a change', async () => {
  const org = await createOrgFixture(server);
  const unit = fc.constantFrom(...'=+-@\'`",;\n\r\t 01E.ä');
  const texts = await fc.sample(fc.string({ unit, maxLength: 5 }), { numRuns: 600, seed: 1 });
  const names = [...texts, 'Total', 'N/A', '1,001'].map((text) => text.trim() || 'Saw');
  await server.pool.query(
    `INSERT INTO items (id, org_id, name, category, serial_number, public_note)
     SELECT gen_random_uuid(), $1, name, 'Tool', name, name FROM unnest($2::text[]) AS name`,
    [org.id, names],
  );

  const response = await postImport(org, (await getExport(org, 'items')).data);

  assert.deepEqual([...response.data.updatedRows, ...response.data.rowErrors], []);
  assert.equal(response.data.unchangedCount, names.length);
});

test('exports every importable field', async () => {
  const org = await createOrgFixture(server);
  const expectedRow = {
    Name: 'Drill',
    Category: 'Drills',
    Site: 'Annex',
    'Site type': 'Warehouse',
    'Serial number': 'S1',
    'Asset number': 'A1',
    'Install date': '2024-03-15',
    'Warranty end': '2027-03-15',
    'Next inspection': '2028-01-01',
    'Public note': 'Please call\nthe office',
  };
  await postImport(org, Papa.unparse([expectedRow]));

  const [row] = await getExportRows(org, 'items');

  assert.partialDeepStrictEqual(row, expectedRow);
});

test('exports checkouts with times in the organization’s time zone', async () => {
  const org = await createOrgFixture(server, { timeZone: 'America/Chicago' });
  await server.pool.query(
    `INSERT INTO checkouts (id, org_id, item_name, holder_user_id, checked_out_at, checkout_method)
     VALUES (gen_random_uuid(), $1, 'Drill', $2, '2027-01-08T01:30:00Z', 'tag')`,
    [org.id, org.owner.id],
  );

  const [row] = await getExportRows(org, 'checkouts');

  assert.partialDeepStrictEqual(row, {
    Item: 'Drill',
    'Held by': 'Olivia Owner',
    'Checked out': '2027-01-07 19:30:00',
    Returned: '',
  });
});

test('exports activity in words', async () => {
  const org = await createOrgFixture(server);
  const item = await createItemFixture(server, { org, name: 'Drill' });
  await org.owner.client.put(`/api/items/${item.id}/lost`);

  const rows = await getExportRows(org, 'activity');

  assert.partialDeepStrictEqual(rows.at(-1), {
    Person: 'Olivia Owner',
    Action: 'marked Drill lost',
    Item: 'Drill',
  });
});

for (const kind of EXPORT_KINDS) {
  test(`writes one Activity entry for an export of ${kind}`, async () => {
    const org = await createOrgFixture(server);

    await getExport(org, kind);

    assert.deepEqual(await listActions(org), [`${kind}.exported`]);
  });
}

test('rejects an export when the Owner is not on Business', async () => {
  const org = await createOrgFixture(server, { owner: await createUserFixture(server) });

  const response = await getExport(org, 'items');

  assert.equal(response.status, 403);
  assert.deepEqual(await listActions(org), []);
});
