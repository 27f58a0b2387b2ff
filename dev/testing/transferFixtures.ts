import { randomUUID } from 'node:crypto';

import { transferPageSchema, transferSchema } from '@tapsake/data/transfers/schemas';

import { insertRow } from '../seed/seedHelpers.ts';
import type { DevServer } from '../startDevServer.ts';
import { createItemFixture } from './itemFixtures.ts';
import { lendItem, putReturn } from './loanFixtures.ts';
import { createUserFixture, type UserFixture } from './userFixtures.ts';

export function postTransfer(
  sender: UserFixture,
  item: { id: string },
  toEmail: string,
  id: string = randomUUID(),
) {
  return sender.client.post(`/api/items/${item.id}/transfers`, { id, toEmail });
}

export async function requestTransfer(...parameters: Parameters<typeof postTransfer>) {
  return transferSchema.parse((await postTransfer(...parameters)).data);
}

export function postTransferAction(
  user: UserFixture,
  transfer: { id: string },
  action: 'accept' | 'decline' | 'cancel',
) {
  return user.client.post(`/api/transfers/${transfer.id}/${action}`);
}

export async function fetchIncomingTransfers(user: UserFixture) {
  return transferPageSchema.parse((await user.client.get('/api/transfers')).data).transfers;
}

/** The stored status of `transfer` and the owner of its item; undefined once the item is deleted. */
export async function readTransferState(server: DevServer, transfer: { id: string }) {
  const { rows } = await server.pool.query<{ status: string; ownerId: string | null }>(
    `SELECT transfers.status, owner_user_id AS "ownerId"
     FROM transfers JOIN items ON items.id = item_id WHERE transfers.id = $1`,
    [transfer.id],
  );
  return rows[0];
}

/** Inserts a recipient, and a sender whose item has one scan and one returned loan. */
export async function createTransferPartiesFixture(
  server: DevServer,
  recipientOptions: Parameters<typeof createUserFixture>[1] = {},
) {
  const sender = await createUserFixture(server);
  const recipient = await createUserFixture(server, {
    displayName: 'Sam Tester',
    ...recipientOptions,
  });
  const item = await createItemFixture(server, {
    owner: sender,
    name: 'City bike',
    category: 'Bike',
    publicNote: 'Ask for Maya',
  });
  await insertRow(server, 'scans', { item_id: item.id, anonymous: true });
  await putReturn(sender, await lendItem(sender, item));
  return { sender, recipient, item };
}

/** Like `createTransferPartiesFixture`, with a pending transfer of the item. */
export async function createTransferFixture(
  ...parameters: Parameters<typeof createTransferPartiesFixture>
) {
  const { sender, recipient, item } = await createTransferPartiesFixture(...parameters);
  return {
    sender,
    recipient,
    item,
    transfer: await requestTransfer(sender, item, recipient.email),
  };
}
