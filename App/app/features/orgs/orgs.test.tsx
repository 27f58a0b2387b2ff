import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { itemSchema } from '@tapsake/data/items/schemas';
import {
  orgSchema,
  orgSummarySchema,
  sitePageSchema,
  timeZoneListSchema,
} from '@tapsake/data/orgs/schemas';

import { buildItem, buildOrg } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/forms';
import { chooseMenuOption, pressButton, pressDialogButton } from '../../../testing/interactions';
import { listStoredKeys, setOnline } from '../../../testing/offlineStubs';
import {
  MEMBER,
  openOrgScreen,
  ORG,
  ORG_PATH,
  stubMembers,
  waitForRequest,
} from '../../../testing/orgStubs';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

const SITE = { id: generateUuid(), orgId: ORG.id, name: 'Van 2', kind: 'van' };

async function openOrgTab(...orgs) {
  app.stubOrgs(...orgs);
  const view = await app.render();
  await fireEvent.press(await screen.findByLabelText('Organization'));
  return view;
}

beforeEach(() => {
  stubMembers(app, MEMBER);
  app.api.setResponse('GET', `${ORG_PATH}/sites`, {
    schema: sitePageSchema,
    body: { sites: [SITE], nextCursor: null },
  });
});

describe('Organization tab', () => {
  test('offers Business to a user without an organization', async () => {
    await openOrgTab();

    expect(await screen.findByRole('button', { name: 'Upgrade to Business' })).toBeVisible();
  });

  test('hides the rows of a manager from a Member', async () => {
    await openOrgTab({ ...ORG, role: 'member' });

    expect(await screen.findByText('You’re a Member')).toBeVisible();
    expect(screen.queryByText(/^(Import|Export|Tag items|Print QR labels)$/)).toBeNull();
  });

  test('opens the upgrade screen for the Owner of a lapsed organization', async () => {
    await openOrgTab({ ...ORG, isPlanLapsed: true });

    await pressButton('Renew Business');

    expect(await screen.findByText('Track equipment as a team')).toBeVisible();
  });

  test('closes the screen of an organization that the user is no longer in', async () => {
    app.stubOrgs();
    await app.render({ route: { name: 'InvitationForm', params: { orgId: ORG.id } } });

    await pressButton('Close');

    await waitFor(() => expect(screen.queryByText('No longer available')).toBeNull());
  });

  test('filters the items by the status of a pressed count', async () => {
    const zeroCounts = Object.fromEntries(orgSummarySchema.keyof().options.map((key) => [key, 0]));
    const body = { ...zeroCounts, lostCount: 2 };
    app.api.setResponse('GET', `${ORG_PATH}/summary`, { schema: orgSummarySchema, body });
    await openOrgTab(ORG);

    await pressButton('2 Lost');

    await waitFor(() => {
      const queries = app.api.getRequests('GET', '/api/items').map(({ query }) => query);
      expect(queries).toContainEqual({ orgId: ORG.id, status: 'lost' });
    });
  });

  test('shows the selected organization after a restart', async () => {
    const otherOrg = buildOrg({ name: 'Zenith Hotels' });
    const view = await openOrgTab(ORG, otherOrg);
    await pressButton(ORG.name);
    await chooseMenuOption(otherOrg.name);
    await waitFor(() => expect(listStoredKeys(app, /^selectedOrgId/)).toHaveLength(1));

    await view.unmount();
    await openOrgTab(ORG, otherOrg);

    expect(await screen.findByRole('button', { name: otherOrg.name })).toBeVisible();
  });
});

