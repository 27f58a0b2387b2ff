import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { lendItem } from '@tapsake/dev/testing/loanFixtures';

import { expect, test } from '../support/fixtures.ts';
import { scanItem, waitForCachedItem, waitForStorageKey } from '../support/offlineSteps.ts';
import type { Phone } from '../support/Phone.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { holdRequests } from './holdRequests.ts';
import { getControl, getSkeletons, pressControls, type ScreenPath } from './screenPaths.ts';

/** Screens that send a request when they open. */
const FETCHING_SCREENS: Record<string, ScreenPath> = {
  'item-detail': ['pro', 'Film camera'],
  'finder-view': ['pro', 'Green backpack', 'Preview public page'],
  lend: ['pro', 'House keys', 'Lend$'],
  loan: ['pro', 'Film camera', '.*Aunt Rosa'],
  inbox: ['pro', 'Inbox'],
  thread: ['pro', 'Inbox', 'Green backpack · '],
  plans: ['pro', 'More', 'Plans'],
  upgrade: ['free', 'More', 'Lending tools', 'Get Pro'],
  notifications: ['pro', 'More', 'Notifications'],
  'lending-tools': ['pro', 'More', 'Lending tools'],
  support: ['pro', 'More', 'Support'],
  'support-queue': ['staff', 'More', 'Support queue'],
  reports: ['staff', 'More', 'Reports'],
  report: ['staff', 'More', 'Reports', 'Brown wallet'],
  organization: ['admin', 'Organization'],
  'org-settings': ['admin', 'Organization', 'Organization settings'],
  'filtered-items': ['admin', 'Organization', '3 Checked out'],
  holders: ['admin', 'Organization', 'Who has what'],
  members: ['business', 'Organization', 'Members'],
  member: ['admin', 'Organization', 'Members', 'Ben Okafor'],
  handover: ['business', 'Organization', 'Organization settings', 'Hand over'],
  sites: ['admin', 'Organization', 'Sites'],
  'move-items': ['admin', 'Organization', 'Sites', 'Actions for Van 2', 'Move items'],
  'move-item-in': ['business', 'City bike', 'Move to organization'],
  'org-leaving': ['member', 'Organization', 'Organization settings', 'Leave organization'],
  audits: ['admin', 'Organization', 'Audits'],
  'audit-start': ['business', 'Organization', 'Audits', 'New audit'],
  audit: ['admin', 'Organization', 'Audits', 'Warehouse'],
  inspections: ['admin', 'Organization', 'Inspections'],
  activity: ['admin', 'Organization', 'Activity'],
  'activity-items': ['business', 'Organization', 'Activity', 'All items'],
  'tag-items': ['admin', 'Organization', 'Tag items'],
  labels: ['admin', 'Organization', 'Print'],
  'equipment-form': ['admin', 'Cordless drill', 'Edit, Equipment record'],
  'service-history': ['admin', 'Cordless drill', 'Service history'],
};

/** Screens whose data an earlier screen has loaded, so that they open without a skeleton. */
const PRELOADED_SCREENS: Record<string, ScreenPath> = {
  'item-edit': ['pro', 'House keys', 'Edit$'],
  borrowed: ['free', 'Personal', 'Borrowed'],
  transfer: ['pro', 'House keys', 'Transfer$'],
  'item-threads': ['pro', 'House keys', 'Chat'],
  'account-deletion': ['pro', 'More', 'Account:', 'Delete account'],
  'scan-history': ['pro', 'Green backpack', 'See all, Scan history'],
  'lending-history': ['pro', 'Film camera', 'See all, Lending'],
  'checkout-history': ['admin', 'Cordless drill', 'See all, Checkout history'],
  reassign: ['admin', 'Cordless drill', 'Reassign'],
  'member-removal': ['admin', 'Organization', 'Members', 'Ben Okafor', 'Remove from'],
  'org-form': ['business', 'Organization', 'Organization settings', 'Name'],
  'org-deletion': ['business', 'Organization', 'Organization settings', 'Delete organization'],
  'invitation-form': ['business', 'Organization', 'Members', 'Invite'],
  'site-form': ['admin', 'Organization', 'Sites', 'Actions for Van 2', 'Edit site'],
  'audit-flag': ['admin', 'Organization', 'Audits', 'Warehouse', 'Edit the flag of Angle'],
  import: ['admin', 'Organization', 'Import'],
  export: ['admin', 'Organization', 'Export'],
  more: ['free', 'More'],
};

/** Delays the requests. The returned function fails them, and all later ones, with status 500. */
async function suspendRequests({ page }: Phone, urlPattern = '**/api/**'): Promise<() => void> {
  const failure = Promise.withResolvers<undefined>();
  await page.route(urlPattern, async (route) => {
    // The API client uses XMLHttpRequest. Images load with fetch.
    if (route.request().resourceType() === 'fetch') return route.fallback();
    await failure.promise;
    await route.fulfill({ status: 500 });
  });
  return () => failure.resolve(undefined);
}

