import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { insertRow } from '@tapsake/dev/seed/seedHelpers';
import {
  createItemFixture,
  createItemFixtures,
  createUntaggedItemFixture,
  fetchItem,
} from '@tapsake/dev/testing/itemFixtures';
import { fetchLoans, lendItem } from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createTransferFixture,
  createTransferPartiesFixture,
  fetchIncomingTransfers,
  postTransferAction,
  readTransferState,
  requestTransfer,
} from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { TRANSFER_JOBS } from './jobs.ts';

const server = await setUpTestServer();

describe('accepting', () => {
  test('changes the owner of the item under the same tag code', async () => {
    const { recipient, item, transfer } = await createTransferFixture(server);

    await postTransferAction(recipient, transfer, 'accept');

    assert.partialDeepStrictEqual(await fetchItem(recipient, item), {
      ownerUserId: recipient.id,
      tagCode: item.tagCode,
    });
  });

  test('clears the public note', async () => {
    const { recipient, item, transfer } = await createTransferFixture(server);

    await postTransferAction(recipient, transfer, 'accept');

    assert.equal((await fetchItem(recipient, item)).publicNote, '');
  });

  test('moves the scans, loans and equipment record', async () => {
    const { recipient, item, transfer } = await createTransferFixture(server);
    await insertRow(server, 'equipment_records', { item_id: item.id, install_date: '2026-01-01' });

    await postTransferAction(recipient, transfer, 'accept');

    const response = await recipient.client.get(`/api/items/${item.id}/transfer-preview`);
    assert.deepEqual(response.data, { scanCount: 1, loanCount: 1, hasEquipmentRecord: true });
  });

  test('hides the item and its history from the old owner', async () => {
    const { sender, recipient, item, transfer } = await createTransferFixture(server);
    const itemPath = `/api/items/${item.id}`;
    const [loan] = await fetchLoans(sender, `${itemPath}/loans`);

    await postTransferAction(recipient, transfer, 'accept');

    for (const path of [
      itemPath,
      `${itemPath}/scans`,
      `${itemPath}/loans`,
      `/api/loans/${loan.id}`,
    ]) {
      assert.equal((await sender.client.get(path)).status, 404, path);
    }
  });

  test('notifies the sender once of a repeated request', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);
    await postTransferAction(recipient, transfer, 'accept');

    const response = await postTransferAction(recipient, transfer, 'accept');

    assert.equal(response.status, 204);
    assert.deepEqual(await listPushTitles(server, sender), ['Sam Tester accepted City bike']);
  });

  const REJECTION_CASES = {
    EMAIL_NOT_VERIFIED: { recipientOptions: { isEmailVerified: false } },
    PLAN_LAPSED: { recipientOptions: { plan: 'pro', planStatus: 'cancelled' } },
    TAG_LIMIT_REACHED: {
      setUpState: ({ recipient }) => createItemFixtures(server, 3, { owner: recipient }),
    },
    ITEM_LENT: { setUpState: ({ sender, item }) => lendItem(sender, item) },
    TRANSFER_EXPIRED: { setUpState: ({ transfer }) => server.clock.setTime(transfer.expiresAt) },
  };
  for (const [expectedCode, { recipientOptions, setUpState }] of Object.entries(REJECTION_CASES)) {
    test(`changes nothing after ${expectedCode}`, async () => {
      const fixture = await createTransferFixture(server, recipientOptions);
      await setUpState?.(fixture);

      const response = await postTransferAction(fixture.recipient, fixture.transfer, 'accept');

      assert.equal(response.data.error.code, expectedCode);
      assert.deepEqual(await readTransferState(server, fixture.transfer), {
        status: 'pending',
        ownerId: fixture.sender.id,
      });
    });
  }

  test('returns 404 to anyone but the recipient', async () => {
    const { sender, transfer } = await createTransferFixture(server);

    const response = await postTransferAction(await createUserFixture(server), transfer, 'accept');

    assert.equal(response.status, 404);
    assert.deepEqual(await readTransferState(server, transfer), {
      status: 'pending',
      ownerId: sender.id,
    });
  });

  test('ignores the tag limit for an item without a tag', async () => {
    const { sender, recipient } = await createTransferPartiesFixture(server);
    const item = await createUntaggedItemFixture(server, { owner: sender });
    const transfer = await requestTransfer(sender, item, recipient.email);
    await createItemFixtures(server, 3, { owner: recipient });

    await postTransferAction(recipient, transfer, 'accept');

    assert.deepEqual(await readTransferState(server, transfer), {
      status: 'accepted',
      ownerId: recipient.id,
    });
  });

  test('gives the last free tag to one of two concurrent requests', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);
    const otherItem = await createItemFixture(server, { owner: sender });
    const otherTransfer = await requestTransfer(sender, otherItem, recipient.email);
    await createItemFixtures(server, 2, { owner: recipient });

    const responses = await Promise.all([
      postTransferAction(recipient, transfer, 'accept'),
      postTransferAction(recipient, otherTransfer, 'accept'),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403]);
  });
});

describe('ending without a new owner', () => {
  test('declining keeps the owner', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);

    await postTransferAction(recipient, transfer, 'decline');

    assert.deepEqual(await readTransferState(server, transfer), {
      status: 'declined',
      ownerId: sender.id,
    });
  });

  test('declining notifies the sender', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);

    await postTransferAction(recipient, transfer, 'decline');

    assert.deepEqual(await listPushTitles(server, sender), ['Transfer of City bike declined']);
  });

  test('cancelling withdraws the request', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);

    await postTransferAction(sender, transfer, 'cancel');

    assert.deepEqual(await fetchIncomingTransfers(recipient), []);
  });

  test('cancelling notifies the recipient', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);

    await postTransferAction(sender, transfer, 'cancel');

    assert.ok((await listPushTitles(server, recipient)).includes('Transfer cancelled'));
  });

  test('a cancelled transfer cannot be accepted', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);
    await postTransferAction(sender, transfer, 'cancel');

    const response = await postTransferAction(recipient, transfer, 'accept');

    assert.equal(response.data.error.code, 'TRANSFER_NOT_PENDING');
    assert.deepEqual(await readTransferState(server, transfer), {
      status: 'cancelled',
      ownerId: sender.id,
    });
  });

  const STATUSES_BY_TIME = { '2020-05-15T11:59:59Z': 'pending', '2020-05-15T12:00:00Z': 'expired' };
  for (const [time, expectedStatus] of Object.entries(STATUSES_BY_TIME)) {
    test(`the job leaves a transfer from 1 May at noon ${expectedStatus} at ${time}`, async () => {
      server.clock.setTime('2020-05-01T12:00:00Z');
      const { transfer } = await createTransferFixture(server);
      server.clock.setTime(time);

      await TRANSFER_JOBS[0].run(server.context);

      assert.equal((await readTransferState(server, transfer)).status, expectedStatus);
    });
  }

  test('a new request replaces an expired one before the job has run', async () => {
    const { sender, recipient, item, transfer } = await createTransferFixture(server);
    server.clock.setTime(transfer.expiresAt);

    const newTransfer = await requestTransfer(sender, item, recipient.email);

    assert.deepEqual(await fetchIncomingTransfers(recipient), [newTransfer]);
    assert.deepEqual(await listPushTitles(server, sender), ['Transfer of City bike expired']);
  });
});
