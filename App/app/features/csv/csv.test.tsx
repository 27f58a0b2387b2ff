import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { importProgressResponseSchema, importReportSchema } from '@tapsake/data/csv/schemas';
import { MAX_CSV_BYTES } from '@tapsake/data/limits';
import { scanResultSchema } from '@tapsake/data/scans/schemas';
import { buildTagUrl } from '@tapsake/data/tags/tagUrl';

import { buildItem, buildOrg } from '../../../testing/builders';
import { chooseMenuOption, pressButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const IMPORT_PATH = '/api/orgs/:orgId/imports';
const AMBIGUOUS_DATE = {
  rowNumber: 2,
  text: '03/04/2025',
  dayFirst: '2025-04-03',
  monthFirst: '2025-03-04',
};

function buildReportResponse(overrides = {}) {
  const body = {
    headerRowNumber: 1,
    columns: [
      { header: 'Asset Name', sampleValue: 'Drill' },
      { header: 'Depot', sampleValue: 'Van 1' },
    ],
    columnMapping: { name: 0 },
    ignoredColumns: [],
    ambiguousDate: null,
    dateOrder: null,
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: 0,
    createdSiteCount: 0,
    createdSites: [],
    createdRows: [{ rowNumber: 2, name: 'Drill', category: 'Tool', siteName: null }],
    updatedRows: [],
    rowErrors: [],
    ...overrides,
  };
  return { schema: importReportSchema, body };
}

async function openScreen(name, org = buildOrg()) {
  app.stubOrgs(org);
  await app.render({ route: { name, params: { orgId: org.id } } });
}

async function openColumns(overrides) {
  app.api.setResponse('POST', IMPORT_PATH, ({ body }) =>
    buildReportResponse({ dateOrder: body.dateOrder ?? null, ...overrides }),
  );
  await openScreen('CsvImport');
  await pressButton('Choose a CSV file');
}

async function openPreview(overrides) {
  await openColumns(overrides);
  await pressButton('Show preview');
}

/** Starts an import whose upload is complete. Returns the function that sends its response. */
async function startPendingImport() {
  await openPreview();
  const response = Promise.withResolvers();
  app.services.files.uploadFile = ({ onProgress }) => {
    onProgress(1);
    return response.promise;
  };
  await pressButton('Import 1 item');
  return () => response.resolve({ status: 200, body: JSON.stringify(buildReportResponse().body) });
}

function getLastUploadFields() {
  return app.services.files.uploads.at(-1).fields;
}

describe('Access', () => {
  test.each(['CsvImport', 'CsvExport'])('tells a Member that %s is for managers', async (name) => {
    await openScreen(name, buildOrg({ role: 'member' }));

    expect(await screen.findByText('For the Owner and Admins')).toBeVisible();
  });

  test('offers renewal to an Owner whose plan has lapsed', async () => {
    await openScreen('CsvImport', buildOrg({ isPlanLapsed: true }));

    expect(await screen.findByRole('button', { name: 'Renew Business' })).toBeVisible();
  });

  test('refers an Admin to the Owner when the plan has lapsed', async () => {
    await openScreen('CsvExport', buildOrg({ role: 'admin', isPlanLapsed: true }));

    expect(await screen.findByText(/Ask the Owner to renew/)).toBeVisible();
  });
});

describe('Import', () => {
  test('shows why the server rejected a file', async () => {
    const error = { code: 'INVALID_CSV_FILE', message: 'This file is empty.' };
    app.api.setResponse('POST', IMPORT_PATH, { status: 422, error });
    await openScreen('CsvImport');

    await pressButton('Choose a CSV file');

    expect(await screen.findByText('This file is empty.')).toBeVisible();
  });

  test('rejects an oversized file without uploading it', async () => {
    app.services.files.pickedDocuments.csv.byteCount = MAX_CSV_BYTES + 1;

    await openColumns();

    expect(await screen.findByText('This file is over the 50 MB limit.')).toBeVisible();
    expect(app.services.files.uploads).toEqual([]);
  });

  test('requires a name column before the preview', async () => {
    await openColumns({ columnMapping: {} });

    expect(await screen.findByRole('button', { name: 'Show preview' })).toBeDisabled();
  });

  test('previews again with a changed column mapping', async () => {
    await openColumns({ columnMapping: { name: 0, category: 1 } });

    await pressButton(/Depot/);
    await chooseMenuOption('Site');
    await pressButton('Show preview');

    await screen.findByText('New items');
    expect(getLastUploadFields()).toEqual({ dryRun: 'true', columnMapping: '{"name":0,"site":1}' });
  });

  test('shows the row number and the cause of a skipped row', async () => {
    await openPreview({
      skippedCount: 1,
      rowErrors: [{ rowNumber: 7, message: 'Name is empty.' }],
    });

    expect(await screen.findByText('Row 7')).toBeVisible();
    expect(screen.getByText('Name is empty.')).toBeVisible();
  });

  test.each([
    ['warrantyEnd', 'Warranty end: 14 May 2028'],
    ['serialNumber', 'Serial number: 2028-05-14'],
  ])('shows the new %s of an updated item as “%s”', async (field, expectedText) => {
    const changes = [{ field, value: '2028-05-14' }];

    await openPreview({
      updatedCount: 1,
      updatedRows: [{ rowNumber: 3, name: 'Saw', category: 'Tool', changes }],
    });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('lists the ignored columns', async () => {
    await openPreview({ ignoredColumns: ['Notes', 'Cost'] });

    expect(await screen.findByText('Notes, Cost')).toBeVisible();
  });

  test('offers no import when every item is up to date', async () => {
    await openPreview({ createdCount: 0, createdRows: [], unchangedCount: 2 });

    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  test('blocks the import while the date order is unknown', async () => {
    await openPreview({ ambiguousDate: AMBIGUOUS_DATE });

    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeDisabled();
  });

  test('imports with the chosen date order', async () => {
    await openPreview({ ambiguousDate: AMBIGUOUS_DATE });

    await fireEvent.press(await screen.findByRole('radio', { name: /4 March 2025/ }));
    await screen.findByRole('button', { name: 'Import 1 item', disabled: false });
    await pressButton('Import 1 item');

    await screen.findByText('1 item imported');
    expect(getLastUploadFields()).toMatchObject({ dryRun: 'false', dateOrder: 'monthFirst' });
  });

  test('shows the number of saved rows during the import', async () => {
    app.api.setResponse('GET', `${IMPORT_PATH}/progress`, {
      schema: importProgressResponseSchema,
      body: { progress: { savedRowCount: 1000, totalRowCount: 1800 } },
    });

    await startPendingImport();

    expect(await screen.findByText('1,000 of 1,800 saved')).toBeVisible();
  });

  test('announces the result', async () => {
    const finishImport = await startPendingImport();

    finishImport();

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        '1 item imported',
      ),
    );
  });

  test('shows the result under a screen that a tag opened during the import', async () => {
    const item = buildItem();
    app.stubItems(item);
    app.api.setResponse('POST', '/api/scans', {
      schema: scanResultSchema,
      body: { outcome: 'item', item },
    });
    const finishImport = await startPendingImport();
    await act(() => app.services.links.emitUrl(buildTagUrl(app.api.url, item.tagCode)));
    await screen.findByRole('heading', { name: item.name });

    finishImport();

    expect(
      await screen.findByText('1 item imported', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: item.name })).toBeVisible();
  });

  test('keeps the preview when the import fails', async () => {
    await openPreview();
    app.api.setResponse('POST', IMPORT_PATH, 'networkError');

    await pressButton('Import 1 item');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeEnabled();
  });
});

describe('Export', () => {
  test.each([
    ['items', /All items/],
    ['checkouts', /Checkout history/],
    ['activity', /Activity log/],
  ])('shares the %s export', async (kind, buttonName) => {
    await openScreen('CsvExport');

    await pressButton(buttonName);

    await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));
    expect(app.services.files.downloads[0].url).toContain(`/exports/${kind}`);
  });

  test('shares nothing when the download fails', async () => {
    app.services.files.downloadStatus = 500;
    await openScreen('CsvExport');

    await pressButton(/All items/);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(app.services.sharing.sharedFiles).toEqual([]);
  });
});
