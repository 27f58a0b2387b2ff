import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fetchItem } from '@tapsake/dev/testing/itemFixtures';
import { postLoan } from '@tapsake/dev/testing/loanFixtures';
import { acquireLock, waitForBlockedStatements } from '@tapsake/dev/testing/lockHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createTransferFixture,
  postTransferAction,
  readTransferState,
} from '@tapsake/dev/testing/transferFixtures';

const server = await setUpTestServer();

const REQUESTS_BY_ACTION = {
  lend: ({ sender, item }) => postLoan(sender, item),
  accept: ({ recipient, transfer }) => postTransferAction(recipient, transfer, 'accept'),
  delete: ({ sender, item }) => sender.client.delete(`/api/items/${item.id}`),
};

/** Queues the requests in order behind a lock on the item, releases it and returns the statuses. */
async function raceRequests(fixture, actions) {
  const lockSql = 'SELECT FROM items WHERE id = $1 FOR UPDATE';
  using lock = await acquireLock(server.pool, lockSql, [fixture.item.id]);
  const requests = [];
  for (const action of actions) {
    requests.push(REQUESTS_BY_ACTION[action](fixture));
    await waitForBlockedStatements(lock.transaction, requests.length);
  }
  lock.release();
  return (await Promise.all(requests)).map(({ status }) => status);
}

test('leaves the new owner an active item when accept is first', async () => {
  const fixture = await createTransferFixture(server);

  const statuses = await raceRequests(fixture, ['accept', 'lend', 'delete']);

  assert.deepEqual(statuses, [204, 404, 404]);
  assert.equal((await fetchItem(fixture.recipient, fixture.item)).status, 'active');
});

test('leaves no item or transfer when delete is first', async () => {
  const fixture = await createTransferFixture(server);

  const statuses = await raceRequests(fixture, ['delete', 'accept', 'lend']);

  assert.deepEqual(statuses, [204, 404, 404]);
  assert.equal(await readTransferState(server, fixture.transfer), undefined);
});

test('leaves the sender a lent item when lend precedes accept', async () => {
  const fixture = await createTransferFixture(server);

  const statuses = await raceRequests(fixture, ['lend', 'accept']);

  assert.deepEqual(statuses, [201, 409]);
  assert.equal((await fetchItem(fixture.sender, fixture.item)).status, 'lent');
});

test('leaves no loan when lend precedes delete', async () => {
  const fixture = await createTransferFixture(server);

  const statuses = await raceRequests(fixture, ['lend', 'delete']);

  const { rowCount } = await server.pool.query('SELECT FROM loans WHERE item_id = $1', [
    fixture.item.id,
  ]);
  assert.deepEqual(statuses, [201, 204]);
  assert.equal(rowCount, 0);
});
