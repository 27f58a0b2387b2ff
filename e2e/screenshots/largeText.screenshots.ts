import { expect, test } from '../support/fixtures.ts';
import { scanItem } from '../support/offlineSteps.ts';
import { captureScreen } from './captureScreen.ts';
import { getSkeletons, pressControls, type ScreenPath } from './screenPaths.ts';

const settings = { textSize: '200%' } as const;

/** Screens with rows, tiles or buttons side by side, which stack or wrap at large sizes. */
const SCREENS: Record<string, ScreenPath> = {
  lend: ['pro', 'House keys', 'Lend$'],
  loan: ['pro', 'Film camera', '.*Aunt Rosa'],
  'finder-view': ['pro', 'Green backpack', 'Preview public page'],
  plans: ['free', 'More', 'Plans'],
  notifications: ['pro', 'More', 'Notifications'],
  privacy: ['pro', 'More', 'Privacy'],
  'lending-tools': ['free', 'More', 'Lending tools'],
  'support-queue': ['staff', 'More', 'Support queue'],
  report: ['staff', 'More', 'Reports', 'Brown wallet'],
  holders: ['admin', 'Organization', 'Who has what'],
  members: ['admin', 'Organization', 'Members'],
  sites: ['admin', 'Organization', 'Sites'],
  activity: ['admin', 'Organization', 'Activity'],
  import: ['admin', 'Organization', 'Import'],
  labels: ['admin', 'Organization', 'Print'],
  'equipment-form': ['admin', 'Air compressor', 'Edit, Equipment record'],
};

for (const [name, [login, ...controls]] of Object.entries(SCREENS)) {
  test(`${name} at 200% font size`, async ({ seed, openPhone }) => {
    const phone = await openPhone({ user: seed.users[login], settings });
    await pressControls(phone, controls);
    await expect(getSkeletons(phone)).toHaveCount(0);
    await captureScreen(phone.page, `large-text/${name}`);
  });
}

test('personal screens at 200% font size', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.pro, settings });
  await expect(phone.getText('Green backpack')).toBeVisible();
  await captureScreen(phone.page, 'large-text/items');

  await phone.getButton('Scan').click();
  await expect(phone.getButton('Cancel')).toBeVisible();
  await captureScreen(phone.page, 'large-text/scan-sheet');

  await phone.tapTag(seed.items.backpack);
  await phone.getButton('Mark lost').scrollIntoViewIfNeeded();
  await expect(phone.page.getByTestId('scan-sheet')).toBeHidden();
  await captureScreen(phone.page, 'large-text/item-detail');

  await phone.getButton('Edit').click();
  await phone.page.getByLabel('Name', { exact: true }).fill('Daypack');
  await phone.getButton(/^Category/).click();
  await captureScreen(phone.page, 'large-text/item-edit');

  await phone.getButton('Cancel').click();
  await captureScreen(phone.page, 'large-text/confirmation');

  await phone.restartApp();
  await phone.openTab('More');
  await captureScreen(phone.page, 'large-text/more');

  await phone.openTab('Inbox');
  const threadRow = phone.getButton(/^Green backpack/).first();
  await expect(threadRow).toBeVisible();
  await captureScreen(phone.page, 'large-text/inbox');

  await threadRow.click();
  await expect(phone.getButton('Send')).toBeVisible();
  await captureScreen(phone.page, 'large-text/thread');
});

test('organization screens at 200% font size', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin, settings });
  await phone.openTab('Organization');
  await expect(phone.getButton(/^Audits/)).toBeVisible();
  await captureScreen(phone.page, 'large-text/organization');

  await phone.openTab('Items');
  await scanItem(phone, seed.items.drill);
  await expect(phone.page.getByTestId('scan-sheet')).toBeHidden();
  await captureScreen(phone.page, 'large-text/checkout-sheet');
});

test('sign in at 200% font size', async ({ openPhone }) => {
  const phone = await openPhone({ settings });
  await expect(phone.getButton('Sign in')).toBeVisible();
  await captureScreen(phone.page, 'large-text/sign-in');
});
