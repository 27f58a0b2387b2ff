import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { runTransaction } from './runTransaction.ts';

const server = await setUpTestServer();

test('commits both transactions of a deadlock', async () => {
  const lockedKeys = new Set();
  const lockInOrder = (firstKey, secondKey) =>
    runTransaction(server.pool, async (transaction) => {
      await transaction.query('SELECT pg_advisory_xact_lock($1)', [firstKey]);
      lockedKeys.add(firstKey);
      await waitUntil(() => lockedKeys.has(secondKey));
      await transaction.query('SELECT pg_advisory_xact_lock($1)', [secondKey]);
      return firstKey;
    });

  const results = await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  assert.deepEqual(results, [1, 2]);
});

test('does not repeat a transaction after any other error', async (context) => {
  const operation = context.mock.fn((transaction) => transaction.query('SELECT 1 / 0'));

  await assert.rejects(runTransaction(server.pool, operation), /division by zero/);

  assert.equal(operation.mock.callCount(), 1);
});
