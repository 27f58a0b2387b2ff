import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { applyAuditEvent } from '@tapsake/data/audits/lineRules';
import {
  auditEventsResultSchema,
  auditLinePageSchema,
  auditPageSchema,
  auditSchema,
  lastAuditResultSchema,
} from '@tapsake/data/audits/schemas';
import { buildInitialTally } from '@tapsake/data/audits/tally';
import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import { buildOrg, TEST_USER_ID } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/forms';
import {
  chooseMenuOption,
  enterHeaderSearch,
  pressButton,
  pressDialogButton,
} from '../../../testing/interactions';
import {
  buildItemSnapshot,
  listStoredKeys,
  setOnline,
  stubItemChanges,
} from '../../../testing/offlineStubs';
import { setUpApp } from '../../../testing/setUpApp';
import { tapTag } from '../../../testing/tagInteractions';
import * as lineRowModule from './components/AuditLineRow';
import { buildItemLine } from './replica/buildItemLine';

const app = setUpApp();
const org = buildOrg({ role: 'admin' });
const ben = { id: generateUuid(), name: 'Ben' };
const audit = {
  id: generateUuid(),
  orgId: org.id,
  siteId: generateUuid(),
  orgName: org.name,
  siteName: 'Warehouse',
  startedAt: new Date().toISOString(),
  finishedAt: null,
  pdfUrl: null,
  revision: 1,
  auditors: [ben],
  tally: buildInitialTally(3),
};
const AUDIT_PATH = `/api/audits/${audit.id}`;
const AUDIT_LIST_PATH = `/api/orgs/${org.id}/audits`;
const FINISHED_FIELDS = { finishedAt: audit.startedAt, revision: 2 };

function buildSiteItem(name, index) {
  const { orgId, siteId, siteName } = audit;
  const tagUid = `04${String(index).padStart(12, '0')}`;
  return buildItemSnapshot({ name, tagUid, orgId, siteId, siteName, siteKind: 'warehouse' });
}
const buildLine = (item) => buildItemLine(audit.id, item, { isExpected: true });

const items = ['Drill', 'Ladder', 'Saw'].map(buildSiteItem);
const [drill, ladder, saw] = items.map(buildLine);

function addScan(line, userId = TEST_USER_ID) {
  const event = { id: generateUuid(), type: 'scan', occurredAt: audit.startedAt };
  return applyAuditEvent(line, event, userId);
}

function stubAudit({ lines = [drill, ladder, saw], ...fields } = {}) {
  app.api.setResponse('GET', AUDIT_PATH, { schema: auditSchema, body: { ...audit, ...fields } });
  app.api.setResponse('GET', `${AUDIT_PATH}/lines`, {
    schema: auditLinePageSchema,
    body: { lines, nextCursor: null },
  });
}

/** The server ignores the events of `ignoredLine`, as if they were made after the finish. */
function stubEventUpload(ignoredLine) {
  app.api.setResponse('POST', '/api/audits/:auditId/events', ({ body }) => {
    const ignoredEvents = body.events.filter(({ lineId }) => lineId === ignoredLine?.id);
    return {
      schema: auditEventsResultSchema,
      body: { ignoredEventIds: ignoredEvents.map(({ id }) => id) },
    };
  });
}

async function openAudit(fields) {
  stubAudit(fields);
  const view = await app.render({ route: { name: 'Audit', params: { audit } } });
  await screen.findByLabelText('Items present');
  return view;
}

async function openAuditList(...audits) {
  app.api.setResponse('GET', AUDIT_LIST_PATH, {
    schema: auditPageSchema,
    body: { audits, nextCursor: null },
  });
  stubItemChanges(app, ...items);
  const view = await app.render({ route: { name: 'AuditList', params: { orgId: org.id } } });
  await waitFor(() => expect(listStoredKeys(app, /\.cursors$|\/audits/)).toHaveLength(2));
  return view;
}

async function scanTags(...lines) {
  await pressButton('Scan tags');
  for (const { tagUid } of lines) await tapTag(app, new SimulatedTag({ uid: tagUid }));
  await waitFor(() => expect(app.services.haptics.triggeredKinds).toHaveLength(lines.length));
}

