import { act, waitFor } from '@testing-library/react-native';

import { itemChangesSchema, type ItemSnapshot } from '@tapsake/data/offline/schemas';
import { buildTagUrl } from '@tapsake/data/tags/tagUrl';
import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import { buildItem, TEST_USER_ID } from './builders';
import { pressButton } from './interactions';
import type { AppHarness } from './setUpApp';
import { tapTag } from './tagInteractions';

export const EMPTY_EQUIPMENT_RECORD = {
  installDate: null,
  warrantyEnd: null,
  nextInspection: null,
  serviceEntryCount: 0,
  manuals: [],
};

export function buildItemSnapshot(overrides: Partial<ItemSnapshot> = {}): ItemSnapshot {
  return {
    ...buildItem(),
    siteKind: null,
    equipmentRecord: EMPTY_EQUIPMENT_RECORD,
    readAt: '2025-04-12T09:00:00.000Z',
    ...overrides,
  };
}

/** Makes the change feed deliver `items`. The user belongs to their organizations and no others. */
export function stubItemChanges({ api }: AppHarness, ...items: ItemSnapshot[]): void {
  const getScopeId = (item: ItemSnapshot) => item.orgId ?? TEST_USER_ID;
  const scopes = [...new Set([TEST_USER_ID, ...items.map(getScopeId)])].map((scopeId) => ({
    scopeId,
    isReset: false,
    items: items.filter((item) => getScopeId(item) === scopeId),
    removedItemIds: [],
    cursor: 'cursor-1',
    hasMore: false,
  }));
  api.setResponse('POST', '/api/item-changes', { schema: itemChangesSchema, body: { scopes } });
}

export function listStoredKeys({ services }: AppHarness, pattern: RegExp): string[] {
  return [...services.storage.entries.keys()].filter((key) => pattern.test(key));
}

/** Renders the app and waits until it has stored `items`. */
export async function renderWithCache(app: AppHarness, ...items: ItemSnapshot[]) {
  app.stubItems(...items);
  stubItemChanges(app, ...items);
  const view = await app.render();
  await waitFor(() => expect(listStoredKeys(app, /\.cursors$/)).toHaveLength(1));
  return view;
}

export async function setOnline({ services }: AppHarness, isOnline: boolean): Promise<void> {
  await act(() => services.network.setOnline(isOnline));
}

/** Presses Scan on the Items tab and taps the item's tag. */
export async function scanItem(app: AppHarness, item: { tagUid: string; tagCode: string }) {
  await pressButton('Scan');
  await tapTag(
    app,
    new SimulatedTag({ uid: item.tagUid, url: buildTagUrl(app.api.url, item.tagCode) }),
  );
}

export async function reconnectNetwork(app: AppHarness): Promise<void> {
  await setOnline(app, false);
  await setOnline(app, true);
}
