import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';

import { LOCATED_BROWSER, startWebThread } from '../support/finderPages.ts';
import { expect, test } from '../support/fixtures.ts';

test('a finder’s message and pin reach the owner, whose reply reaches the finder', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const { owner, item } = await createLostItemFixture(server);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Inbox');
  const finderPage = await openBrowser(item.tagUrl, LOCATED_BROWSER);

  await startWebThread(finderPage, { hasPin: true });

  await test.step('the owner gets a push and an email', async () => {
    await server.waitForJobs();
    const pushBodies = server.pushSender.listPushesTo(owner.id).map(({ payload }) => payload.body);
    const emailTexts = server.smtp.listEmailsTo(owner.email).map(({ text }) => text);
    expect(pushBodies).toContain('Found at café');
    expect(emailTexts).toContainEqual(expect.stringMatching(/Found at café.*51\.50722/s));
  });

  await test.step('the thread names the item and shows the pin', async () => {
    await phone.getButton(/^Green backpack.*Found at café/).click();
    await expect(phone.page.getByTestId('map-pin')).toBeVisible();
    await expect(phone.getText(item.name)).toBeVisible();
  });

  await test.step('the reply arrives without a reload', async () => {
    await phone.page.getByRole('textbox', { name: 'Message' }).fill('On my way');
    await phone.getButton('Send').click();
    await expect(finderPage.getByText('On my way')).toBeVisible();
  });
});
