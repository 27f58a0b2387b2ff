import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { hashValues } from './matchRows.ts';
import { planImport } from './planImport.ts';

function buildRows(...rows) {
  return rows.map(({ id, ...values }, index) => ({ rowNumber: index + 2, id, values }));
}

function buildItems(...items) {
  return items.map((values, index) => ({ id: `item-${index}`, importHash: null, values }));
}

function listUpdates(plan) {
  return plan.updates.map(({ item, changedFields }) => [item.id, ...changedFields]);
}

test('creates two items from two identical rows', async () => {
  const rows = buildRows({ name: 'Drill' }, { name: 'Drill' });

  const plan = await planImport(rows, []);

  assert.equal(plan.creations.length, 2);
});

test('creates only the occurrences of a row that have no item yet', async () => {
  const rows = buildRows({ name: 'Drill' }, { name: 'Drill' }, { name: 'Drill' });

  const plan = await planImport(rows, buildItems({ name: 'Drill' }, { name: 'Drill' }));

  assert.deepEqual(
    plan.creations.map(({ row }) => row.rowNumber),
    [4],
  );
});

test('matches by id before asset number', async () => {
  const items = buildItems({ name: 'Drill', assetNumber: 'A1' }, { name: 'Saw' });

  const plan = await planImport(buildRows({ id: 'item-1', assetNumber: 'A1' }), items);

  assert.deepEqual(listUpdates(plan), [['item-1', 'assetNumber']]);
});

test('matches by asset number before serial number', async () => {
  const items = buildItems(
    { name: 'Drill', serialNumber: 'S1' },
    { name: 'Saw', assetNumber: 'A1' },
  );

  const plan = await planImport(buildRows({ assetNumber: 'A1', serialNumber: 'S1' }), items);

  assert.deepEqual(listUpdates(plan), [['item-1', 'serialNumber']]);
});

test('matches by serial number when the id is unknown', async () => {
  const rows = buildRows({ id: 'deleted-item', name: 'Hammer drill', serialNumber: 'S1' });

  const plan = await planImport(rows, buildItems({ name: 'Drill', serialNumber: 'S1' }));

  assert.deepEqual(listUpdates(plan), [['item-0', 'name']]);
});

test('matches a stored number that has a thousands separator', async () => {
  const rows = buildRows({ name: 'Drill', assetNumber: '1001' });

  const plan = await planImport(rows, buildItems({ name: 'Drill', assetNumber: '1,001' }));

  assert.equal(plan.unchangedCount, 1);
});

test('does not match by a number that two rows share', async () => {
  const rows = buildRows({ name: 'Saw', assetNumber: '1' }, { name: 'Level', assetNumber: '1' });

  const plan = await planImport(rows, buildItems({ name: 'Drill', assetNumber: '1' }));

  assert.equal(plan.creations.length, 2);
});

test('does not match by a number that two items share', async () => {
  const items = buildItems({ name: 'Saw', assetNumber: '1' }, { name: 'Level', assetNumber: '1' });

  const plan = await planImport(buildRows({ name: 'Drill', assetNumber: '1' }), items);

  assert.equal(plan.creations.length, 1);
});

test('matches an imported item that was renamed afterwards', async () => {
  const item = { id: 'item-0', importHash: hashValues({ name: 'Drill' }), values: { name: 'SDS' } };

  const plan = await planImport(buildRows({ name: 'Drill' }), [item]);

  assert.deepEqual(listUpdates(plan), [['item-0', 'name']]);
});

test('does not count an empty cell as a change', async () => {
  const items = buildItems({ name: 'Drill', assetNumber: 'A1', site: 'Van 1' });

  const plan = await planImport(buildRows({ name: 'Drill', assetNumber: 'A1' }), items);

  assert.equal(plan.unchangedCount, 1);
});

test('skips an unmatched row that has no name', async () => {
  const rows = buildRows({ assetNumber: 'A1' });

  const plan = await planImport(rows, []);

  assert.deepEqual(plan.rowErrors, [{ rowNumber: 2, message: 'Name is empty.' }]);
});

test('changes nothing when any file is imported again in reverse order', async () => {
  const text = fc.constantFrom('A', 'B', 'C');
  const values = fc.record(
    { name: text, site: text, assetNumber: text, serialNumber: text },
    { requiredKeys: ['name'] },
  );

  const property = fc.asyncProperty(fc.array(values), async (file) => {
    const plan = await planImport(buildRows(...file.toReversed()), buildItems(...file));
    assert.equal(plan.unchangedCount, file.length);
  });

  await fc.assert(property, { seed: 1 });
});
