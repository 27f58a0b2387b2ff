import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import { scanPageSchema, scanResultSchema } from '@tapsake/data/scans/schemas';
import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { UNKNOWN_CODES_BY_USER } from './service.ts';

const server = await setUpTestServer();
const finder = await createUserFixture(server);

const ALERT_INTERVAL_MS = 10 * 60_000;

async function createOwnerWithItem(itemOptions = {}) {
  const owner = await createUserFixture(server);
  return { owner, item: await createItemFixture(server, { owner, ...itemOptions }) };
}

async function postScan(user, fields) {
  const response = await user.client.post('/api/scans', { id: randomUUID(), ...fields });
  return scanResultSchema.parse(response.data);
}

const scanAsFinder = (item, fields) => postScan(finder, { tagCode: item.tagCode, ...fields });

async function fetchScanPage(user, item, params) {
  const response = await user.client.get(`/api/items/${item.id}/scans`, { params });
  return scanPageSchema.parse(response.data);
}

const listScans = async (...parameters) => (await fetchScanPage(...parameters)).scans;

async function listAlerts(user) {
  await server.waitForJobs();
  return server.pushSender.listPushesTo(user.id).filter((push) => push.category === 'lost');
}

describe('resolving a tag', () => {
  for (const field of ['tagUid', 'tagCode']) {
    test(`gives a Member the item by ${field}`, async () => {
      const org = await createOrgFixture(server);
      const item = await createItemFixture(server, { org });

      const result = await postScan(await createMemberFixture(server, org), {
        [field]: item[field],
      });

      assert.partialDeepStrictEqual(result, {
        outcome: 'item',
        item: { id: item.id, role: 'member' },
      });
    });
  }

  test("prefers the UID when the tag holds another item's code", async () => {
    const { owner, item } = await createOwnerWithItem();
    const otherItem = await createItemFixture(server, { owner });

    const result = await postScan(owner, { tagUid: item.tagUid, tagCode: otherItem.tagCode });

    assert.equal(result.item.id, item.id);
  });

  test('tells a finder nothing but the outcome, for a code in any case', async () => {
    const { item } = await createOwnerWithItem();

    const { data } = await finder.client.post('/api/scans', {
      id: randomUUID(),
      tagCode: item.tagCode.toLowerCase(),
    });

    assert.deepEqual(data, { outcome: 'finder' });
  });

  test("does not resolve someone else's tag by UID", async () => {
    const { owner, item } = await createOwnerWithItem();

    const result = await postScan(finder, { tagUid: item.tagUid });

    assert.equal(result.outcome, 'unlinked');
    assert.deepEqual(await listScans(owner, item), []);
  });

  test('limits the unknown codes that one user can try', async () => {
    const user = await createUserFixture(server);
    await exhaustRateLimit(server, UNKNOWN_CODES_BY_USER, user.id);

    const response = await user.client.post('/api/scans', {
      id: randomUUID(),
      tagCode: 'ZZZZZZZZZZZZ',
    });

    assert.equal(response.status, 429);
  });

  test('does not resolve the code of a deleted item', async () => {
    const { owner, item } = await createOwnerWithItem();

    await owner.client.delete(`/api/items/${item.id}`);

    assert.equal((await scanAsFinder(item)).outcome, 'unlinked');
  });
});

describe('the scan history', () => {
  test('names the owner on their own scan', async () => {
    const { owner, item } = await createOwnerWithItem();

    await postScan(owner, { tagUid: item.tagUid });

    const [scan] = await listScans(owner, item);
    assert.partialDeepStrictEqual(scan, { anonymous: false, byUserName: owner.displayName });
  });

  test('stores no user for a signed-in finder', async () => {
    const { owner, item } = await createOwnerWithItem();

    await scanAsFinder(item);

    const [scan] = await listScans(owner, item);
    assert.partialDeepStrictEqual(scan, { anonymous: true, byUserId: null, lat: null });
  });

  test('stores a replayed offline scan once, at the time that it happened', async () => {
    const { owner, item } = await createOwnerWithItem();
    const request = {
      id: randomUUID(),
      tagUid: item.tagUid,
      scannedAt: '2026-05-03T08:00:00.000Z',
    };

    await Promise.all([postScan(owner, request), postScan(owner, request)]);

    assert.deepEqual(
      (await listScans(owner, item)).map((scan) => scan.scannedAt),
      [request.scannedAt],
    );
  });

  test('keeps the newest time as lastScannedAt when an older scan arrives late', async () => {
    const { owner, item } = await createOwnerWithItem();
    await scanAsFinder(item, { scannedAt: '2026-05-03T08:00:00.000Z' });

    await scanAsFinder(item, { scannedAt: '2026-05-01T08:00:00.000Z' });

    const { data } = await owner.client.get(`/api/items/${item.id}`);
    assert.equal(data.lastScannedAt, '2026-05-03T08:00:00.000Z');
  });

  test('stores a scan from the future at the current time', async () => {
    const { owner, item } = await createOwnerWithItem();
    server.clock.setTime('2026-05-03T08:00:00.000Z');

    await scanAsFinder(item, { scannedAt: '2099-01-01T00:00:00.000Z' });

    assert.equal((await listScans(owner, item))[0].scannedAt, '2026-05-03T08:00:00.000Z');
  });

  test('pages scans that share a timestamp without gaps or repeats', async () => {
    const { owner, item } = await createOwnerWithItem();
    server.clock.setTime(new Date());
    await Promise.all(Array.from({ length: PAGE_SIZE + 2 }, () => scanAsFinder(item)));

    const firstPage = await fetchScanPage(owner, item);
    const lastPage = await fetchScanPage(owner, item, { cursor: firstPage.nextCursor });

    const scanIds = [...firstPage.scans, ...lastPage.scans].map((scan) => scan.id);
    assert.deepEqual([scanIds.length, new Set(scanIds).size], [PAGE_SIZE + 2, PAGE_SIZE + 2]);
  });
});

