import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import {
  equipmentRecordSchema,
  inspectionPageSchema,
  serviceEntryPageSchema,
} from '@tapsake/data/equipment/schemas';
import { MAX_PDF_BYTES } from '@tapsake/data/limits';

import { buildItem, TEST_USER_ID } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import { pressButton, pressDialogButton } from '../../../testing/interactions';
import {
  buildItemSnapshot,
  EMPTY_EQUIPMENT_RECORD,
  renderWithCache,
  setOnline,
  stubItemChanges,
} from '../../../testing/offlineStubs';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

const RECORD_PATH = '/api/items/:itemId/equipment-record';
const ENTRY_PATH = '/api/items/:itemId/service-entries/:entryId';
const MANUALS_PATH = '/api/items/:itemId/manuals';
const RECORD = {
  ...EMPTY_EQUIPMENT_RECORD,
  installDate: '2020-05-14',
  warrantyEnd: '2023-05-14',
  serviceEntryCount: 1,
};
const ENTRY = {
  id: generateUuid(),
  date: '2024-03-01',
  note: 'Replaced the chuck',
  byUserId: TEST_USER_ID,
  byUserName: 'Ada',
  createdAt: '2024-03-01T09:00:00.000Z',
};

async function openScreen(name, { item = buildItem(), record = RECORD } = {}) {
  app.stubItems(item);
  app.api.setResponse('GET', RECORD_PATH, { schema: equipmentRecordSchema, body: record });
  app.api.setResponse('GET', '/api/items/:itemId/service-entries', {
    schema: serviceEntryPageSchema,
    body: { serviceEntries: [{ ...ENTRY, itemId: item.id }], nextCursor: null },
  });
  app.api.setResponse('PATCH', RECORD_PATH, { status: 204 });
  app.api.setResponse('PUT', ENTRY_PATH, { status: 204 });
  app.api.setResponse('DELETE', ENTRY_PATH, { status: 204 });
  await app.render({ route: { name, params: { itemId: item.id } } });
}

async function saveForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Add manual')).not.toBeOnTheScreen());
}

function listRequestBodies(method, path) {
  return app.api.getRequests(method, path).map(({ body }) => body);
}

