import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MAX_AUDIT_EVENT_COUNT } from '@tapsake/data/audits/schemas';
import { getPastTime } from '@tapsake/dev/seed/seedHelpers';
import {
  buildAuditEvent,
  createWarehouseFixture,
  fetchAudit,
  fetchAuditLines,
  finishAuditFixture,
  startAuditFixture,
  uploadAuditEvents,
} from '@tapsake/dev/testing/auditFixtures';
import { createItemFixture, fetchItem } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture, createSiteFixture } from '@tapsake/dev/testing/orgFixtures';
import { createHeldItemFixture, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

/** Starts an audit of five items an hour ago. */
async function createOpenAudit() {
  const warehouse = await createWarehouseFixture(server);
  const audit = await startAuditFixture(warehouse, getPastTime(1, 'hour'));
  return {
    ...warehouse,
    audit,
    fetchTally: async () => (await fetchAudit(warehouse.owner, audit)).tally,
    fetchLine: async (lineId) => (await fetchAuditLines(warehouse.owner, audit)).get(lineId),
  };
}

const buildUndo = (item, mark) => buildAuditEvent(item, { type: 'undo', markIds: [mark.id] });

describe('merging', () => {
  test('counts each item once when two phones upload concurrently', async () => {
    const { owner, ben, audit, drill, saw, ladder, fetchTally } = await createOpenAudit();

    await Promise.all([
      uploadAuditEvents(owner, audit, buildAuditEvent(drill), buildAuditEvent(saw)),
      uploadAuditEvents(ben, audit, buildAuditEvent(saw), buildAuditEvent(ladder)),
    ]);

    assert.partialDeepStrictEqual(await fetchTally(), { presentCount: 3, missingCount: 2 });
  });

  test('labels a manual mark as manual', async () => {
    const { ben, audit, drill, fetchLine } = await createOpenAudit();

    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { type: 'manual' }));

    assert.partialDeepStrictEqual(await fetchLine(drill.id), {
      result: 'present',
      marks: [{ type: 'manual', userId: ben.id }],
    });
  });

  test('stores a flag with its note', async () => {
    const { ben, audit, drill, fetchLine } = await createOpenAudit();

    await uploadAuditEvents(
      ben,
      audit,
      buildAuditEvent(drill, { type: 'flag', note: ' In repair ' }),
    );

    assert.partialDeepStrictEqual(await fetchLine(drill.id), {
      result: 'flagged',
      note: 'In repair',
    });
  });

  test('keeps the scan of another phone when a mark is undone', async () => {
    const { owner, ben, audit, drill, fetchLine } = await createOpenAudit();
    const manualMark = buildAuditEvent(drill, { type: 'manual' });
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill));

    await uploadAuditEvents(owner, audit, manualMark, buildUndo(drill, manualMark));

    assert.deepEqual(
      (await fetchLine(drill.id)).marks.map(({ userId }) => userId),
      [ben.id],
    );
  });

  test('ignores a duplicate that arrives after its undo', async () => {
    const { ben, audit, drill, fetchLine } = await createOpenAudit();
    const scan = buildAuditEvent(drill);
    await uploadAuditEvents(ben, audit, scan, buildUndo(drill, scan));

    await uploadAuditEvents(ben, audit, scan);

    assert.equal((await fetchLine(drill.id)).result, 'missing');
  });

  test('ignores a duplicate within one request', async () => {
    const { ben, audit, drill, fetchLine } = await createOpenAudit();
    const scan = buildAuditEvent(drill);

    await uploadAuditEvents(ben, audit, scan, buildUndo(drill, scan), scan);

    assert.equal((await fetchLine(drill.id)).result, 'missing');
  });

  test('lists only the lines that changed after a revision', async () => {
    const { owner, ben, audit, drill } = await createOpenAudit();
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill));

    const lines = await fetchAuditLines(owner, audit, audit.revision);

    assert.deepEqual([...lines.keys()], [drill.id]);
  });

  test('rejects an oversized batch and names the limit', async () => {
    const { ben, audit, drill } = await createOpenAudit();
    const events = Array.from({ length: MAX_AUDIT_EVENT_COUNT + 1 }, () => buildAuditEvent(drill));

    const response = await uploadAuditEvents(ben, audit, ...events);

    assert.match(response.data.error.message, /at most 500 events/);
    assert.deepEqual(await fetchAudit(ben, audit), audit);
  });
});

