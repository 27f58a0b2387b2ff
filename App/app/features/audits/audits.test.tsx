import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { applyAuditEvent } from '@tapsake/data/audits/lineRules';
import { lastAuditResultSchema } from '@tapsake/data/audits/schemas';

import {
  audit,
  AUDIT_LIST_PATH,
  AUDIT_PATH,
  ben,
  drill,
  items,
  ladder,
  openAudit,
  openAuditList,
  org,
  saw,
  startAuditOffline,
  stubAudit,
} from '../../../testing/auditStubs';
import { TEST_USER_ID } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/forms';
import { enterHeaderSearch, pressButton, pressDialogButton } from '../../../testing/interactions';
import { listStoredKeys, reconnectNetwork, stubItemChanges } from '../../../testing/offlineStubs';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

function addScan(line, userId = TEST_USER_ID) {
  const event = { id: generateUuid(), type: 'scan', occurredAt: audit.startedAt };
  return applyAuditEvent(line, event, userId);
}

async function discardAudit() {
  await pressButton('Discard audit');
  await pressDialogButton('Discard');
}

beforeEach(() => app.stubOrgs(org));

describe('lines', () => {
  test('lists the remaining lines before the scanned ones', async () => {
    await openAudit(app, { lines: [addScan(drill), saw, ladder] });

    const names = screen.getAllByText(/^(Drill|Ladder|Saw)$/).map(({ children }) => children[0]);

    expect(names).toEqual(['Ladder', 'Saw', 'Drill']);
  });

  test('says who holds a missing item', async () => {
    await openAudit(app, { lines: [{ ...drill, holderName: 'Ben' }] });

    expect(screen.getByText('Held by Ben')).toBeVisible();
  });

  test('says who checked out an item after the audit started', async () => {
    const checkout = {
      id: generateUuid(),
      holderUserId: ben.id,
      holderName: ben.name,
      checkedOutAt: audit.startedAt,
    };
    stubItemChanges(app, { ...items[0], status: 'checked_out', checkout });

    await openAudit(app);

    expect(await screen.findByText('Held by Ben')).toBeVisible();
  });

  test('searches by serial number', async () => {
    await openAudit(app, { lines: [drill, { ...saw, serialNumber: 'CS-7741' }] });

    await enterHeaderSearch('Search audit', 'cs-77');

    await waitFor(() => expect(screen.queryByText('Drill')).toBeNull());
    expect(screen.getByText('Saw')).toBeVisible();
  });

  test('shows the scan of another member', async () => {
    await openAudit(app);

    stubAudit(app, { revision: 2, lines: [addScan(saw, ben.id)] });
    await reconnectNetwork(app);

    expect(await screen.findByText(/Scanned .* by Ben/)).toBeVisible();
    expect(screen.getByText('1 of 3')).toBeVisible();
  });

  test('hides Finish from a Member', async () => {
    app.stubOrgs({ ...org, role: 'member' });

    await openAudit(app);

    expect(screen.getByRole('button', { name: 'Scan tags' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });
});

describe('discarding', () => {
  test('deletes the audit on the server', async () => {
    app.api.setResponse('DELETE', AUDIT_PATH, { status: 204 });
    await openAudit(app);

    await discardAudit();

    expect(await screen.findByText('Audit discarded')).toBeVisible();
    expect(app.api.getRequests('DELETE', AUDIT_PATH)).toHaveLength(1);
  });

  test('hides an audit that was started and discarded offline', async () => {
    await startAuditOffline(app);

    await discardAudit();

    expect(await screen.findByText('No audits yet')).toBeVisible();
  });

  test('omits a cached audit that the server no longer lists', async () => {
    const view = await openAudit(app);
    await waitFor(() => expect(listStoredKeys(app, /\.audit\.record\./)).toHaveLength(1));
    await view.unmount();

    await openAuditList(app);

    expect(await screen.findByText('No audits yet')).toBeVisible();
  });

  test('ends the scanning when another manager discards the audit', async () => {
    await openAudit(app);

    app.api.setResponse('GET', AUDIT_PATH, buildErrorResponse('NOT_FOUND'));
    await reconnectNetwork(app);

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});

describe('entry points', () => {
  test('offers no new audit in a lapsed organization', async () => {
    app.stubOrgs({ ...org, isPlanLapsed: true });

    await openAuditList(app);

    expect(screen.getByText('The Business plan has ended')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'New audit' })).toBeNull();
  });

  test('continues the audit in progress of a site instead of starting a second', async () => {
    stubAudit(app);
    await openAuditList(app, audit);
    await pressButton('New audit');

    await fireEvent.press(await screen.findByRole('radio', { name: /Warehouse/ }));
    await pressButton('Continue audit');

    expect(await screen.findByText('0 of 3')).toBeVisible();
    expect(app.api.getRequests('POST', AUDIT_LIST_PATH)).toEqual([]);
  });

  test('shows on Item Detail when the item was last audited', async () => {
    const finishedAt = new Date('2025-05-14T12:00').toISOString();
    const lastAudit = { audit: { ...audit, finishedAt }, line: drill };
    app.api.setResponse('GET', `/api/items/${drill.id}/last-audit`, {
      schema: lastAuditResultSchema,
      body: { lastAudit },
    });
    app.stubItems(...items);

    await app.render({ route: { name: 'ItemDetail', params: { itemId: drill.id } } });

    expect(await screen.findByRole('button', { name: /14 May 2025.*Missing/ })).toBeVisible();
  });
});
