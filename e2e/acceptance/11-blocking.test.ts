import { fetchMessages } from '@tapsake/dev/testing/chatFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';

import { blockOpenThread, openThread } from '../support/chatSteps.ts';
import { sendWebMessage, startWebThread } from '../support/finderPages.ts';
import { expect, test } from '../support/fixtures.ts';

test('shows the finder a rejection after the owner blocks the thread', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const { owner, item } = await createLostItemFixture(server);
  const finderPage = await openBrowser(item.tagUrl);
  const threadId = await startWebThread(finderPage);
  const phone = await openPhone({ user: owner });
  await openThread(phone, item.name);
  await blockOpenThread(phone);

  await sendWebMessage(finderPage, 'Is there a reward?');

  await expect(
    finderPage.getByText('This conversation is blocked. Your message wasn’t sent.'),
  ).toBeVisible();
  expect(await fetchMessages(owner, threadId)).toHaveLength(1);
});