describe('unexpected tags', () => {
  test('lists an item of another site without reducing missing', async () => {
    const { org, ben, audit, fetchLine, fetchTally } = await createOpenAudit();
    const site = await createSiteFixture(server, org, { name: 'Van 2' });
    const level = await createItemFixture(server, { org, site, name: 'Level' });

    await uploadAuditEvents(ben, audit, buildAuditEvent(level));

    assert.partialDeepStrictEqual(await fetchLine(level.id), { name: 'Level', siteName: 'Van 2' });
    assert.partialDeepStrictEqual(await fetchTally(), { missingCount: 5, unexpectedCount: 1 });
  });

  test('reveals nothing about the item of another organization', async () => {
    const { ben, audit, fetchLine } = await createOpenAudit();
    const item = await createItemFixture(server, { org: await createOrgFixture(server) });

    await uploadAuditEvents(
      ben,
      audit,
      buildAuditEvent(item),
      buildAuditEvent({ id: item.tagUid }),
    );

    const expectedLine = { name: 'Unknown tag', itemId: null };
    assert.partialDeepStrictEqual(await fetchLine(item.id), { ...expectedLine, tagUid: null });
    assert.partialDeepStrictEqual(await fetchLine(item.tagUid), expectedLine);
  });

  test('resolves the UID of a tag that the phone did not know', async () => {
    const { ben, audit, drill, fetchTally } = await createOpenAudit();

    await uploadAuditEvents(ben, audit, buildAuditEvent({ id: drill.tagUid }));

    assert.partialDeepStrictEqual(await fetchTally(), { presentCount: 1, unexpectedCount: 0 });
  });

  test('undoes the scan of an unknown tag that has since been linked', async () => {
    const { org, ben, audit, fetchTally } = await createOpenAudit();
    const tag = { id: '04FFEEDDCCBBAA' };
    const scan = buildAuditEvent(tag);
    await uploadAuditEvents(ben, audit, scan);
    await createItemFixture(server, { org, tagUid: tag.id });

    await uploadAuditEvents(ben, audit, buildUndo(tag, scan));

    assert.deepEqual(await fetchTally(), audit.tally);
  });
});

describe('after the finish', () => {
  test('counts a scan that was made before it', async () => {
    const { owner, ben, audit, drill, fetchTally } = await createOpenAudit();
    await finishAuditFixture(owner, audit, getPastTime(10, 'minutes'));

    await uploadAuditEvents(
      ben,
      audit,
      buildAuditEvent(drill, { occurredAt: getPastTime(11, 'minutes') }),
    );

    assert.partialDeepStrictEqual(await fetchTally(), { presentCount: 1, missingCount: 4 });
  });

  test('ignores and reports a scan that was made after it', async () => {
    const { owner, ben, audit, drill } = await createOpenAudit();
    const finishedAudit = await finishAuditFixture(owner, audit, getPastTime(10, 'minutes'));
    const scan = buildAuditEvent(drill);

    const response = await uploadAuditEvents(ben, audit, scan);

    assert.deepEqual(response.data, { ignoredEventIds: [scan.id] });
    assert.deepEqual(await fetchAudit(owner, audit), finishedAudit);
  });

  test('counts an earlier scan from a phone whose clock is an hour ahead', async () => {
    const { owner, ben, audit, drill, fetchLine } = await createOpenAudit();
    await finishAuditFixture(owner, audit, getPastTime(10, 'minutes'));
    const getPhoneTime = (minutesAgo) => getPastTime(minutesAgo - 60, 'minutes');

    await ben.client.post(`/api/audits/${audit.id}/events`, {
      events: [buildAuditEvent(drill, { occurredAt: getPhoneTime(15) })],
      sentAt: getPhoneTime(0),
    });

    assert.equal((await fetchLine(drill.id)).result, 'present');
  });

  test('moves a finish that was made offline to the last scan that already counts', async () => {
    const { owner, ben, audit, drill } = await createOpenAudit();
    const scan = buildAuditEvent(drill, { occurredAt: getPastTime(5, 'minutes') });
    await uploadAuditEvents(ben, audit, scan);

    const { finishedAt } = await finishAuditFixture(owner, audit, getPastTime(10, 'minutes'));

    assert.equal(finishedAt, scan.occurredAt);
  });
});

