import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { itemPageSchema, itemSchema } from '@tapsake/data/items/schemas';

import { getLocalTimeZone } from '@app/utils/formatDates';

import { buildItem, buildOrg, buildUser } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import {
  chooseMenuOption,
  enterHeaderSearch,
  pressButton,
  pressDialogButton,
} from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const SERVER_ERROR = buildErrorResponse('INTERNAL_ERROR');

async function openItemScreen(name, item = buildItem()) {
  app.stubItems(item);
  await app.render({ route: { name, params: { itemId: item.id } } });
  return item;
}

async function openItemList() {
  app.stubItems(buildItem());
  await app.render();
  await screen.findByText('Green backpack');
}

function listItemQueries() {
  return app.api.getRequests('GET', '/api/items').map(({ query }) => query);
}

describe('Items', () => {
  test('offers to link the first tag when there are no items', async () => {
    await app.render();

    expect(await screen.findByRole('button', { name: 'Link your first tag' })).toBeVisible();
  });

  test('shows the borrower and the due date of a lent item', async () => {
    const loan = { id: buildItem().id, borrowerName: 'Leo', dueAt: '2027-05-12', daysUntilDue: 1 };
    app.stubItems(buildItem({ status: 'lent', loan }));

    await app.render();

    expect(await screen.findByText('With Leo · Due tomorrow')).toBeVisible();
  });

  test('loads the list after "Try again"', async () => {
    app.api.setResponse('GET', '/api/items', SERVER_ERROR);
    await app.render();
    await screen.findByText(SERVER_ERROR.error.message);

    app.stubItems(buildItem());
    await pressButton('Try again');

    expect(await screen.findByText('Green backpack')).toBeVisible();
  });

  test('loads the next page at the end of the list', async () => {
    app.api.setResponse('GET', '/api/items', ({ query }) => ({
      schema: itemPageSchema,
      body: query.cursor
        ? { items: [buildItem({ name: 'Last item' })], nextCursor: null }
        : { items: [buildItem()], nextCursor: 'page-2' },
    }));

    await app.render();

    expect(await screen.findByText('Last item')).toBeVisible();
  });

  test('mounts a constant number of rows while scrolling through 10,000 items', async () => {
    const items = Array.from({ length: 10_000 }, (_, index) =>
      buildItem({ name: `Tool ${index}` }),
    );
    app.api.setResponse('GET', '/api/items', {
      schema: itemPageSchema,
      body: { items, nextCursor: null },
    });
    await app.render();
    await screen.findByText('Tool 0');
    const [list] = screen.container.queryAll((element) => 'refreshControl' in element.props);

    const mountedRowCounts = [];
    for (const y of [1_000, 100_000, 900_000]) {
      await fireEvent.scroll(list, { nativeEvent: { contentOffset: { y } } });
      mountedRowCounts.push(
        screen.getAllByText(/^Tool \d+$/, { includeHiddenElements: true }).length,
      );
    }

    expect(screen.queryAllByText(/^Tool \d{4}$/)).not.toHaveLength(0);
    expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(20);
  });

  test('hides the status filter when there are no items', async () => {
    await app.render();

    await screen.findByText('No items yet');

    expect(screen.queryByRole('button', { name: 'Status' })).toBeNull();
  });

  test('sends the trimmed search text', async () => {
    await openItemList();

    await enterHeaderSearch('Search items', ' drill ');

    await waitFor(() => expect(listItemQueries()).toContainEqual({ search: 'drill' }));
  });

  test('shows "No results" for a search without matches', async () => {
    app.api.setResponse('GET', '/api/items', ({ query }) => ({
      schema: itemPageSchema,
      body: { items: query.search ? [] : [buildItem()], nextCursor: null },
    }));
    await app.render();
    await screen.findByText('Green backpack');

    await enterHeaderSearch('Search items', 'drill');

    expect(await screen.findByText('No results')).toBeVisible();
  });

  test('filters by status', async () => {
    await openItemList();

    await pressButton('Status');
    await chooseMenuOption('Lost');

    await waitFor(() => expect(listItemQueries()).toContainEqual({ status: 'lost' }));
  });

  test('keeps the selected organization after a restart', async () => {
    app.stubOrgs(buildOrg({ name: 'Joined Org', role: 'member' }), buildOrg({ name: 'Own Org' }));
    const { unmount } = await app.render();
    await pressButton('Joined Org');
    await chooseMenuOption('Own Org');
    await screen.findByRole('button', { name: 'Import a spreadsheet' });

    await unmount();
    await app.render();

    expect(await screen.findByRole('button', { name: 'Own Org' })).toBeVisible();
  });
});

