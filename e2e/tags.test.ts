import jsQR from 'jsqr';
import sharp from 'sharp';
import { extractText } from 'unpdf';

import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture, createItemFixtures } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { buildToolLines, openCsvScreen, pickCsvFile } from './support/csvFixtures.ts';
import { expect, test } from './support/fixtures.ts';
import { fillFields, submitSignInForm } from './support/forms.ts';

async function decodeQrCodeInPdf(phone) {
  const pageImage = phone.page.getByTestId('pdf-view').getByRole('img');
  const bytes = await pageImage.evaluate(async (image) => (await fetch(image.src)).bytes());
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('links a new tag, whose URL then opens the public page', async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const phone = await openPhone({ user: await createUserFixture(server) });

  await phone.getButton('Link your first tag').click();
  const uid = await phone.tapTag({ url: `${server.url}/setup` });
  await fillFields(phone, { Name: 'House keys' });
  await phone.getButton('Save').click();
  await phone.tapTag({ uid });

  await expect(phone.getButton('Mark lost')).toBeVisible();
  const publicPage = await openBrowser((await phone.readTag({ uid })).getUrl());
  await expect(publicPage.getByRole('heading', { name: 'House keys' })).toBeVisible();
});

test('replaces a tag with one that holds the same URL', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server);
  const item = await createItemFixture(server, { owner });
  const phone = await openPhone({ user: owner, initialUrl: item.tagUrl });

  await phone.getButton(/^Replace tag/).click();
  const uid = await phone.tapTag({ chip: 'ntag216' });
  await phone.tapTag({ uid });

  await expect(phone.getText('NTAG216 sticker')).toBeVisible();
  expect((await phone.readTag({ uid })).getUrl()).toBe(item.tagUrl);
});

test("the QR code of a rendered label opens the item's page", async ({
  server,
  openPhone,
  openBrowser,
}) => {
  const owner = await createUserFixture(server);
  const item = await createItemFixture(server, { owner, name: 'Film camera' });
  const phone = await openPhone({ user: owner, initialUrl: item.tagUrl });
  await phone.getButton('Print QR label').click();
  await phone.getButton('Create 1 label').click();

  const publicPage = await openBrowser(await decodeQrCodeInPdf(phone));

  await expect(publicPage.getByRole('heading', { name: 'Film camera' })).toBeVisible();
});

for (const [paperName, expectedLabelCounts] of [
  ['A4', [16, 16]],
  ['Letter', [14, 14, 4]],
]) {
  test(`fills each ${paperName} page with whole labels`, async ({ server, openPhone }) => {
    const owner = await createUserFixture(server, { plan: 'pro' });
    const items = await createItemFixtures(server, 32, { owner });
    const phone = await openPhone({ user: owner, initialUrl: items[0].tagUrl });
    await phone.getButton('Print QR label').click();

    await phone.getButton('Select all').click();
    await phone.getButton('A4 paper').click();
    await phone.getButton(paperName).click();
    await phone.getButton('Create 32 labels').click();
    await phone.getButton('Share').click();

    const { text: pages } = await extractText(new Uint8Array((await phone.receiveShare()).content));
    expect(pages.map((page) => page.match(/Found me\?/g)?.length)).toEqual(expectedLabelCounts);
  });
}

test('opens Link Tag after sign-in when a new tag launched the app', async ({
  server,
  openPhone,
}) => {
  const user = await createUserFixture(server);
  const phone = await openPhone({ initialUrl: `${server.url}/setup` });

  await submitSignInForm(phone, user);

  await expect(phone.getButton('Scan the tag')).toBeVisible();
});

test("opens the Finder view for someone else's tag and logs one scan", async ({
  server,
  openPhone,
}) => {
  const { owner, item } = await createLostItemFixture(server);
  const phone = await openPhone({ user: await createUserFixture(server) });

  await phone.getButton('Link your first tag').click();
  await phone.tapTag(item);
  await phone.getButton('Message owner').click();

  const { data } = await owner.client.get(`/api/items/${item.id}/scans`);
  expect(data.scans).toMatchObject([{ anonymous: true }]);
});

test('imports 50 rows, links three tags in a row and checks one tool out', async ({
  server,
  openPhone,
}) => {
  const org = await createOrgFixture(server);
  const phone = await openPhone({ user: org.owner });
  await openCsvScreen(phone, 'Import');
  await pickCsvFile(phone, buildToolLines(50));
  await phone.getButton('Show preview').click();
  await phone.getButton('Import 50 items').click();

  await phone.getButton('Tag items').click();
  await phone.getButton('Start tagging').click();
  const [uid] = [await phone.tapTag(), await phone.tapTag(), await phone.tapTag()];
  await expect(phone.getText('3 of 50 tagged')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.openTab('Items');
  await phone.getButton(/^(Scan|Link your first tag)$/).click();
  await phone.tapTag({ uid });

  await expect(phone.getButton('Undo')).toBeVisible();
  const { data } = await org.owner.client.get(`/api/items?orgId=${org.id}&hasTag=true`);
  expect(data.items.map((item) => item.status)).toEqual(['checked_out', 'active', 'active']);
});