describe('Settings', () => {
  async function searchTimeZones(timeZones, searchText) {
    app.api.setResponse('GET', '/api/time-zones', {
      schema: timeZoneListSchema,
      body: { timeZones },
    });
    await openOrgScreen(app, 'OrgForm', { org: ORG });
    await pressButton(/^Time zone/);
    await fireEvent.changeText(screen.getByLabelText('Time zone'), searchText);
  }

  test('lists a city with two time zone names once', async () => {
    await searchTimeZones(['America/Kentucky/Louisville', 'America/Louisville'], 'lou');

    expect(await screen.findAllByRole('radio')).toHaveLength(1);
  });

  test('saves a time zone that is found by its city', async () => {
    app.api.setResponse('PATCH', ORG_PATH, { schema: orgSchema, body: ORG });
    await searchTimeZones(['America/New_York', 'Europe/London'], 'new y');

    await fireEvent.press(await screen.findByRole('radio', { name: /^New York/ }));
    await pressButton('Save');

    await waitForRequest(app, 'PATCH', ORG_PATH, { body: { timeZone: 'America/New_York' } });
  });

  test('renames an organization whose time zone the phone does not support', async () => {
    app.api.setResponse('PATCH', ORG_PATH, { schema: orgSchema, body: ORG });
    await openOrgScreen(app, 'OrgForm', { org: { ...ORG, timeZone: 'Europe/Unsupported' } });

    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Acme');
    await pressButton('Save');

    await waitForRequest(app, 'PATCH', ORG_PATH, { body: { name: 'Acme' } });
  });

  test('asks again before a handover that lapses the plan', async () => {
    app.api.setResponse('PUT', `${ORG_PATH}/owner`, buildErrorResponse('HANDOVER_LAPSES_PLAN'));
    await openOrgScreen(app, 'OrgHandover');
    await fireEvent.press(await screen.findByRole('radio', { name: /Ben/ }));

    await pressButton('Hand over');
    await pressDialogButton('Make Owner');
    await pressDialogButton('Hand over anyway');

    const body = { userId: MEMBER.id, allowPlanLapse: true };
    await waitForRequest(app, 'PUT', `${ORG_PATH}/owner`, { body });
  });

  test('enables deletion only after the confirmation word', async () => {
    await openOrgScreen(app, 'OrgDeletion');
    expect(await screen.findByRole('button', { name: 'Delete forever' })).toBeDisabled();

    await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');

    expect(screen.getByRole('button', { name: 'Delete forever' })).toBeEnabled();
  });
});

describe('Moving items', () => {
  test('sends only the selected items to the chosen site', async () => {
    const drill = buildItem({ name: 'Drill' });
    app.stubItems(drill, buildItem({ name: 'Saw' }));
    app.api.setResponse('POST', `${ORG_PATH}/item-moves`, { status: 204 });
    await openOrgScreen(app, 'MoveItems');

    await fireEvent.press(await screen.findByRole('checkbox', { name: /Drill/ }));
    await pressButton('Move 1 item to…');
    await chooseMenuOption('Van 2');

    const body = { itemIds: [drill.id], siteId: SITE.id };
    await waitForRequest(app, 'POST', `${ORG_PATH}/item-moves`, { body });
  });

  test('asks before a selection is discarded', async () => {
    app.stubItems(buildItem({ name: 'Drill' }));
    await openOrgScreen(app, 'MoveItems');
    await fireEvent.press(await screen.findByRole('checkbox', { name: /Drill/ }));

    await pressButton('Cancel');
    await pressDialogButton('Keep editing');

    expect(screen.getByRole('checkbox', { name: /Drill/ })).toBeChecked();
  });

  test('says that the destinations are not available offline', async () => {
    await setOnline(app, false);

    await openOrgScreen(app, 'MoveItems');

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  test('moves a personal item into an organization that the user manages', async () => {
    const item = buildItem();
    const path = `/api/items/${item.id}/org`;
    app.stubItems(item);
    app.stubOrgs(buildOrg({ name: 'Acme', role: 'member' }), ORG);
    app.api.setResponse('PUT', path, { schema: itemSchema, body: item });
    await app.render({ route: { name: 'ItemDetail', params: { itemId: item.id } } });

    await pressButton(/Move to organization/);
    await pressButton('Move');

    await waitForRequest(app, 'PUT', path, { body: { orgId: ORG.id, siteId: null } });
  });
});
