import { randomUUID } from 'node:crypto';

import {
  createFinderFixture,
  createThreadFixture,
  postAttachment,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { blockOpenThread, getComposer, openThread } from '../support/chatSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';

const LONG_NAME =
  'Grandmother’s hand-stitched leather travel bag with the brass buckles and initials';

test('inbox and found thread', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await phone.openTab('Inbox');
  await expect(phone.getText('Finders can’t see your contact details.')).toBeVisible();
  await captureScreen(phone.page, 'chat/inbox');

  await openThread(phone, seed.items.backpack.name);
  await expect(phone.getButton('Open photo')).toBeVisible();
  await captureScreen(phone.page, 'chat/thread');

  await phone.getButton('Open photo').click();
  await captureScreen(phone.page, 'chat/photo');
});

test('the threads of an item', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro, initialUrl: seed.items.backpack.tagUrl });
  await phone.getButton(/^Chat/).click();
  await expect(phone.getText('Finder')).toBeVisible();
  await captureScreen(phone.page, 'chat/item-threads');

  await phone.page.route('**/messages', (route) => route.abort());
  await phone.getText('Finder').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone.page, 'chat/thread-error');
});

test('blocking and reporting', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await openThread(phone, seed.items.dog.name);
  await blockOpenThread(phone);
  await captureScreen(phone.page, 'chat/blocked');

  await phone.getButton('Conversation options').click();
  await phone.getButton('Report').click();
  await expect(phone.getButton('Submit')).toBeVisible();
  await captureScreen(phone.page, 'chat/report');
});

test('upload and offline', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  const uploadFailure = Promise.withResolvers<undefined>();
  await phone.page.route('**/attachments', (route) =>
    uploadFailure.promise.then(() => route.abort()),
  );
  await openThread(phone, seed.items.camera.name);

  await phone.getButton('Attach').click();
  const manual = { name: 'Camera manual.pdf', mimeType: 'application/pdf', buffer: PDF_FIXTURE };
  await phone.pickFile(phone.getButton('Choose PDF'), manual);
  await getComposer(phone).fill('Page 12 shows how to rewind the film before you open the back.');
  await captureScreen(phone.page, 'chat/uploading');

  uploadFailure.resolve(undefined);
  await getComposer(phone).clear();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone.page, 'chat/upload-failed');

  await phone.getButton('Delete').click();
  await phone.updateSettings({ network: 'offline' });
  await captureScreen(phone.page, 'chat/offline');
});

test('empty, support and closed', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Inbox');
  await expect(phone.getText('No messages yet')).toBeVisible();
  await captureScreen(phone.page, 'chat/inbox-empty');

  const supportThread = {
    id: randomUUID(),
    kind: 'support',
    userId: owner.id,
    subject: 'Tag replacement',
  } as const;
  await postMessage(
    owner,
    await createThreadFixture(server, supportThread),
    'My tag came off in the wash.',
  );
  const item = await createItemFixture(server, { owner, name: LONG_NAME });
  const { threadId } = await createFinderFixture(server, item);
  await postAttachment(owner, threadId, { content: PDF_FIXTURE, fileName: `${LONG_NAME}.pdf` });
  await owner.client.delete(`/api/items/${item.id}`);
  await expect(phone.getText('Closed')).toBeVisible();
  await captureScreen(phone.page, 'chat/inbox-long-name');

  await openThread(phone, LONG_NAME);
  await expect(phone.getText(/^This conversation is closed/)).toBeVisible();
  await captureScreen(phone.page, 'chat/closed');
});