describe('Item Detail', () => {
  test('marks the item lost in one tap', async () => {
    const item = await openItemScreen('ItemDetail');
    const lostItem = { ...item, status: 'lost', lostSince: new Date().toISOString() };
    app.api.setResponse('PUT', '/api/items/:id/lost', () => {
      app.stubItems(lostItem);
      return { schema: itemSchema, body: lostItem };
    });

    await pressButton('Mark lost');

    expect(await screen.findByRole('button', { name: 'Mark found' })).toBeVisible();
  });

  test('hides the actions of managers from a Member', async () => {
    await openItemScreen('ItemDetail', buildItem({ role: 'member', orgId: buildOrg().id }));

    await screen.findByRole('button', { name: 'Mark lost' });

    expect(
      screen.queryAllByRole('button', { name: /^(Edit|Lend|Transfer|Delete item)$/ }),
    ).toHaveLength(0);
  });

  test('deletes the item after a confirmation', async () => {
    await openItemScreen('ItemDetail');
    app.api.setResponse('DELETE', '/api/items/:id', { status: 204 });

    await pressButton('Delete item');
    await pressDialogButton('Delete');

    expect(await screen.findByText('Item deleted')).toBeVisible();
  });

  test('refetches the list but not the item after a deletion', async () => {
    const item = buildItem();
    app.stubItems(item);
    app.api.setResponse('DELETE', '/api/items/:id', { status: 204 });
    // Saving another time zone at launch would also refetch the item.
    const user = buildUser({ timeZone: getLocalTimeZone() });
    await app.render({ user, route: { name: 'ItemDetail', params: { itemId: item.id } } });
    await pressButton('Delete item');
    app.stubItems();

    await pressDialogButton('Delete');

    expect(await screen.findByText('No items yet')).toBeVisible();
    expect(app.api.getRequests('GET', `/api/items/${item.id}`)).toHaveLength(1);
  });

  test('explains an item that no longer exists', async () => {
    await app.render({ route: { name: 'ItemDetail', params: { itemId: buildItem().id } } });

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  test('hides the screen under a dialog from TalkBack', async () => {
    await openItemScreen('ItemDetail');

    await pressButton('Delete item');

    expect(screen.getByText('Delete item', { includeHiddenElements: true })).not.toBeVisible();
  });
}

describe('Edit Item', () => {
  test('sends only the edited fields and closes', async () => {
    const item = await openItemScreen('ItemEdit');
    app.api.setResponse('PATCH', '/api/items/:id', { schema: itemSchema, body: item });

    await fillFields({ Name: 'Daypack' });
    await pressButton('Save');

    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
    expect(app.api.getRequests('PATCH', '/api/items/:id')[0].body).toEqual({ name: 'Daypack' });
  });

  test('shows an error under an empty name', async () => {
    await openItemScreen('ItemEdit');

    await fillFields({ Name: ' ' });
    await pressButton('Save');

    expect(await screen.findByText('Enter a name.')).toBeVisible();
  });

  test('keeps the input when the save fails', async () => {
    await openItemScreen('ItemEdit');
    app.api.setResponse('PATCH', '/api/items/:id', SERVER_ERROR);

    await fillFields({ Name: 'Daypack' });
    await pressButton('Save');

    expect(await screen.findByText(SERVER_ERROR.error.message)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Daypack');
  });

  test('asks before discarding changes', async () => {
    await openItemScreen('ItemEdit');
    await fillFields({ Name: 'Daypack' });

    await pressButton('Cancel');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Daypack');
  });

  test('offers Open Settings when camera access is denied', async () => {
    app.services.views.cameraStatus = 'denied';
    await openItemScreen('ItemEdit');

    await pressButton('Add photo');
    await chooseMenuOption('Take photo');
    await pressButton('Open Settings');

    expect(app.services.links.settingsOpenCount).toBe(1);
  });
});
