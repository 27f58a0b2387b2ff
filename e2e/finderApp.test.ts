import { fetchInbox, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { getComposer } from './support/chatSteps.ts';
import { expect, test } from './support/fixtures.ts';

async function createThreadWithReply(server, openPhone, user) {
  const { owner, item } = await createLostItemFixture(server);
  const phone = await openPhone({ user, initialUrl: item.tagUrl });
  await phone.getButton('Message owner').click();
  await getComposer(phone).fill('Found at café');
  await phone.page.getByRole('switch', { name: 'Share my location' }).click();
  await expect(phone.getText('Location added')).toBeVisible();
  await phone.getButton('Send').click();
  await expect(phone.page.getByTestId('map-pin')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.page.getByTestId('map-pin')).toHaveCount(0);
  await postMessage(owner, (await fetchInbox(owner)).threads[0].id, 'On my way');
  return { phone, owner, item };
}

test('opens the Finder view from Sign in and alerts the owner', async ({ server, openPhone }) => {
  const { owner, item } = await createLostItemFixture(server);
  const phone = await openPhone();

  await phone.getButton(/Found something/).click();
  await phone.tapTag(item);

  await expect(phone.getButton('Message owner')).toBeVisible();
  await expect.poll(() => server.pushSender.listPushesTo(owner.id)).toHaveLength(1);
});

test('shows a reply in the Inbox of a signed-in finder until they read it', async ({
  server,
  openPhone,
}) => {
  const finder = await createUserFixture(server);
  const { phone, owner } = await createThreadWithReply(server, openPhone, finder);
  await phone.openTab('Inbox');
  await phone.getButton(/Things you found.*An owner replied/).click();

  await phone.getButton(/1 unread/).click();
  await expect.poll(async () => (await fetchInbox(owner)).threads[0].readSequences.other).toBe(2);
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Green backpack · Owner · .*On my way/)).not.toHaveAccessibleName(
    /unread/,
  );
});

test('resumes the thread when the tag is opened again', async ({ server, openPhone }) => {
  const { phone, item } = await createThreadWithReply(server, openPhone);

  await phone.restartApp(item.tagUrl);

  await expect(phone.getText('On my way')).toBeVisible();
});

test('lists the newest message after going back from a thread', async ({ server, openPhone }) => {
  const { phone, owner } = await createThreadWithReply(server, openPhone);
  await phone.restartApp();
  await phone.getButton(/Things you found/).click();

  await phone.getButton(/On my way/).click();
  await getComposer(phone).fill('See you');
  await phone.getButton('Send').click();
  await expect.poll(async () => (await fetchInbox(owner)).threads[0].lastMessage.sequence).toBe(3);
  await phone.getButton('Back').click();

  await expect(phone.getButton(/Green backpack.*See you/)).toBeVisible();
});
