import assert from 'node:assert/strict';
import { test } from 'node:test';

import { patchEquipmentDates } from '@tapsake/dev/testing/equipmentFixtures';
import { createLoanFixture } from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createTransferFixture,
  createTransferPartiesFixture,
  fetchIncomingTransfers,
  postTransfer,
  requestTransfer,
} from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

test('previews what moves with the item', async () => {
  const { sender, item } = await createTransferPartiesFixture(server);

  const response = await sender.client.get(`/api/items/${item.id}/transfer-preview`);

  assert.deepEqual(response.data, { scanCount: 1, loanCount: 1, hasEquipmentRecord: false });
});

test('previews no equipment record once its dates are cleared', async () => {
  const { sender, item } = await createTransferPartiesFixture(server);
  await patchEquipmentDates(sender, item, { installDate: '2026-01-01' });
  await patchEquipmentDates(sender, item, { installDate: null });

  const response = await sender.client.get(`/api/items/${item.id}/transfer-preview`);

  assert.equal(response.data.hasEquipmentRecord, false);
});

test('reaches an address that is typed in another case', async () => {
  const { sender, recipient, item } = await createTransferPartiesFixture(server);

  const transfer = await requestTransfer(sender, item, ` ${recipient.email.toUpperCase()} `);

  assert.deepEqual(await fetchIncomingTransfers(recipient), [transfer]);
});

test('does not reveal the account of the address', async () => {
  const { sender, recipient, item } = await createTransferPartiesFixture(server);

  const transfer = await requestTransfer(sender, item, recipient.email);

  assert.equal(transfer.toUserId, null);
});

test('stores and announces a repeated request once', async () => {
  const { sender, recipient, item, transfer } = await createTransferFixture(server);

  const repeatedTransfer = await requestTransfer(sender, item, recipient.email, transfer.id);

  assert.deepEqual(repeatedTransfer, transfer);
  assert.deepEqual(await listPushTitles(server, recipient), ['Transfer request from Maya Example']);
});

test('emails an invitation to an address without an account', async () => {
  const { sender, item } = await createTransferPartiesFixture(server);

  await requestTransfer(sender, item, 'invited@example.com');

  await server.waitForJobs();
  assert.match(server.smtp.listEmailsTo('invited@example.com')[0].text, /create a free account/);
});

test('links the invitation to the app', async () => {
  const { sender, item } = await createTransferPartiesFixture(server);

  await requestTransfer(sender, item, 'newcomer@example.com');

  await server.waitForJobs();
  const [{ text }] = server.smtp.listEmailsTo('newcomer@example.com');
  assert.ok(text.includes(`Get Tapsake: ${server.url}/open/itemList`));
});

test('shows an unverified account only that a transfer exists', async () => {
  const { recipient } = await createTransferFixture(server, { isEmailVerified: false });

  const response = await recipient.client.get('/api/transfers');

  assert.deepEqual(response.data, { transfers: [], nextCursor: null, hasHiddenTransfers: true });
});

test('names neither the sender nor the item in the push to an unverified account', async () => {
  const { recipient } = await createTransferFixture(server, { isEmailVerified: false });

  const titles = await listPushTitles(server, recipient);

  assert.deepEqual(titles, ['You have a transfer request']);
  assert.doesNotMatch(
    JSON.stringify(server.pushSender.listPushesTo(recipient.id)),
    /Maya|City bike/,
  );
});

test('waits for an account that is created later', async () => {
  const { sender, item } = await createTransferPartiesFixture(server);
  const transfer = await requestTransfer(sender, item, 'later@example.com');

  const recipient = await createUserFixture(server, { email: 'later@example.com' });

  assert.deepEqual(await fetchIncomingTransfers(recipient), [transfer]);
});

test('creates one of two concurrent transfers of an item', async () => {
  const { sender, recipient, item } = await createTransferPartiesFixture(server);

  const responses = await Promise.all(
    [1, 2].map(() => postTransfer(sender, item, recipient.email)),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  assert.equal((await fetchIncomingTransfers(recipient)).length, 1);
});

test('rejects a lent item', async () => {
  const { lender, borrower, item } = await createLoanFixture(server);

  const response = await postTransfer(lender, item, borrower.email);

  assert.equal(response.data.error.code, 'ITEM_LENT');
  assert.deepEqual(await fetchIncomingTransfers(borrower), []);
});

test('rejects the owner’s own address', async () => {
  const { sender, item } = await createTransferPartiesFixture(server);

  const response = await postTransfer(sender, item, sender.email);

  assert.equal(response.data.error.code, 'TRANSFER_TO_SELF');
  assert.deepEqual(await fetchIncomingTransfers(sender), []);
});