async function startAuditOffline() {
  const view = await openAuditList();
  await setOnline(app, false);
  await pressButton('New audit');
  await fireEvent.press(await screen.findByRole('radio', { name: /Warehouse/ }));
  await pressButton('Start audit');
  return view;
}

async function openRejectedAudit() {
  app.api.setResponse('POST', AUDIT_LIST_PATH, buildErrorResponse('ORG_PLAN_LAPSED'));
  await startAuditOffline();
  await scanTags(drill);
  await setOnline(app, true);
  await screen.findByText('Only on this phone');
}

async function discardAudit() {
  await pressButton('Discard audit');
  await pressDialogButton('Discard');
}

async function reconnectNetwork() {
  await setOnline(app, false);
  await setOnline(app, true);
}

const listUploadedEvents = () =>
  app.api.getRequests('POST', '/api/audits/:auditId/events').flatMap(({ body }) => body.events);

beforeEach(() => {
  app.stubOrgs(org);
  stubEventUpload();
});

describe('scanning', () => {
  // Events stay in the queue, so that a download cannot replace them with the stub's fixed lines.
  beforeEach(() => app.api.setResponse('POST', `${AUDIT_PATH}/events`, 'networkError'));

  test('gives present, repeated and unexpected tags different haptics', async () => {
    await openAudit();

    await scanTags(drill, drill, { tagUid: '04FFEEDDCCBBAA' });

    expect(app.services.haptics.triggeredKinds).toEqual(['success', 'impact', 'warning']);
    expect(screen.getByText('1 of 3')).toBeVisible();
  });

  test('announces each result with the count', async () => {
    await openAudit();

    await scanTags(drill);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Drill\nPresent\n1 of 3 scanned',
    );
  });

  test('reopens the reader with the count after the system closes it', async () => {
    await openAudit();
    await scanTags(drill);

    await act(() => app.services.nfc.endSession('timeout'));

    await waitFor(() => expect(app.services.nfc.openedSessionCount).toBe(2));
    expect(app.services.nfc.prompt).toContain('1 of 3 scanned');
  });

  test('undoes the last scan', async () => {
    await openAudit();
    await scanTags(drill);

    await pressButton('Undo');

    expect(await screen.findByText('0 of 3')).toBeVisible();
  });

  test('does not confirm a scan that could not be stored', async () => {
    await openAudit();
    jest.spyOn(app.services.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    await scanTags(drill);

    expect(screen.getByText('That scan wasn’t saved')).toBeVisible();
    expect(screen.getByText('0 of 3')).toBeVisible();
  });

  test('offers the settings while NFC is off', async () => {
    app.services.nfc.setAvailability('disabled');
    await openAudit();

    await pressButton('Scan tags');
    await pressButton('Open Settings');

    expect(app.services.nfc.openedSettingsCount).toBe(1);
  });

  test('labels a line that was marked present by hand', async () => {
    await openAudit();

    await pressButton(/Ladder.*Missing/);
    await chooseMenuOption('Mark present');

    expect(await screen.findByText(/Marked manually/)).toBeVisible();
  });

  test('flags a missing line with a note', async () => {
    await openAudit();

    await pressButton('Flag Saw');
    await fireEvent.changeText(await screen.findByLabelText('Note'), 'Out for repair');
    await pressButton('Save');

    expect(await screen.findByText('Flagged · Out for repair')).toBeVisible();
    expect(screen.getByLabelText('3 Missing')).toBeVisible();
  });
});

