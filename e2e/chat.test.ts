import { PAGE_SIZE } from '@tapsake/data/limits';
import {
  createFoundThreadFixture,
  fetchMessages,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { createImageFixture } from '@tapsake/dev/testing/fileFixtures';

import { getComposer, openThread } from './support/chatSteps.ts';
import { expect, test } from './support/fixtures.ts';

async function openFoundThread({ server, openPhone }, messageCount = 1) {
  const fixture = await createFoundThreadFixture(server);
  for (let sequence = 1; sequence <= messageCount; sequence++) {
    await postMessage(fixture.finder, fixture.threadId, `Message ${sequence}`);
  }
  await server.waitForJobs();
  const phone = await openPhone({ user: fixture.owner });
  await openThread(phone, fixture.item.name);
  await expect(getComposer(phone)).toBeVisible();
  return { ...fixture, phone };
}

test('keeps the draft while offline and misses no message', async ({ server, openPhone }) => {
  const { phone, finder, threadId } = await openFoundThread({ server, openPhone });
  await getComposer(phone).fill('On my way');
  await phone.updateSettings({ network: 'offline' });
  await expect(phone.getButton('Send')).toBeDisabled();
  await postMessage(finder, threadId, 'It’s behind the counter.');

  await phone.updateSettings({ network: 'online' });
  await phone.getButton('Send').click();

  await expect(phone.getText('It’s behind the counter.')).toBeVisible();
  await expect(phone.getText(/· Sent$/)).toBeVisible();
  expect((await fetchMessages(finder, threadId)).at(-1).body).toBe('On my way');
});

test('sends a photo from the library and opens it in the viewer', async ({ server, openPhone }) => {
  const { phone } = await openFoundThread({ server, openPhone });
  const photo = { name: 'Receipt.jpg', mimeType: 'image/jpeg', buffer: await createImageFixture() };

  await phone.getButton('Attach').click();
  await phone.pickFile(phone.getButton('Choose photo'), photo);
  await expect(phone.getText(/· Sent$/)).toBeVisible();
  await phone.getButton('Open photo').click();

  await expect(phone.page.getByRole('img', { name: 'Receipt.jpg' })).toBeVisible();
});

test('sends a photo from the camera', async ({ server, openPhone }) => {
  const { phone, finder, threadId } = await openFoundThread({ server, openPhone });
  await phone.getButton('Attach').click();
  await phone.getButton('Take photo').click();
  await expect(phone.getButton('Choose PDF')).toBeHidden();

  await phone.getButton('Take photo').click();

  await expect(phone.getText(/· Sent$/)).toBeVisible();
  expect((await fetchMessages(finder, threadId)).at(-1).attachment.mimeType).toBe('image/jpeg');
});

test('loads older messages on scroll', async ({ server, openPhone }) => {
  const { phone } = await openFoundThread({ server, openPhone }, PAGE_SIZE + 10);
  await expect(phone.getText(`Message ${PAGE_SIZE + 10}`)).toBeInViewport();
  await phone.page.getByLabel('Messages', { exact: true }).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -1_000);
    await expect(phone.getText('Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
