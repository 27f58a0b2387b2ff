import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';

import { openThread } from '../support/chatSteps.ts';
import { startWebThread } from '../support/finderPages.ts';
import { expect, test } from '../support/fixtures.ts';

test('shows the finder’s message as read once the owner opens the thread', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const { owner, item } = await createLostItemFixture(server);
  const finderPage = await openBrowser(item.tagUrl);
  await startWebThread(finderPage);
  const phone = await openPhone({ user: owner });
  await expect(phone.page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expect(finderPage.getByText('· Sent')).toBeVisible();

  await openThread(phone, item.name);

  await expect(finderPage.getByText('· Read')).toBeVisible();
});
