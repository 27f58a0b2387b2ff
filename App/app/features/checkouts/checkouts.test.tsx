import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { holderPageSchema } from '@tapsake/data/checkouts/schemas';
import { itemSnapshotSchema } from '@tapsake/data/offline/schemas';
import { scanResultSchema } from '@tapsake/data/scans/schemas';
import { buildTagUrl } from '@tapsake/data/tags/tagUrl';

import { buildOrg, TEST_USER_ID } from '../../../testing/builders';
import { pressButton, pressDialogButton } from '../../../testing/interactions';
import {
  buildItemSnapshot,
  EMPTY_EQUIPMENT_RECORD,
  renderWithCache,
  scanItem,
} from '../../../testing/offlineStubs';
import { stubMembers } from '../../../testing/orgStubs';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const org = buildOrg({ role: 'member' });
const drill = buildItemSnapshot({
  name: 'Cordless drill',
  orgId: org.id,
  ownerUserId: null,
  role: 'member',
});

function buildHeldDrill(holderUserId, holderName) {
  const checkout = { id: generateUuid(), holderUserId, holderName, checkedOutAt: drill.createdAt };
  return { ...drill, status: 'checked_out', checkout };
}
const drillHeldByUser = buildHeldDrill(TEST_USER_ID, 'Maya Example');
const drillHeldByBen = buildHeldDrill(generateUuid(), 'Ben');

const getPath = (collection) => `/api/items/${drill.id}/${collection}`;
const listBodies = (collection) =>
  app.api.getRequests('POST', getPath(collection)).map(({ body }) => body);
const findHeading = (name) => screen.findByRole('heading', { name });

/** Each response is newer than the cached item. */
function stubSnapshot(method, collection, item) {
  app.api.setResponse(method, getPath(collection), () => ({
    schema: itemSnapshotSchema,
    body: { ...item, readAt: new Date().toISOString() },
  }));
}

function stubRejection(collection, code, status = 409) {
  app.api.setResponse('POST', getPath(collection), {
    status,
    error: { code, message: 'Rejected.' },
  });
}

async function openItemDetail(item) {
  app.stubItems(item);
  await app.render({ route: { name: 'ItemDetail', params: { itemId: item.id } } });
}

async function checkOutDrill() {
  await renderWithCache(app, drill);
  await scanItem(app, drill);
  await findHeading('Checked out to you');
}

async function scanDrillTwice({ intervalMs }) {
  const startTime = Date.now();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(startTime);
  await checkOutDrill();
  await pressButton('Done');
  nowSpy.mockReturnValue(startTime + intervalMs);
  await scanItem(app, drill);
}

