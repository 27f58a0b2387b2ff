import * as fc from 'fast-check';

import { FakeKeyValueStorage } from '@tapsake/dev/fakes/devices/FakeKeyValueStorage';
import {
  createWarehouseFixture,
  fetchAuditLines,
  fetchAudits,
} from '@tapsake/dev/testing/auditFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { createApiClient } from '../App/app/api/createApiClient.ts';
import { AUDIT_OPERATION_KINDS } from '../App/app/features/audits/operationKinds.ts';
import { AuditStorage } from '../App/app/features/audits/replica/AuditStorage.ts';
import { loadAuditReplica, startAudit } from '../App/app/features/audits/replica/localAudits.ts';
import { ItemCache } from '../App/app/features/offline/cache/ItemCache.ts';
import { EntryStore } from '../App/app/features/offline/queue/EntryStore.ts';
import { OperationQueue } from '../App/app/features/offline/queue/OperationQueue.ts';
import {
  createProcessStorage,
  faultListArbitrary,
  FaultyNetwork,
} from './support/faultInjection.ts';
import { expect, test } from './support/fixtures.ts';

const SEED = 20_270_514;
const ITEM_KEYS = ['drill', 'ladder', 'saw'];
const LINE_ACTIONS = ['scan', 'manual', 'undo', 'flag', 'unflag'];
const PHONE_ACTIONS = [
  'restartApp',
  'goOffline',
  'goOnline',
  'startDownload',
  'deliverDelayedMessages',
];

/** The app's own queue, cache and audit replica, without screens. It starts offline. */
class HeadlessPhone {
  disk = new FakeKeyValueStorage();

  constructor(server, user, faults) {
    const client = createApiClient({ services: { serverUrl: server.url }, token: user.token });
    const addFaults = (method) => (path, data) =>
      this.network.sendRequest(() => client[method](path, data));
    this.user = user;
    this.network = new FaultyNetwork(faults);
    this.api = { get: addFaults('get'), post: addFaults('post'), put: addFaults('put') };
    this.launchProcess();
  }

  launchProcess() {
    const { api, user } = this;
    this.process = new AbortController();
    const storage = createProcessStorage(this.disk, this.process.signal);
    this.context = {
      api,
      auditor: { id: user.id, name: user.displayName },
      auditStorage: new AuditStorage(storage, user.id, 'org'),
      itemCache: new ItemCache(storage, user.id),
      queue: new OperationQueue(new EntryStore(storage, user.id, AUDIT_OPERATION_KINDS), { api }),
    };
  }

  async openAudit(audit) {
    this.audit = audit;
    this.replica = await loadAuditReplica(this.context, audit);
  }

  async restartApp() {
    this.goOffline();
    this.process.abort();
    this.launchProcess();
    await this.openAudit(this.audit);
    this.goOnline();
  }

  goOffline = () => this.context.queue.pauseUploads();

  goOnline = () => this.context.queue.resumeUploads();

  deliverDelayedMessages = () => this.network.deliverDelayedMessages();

  /** As a query does, a new download aborts the previous one. */
  startDownload() {
    this.download?.abort();
    this.download = new AbortController();
    this.replica.downloadChanges(this.download.signal).catch(() => undefined);
  }

  waitUntilSynchronized() {
    return waitUntil(async () => {
      this.goOnline();
      if (this.context.queue.getPendingCount() === 0) this.startDownload();
      await this.network.waitUntilIdle();
      await this.deliverDelayedMessages();
      return !this.replica.getState().hasLocalChanges;
    });
  }
}

/** Records the step, and applies it to `line`, the test's own model of what was confirmed. */
async function changeLine(phone, line, { action, note }) {
  const change = { type: action, lineId: line.id, note, markIds: line.markIds };
  const event = await phone.replica.recordChange(change);
  if (action === 'scan' || action === 'manual') line.markIds = [...line.markIds, event.id];
  if (action === 'undo') line.markIds = [];
  if (action === 'flag') line.note = note;
  if (action === 'unflag') line.note = null;
}

function expectLines(findLine, confirmedLines) {
  const summarizeLine = ({ id }) => {
    const { marks = [], note = null } = findLine(id) ?? {};
    return { id, markIds: marks.map((mark) => mark.id), note };
  };
  expect(confirmedLines.map(summarizeLine)).toEqual(confirmedLines);
}

test('the phone and the server keep each confirmed audit change, whatever the faults and restarts', async ({
  server,
}) => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...LINE_ACTIONS, ...PHONE_ACTIONS),
    lineIndex: fc.nat(ITEM_KEYS.length - 1),
    note: fc.constantFrom('Dented', 'Rusty'),
  });
  const stepListArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepListArbitrary, faultListArbitrary, async (steps, faults) => {
      const { org, site, owner, ...items } = await createWarehouseFixture(server);
      const confirmedLines = ITEM_KEYS.map((key) => ({
        id: items[key].id,
        markIds: [],
        note: null,
      }));
      const phone = new HeadlessPhone(server, owner, faults);
      const findPhoneLine = (lineId) => phone.replica.getState().lineIndex.findLine(lineId);
      await phone.openAudit(await startAudit(phone.context, org.name, { ...site, orgId: org.id }));

      for (const step of steps) {
        if (PHONE_ACTIONS.includes(step.action)) await phone[step.action]();
        else await changeLine(phone, confirmedLines[step.lineIndex], step);
        await phone.network.waitUntilIdle();
        expectLines(findPhoneLine, confirmedLines);
      }
      phone.goOffline();
      await phone.replica.finishAudit();
      await phone.waitUntilSynchronized();

      const serverLines = await fetchAuditLines(owner, phone.audit);
      expectLines((lineId) => serverLines.get(lineId), confirmedLines);
      expect(await fetchAudits(owner, org)).toEqual([phone.replica.getState().audit]);
    }),
    { seed: SEED, numRuns: 20 },
  );
});
