import { screen, waitFor } from '@testing-library/react-native';

import { auditSchema } from '@tapsake/data/audits/schemas';
import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import {
  audit,
  AUDIT_LIST_PATH,
  AUDIT_PATH,
  buildLine,
  buildSiteItem,
  drill,
  items,
  openAudit,
  openAuditList,
  org,
  saw,
  scanTags,
  startAuditOffline,
  stubEventUpload,
} from '../../../../testing/auditStubs';
import { buildErrorResponse } from '../../../../testing/forms';
import { pressButton } from '../../../../testing/interactions';
import {
  listStoredKeys,
  reconnectNetwork,
  setOnline,
  stubItemChanges,
} from '../../../../testing/offlineStubs';
import { setUpApp } from '../../../../testing/setUpApp';
import { tapTag } from '../../../../testing/tagInteractions';
import * as lineRowModule from '../components/AuditLineRow';

const app = setUpApp();

async function openRejectedAudit() {
  app.api.setResponse('POST', AUDIT_LIST_PATH, buildErrorResponse('ORG_PLAN_LAPSED'));
  await startAuditOffline(app);
  await scanTags(app, drill);
  await setOnline(app, true);
  await screen.findByText('Only on this phone');
}

const listUploadedEvents = () =>
  app.api.getRequests('POST', '/api/audits/:auditId/events').flatMap(({ body }) => body.events);

/** Opens an audit of `itemCount` items on an empty phone, and measures one scan. */
async function measureScan(itemCount) {
  app.services.storage.entries.clear();
  const lines = Array.from({ length: itemCount }, (_, index) =>
    buildLine(buildSiteItem(`Pallet ${index}`, index)),
  );
  const view = await openAudit(app, { lines });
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

beforeEach(() => {
  app.stubOrgs(org);
  stubEventUpload(app);
});

test('in an audit of 5,000 items a scan renders and stores no more than in one of 50', async () => {
  const smallCost = await measureScan(50);

  const largeCost = await measureScan(5_000);

  expect(smallCost.renderCount).toBeGreaterThan(0);
  expect(largeCost.renderCount).toBeLessThanOrEqual(smallCost.renderCount);
  expect(largeCost.storedLength).toBeLessThanOrEqual(smallCost.storedLength);
});

test('joins an audit that was never opened, with the cached items of its site', async () => {
  await openAuditList(app, audit);
  await setOnline(app, false);

  await pressButton(/Warehouse/);
  await scanTags(app, drill);

  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('resumes an audit that was started offline after a restart', async () => {
  const view = await startAuditOffline(app);
  await scanTags(app, drill, saw);

  await view.unmount();
  await openAuditList(app);
  await pressButton(/Warehouse/);

  expect(await screen.findByLabelText('2 Present')).toBeVisible();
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
  stubEventUpload(app, saw);
  await openAudit(app);
  await setOnline(app, false);
  await scanTags(app, drill, saw);

  await setOnline(app, true);

  expect(await screen.findByText('The audit had already been finished.')).toBeVisible();
  expect(screen.getByRole('button', { name: '1 change not accepted' })).toBeVisible();
});

test('deletes the cached audit but not the queue at a sign-out', async () => {
  app.api.setResponse('POST', `${AUDIT_PATH}/events`, buildErrorResponse('UNAUTHENTICATED'));
  await openAudit(app);

  await scanTags(app, drill);

  await waitFor(() => expect(listStoredKeys(app, /\.audit\./)).toEqual([]));
  expect(listStoredKeys(app, /^queue\./)).toHaveLength(1);
});

test('deletes the cached audit when the membership ends', async () => {
  stubItemChanges(app, ...items);
  await openAudit(app);
  await waitFor(() => expect(listStoredKeys(app, /\.cursors$/)).toHaveLength(1));

  stubItemChanges(app);
  app.stubOrgs();
  await reconnectNetwork(app);

  await waitFor(() => expect(listStoredKeys(app, /\.audit\./)).toEqual([]));
  expect(await screen.findByText('No longer available')).toBeVisible();
});