describe('lines', () => {
  test('lists the remaining lines before the scanned ones', async () => {
    await openAudit({ lines: [addScan(drill), saw, ladder] });

    const names = screen.getAllByText(/^(Drill|Ladder|Saw)$/).map(({ children }) => children[0]);

    expect(names).toEqual(['Ladder', 'Saw', 'Drill']);
  });

  test('says who holds a missing item', async () => {
    await openAudit({ lines: [{ ...drill, holderName: 'Ben' }] });

    expect(screen.getByText('Held by Ben')).toBeVisible();
  });

  test('searches by serial number', async () => {
    await openAudit({ lines: [drill, { ...saw, serialNumber: 'CS-7741' }] });

    await enterHeaderSearch('Search audit', 'cs-77');

    await waitFor(() => expect(screen.queryByText('Drill')).toBeNull());
    expect(screen.getByText('Saw')).toBeVisible();
  });

  test('shows the scan of another member', async () => {
    await openAudit();

    stubAudit({ revision: 2, lines: [addScan(saw, ben.id)] });
    await reconnectNetwork();

    expect(await screen.findByText(/Scanned .* by Ben/)).toBeVisible();
    expect(screen.getByText('1 of 3')).toBeVisible();
  });

  test('hides Finish from a Member', async () => {
    app.stubOrgs({ ...org, role: 'member' });

    await openAudit();

    expect(screen.getByRole('button', { name: 'Scan tags' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });
});

describe('offline', () => {
  /** Opens an audit of `itemCount` items on an empty phone, and measures one scan. */
  async function measureScan(itemCount) {
    app.services.storage.entries.clear();
    const lines = Array.from({ length: itemCount }, (_, index) =>
      buildLine(buildSiteItem(`Pallet ${index}`, index)),
    );
    const view = await openAudit({ lines });
    await setOnline(app, false);
    await pressButton('Scan tags');
    const renderSpy = jest.spyOn(lineRowModule, 'AuditLineRow');
    const writeSpy = jest.spyOn(app.services.storage, 'setMany');

    await tapTag(app, new SimulatedTag({ uid: lines[0].tagUid }));
    await screen.findByRole('button', { name: 'Undo' });

    const cost = {
      renderCount: renderSpy.mock.calls.length,
      storedLength: JSON.stringify(writeSpy.mock.calls).length,
    };
    renderSpy.mockRestore();
    writeSpy.mockRestore();
    await view.unmount();
    await setOnline(app, true);
    return cost;
  }

  test('in an audit of 5,000 items a scan renders and stores no more than in one of 50', async () => {
    const smallCost = await measureScan(50);

    const largeCost = await measureScan(5_000);

    expect(smallCost.renderCount).toBeGreaterThan(0);
    expect(largeCost.renderCount).toBeLessThanOrEqual(smallCost.renderCount);
    expect(largeCost.storedLength).toBeLessThanOrEqual(smallCost.storedLength);
  });

  test('joins an audit that was never opened, with the cached items of its site', async () => {
    await openAuditList(audit);
    await setOnline(app, false);

    await pressButton(/Warehouse/);
    await scanTags(drill);

    expect(screen.getByText('1 of 3')).toBeVisible();
  });

  test('resumes an audit that was started offline after a restart', async () => {
    const view = await startAuditOffline();
    await scanTags(drill, saw);

    await view.unmount();
    await openAuditList();
    await pressButton(/Warehouse/);

    expect(await screen.findByLabelText('2 Present')).toBeVisible();
  });

  test('renders a provisional PDF of an audit that was finished offline', async () => {
    await startAuditOffline();
    await pressButton('Finish');
    await pressDialogButton('Finish audit');

    await pressButton('Open PDF');

    await screen.findByTestId('pdf-view');
    expect(app.services.files.renderedPdfs[0].html).toContain('Provisional');
    expect(app.services.files.uploads).toEqual([]);
  });

  test('sends the scans again after the start was rejected', async () => {
    await openRejectedAudit();

    await pressButton('Send again');

    await waitFor(() => expect(listUploadedEvents()).toHaveLength(2));
    expect(listUploadedEvents()[1]).toEqual(listUploadedEvents()[0]);
  });

  test('keeps no rejection of an audit that is then accepted', async () => {
    await openRejectedAudit();
    app.api.setResponse('POST', AUDIT_LIST_PATH, { schema: auditSchema, body: audit });

    await pressButton('Send again');

    await waitFor(() => expect(listUploadedEvents()).toHaveLength(2));
    await waitFor(() => expect(listStoredKeys(app, /^queue\./)).toEqual([]));
  });

  test('reports only the scan of a batch that was made after the finish', async () => {
    stubEventUpload(saw);
    await openAudit();
    await setOnline(app, false);
    await scanTags(drill, saw);

    await setOnline(app, true);

    expect(await screen.findByText('The audit had already been finished.')).toBeVisible();
    expect(screen.getByRole('button', { name: '1 change not accepted' })).toBeVisible();
  });

  test('deletes the cached audit but not the queue at a sign-out', async () => {
    app.api.setResponse('POST', `${AUDIT_PATH}/events`, {
      status: 401,
      error: { code: 'UNAUTHENTICATED', message: 'Please sign in again.' },
    });
    await openAudit();

    await scanTags(drill);

    await waitFor(() => expect(listStoredKeys(app, /\.audit\./)).toEqual([]));
    expect(listStoredKeys(app, /^queue\./)).toHaveLength(1);
  });

  test('deletes the cached audit when the membership ends', async () => {
    stubItemChanges(app, ...items);
    await openAudit();
    await waitFor(() => expect(listStoredKeys(app, /\.cursors$/)).toHaveLength(1));

    stubItemChanges(app);
    app.stubOrgs();
    await reconnectNetwork();

    await waitFor(() => expect(listStoredKeys(app, /\.audit\./)).toEqual([]));
    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});

describe('discarding', () => {
  test('deletes the audit on the server', async () => {
    app.api.setResponse('DELETE', AUDIT_PATH, { status: 204 });
    await openAudit();

    await discardAudit();

    expect(await screen.findByText('Audit discarded')).toBeVisible();
    expect(app.api.getRequests('DELETE', AUDIT_PATH)).toHaveLength(1);
  });

  test('hides an audit that was started and discarded offline', async () => {
    await startAuditOffline();

    await discardAudit();

    expect(await screen.findByText('No audits yet')).toBeVisible();
  });

  test('omits a cached audit that the server no longer lists', async () => {
    const view = await openAudit();
    await waitFor(() => expect(listStoredKeys(app, /\.audit\.record\./)).toHaveLength(1));
    await view.unmount();

    await openAuditList();

    expect(await screen.findByText('No audits yet')).toBeVisible();
  });

  test('ends the scanning when another manager discards the audit', async () => {
    await openAudit();

    app.api.setResponse('GET', AUDIT_PATH, buildErrorResponse('NOT_FOUND'));
    await reconnectNetwork();

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});

describe('PDF', () => {
  async function openPdf(fields) {
    app.api.setResponse('PUT', `${AUDIT_PATH}/pdf`, { schema: auditSchema, body: audit });
    await openAudit({ ...FINISHED_FIELDS, ...fields });
    await pressButton('Open PDF');
    await screen.findByTestId('pdf-view');
  }

  test('uploads a new PDF with the revision that it shows', async () => {
    await openPdf();

    expect(app.services.files.uploads).toMatchObject([{ fields: { revision: '2' } }]);
  });

  test('opens the uploaded PDF without rendering another', async () => {
    await openPdf({ pdfUrl: `${AUDIT_PATH}/pdf/1` });

    expect(app.services.files.downloads).toHaveLength(1);
    expect(app.services.files.renderedPdfs).toEqual([]);
  });

  test('escapes every text that users wrote', async () => {
    const text = '<script>';
    const line = { ...drill, name: text, serialNumber: text, holderName: text, note: text };

    await openPdf({
      lines: [line],
      orgName: text,
      siteName: text,
      auditors: [{ ...ben, name: text }],
    });

    const [{ html }] = app.services.files.renderedPdfs;
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain(text);
  });
});

describe('entry points', () => {
  test('offers no new audit in a lapsed organization', async () => {
    app.stubOrgs({ ...org, isPlanLapsed: true });

    await openAuditList();

    expect(screen.getByText('The Business plan has ended')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'New audit' })).toBeNull();
  });

  test('continues the audit in progress of a site instead of starting a second', async () => {
    stubAudit();
    await openAuditList(audit);
    await pressButton('New audit');

    await fireEvent.press(await screen.findByRole('radio', { name: /Warehouse/ }));
    await pressButton('Continue audit');

    expect(await screen.findByText('0 of 3')).toBeVisible();
    expect(app.api.getRequests('POST', AUDIT_LIST_PATH)).toEqual([]);
  });

  test('shows on Item Detail when the item was last audited', async () => {
    const lastAudit = { audit: { ...audit, finishedAt: '2025-05-14T12:00:00Z' }, line: drill };
    app.api.setResponse('GET', `/api/items/${drill.id}/last-audit`, {
      schema: lastAuditResultSchema,
      body: { lastAudit },
    });
    app.stubItems(...items);

    await app.render({ route: { name: 'ItemDetail', params: { itemId: drill.id } } });

    expect(await screen.findByRole('button', { name: /14 May 2025.*Missing/ })).toBeVisible();
  });
});
