import { QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { buildOrg, TEST_USER_ID } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/forms';
import { chooseMenuOption, enterHeaderSearch, pressButton } from '../../../testing/interactions';
import {
  buildItemSnapshot,
  listStoredKeys,
  renderWithCache,
  scanItem,
  setOnline,
  stubItemChanges,
} from '../../../testing/offlineStubs';
import { setUpApp } from '../../../testing/setUpApp';
import { persistQueries } from './cache/persistQueries';

const app = setUpApp();
const org = buildOrg();
const backpack = buildItemSnapshot();
const drill = buildItemSnapshot({
  name: 'Cordless drill',
  orgId: org.id,
  ownerUserId: null,
  tagUid: '04000000000002',
  tagCode: 'DR1112345678',
});

const waitForStoredOrgs = () =>
  waitFor(() => expect(listStoredKeys(app, /\/api\/orgs"/)).toHaveLength(1));

async function restartOffline(items, route) {
  const view = await renderWithCache(app, ...items);
  await waitForStoredOrgs();
  await setOnline(app, false);
  await view.unmount();
  await app.render({ route });
}

async function uploadRejectedCheckout() {
  const error = { code: 'ITEM_ALREADY_HELD', message: 'Held by Ben' };
  app.api.setResponse('POST', '/api/items/:id/checkouts', { status: 409, error });
  await restartOffline([backpack, drill]);
  await scanItem(app, drill);
  await screen.findByText('Checked out to you');
  await pressButton('Done');
  await setOnline(app, true);
}

beforeEach(() => app.stubOrgs(org));

describe('after an offline start', () => {
  test('lists the items of an organization', async () => {
    await restartOffline([backpack, drill]);

    await pressButton('Personal');
    await chooseMenuOption(org.name);

    expect(await screen.findByText('Cordless drill')).toBeVisible();
    expect(screen.queryByText('Green backpack')).toBeNull();
  });

  test('searches without case or accents', async () => {
    await restartOffline([backpack, buildItemSnapshot({ name: 'Søren’s Café key' })]);

    await enterHeaderSearch('Search items', "soren's CAFE");

    await waitFor(() => expect(screen.queryByText('Green backpack')).toBeNull());
    expect(screen.getByText('Søren’s Café key')).toBeVisible();
  });

  test('shows who has what', async () => {
    const checkout = {
      id: generateUuid(),
      holderUserId: generateUuid(),
      holderName: 'Ben',
      checkedOutAt: drill.createdAt,
    };

    await restartOffline([{ ...drill, status: 'checked_out', checkout }], {
      name: 'HolderList',
      params: { orgId: org.id },
    });

    expect(await screen.findByRole('heading', { name: 'Ben' })).toBeVisible();
  });

  test('opens the item of a personal tag', async () => {
    await restartOffline([backpack]);

    await scanItem(app, backpack);

    expect(await screen.findByRole('heading', { name: 'Green backpack' })).toBeVisible();
  });

  test('queues the scan of a personal tag', async () => {
    await restartOffline([backpack]);

    await scanItem(app, backpack);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Offline · 1 change waiting' })).toBeVisible(),
    );
  });

  test('reports a rejected checkout in a toast', async () => {
    await uploadRejectedCheckout();

    expect(await screen.findByText('Checkout of Cordless drill not accepted')).toBeOnTheScreen();
  });

  test('lists a rejected checkout with its reason', async () => {
    await uploadRejectedCheckout();

    await pressButton('1 change not accepted');

    expect(await screen.findByText('Checkout of Cordless drill')).toBeVisible();
    expect(screen.getByText(/^Held by Ben \w+, \d\d:\d\d$/)).toBeVisible();
  });
});

test('fetches only the changes since the last launch', async () => {
  await restartOffline([backpack]);

  await setOnline(app, true);

  await waitFor(() =>
    expect(app.api.getRequests('POST', '/api/item-changes').at(-1).body).toEqual({
      cursorsByScopeId: { [TEST_USER_ID]: 'cursor-1' },
    }),
  );
});

test('deletes cached data and files but keeps the queue when the session ends', async () => {
  app.api.setResponse('POST', '/api/scans', buildErrorResponse('UNAUTHENTICATED'));
  await restartOffline([backpack]);
  await scanItem(app, backpack);
  await screen.findByRole('heading', { name: 'Green backpack' });

  await setOnline(app, true);

  await waitFor(() => expect(app.services.files.cacheDeletionCount).toBe(1));
  expect(listStoredKeys(app, /^cache\./)).toEqual([]);
  expect(listStoredKeys(app, /^queue\./)).toHaveLength(1);
});

test('restores no query when the session ends during the launch', async () => {
  await renderWithCache(app, backpack);
  await waitForStoredOrgs();
  const queryClient = new QueryClient();
  const invalidateRestoredQueries = jest.spyOn(queryClient, 'invalidateQueries');

  const stopPersisting = persistQueries(queryClient, app.services.storage, TEST_USER_ID);
  stopPersisting();

  await waitFor(() => expect(invalidateRestoredQueries).toHaveBeenCalled());
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('shows a server error instead of an empty list from the cache', async () => {
  app.api.setResponse('GET', `/api/orgs/${org.id}/holders`, buildErrorResponse('INTERNAL_ERROR'));
  const view = await renderWithCache(app, drill);
  await view.unmount();

  await app.render({ route: { name: 'HolderList', params: { orgId: org.id } } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(screen.queryByText('Nothing is checked out')).toBeNull();
});

test('deletes the cache of an organization when the membership ends', async () => {
  await restartOffline([backpack, drill]);
  const getStoredText = () => [...app.services.storage.entries.values()].join();

  app.stubOrgs();
  stubItemChanges(app, backpack);
  await setOnline(app, true);

  await waitFor(() => expect(getStoredText()).not.toContain(org.id));
  expect(getStoredText()).toContain(backpack.id);
});

test('deletes the cached items of a removed member after the first 404', async () => {
  await renderWithCache(app, drill);
  await waitForStoredOrgs();
  stubItemChanges(app);
  app.api.setResponse('GET', '/api/items', buildErrorResponse('NOT_FOUND'));

  await pressButton('Personal');
  await chooseMenuOption(org.name);

  await waitFor(() => expect(listStoredKeys(app, /\.item\./)).toEqual([]));
});
