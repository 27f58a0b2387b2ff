import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { scanPageSchema, scanResultSchema } from '@tapsake/data/scans/schemas';
import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import { limitResponseTime } from '@app/features/offline/limitResponseTime';

import { buildItem, TEST_USER_ID } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/forms';
import { pressButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';
import { stubReservation, tapTag } from '../../../testing/tagInteractions';

const app = setUpApp();
const item = buildItem();
const getItemUrl = () => `${app.api.url}/t/${item.tagCode}`;

function tapItemTag() {
  return tapTag(app, new SimulatedTag({ uid: item.tagUid, url: getItemUrl() }));
}

function stubScanResult(body) {
  app.stubItems(item);
  app.api.setResponse('POST', '/api/scans', { schema: scanResultSchema, body });
}

async function startScan(result = { outcome: 'unlinked' }) {
  stubScanResult(result);
  await app.render();
  await pressButton('Scan');
}

describe('the scan sheet', () => {
  test("opens Item Detail for the user's own tag", async () => {
    await startScan({ outcome: 'item', item });

    await tapItemTag();

    expect(await screen.findByRole('button', { name: 'Mark lost' })).toBeVisible();
  });

  test('sends the UID and the code of the tag', async () => {
    await startScan({ outcome: 'item', item });

    await tapItemTag();

    await waitFor(() =>
      expect(app.api.getRequests('POST', '/api/scans')).toMatchObject([
        { body: { tagUid: item.tagUid, tagCode: item.tagCode } },
      ]),
    );
  });

  test('hides the screen under it from screen readers', async () => {
    await startScan();
    await screen.findByText('Ready to scan');

    expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
  });

  test('announces its result to screen readers', async () => {
    await startScan();

    await tapTag(app, new SimulatedTag({ chip: 'mifareClassic' }));

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringContaining('Unsupported tag'),
      ),
    );
  });

  test('asks the server when the item cache is slow to load', async () => {
    jest.mocked(limitResponseTime).mockRestore();
    app.services.storage.getAllKeys = () => new Promise(() => undefined);
    await startScan({ outcome: 'item', item });

    await tapItemTag();

    expect(await screen.findByRole('button', { name: 'Mark lost' })).toBeVisible();
  });

  test('releases the reader after a tap', async () => {
    stubReservation(app);
    await startScan();

    await tapTag(app);

    await waitFor(() => expect(app.services.nfc.hasOpenSession).toBe(false));
  });

  test('opens Link Tag for an unlinked tag', async () => {
    stubReservation(app);
    await startScan();

    await tapTag(app, new SimulatedTag({ chip: 'ntag215' }));

    expect(await screen.findByText('NTAG215')).toBeVisible();
  });

  test.each([
    ['Unsupported tag', { chip: 'mifareClassic' }],
    ['This tag is locked', { isReadOnly: true }],
    ['Erase this tag?', { url: 'https://other.example/menu' }],
  ])('shows "%s" instead of Link Tag', async (title, tagOptions) => {
    stubReservation(app);
    await startScan();

    await tapTag(app, new SimulatedTag(tagOptions));

    expect(await screen.findByText(title)).toBeVisible();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('shows "Tag already in use" when the server rejects the UID', async () => {
    app.api.setResponse('POST', '/api/tags', buildErrorResponse('TAG_ALREADY_IN_USE'));
    await startScan();

    await tapTag(app);

    expect(await screen.findByText('Tag already in use')).toBeVisible();
  });

  test('offers no retry for an error that another attempt cannot resolve', async () => {
    const response = buildErrorResponse('ORG_PLAN_LAPSED');
    app.api.setResponse('POST', '/api/tags', response);
    await startScan();

    await tapTag(app);

    expect(await screen.findByText(response.error.message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'OK' })).toBeVisible();
  });

  test('says that the scan of an unknown tag is queued after a network error', async () => {
    await startScan();
    app.api.setResponse('POST', '/api/scans', 'networkError');

    await tapItemTag();

    expect(await screen.findByText(/^Your scan is saved/)).toBeVisible();
  });

  test('tells a finder without an account that a blank tag is not linked', async () => {
    await app.render({ user: null });
    await pressButton(/Found something\? Scan its tag/);

    await tapTag(app);

    expect(await screen.findByText(/sign in or create an account/)).toBeVisible();
  });

  test("repairs the user's tag when it holds the wrong URL", async () => {
    app.api.setResponse('POST', '/api/items/:id/tag/repairs', { status: 204 });
    await startScan({ outcome: 'item', item });
    const tag = await tapTag(app, new SimulatedTag({ uid: item.tagUid, text: 'Overwritten' }));

    await pressButton('Repair tag');
    await tapTag(app, tag);

    await waitFor(() => expect(screen.getByText('Tag repaired')).toBeVisible());
    expect(tag.getUrl()).toBe(getItemUrl());
  });

  test('explains and stops on a phone without NFC', async () => {
    app.services.nfc.setAvailability('unsupported');

    await startScan();

    expect(await screen.findByText('This phone has no NFC')).toBeVisible();
    expect(app.services.nfc.openedSessionCount).toBe(0);
  });

  test('opens the settings when NFC is off', async () => {
    app.services.nfc.setAvailability('disabled');
    await startScan();

    await pressButton('Open Settings');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
    expect(app.services.nfc.openedSettingsCount).toBe(1);
  });

  test('offers another attempt when the session times out', async () => {
    await startScan();
    await screen.findByText('Ready to scan');

    await act(() => app.services.nfc.endSession('timeout'));

    expect(await screen.findByText('No tag found')).toBeVisible();
  });

  test('releases the reader on Cancel', async () => {
    await startScan();

    await pressButton('Cancel');

    expect(app.services.nfc.hasOpenSession).toBe(false);
    expect(screen.queryByText('Ready to scan')).toBeNull();
  });
});