describe('lost alerts', () => {
  test('alerts the owner at once when a finder scans a lost item', async () => {
    const { owner, item } = await createOwnerWithItem({ name: 'Film camera', isLost: true });

    await scanAsFinder(item);

    const [{ payload }] = await listAlerts(owner);
    assert.partialDeepStrictEqual(payload, {
      title: 'Film camera was scanned',
      target: { itemId: item.id },
    });
  });

  test('sends no alert for an item that is not lost', async () => {
    const { owner, item } = await createOwnerWithItem();

    await scanAsFinder(item);

    assert.deepEqual(await listAlerts(owner), []);
  });

  test("sends no alert for the owner's own scan", async () => {
    const { owner, item } = await createOwnerWithItem({ isLost: true });

    await postScan(owner, { tagUid: item.tagUid });

    assert.deepEqual(await listAlerts(owner), []);
  });

  test('alerts only the Owner and Admins when a Member scans a lost tool', async () => {
    const org = await createOrgFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });
    const member = await createMemberFixture(server, org);
    const item = await createItemFixture(server, { org, isLost: true });

    await postScan(member, { tagUid: item.tagUid });

    const alertsByUser = await Promise.all([org.owner, admin, member].map(listAlerts));
    assert.deepEqual(
      alertsByUser.map((alerts) => alerts.length),
      [1, 1, 0],
    );
  });

  test('sends one immediate alert for concurrent scans, and logs them all', async () => {
    const { owner, item } = await createOwnerWithItem({ isLost: true });

    await Promise.all(Array.from({ length: 4 }, () => scanAsFinder(item)));

    assert.equal((await listAlerts(owner)).length, 1);
    assert.equal((await listScans(owner, item)).length, 4);
  });

  test('reports further scans in one alert when the interval ends', async () => {
    const { owner, item } = await createOwnerWithItem({ isLost: true });
    await Promise.all(Array.from({ length: 4 }, () => scanAsFinder(item)));

    await server.runDelayedJobs();

    const alerts = await listAlerts(owner);
    assert.equal(alerts.length, 2);
    assert.match(alerts[1].payload.body, /3 more times/);
  });

  test('alerts at once again after 10 minutes', async () => {
    const { owner, item } = await createOwnerWithItem({ isLost: true });
    await scanAsFinder(item);
    server.clock.setTime(new Date(Date.now() + ALERT_INTERVAL_MS));

    await scanAsFinder(item);

    assert.equal((await listAlerts(owner)).length, 2);
  });

  test('alerts at once when the item is lost a second time', async () => {
    const { owner, item } = await createOwnerWithItem({ isLost: true });
    await scanAsFinder(item);
    await owner.client.delete(`/api/items/${item.id}/lost`);
    await owner.client.put(`/api/items/${item.id}/lost`);

    await scanAsFinder(item);

    assert.equal((await listAlerts(owner)).length, 2);
  });

  test('drops the deferred alert when the item is found meanwhile', async () => {
    const { owner, item } = await createOwnerWithItem({ isLost: true });
    await Promise.all([scanAsFinder(item), scanAsFinder(item)]);
    await owner.client.delete(`/api/items/${item.id}/lost`);

    await server.runDelayedJobs();

    assert.equal((await listAlerts(owner)).length, 1);
  });

  test('sends no second alert for a repeated request', async () => {
    const { owner, item } = await createOwnerWithItem({ isLost: true });
    const id = randomUUID();
    await Promise.all([scanAsFinder(item, { id }), scanAsFinder(item, { id })]);

    await server.runDelayedJobs();

    assert.equal((await listAlerts(owner)).length, 1);
  });
});
