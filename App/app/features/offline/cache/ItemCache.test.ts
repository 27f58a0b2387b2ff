import { FakeKeyValueStorage } from '@tapsake/dev/fakes/devices/FakeKeyValueStorage';

import { ItemCache } from './ItemCache';

const USER_ID = 'maya';
const EARLIER_TIME = '2027-05-14T07:00:00.000Z';
const LATER_TIME = '2027-05-14T08:00:00.000Z';
let storage;

const buildItem = (id, fields) => ({ id, orgId: null, readAt: EARLIER_TIME, ...fields });

/** The cache of a new launch. */
async function loadCache() {
  const cache = new ItemCache(storage, USER_ID);
  await cache.loadItems();
  return cache;
}

async function applyPage(items, fields) {
  const scope = { scopeId: USER_ID, items, removedItemIds: [], cursor: 'cursor', ...fields };
  await (await loadCache()).applyChanges({ scopes: [scope] });
}

const listStoredIds = async () => (await loadCache()).listItems().map(({ id }) => id);

beforeEach(() => {
  storage = new FakeKeyValueStorage();
});

test('keeps the later snapshot when responses arrive out of order', async () => {
  await applyPage([buildItem('drill', { status: 'checked_out', readAt: LATER_TIME })]);

  await applyPage([buildItem('drill', { status: 'active' })]);

  expect((await loadCache()).findItem('drill').status).toBe('checked_out');
});

test('resolves a reused tag after its previous item is removed', async () => {
  const tag = { tagUid: '04000000000001' };
  const cache = await loadCache();
  await cache.saveItems([buildItem('drill', tag), buildItem('saw', tag)]);

  await cache.removeItems(['drill']);

  expect(cache.findItemByTag(tag).id).toBe('saw');
});

test('does not advance the cursor when the items cannot be stored', async () => {
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Storage is full'));

  await expect(applyPage([buildItem('drill')])).rejects.toThrow('Storage is full');

  expect((await loadCache()).getCursors()).toEqual({});
});

describe('a scope that the server resets', () => {
  const buildNewItem = (id) => buildItem(id, { readAt: LATER_TIME });

  beforeEach(() => applyPage(['drill', 'ladder', 'saw'].map((id) => buildItem(id))));

  test('keeps its items while pages remain', async () => {
    await applyPage([buildNewItem('drill')], { isReset: true, hasMore: true });

    expect(await listStoredIds()).toEqual(['drill', 'ladder', 'saw']);
  });

  test('removes the items that no page had', async () => {
    await applyPage([buildNewItem('drill')], { isReset: true, hasMore: true });

    await applyPage([buildNewItem('saw')]);

    expect(await listStoredIds()).toEqual(['drill', 'saw']);
  });

  test('removes every item when it is empty', async () => {
    await applyPage([], { isReset: true });

    expect(await listStoredIds()).toEqual([]);
  });
});
