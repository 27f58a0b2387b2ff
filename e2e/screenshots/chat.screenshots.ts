import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { postAttachment, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createLostItemFixture, createWebFinderFixture } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { lendItem, putReturn } from '@tapsake/dev/testing/loanFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { getComposer, openThread } from '../support/chatSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureMenu, captureWithText } from './captureScreen.ts';
import { holdRequests } from './holdRequests.ts';
import { LONG_ITEM_NAME, LONG_USER_NAME } from './longNames.ts';

test('inbox and found thread', async ({ seed, server, openPhone }) => {
  await createWebFinderFixture(server, seed.items.dog);
  await server.waitForJobs();
  const phone = await openPhone({ user: seed.users.pro });
  await phone.openTab('Inbox');
  await captureWithText(phone, 'Finders can’t see your contact details.', 'chat/inbox');

  await openThread(phone, seed.items.backpack.name);
  await captureWithText(phone, 'Shared location', 'chat/thread');

  await phone.openLink(seed.items.dog.tagUrl);
  await phone.getButton(/^Chat/).click();
  await captureWithText(phone, 'Finder', 'chat/item-threads');
});

test('inbox of a finder', async ({ seed, server, openPhone }) => {
  const { item } = await createLostItemFixture(server);
  const phone = await openPhone({ user: seed.users.pro, initialUrl: item.tagUrl });
  await phone.getButton('Message owner').click();
  await getComposer(phone).fill('Found at café');
  await phone.getButton('Send').click();
  await expect(phone.getText(/· Sent$/)).toBeVisible();
  await phone.getButton('Back').click();
  await phone.openTab('Inbox');

  await captureWithText(phone, 'Tapsake Support', 'chat/inbox-of-finder');
});

test('blocking and reporting', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await openThread(phone, seed.items.dog.name);
  await captureMenu(phone, () => phone.getButton('Conversation options').click(), 'chat/menu');

  await phone.getButton('Conversation options').click();
  await phone.getButton('Block').click();
  await expect(phone.getText('Block this conversation?')).toBeVisible();
  await expect(phone.getText('Report')).toBeHidden();

  await phone.getButton('Block').click();
  await captureWithText(phone, 'You blocked this conversation.', 'chat/blocked');

  await phone.getButton('Conversation options').click();
  await phone.getButton('Report').click();
  await captureWithText(phone, 'Submit', 'chat/report');

  await phone.getButton('Submit').click();
  await captureWithText(phone, 'Say what is wrong.', 'chat/report-field-error');
});

test('sending', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro });
  await openThread(phone, seed.items.camera.name);
  await captureMenu(phone, () => phone.getButton('Attach').click(), 'chat/attach-menu');

  await phone.getButton('Attach').click();
  const failUpload = await holdRequests(phone.page, 'POST', '**/attachments');
  const manual = { name: 'Camera manual.pdf', mimeType: 'application/pdf', buffer: PDF_FIXTURE };
  await phone.pickFile(phone.getButton('Choose PDF'), manual);
  await getComposer(phone).fill('Page 12 shows how to rewind the film before you open the back.');
  await captureWithText(phone, 'Sending…', 'chat/uploading');

  await failUpload();
  await getComposer(phone).clear();
  await captureWithText(phone, 'Try again', 'chat/upload-failed');

  await phone.getButton('Delete').click();
  await getComposer(phone).fill('Rewind the film first. '.repeat(200));
  await captureWithText(phone, /^Use at most/, 'chat/message-too-long');

  await getComposer(phone).clear();
  await phone.updateSettings({ network: 'offline' });
  await captureWithText(phone, 'Offline', 'chat/offline');
});

test('empty states and long names', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server);
  const borrower = await createUserFixture(server, { displayName: LONG_USER_NAME });
  const item = await createItemFixture(server, { owner, name: LONG_ITEM_NAME });
  const phone = await openPhone({ user: owner });
  await phone.openTab('Inbox');
  await captureWithText(phone, 'No messages yet', 'chat/inbox-empty');

  await phone.openLink(item.tagUrl);
  await phone.getButton(/^Chat/).click();
  await captureWithText(phone, 'No conversations yet', 'chat/item-threads-empty');

  const loan = await lendItem(owner, item, {
    borrowerUserId: borrower.id,
    dueAt: getDateFromToday(-12),
  });
  const threadId = String(loan.threadId);
  await phone.openLink(`${server.url}/open/thread/${threadId}`);
  await captureWithText(phone, /^Your messages with/, 'chat/thread-empty');

  await postAttachment(owner, threadId, {
    content: PDF_FIXTURE,
    fileName: `${LONG_ITEM_NAME}.pdf`,
  });
  await postMessage(
    borrower,
    threadId,
    `It’s in the post: https://example.com/${'7K3M9QXA'.repeat(8)}`,
  );
  await server.waitForJobs();
  await captureWithText(phone, /^It’s in the post/, 'chat/thread-long-text');

  await putReturn(owner, loan);
  await owner.client.delete(`/api/items/${item.id}`);
  await phone.restartApp();
  await phone.openTab('Inbox');
  await captureWithText(phone, 'Closed', 'chat/inbox-long-name');

  await openThread(phone, LONG_ITEM_NAME);
  await captureWithText(phone, 'This conversation is closed.', 'chat/closed');
});
