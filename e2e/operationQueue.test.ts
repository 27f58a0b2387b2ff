import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { FakeKeyValueStorage } from '@tapsake/dev/fakes/devices/FakeKeyValueStorage';
import { createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { createApiClient } from '../App/app/api/createApiClient.ts';
import {
  applyHolderChanges,
  buildHolderChange,
  holderChangeKind,
} from '../App/app/features/checkouts/holderChanges.ts';
import { ItemCache } from '../App/app/features/offline/cache/ItemCache.ts';
import { EntryStore } from '../App/app/features/offline/queue/EntryStore.ts';
import { OperationQueue } from '../App/app/features/offline/queue/OperationQueue.ts';
import { scanKind } from '../App/app/features/offline/scanKind.ts';
import {
  createProcessStorage,
  faultListArbitrary,
  FaultyNetwork,
} from './support/faultInjection.ts';
import { expect, test } from './support/fixtures.ts';

const SEED = 20_270_514;

/** The app's own queue and cache. After `killProcess`, none of their storage calls completes. */
async function launchApp({ server, user, disk, network }) {
  const killController = new AbortController();
  const storage = createProcessStorage(disk, killController.signal);
  const client = createApiClient({ services: { serverUrl: server.url }, token: user.token });
  const itemCache = new ItemCache(storage, user.id);
  const queue = new OperationQueue(new EntryStore(storage, user.id, [scanKind, holderChangeKind]), {
    api: { post: (path, body) => network.sendRequest(() => client.post(path, body)) },
    saveItem: (item) => itemCache.saveItems([item]),
  });
  await Promise.all([itemCache.loadItems(), queue.loadEntries()]);
  queue.resumeUploads();

  function killProcess() {
    killController.abort();
    queue.pauseUploads();
  }
  return { itemCache, queue, killProcess };
}

/** Runs `steps` on Ben's phone, uploads what remains, and returns what the phone confirmed. */
async function runScenario(server, { ben: user, drill }, steps, faults) {
  const network = new FaultyNetwork(faults);
  const device = { server, user, network, disk: new FakeKeyValueStorage() };
  let app = await launchApp(device);
  await app.itemCache.saveItems([(await user.client.get(`/api/items/${drill.id}/snapshot`)).data]);
  const confirmed = { scanIds: [], actions: [] };

  const actionsByStep = {
    async changeHolder(scan) {
      const pendingChanges = app.queue.listPendingPayloads(holderChangeKind);
      const item = applyHolderChanges(app.itemCache.findItem(drill.id), pendingChanges);
      await app.queue.enqueueOperation(
        holderChangeKind,
        buildHolderChange(item, user, { method: 'tag', scan }),
      );
      confirmed.scanIds.push(scan.id);
      confirmed.actions.push(
        confirmed.actions.length % 2 ? 'checkout.returned' : 'checkout.created',
      );
    },
    async logScan(scan) {
      await app.queue.enqueueOperation(scanKind, { request: scan, itemName: drill.name });
      confirmed.scanIds.push(scan.id);
    },
    async restartApp() {
      app.killProcess();
      app = await launchApp(device);
    },
    goOffline: () => app.queue.pauseUploads(),
    goOnline: () => app.queue.resumeUploads(),
    deliverDelayedMessages: () => network.deliverDelayedMessages(),
  };
  for (const step of steps) {
    await actionsByStep[step]({ id: randomUUID(), tagUid: drill.tagUid });
    await network.waitUntilIdle();
  }

  await waitUntil(async () => {
    app.queue.resumeUploads();
    await network.waitUntilIdle();
    await network.deliverDelayedMessages();
    return app.queue.getPendingCount() === 0;
  });
  app.killProcess();
  return { ...confirmed, scanIds: confirmed.scanIds.sort() };
}

async function readStoredOperations(server, item) {
  const { rows } = await server.pool.query(
    `SELECT ARRAY(SELECT id FROM scans WHERE item_id = $1 ORDER BY id) AS "scanIds",
            ARRAY(SELECT action FROM activities WHERE item_id = $1 ORDER BY id) AS actions`,
    [item.id],
  );
  return rows[0];
}

test('stores each confirmed operation once and in order, whatever the faults and restarts', async ({
  server,
}) => {
  const stepArbitrary = fc.oneof(
    { weight: 2, arbitrary: fc.constant('changeHolder') },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'logScan',
        'restartApp',
        'goOffline',
        'goOnline',
        'deliverDelayedMessages',
      ),
    },
  );
  const stepListArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepListArbitrary, faultListArbitrary, async (steps, faults) => {
      const crew = await createCrewFixture(server);

      const confirmedOperations = await runScenario(server, crew, steps, faults);

      expect(await readStoredOperations(server, crew.drill)).toEqual(confirmedOperations);
    }),
    { seed: SEED, numRuns: 30 },
  );
});