async function captureOfflineState(phone: Phone, name: string): Promise<void> {
  await waitForStorageKey(phone, '.cursors');
  await expect(getSkeletons(phone).or(getControl(phone, 'Try again'))).toHaveCount(0);
  await phone.updateSettings({ network: 'offline' });
  await captureWithText(phone, 'Offline', `states/${name}-offline`);
}

for (const [name, [login, ...controls]] of Object.entries(FETCHING_SCREENS)) {
  test(`${name}: loading, error and offline`, async ({ seed, openPhone }) => {
    // Cached items would replace a skeleton, so their download is blocked before it can start.
    const phone = await openPhone({ user: seed.users[login], settings: { network: 'offline' } });
    await phone.page.route('**/api/item-changes', (route) => route.abort());
    await phone.getText('Offline').waitFor();
    await phone.updateSettings({ network: 'online' });

    await pressControls(phone, controls.slice(0, -1));
    const lastControl = getControl(phone, String(controls.at(-1)));
    await lastControl.waitFor();
    await expect(getSkeletons(phone)).toHaveCount(0);
    const failRequests = await suspendRequests(phone);
    await lastControl.click();
    await getSkeletons(phone).first().scrollIntoViewIfNeeded();
    await captureScreen(phone.page, `states/${name}-loading`);

    failRequests();
    await captureWithText(phone, 'Try again', `states/${name}-error`);

    // Reconnecting repeats each failed request.
    await phone.page.unrouteAll();
    await phone.updateSettings({ network: 'offline' });
    await phone.updateSettings({ network: 'online' });
    await captureOfflineState(phone, name);
  });
}

for (const [name, [login, ...controls]] of Object.entries(PRELOADED_SCREENS)) {
  test(`${name}: offline`, async ({ seed, openPhone }) => {
    const phone = await openPhone({ user: seed.users[login] });
    await pressControls(phone, controls);
    await captureOfflineState(phone, name);
  });
}

/** Preloaded screens that can open before the response arrives, and the pattern of its URL. */
const EARLY_SCREENS: Record<string, [string, ...ScreenPath]> = {
  'item-threads': ['**/api/threads?*', 'pro', 'Green backpack', 'Chat'],
  'account-deletion': ['**/api/orgs*', 'pro', 'More', 'Account:', 'Delete account'],
};

for (const [name, [urlPattern, login, ...controls]] of Object.entries(EARLY_SCREENS)) {
  test(`${name}: loading and error`, async ({ seed, openPhone }) => {
    const phone = await openPhone({ user: seed.users[login], settings: { network: 'offline' } });
    const failRequests = await suspendRequests(phone, urlPattern);
    await phone.getText('Offline').waitFor();
    await phone.updateSettings({ network: 'online' });
    await pressControls(phone, controls);
    await captureScreen(phone.page, `states/${name}-loading`);

    failRequests();
    await captureWithText(phone, 'Try again', `states/${name}-error`);
  });
}

test('overdue-loans: offline', async ({ seed: { users, items }, openPhone }) => {
  for (const item of [items.keys, items.laptop, items.dog]) {
    await lendItem(users.pro, item, { dueAt: getDateFromToday(-2) });
  }
  const phone = await openPhone({ user: users.pro });
  await pressControls(phone, ['All overdue loans']);
  await captureOfflineState(phone, 'overdue-loans');
});

test('offline without cached data', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.pro });
  await waitForCachedItem(phone, items.laptop);
  await phone.updateSettings({ network: 'offline' });

  await pressControls(phone, ['Work laptop']);
  await captureWithText(phone, 'Not available offline', 'states/uncached-section');

  await pressControls(phone, ['Back', 'More', 'Notifications']);
  await captureWithText(phone, 'You’re offline', 'states/uncached-screen');
});

test('scan-sheet: loading and error', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.free });
  await waitForCachedItem(phone, items.wallet);
  const failRequests = await suspendRequests(phone);
  await scanItem(phone, items.backpack);
  await captureScreen(phone.page, 'states/scan-sheet-loading');

  failRequests();
  await captureWithText(phone, /went wrong/, 'states/scan-sheet-error');
});

test('checkout-sheet: error', async ({ seed: { users, items }, openPhone }) => {
  const phone = await openPhone({ user: users.member });
  await waitForCachedItem(phone, items.generator);
  const failRequests = await suspendRequests(phone);
  await scanItem(phone, items.generator);
  failRequests();
  await captureWithText(phone, /waiting to send/, 'states/checkout-sheet-error');
});

test('pdf: loading', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await holdRequests(phone.page, 'GET', '**/manuals/*');
  await pressControls(phone, ['Cordless drill', 'Manual']);
  await captureWithText(phone, 'Done', 'states/pdf-loading');
});