describe('a tag URL', () => {
  test('opens Item Detail when it launches the app', async () => {
    stubScanResult({ outcome: 'item', item });
    app.services.links.initialUrl = getItemUrl();

    await app.render();

    expect(await screen.findByRole('button', { name: 'Mark lost' })).toBeVisible();
  });

  test('offers to link a tag whose code is revoked', async () => {
    stubScanResult({ outcome: 'unlinked' });
    await app.render();

    await act(() => app.services.links.emitUrl(getItemUrl()));
    await pressButton('Link this tag');

    expect(await screen.findByRole('button', { name: 'Scan the tag' })).toBeVisible();
  });
});

describe('the scan history', () => {
  function buildScan(overrides) {
    const { id, createdAt: scannedAt } = buildItem();
    const absentFields = {
      byUserId: null,
      byUserName: null,
      lat: null,
      lng: null,
      accuracyM: null,
    };
    return { id, itemId: item.id, scannedAt, anonymous: false, ...absentFields, ...overrides };
  }

  async function openHistory(...scans) {
    const body = { scans, nextCursor: null };
    app.api.setResponse('GET', '/api/items/:id/scans', { schema: scanPageSchema, body });
    await app.render({ route: { name: 'ScanHistory', params: { itemId: item.id } } });
  }

  test.each([
    ['Scanned by a finder', { anonymous: true }],
    ['Scanned by you', { byUserId: TEST_USER_ID, byUserName: 'Maya' }],
    ['Scanned by Ben', { byUserId: item.id, byUserName: 'Ben' }],
    ['Scanned by Deleted user', {}],
  ])('shows "%s"', async (title, overrides) => {
    await openHistory(buildScan(overrides));

    expect(await screen.findByText(title)).toBeVisible();
  });

  test('shows an empty state without a map', async () => {
    await openHistory();

    expect(await screen.findByText('No scans yet')).toBeVisible();
    expect(screen.queryByTestId('pin-map-view')).toBeNull();
  });

  test("passes a finder's pin to the maps app", async () => {
    await openHistory(buildScan({ anonymous: true, lat: 51.5, lng: -0.12, accuracyM: 12 }));

    await pressButton(/Finder shared a location/);
    await pressButton('Open in Maps');

    await waitFor(() => expect(app.services.links.openedUrls[0]).toContain('51.5,-0.12'));
  });
});
