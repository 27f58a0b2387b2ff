import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { itemPageSchema, itemSchema } from '@tapsake/data/items/schemas';
import { PAGE_SIZE } from '@tapsake/data/limits';
import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import { buildItem, buildOrg } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import { chooseMenuOption, pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';
import { stubReservation, tapTag } from '../../../testing/tagInteractions';
import { MAX_SELECT_ALL_COUNT } from './labels/useLabelSelection';

const app = setUpApp();
const item = buildItem({ name: 'House keys' });
const org = buildOrg();
const ITEM_RESPONSE = { schema: itemSchema, body: item };
let tagUrl;

beforeEach(() => {
  tagUrl = stubReservation(app);
  app.stubItems(item);
  app.api.setResponse('POST', '/api/items', ITEM_RESPONSE);
  app.api.setResponse('PUT', '/api/items/:id/tag', ITEM_RESPONSE);
});

describe('Link Tag', () => {
  const ASSET_NUMBER_LABEL = 'Asset number (optional)';

  async function fillForm({ tag = new SimulatedTag(), orgId } = {}) {
    const params = { tag: { uid: tag.uid, chip: tag.chip }, orgId };
    await app.render({ route: { name: 'LinkTag', params } });
    await fillFields({ Name: 'House keys' });
    return tag;
  }

  async function saveWithTap(tag) {
    await pressButton('Save');
    return tapTag(app, tag);
  }

  const listCreateBodies = () => app.api.getRequests('POST', '/api/items').map(({ body }) => body);

  test('writes the reserved URL, then creates the item', async () => {
    const tag = await fillForm();

    await saveWithTap(tag);

    expect(await screen.findByRole('button', { name: 'Mark lost' })).toBeVisible();
    expect(tag.getUrl()).toBe(tagUrl);
    expect(listCreateBodies()).toMatchObject([{ name: 'House keys', tagCode: item.tagCode }]);
  });

  test('links the tag to an item of an organization', async () => {
    app.stubOrgs(org);
    const tag = await fillForm();

    await pressButton(/^Belongs to/);
    await chooseMenuOption(org.name);
    await screen.findByLabelText(ASSET_NUMBER_LABEL);
    await saveWithTap(tag);

    await screen.findByRole('button', { name: 'Mark lost' });
    expect(listCreateBodies()).toMatchObject([{ orgId: org.id }]);
  });

  test('discards the asset number when the owner changes to Personal', async () => {
    app.stubOrgs(org);
    const tag = await fillForm({ orgId: org.id });
    await fillFields({ [ASSET_NUMBER_LABEL]: 'T-1001' });

    await pressButton(/^Belongs to/);
    await chooseMenuOption('Personal');
    await screen.findByRole('button', { name: /^Belongs to.*Personal/ });
    await saveWithTap(tag);

    await waitFor(() => expect(listCreateBodies()).toMatchObject([{ assetNumber: null }]));
  });

  test('keeps the form behind the upgrade screen, and opens no reader', async () => {
    app.api.setResponse('POST', '/api/tags', buildErrorResponse('TAG_LIMIT_REACHED'));
    await fillForm();

    await pressButton('Save');
    await pressButton('Not now');

    expect(await screen.findByDisplayValue('House keys')).toBeVisible();
    expect(app.services.nfc.openedSessionCount).toBe(0);
  });

  test('ignores the URL that Android opens for the tag while the item is being saved', async () => {
    const itemResponse = Promise.withResolvers();
    app.api.setResponse('POST', '/api/items', () => itemResponse.promise);
    await saveWithTap(await fillForm());
    await screen.findByText('Saving');

    await act(() => app.services.links.emitUrl(tagUrl));
    itemResponse.resolve(ITEM_RESPONSE);

    await waitFor(() => expect(screen.getByText('Tag linked')).toBeVisible());
    expect(app.api.getRequests('POST', '/api/scans')).toEqual([]);
  });

  test('does not write to a different tag on the second tap', async () => {
    await fillForm();

    const otherTag = await saveWithTap(new SimulatedTag());

    expect(await screen.findByText('That’s a different tag')).toBeVisible();
    expect(otherTag.getUrl()).toBeNull();
  });

  test('creates no item when the write is interrupted', async () => {
    const tag = await fillForm({ tag: new SimulatedTag({ removeAfterWriteCount: 3 }) });

    await saveWithTap(tag);

    expect(await screen.findByText('Moved too soon')).toBeVisible();
    expect(listCreateBodies()).toEqual([]);
  });

  test('writes a new code on another tap when the first is superseded', async () => {
    app.api.setResponse('POST', '/api/items', buildErrorResponse('TAG_CODE_SUPERSEDED'));
    const tag = await saveWithTap(await fillForm());
    await screen.findByText(/needs to be written again/);
    const newUrl = stubReservation(app, 'ZZZZZZZZ2345');
    app.api.setResponse('POST', '/api/items', ITEM_RESPONSE);

    await pressButton('Try again');
    await tapTag(app, tag);

    await screen.findByRole('button', { name: 'Mark lost' });
    expect(tag.getUrl()).toBe(newUrl);
  });

  test('repeats the same request, without a tap, after a network error', async () => {
    app.api.setResponse('POST', '/api/items', 'networkError');
    await saveWithTap(await fillForm());
    await screen.findByText('No connection');
    app.api.setResponse('POST', '/api/items', ITEM_RESPONSE);

    await pressButton('Try again');

    await screen.findByRole('button', { name: 'Mark lost' });
    const [firstBody, secondBody] = listCreateBodies();
    expect(secondBody).toEqual(firstBody);
  });

  test('finishes on the next Save when the response was lost and the sheet was closed', async () => {
    app.api.setResponse('POST', '/api/items', 'networkError');
    await saveWithTap(await fillForm());
    await screen.findByText('No connection');
    await fireEvent.press(within(screen.getByTestId('scan-sheet')).getByText('Cancel'));
    app.api.setResponse('POST', '/api/tags', buildErrorResponse('TAG_ALREADY_IN_USE'));
    app.api.setResponse('POST', '/api/items', ITEM_RESPONSE);

    await fireEvent.press(await screen.findByRole('button', { name: 'Save', busy: false }));

    expect(await screen.findByRole('button', { name: 'Mark lost' })).toBeVisible();
  });

  test('links the item and says so when only its photo fails to upload', async () => {
    app.services.files.pickedImage = {
      uri: 'file:///keys.jpg',
      name: 'keys.jpg',
      mimeType: 'image/jpeg',
      byteCount: 9,
    };
    app.api.setResponse('PUT', '/api/items/:id/photo', buildErrorResponse('STORAGE_UNAVAILABLE'));
    const tag = await fillForm();
    await pressButton('Add photo');
    await chooseMenuOption('Choose from library');
    await screen.findByRole('button', { name: 'Change photo' });

    await saveWithTap(tag);

    expect(await screen.findByText('The photo wasn’t saved')).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Mark lost' })).toBeVisible();
  });
});

describe('the tag section', () => {
  async function openItem(overrides) {
    app.stubItems({ ...item, ...overrides });
    await app.render({ route: { name: 'ItemDetail', params: { itemId: item.id } } });
  }

  test('offers a Member Repair but not Replace', async () => {
    await openItem({ orgId: org.id, role: 'member' });

    expect(await screen.findByText('Repair tag')).toBeVisible();
    expect(screen.queryByText('Replace tag')).toBeNull();
  });

  test('asks for the new tag on Replace', async () => {
    await openItem();

    await pressButton(/Replace tag/);

    expect(await screen.findByText('Scan the new tag')).toBeVisible();
  });

  test('links a tag to an untagged item', async () => {
    await openItem({ tagUid: null, tagCode: null, tagChip: null });

    await pressButton('Link a tag');
    const tag = await tapTag(app);
    await tapTag(app, tag);

    await waitFor(() => expect(screen.getByText('Tag linked')).toBeVisible());
    expect(tag.getUrl()).toBe(tagUrl);
  });
});

describe('batch linking', () => {
  const drill = buildItem({ name: 'Drill', tagCode: null });
  const saw = buildItem({ name: 'Saw', tagCode: null });

  async function startTagging() {
    app.stubItems(drill, saw);
    await app.render({ route: { name: 'BatchLink', params: { orgId: org.id } } });
    await pressButton('Start tagging');
  }

  test('links one item for each tap', async () => {
    await startTagging();

    const tags = [await tapTag(app), await tapTag(app)];

    expect(await screen.findByText('Everything is tagged')).toBeVisible();
    expect(app.api.getRequests('PUT', '/api/items/:id/tag')).toMatchObject([
      { path: `/api/items/${drill.id}/tag`, body: { uid: tags[0].uid } },
      { path: `/api/items/${saw.id}/tag`, body: { uid: tags[1].uid } },
    ]);
  });

  test('releases the reader after the last item', async () => {
    await startTagging();

    await tapTag(app);
    await tapTag(app);

    await waitFor(() => expect(app.services.nfc.hasOpenSession).toBe(false));
  });

  test('opens the settings when NFC is off', async () => {
    app.services.nfc.setAvailability('disabled');
    await startTagging();

    await pressButton('Open Settings');

    expect(app.services.nfc.openedSettingsCount).toBe(1);
  });

  test('names the next item in the iOS system sheet', async () => {
    await startTagging();

    await tapTag(app);

    await waitFor(() =>
      expect(app.services.nfc.prompt).toBe('Drill is tagged\nTap a sticker for Saw'),
    );
  });

  test('tags the following item after Skip', async () => {
    await startTagging();

    await pressButton('Skip');
    await tapTag(app);

    expect(await screen.findByText('Saw is tagged')).toBeVisible();
  });

  test('stays on the item after a rejected tag', async () => {
    await startTagging();
    await tapTag(app, new SimulatedTag({ chip: 'ultralight' }));
    await screen.findByText('Unsupported tag');

    await tapTag(app);

    expect(await screen.findByText('Drill is tagged')).toBeVisible();
  });

  test('reopens the reader after a timeout', async () => {
    await startTagging();
    await waitFor(() => expect(app.services.nfc.isWaitingForTag).toBe(true));

    await act(() => app.services.nfc.endSession('timeout'));

    await waitFor(() => expect(app.services.nfc.openedSessionCount).toBe(2));
  });

  test('overwrites foreign content only after a confirmation', async () => {
    await startTagging();
    const tag = await tapTag(app, new SimulatedTag({ url: 'https://other.example' }));
    await pressDialogButton('Erase and continue');
    expect(tag.getUrl()).toBe('https://other.example');

    await tapTag(app, tag);

    await screen.findByText('Drill is tagged');
    expect(tag.getUrl()).toBe(tagUrl);
  });
});

describe('QR labels', () => {
  async function createLabelHtml(overrides) {
    app.stubItems({ ...item, ...overrides });
    await app.render({ route: { name: 'LabelSheet', params: { itemId: item.id } } });
    await pressButton('Create 1 label');
    await screen.findByTestId('pdf-view');
    return app.services.files.renderedPdfs[0].html;
  }

  test('prints the tag code', async () => {
    expect(await createLabelHtml()).toContain('ABCD-EFGH-2345');
  });

  test('escapes HTML in the item name', async () => {
    const html = await createLabelHtml({ name: '<b>Saw</b> & blade' });

    expect(html).toContain('&lt;b&gt;Saw&lt;/b&gt; &amp; blade');
  });

  test('limits "Select all" in a large organization, and says so', async () => {
    app.api.setResponse('GET', '/api/items', async () => ({
      schema: itemPageSchema,
      body: { items: Array.from({ length: PAGE_SIZE }, () => buildItem()), nextCursor: 'next' },
    }));
    await app.render({ route: { name: 'LabelSheet', params: { orgId: org.id } } });

    await pressButton('Select all');

    expect(await screen.findByText(`Create ${MAX_SELECT_ALL_COUNT} labels`)).toBeVisible();
    expect(screen.getByText(/^Selected the first/)).toBeOnTheScreen();
  });

  test('cannot create a PDF without a selection', async () => {
    await app.render({ route: { name: 'LabelSheet', params: {} } });

    expect(await screen.findByRole('button', { name: 'Choose items to print' })).toBeDisabled();
  });
});