describe('effects outside the audit', () => {
  test('changes no holder, site or lost status', async () => {
    const { org, owner, ben, audit } = await createOpenAudit();
    const item = await createHeldItemFixture(server, org, ben, { isLost: true });
    const previousItem = await fetchItem(owner, item);
    const scan = buildAuditEvent(item);

    await uploadAuditEvents(owner, audit, scan);
    await finishAuditFixture(owner, audit);

    assert.deepEqual(await fetchItem(owner, item), {
      ...previousItem,
      lastScannedAt: scan.occurredAt,
    });
  });

  test('logs a scan, but not a manual mark, in the history of the item', async () => {
    const { ben, audit, drill } = await createOpenAudit();
    const scan = buildAuditEvent(drill);

    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { type: 'manual' }), scan);

    const { scans } = (await ben.client.get(`/api/items/${drill.id}/scans`)).data;
    assert.deepEqual(
      scans.map(({ id }) => id),
      [scan.id],
    );
  });

  test('alerts the managers when a Member scans a lost item', async () => {
    const { org, owner, ben, audit } = await createOpenAudit();
    const item = await createItemFixture(server, { org, isLost: true });

    await uploadAuditEvents(ben, audit, buildAuditEvent(item));

    await server.waitForJobs();
    assert.equal(server.smtp.listEmailsTo(owner.email).length, 1);
  });
});

describe('Activity', () => {
  test('writes one entry for joining the audit, and none for a scan', async () => {
    const { org, ben, audit, drill, saw } = await createOpenAudit();

    await uploadAuditEvents(ben, audit, buildAuditEvent(drill));
    await uploadAuditEvents(ben, audit, buildAuditEvent(saw));

    assert.deepEqual(await listActivitySentences(org, { userId: ben.id }), [
      'Ben joined the audit of Warehouse',
    ]);
  });

  for (const [fields, expectedPhrase] of [
    [{ type: 'manual' }, 'marked Drill present'],
    [{ type: 'flag', note: '' }, 'flagged Drill'],
  ]) {
    test(`writes one entry for a repeated ${fields.type} event`, async () => {
      const { org, ben, audit, drill } = await createOpenAudit();
      const event = buildAuditEvent(drill, fields);

      await uploadAuditEvents(ben, audit, event, event);

      assert.deepEqual(await listActivitySentences(org, { itemId: drill.id }), [
        `Ben ${expectedPhrase} in the audit of Warehouse`,
      ]);
    });
  }

  test('writes an entry for an undone scan', async () => {
    const { org, ben, audit, drill } = await createOpenAudit();
    const scan = buildAuditEvent(drill);

    await uploadAuditEvents(ben, audit, scan, buildUndo(drill, scan));

    assert.deepEqual(await listActivitySentences(org, { itemId: drill.id }), [
      'Ben unmarked Drill in the audit of Warehouse',
    ]);
  });

  test('writes no entry for removing a flag that is already removed', async () => {
    const { org, owner, ben, audit, drill } = await createOpenAudit();
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { type: 'flag', note: '' }));
    await uploadAuditEvents(ben, audit, buildAuditEvent(drill, { type: 'unflag' }));

    await uploadAuditEvents(owner, audit, buildAuditEvent(drill, { type: 'unflag' }));

    assert.deepEqual(await listActivitySentences(org, { itemId: drill.id }), [
      'Ben removed the flag from Drill in the audit of Warehouse',
      'Ben flagged Drill in the audit of Warehouse',
    ]);
  });
});