describe('Item Detail', () => {
  test('offers a manager the form for an empty record', async () => {
    await openScreen('ItemDetail', { record: EMPTY_EQUIPMENT_RECORD });

    await pressButton(/Add details/);

    expect(await screen.findByText('Add manual')).toBeOnTheScreen();
  });

  test('shows a Member the record without Edit', async () => {
    await openScreen('ItemDetail', { item: buildItem({ role: 'member' }) });

    expect(await screen.findByText('Ended 14 May 2023')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit, Equipment record')).not.toBeOnTheScreen();
  });

  test('opens the service history', async () => {
    await openScreen('ItemDetail');

    await pressButton(/Service history/);

    expect(await screen.findByText('1 Mar 2024 · Ada')).toBeOnTheScreen();
  });

  test('shows the cached record while offline', async () => {
    await renderWithCache(app, buildItemSnapshot({ equipmentRecord: RECORD }));
    await setOnline(app, false);

    await pressButton(/Green backpack/);

    expect(await screen.findByText('14 May 2020')).toBeOnTheScreen();
  });
});

describe('Equipment Record form', () => {
  beforeEach(() => openScreen('EquipmentRecordEdit'));

  test('sends only the date that was picked', async () => {
    await pressButton(/^Next inspection/);
    await fireEvent(screen.getByTestId('date-picker-view'), 'change', '2027-03-01');

    await saveForm();

    expect(listRequestBodies('PATCH', RECORD_PATH)).toEqual([{ nextInspection: '2027-03-01' }]);
  });

  test('sends a cleared date as null', async () => {
    await pressButton('Clear Warranty ends');

    await saveForm();

    expect(listRequestBodies('PATCH', RECORD_PATH)).toEqual([{ warrantyEnd: null }]);
  });

  test('requires a note for a service entry', async () => {
    await pressButton(/Add service entry/);

    await pressButton('Save');

    expect(await screen.findByText('Say what was done.')).toBeOnTheScreen();
    expect(listRequestBodies('PUT', ENTRY_PATH)).toEqual([]);
  });

  test('deletes a removed service entry on Save', async () => {
    await pressButton('Remove the entry of 1 Mar 2024');

    await saveForm();

    expect(app.api.getRequests('DELETE', ENTRY_PATH)[0].path).toContain(ENTRY.id);
  });

  test('keeps the note and the manual when the upload fails', async () => {
    app.api.setResponse('POST', MANUALS_PATH, buildErrorResponse('STORAGE_UNAVAILABLE'));
    await pressButton(/Add manual/);
    await pressButton(/Add service entry/);
    await fillFields({ 'What was done': 'New battery' });

    await pressButton('Save');

    expect(await screen.findByText(/^Not uploaded\. We can’t store files/)).toBeOnTheScreen();
    expect(screen.getByText('manual.pdf')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('New battery')).toBeOnTheScreen();
  });

  test('retries an upload with the same id', async () => {
    app.api.setResponse('POST', MANUALS_PATH, 'networkError');
    await pressButton(/Add manual/);
    await pressButton('Save');
    await screen.findByText(/^Not uploaded/);

    app.api.setResponse('POST', MANUALS_PATH, { status: 204 });
    await saveForm();

    const [firstUpload, secondUpload] = app.services.files.uploads;
    expect(secondUpload.fields).toEqual(firstUpload.fields);
  });

  test('sends a date that is restored after a partly failed save', async () => {
    app.api.setResponse('POST', MANUALS_PATH, 'networkError');
    await pressButton(/Add manual/);
    await pressButton(/^Next inspection/);
    await fireEvent(screen.getByTestId('date-picker-view'), 'change', '2027-03-01');
    await pressButton('Save');
    await screen.findByText(/^Not uploaded/);

    app.api.setResponse('POST', MANUALS_PATH, { status: 204 });
    await pressButton('Clear Next inspection');
    await saveForm();

    expect(listRequestBodies('PATCH', RECORD_PATH).at(-1)).toEqual({ nextInspection: null });
  });

  test('shows the progress of an upload', async () => {
    app.services.files.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.4));
    await pressButton(/Add manual/);

    await pressButton('Save');

    expect(await screen.findByText('Uploading, 40% of 3 kB')).toBeOnTheScreen();
  });

  test('rejects an oversized manual when it is picked', async () => {
    app.services.files.pickedDocuments.pdf.byteCount = MAX_PDF_BYTES + 1;

    await pressButton(/Add manual/);

    expect(await screen.findByText('This file is over the 50 MB limit.')).toBeOnTheScreen();
    expect(screen.queryByText('manual.pdf')).not.toBeOnTheScreen();
  });

  test('asks before a picked manual is discarded', async () => {
    await pressButton(/Add manual/);
    await screen.findByText('manual.pdf');

    await pressButton('Cancel');
    await pressDialogButton('Keep editing');

    expect(screen.getByText('manual.pdf')).toBeOnTheScreen();
  });
});

describe('Inspections', () => {
  const route = { name: 'InspectionList', params: {} };

  function stubInspections(...items) {
    app.api.setResponse('GET', '/api/inspections', {
      schema: inspectionPageSchema,
      body: { items, nextCursor: null },
    });
  }

  test('shows the day count of the server, not of the phone', async () => {
    stubInspections({
      ...buildItem(),
      nextInspection: '2020-05-14',
      daysUntilInspection: -1,
    });

    await app.render({ route });

    expect(await screen.findByText('1 day overdue')).toBeOnTheScreen();
  });

  test('says when nothing is due', async () => {
    stubInspections();

    await app.render({ route });

    expect(await screen.findByText('No inspections due')).toBeOnTheScreen();
  });

  test('lists the cached items that are due when the server is unreachable', async () => {
    const buildInspectedItem = (name, nextInspection) =>
      buildItemSnapshot({ name, equipmentRecord: { ...RECORD, nextInspection } });
    stubItemChanges(
      app,
      buildInspectedItem('Ladder', '2020-05-14'),
      buildInspectedItem('Generator', '2999-05-14'),
    );
    app.api.setResponse('GET', '/api/inspections', 'networkError');

    await app.render({ route });

    expect(await screen.findByRole('button', { name: /Ladder.*overdue/ })).toBeOnTheScreen();
    expect(screen.queryByText('Generator')).not.toBeOnTheScreen();
  });
});