beforeEach(() => {
  app.stubOrgs(org);
  stubSnapshot('POST', 'checkouts', drillHeldByUser);
  stubSnapshot('POST', 'returns', drill);
  app.api.setResponse('POST', '/api/scans', {
    schema: scanResultSchema,
    body: { outcome: 'item', item: drill },
  });
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('Checkout sheet', () => {
  test('confirms a checkout with a haptic', async () => {
    await checkOutDrill();

    expect(app.services.haptics.triggeredKinds.at(-1)).toBe('success');
  });

  test('hides the screen under it from screen readers', async () => {
    await checkOutDrill();

    expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
  });

  test('announces a checkout', async () => {
    await checkOutDrill();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Checked out to you. Cordless drill',
    );
  });

  test('returns the item after Undo', async () => {
    await checkOutDrill();

    await pressButton('Undo');

    expect(await findHeading('Checkout undone')).toBeVisible();
    expect(listBodies('returns')).toMatchObject([{ checkoutId: drillHeldByUser.checkout.id }]);
  });

  test('changes nothing on a repeat read within 10 seconds', async () => {
    await scanDrillTwice({ intervalMs: 9_999 });

    expect(await screen.findByText('You scanned this tag a moment ago.')).toBeVisible();
    expect(listBodies('returns')).toEqual([]);
  });

  test('returns the item on a read after 10 seconds', async () => {
    await scanDrillTwice({ intervalMs: 10_000 });

    expect(await findHeading('Returned')).toBeVisible();
  });

  test('shows a button and changes nothing for a tag opened by URL', async () => {
    stubSnapshot('GET', 'snapshot', drill);
    await renderWithCache(app, drill);

    await act(() => app.services.links.emitUrl(buildTagUrl(app.api.url, drill.tagCode)));

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeVisible();
    expect(listBodies('checkouts')).toEqual([]);
  });

  test('checks out an item that only the outdated cache shows as held by Ben', async () => {
    await renderWithCache(app, drillHeldByBen);
    stubSnapshot('GET', 'snapshot', drill);

    await scanItem(app, drill);

    expect(await findHeading('Checked out to you')).toBeVisible();
  });

  test('checks out an item that a manager has already returned for the user', async () => {
    await renderWithCache(app, drillHeldByUser);
    stubRejection('returns', 'CHECKOUT_ENDED');
    stubSnapshot('GET', 'snapshot', drill);

    await scanItem(app, drill);

    expect(await findHeading('Checked out to you')).toBeVisible();
  });

  test('says that a deleted item is no longer available', async () => {
    await renderWithCache(app, drill);
    stubRejection('checkouts', 'NOT_FOUND', 404);

    await scanItem(app, drill);

    expect(await findHeading('No longer available')).toBeVisible();
  });

  test('confirms a checkout as saved on the phone when the request fails', async () => {
    await renderWithCache(app, drill);
    app.api.setResponse('POST', getPath('checkouts'), 'networkError');

    await scanItem(app, drill);

    expect(await findHeading('Checked out to you')).toBeVisible();
    expect(screen.getByText('Saved on this phone, waiting to send')).toBeVisible();
  });

  test('confirms nothing when the phone cannot store the checkout', async () => {
    await renderWithCache(app, drill);
    jest.spyOn(app.services.storage, 'setMany').mockRejectedValueOnce(new Error('Storage is full'));

    await scanItem(app, drill);

    expect(await findHeading('Couldn’t finish')).toBeVisible();
    expect(listBodies('checkouts')).toEqual([]);
  });

  test('offers a checkout after a lost item is marked found', async () => {
    const lostDrill = { ...drill, status: 'lost', lostSince: drill.createdAt };
    stubSnapshot('GET', 'snapshot', lostDrill);
    stubSnapshot('DELETE', 'lost', drill);
    await renderWithCache(app, lostDrill);
    await scanItem(app, drill);
    await findHeading('This item is lost');

    stubSnapshot('GET', 'snapshot', drill);
    await pressButton('Mark found');

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeVisible();
  });

  test('warns of an overdue inspection', async () => {
    const equipmentRecord = { ...EMPTY_EQUIPMENT_RECORD, nextInspection: '2020-05-14' };
    stubSnapshot('POST', 'checkouts', { ...drillHeldByUser, equipmentRecord });

    await checkOutDrill();

    expect(screen.getByText('Have it checked before it’s used.')).toBeVisible();
  });
});

describe('Item Detail', () => {
  test('logs a checkout without a tag as manual', async () => {
    await openItemDetail(drill);

    await pressButton('Check out');

    expect(await screen.findByText('Checked out to you')).toBeVisible();
    expect(listBodies('checkouts')).toMatchObject([{ method: 'manual' }]);
  });

  test('offers a Member no action on the checkout of another', async () => {
    await openItemDetail(drillHeldByBen);

    expect(await screen.findByText('Held by Ben')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Return|Reassign)$/ })).toBeNull();
  });

  test('lets a manager return an item for its holder', async () => {
    await openItemDetail({ ...drillHeldByBen, role: 'admin' });

    await pressButton('Return');
    await pressDialogButton('Return');

    expect(await screen.findByText('Returned')).toBeVisible();
    expect(listBodies('returns')).toMatchObject([{ checkoutId: drillHeldByBen.checkout.id }]);
  });

  test('lets a manager reassign an item', async () => {
    const cara = { id: generateUuid(), displayName: 'Cara', role: 'member' };
    stubMembers(app, cara);
    stubSnapshot('POST', 'reassignments', buildHeldDrill(cara.id, 'Cara'));
    await openItemDetail({ ...drillHeldByBen, role: 'admin' });

    await pressButton('Reassign');
    await fireEvent.press(await screen.findByRole('radio', { name: /Cara/ }));
    await pressButton('Save');

    await waitFor(() =>
      expect(listBodies('reassignments')).toMatchObject([{ holderUserId: cara.id }]),
    );
  });
});

test('Who Has What offers a scan when nothing is checked out', async () => {
  app.api.setResponse('GET', `/api/orgs/${org.id}/holders`, {
    schema: holderPageSchema,
    body: { holders: [], nextCursor: null },
  });

  await app.render({ route: { name: 'HolderList', params: { orgId: org.id } } });

  expect(await screen.findByRole('button', { name: 'Scan a tool' })).toBeVisible();
});
