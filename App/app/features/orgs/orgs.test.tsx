import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { activityPageSchema } from '@tapsake/data/activity/schemas';
import { itemSchema } from '@tapsake/data/items/schemas';
import { invitationPageSchema, receivedInvitationPageSchema } from '@tapsake/data/orgs/invitations';
import {
  memberDetailSchema,
  memberPageSchema,
  orgSchema,
  orgSummarySchema,
  sitePageSchema,
  timeZoneListSchema,
} from '@tapsake/data/orgs/schemas';

import { buildItem, buildOrg, TEST_USER_ID } from '../../../testing/builders';
import { chooseMenuOption, pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const ORG = buildOrg();
const ORG_PATH = `/api/orgs/${ORG.id}`;
const TIMESTAMP = '2026-05-01T08:00:00.000Z';
const MEMBER = { id: generateUuid(), displayName: 'Ben', role: 'member' };
const SITE = { id: generateUuid(), orgId: ORG.id, name: 'Van 2', kind: 'van' };
const INVITATION = {
  id: generateUuid(),
  email: 'maya@example.com',
  role: 'member',
  createdAt: TIMESTAMP,
  expiresAt: TIMESTAMP,
};

function stubPage(path, schema, rowsByKey) {
  app.api.setResponse('GET', path, { schema, body: { ...rowsByKey, nextCursor: null } });
}

function stubConflict(method, path, code, message = 'Conflict.') {
  app.api.setResponse(method, path, { status: 409, error: { code, message } });
}

/** Returns the member's path. */
function stubMember(overrides = {}) {
  const body = { ...MEMBER, email: null, joinedAt: TIMESTAMP, heldItemCount: 0, ...overrides };
  const path = `${ORG_PATH}/members/${body.id}`;
  app.api.setResponse('GET', path, { schema: memberDetailSchema, body });
  app.api.setResponse('DELETE', path, { status: 204 });
  return path;
}

async function openOrgTab(...orgs) {
  app.stubOrgs(...orgs);
  const view = await app.render();
  await fireEvent.press(await screen.findByLabelText('Organization'));
  return view;
}

async function openOrgScreen(name, { role = 'owner', ...params } = {}) {
  app.stubOrgs({ ...ORG, role });
  await app.render({ route: { name, params: { orgId: ORG.id, ...params } } });
}

function waitForRequest(method, path, expectedRequest = {}) {
  return waitFor(() =>
    expect(app.api.getRequests(method, path).at(-1)).toMatchObject(expectedRequest),
  );
}

beforeEach(() => {
  stubPage(`${ORG_PATH}/members`, memberPageSchema, { members: [MEMBER] });
  stubPage(`${ORG_PATH}/sites`, sitePageSchema, { sites: [SITE] });
});

describe('Organization tab', () => {
  test('offers Business to a user without an organization', async () => {
    await openOrgTab();

    expect(await screen.findByRole('button', { name: 'Upgrade to Business' })).toBeVisible();
  });

  test('hides the rows of a manager from a Member', async () => {
    await openOrgTab({ ...ORG, role: 'member' });

    expect(await screen.findByText('You’re a Member')).toBeVisible();
    expect(screen.queryByText(/^(Import|Export|Tag items|Print labels)$/)).toBeNull();
  });

  test('leads the Owner of a lapsed organization to Business', async () => {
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

  test('opens the items behind a count', async () => {
    const zeroCounts = Object.fromEntries(orgSummarySchema.keyof().options.map((key) => [key, 0]));
    const body = { ...zeroCounts, lostCount: 2 };
    app.api.setResponse('GET', `${ORG_PATH}/summary`, { schema: orgSummarySchema, body });
    await openOrgTab(ORG);

    await pressButton('2 Lost');

    await waitForRequest('GET', '/api/items', { query: { orgId: ORG.id, status: 'lost' } });
  });

  test('shows the selected organization after a restart', async () => {
    const otherOrg = buildOrg({ name: 'Zenith Hotels' });
    const view = await openOrgTab(ORG, otherOrg);
    await pressButton(ORG.name);
    await chooseMenuOption(otherOrg.name);

    await view.unmount();
    await openOrgTab(ORG, otherOrg);

    expect(await screen.findByRole('button', { name: otherOrg.name })).toBeVisible();
  });
});

describe('Invitations', () => {
  test('accepts an invitation from its card', async () => {
    const sender = { orgName: ORG.name, inviterName: 'Priya' };
    const invitations = [{ ...INVITATION, sender }];
    stubPage('/api/invitations', receivedInvitationPageSchema, { invitations });
    app.api.setResponse('POST', '/api/invitations/:id/accept', { schema: orgSchema, body: ORG });
    await app.render();

    await pressButton('Accept');

    expect(await screen.findByText('You joined Example Builders')).toBeOnTheScreen();
  });

  test('asks an unverified user to verify before accepting', async () => {
    const invitations = [{ ...INVITATION, sender: null }];
    stubPage('/api/invitations', receivedInvitationPageSchema, { invitations });

    await app.render();

    expect(await screen.findByRole('button', { name: 'Verify email' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('keeps a rejected address and shows the reason', async () => {
    stubConflict('POST', `${ORG_PATH}/invitations`, 'ALREADY_MEMBER', 'Already a member.');
    await openOrgScreen('InvitationForm');
    await fireEvent.changeText(await screen.findByLabelText('Email'), 'ben@example.com');

    await pressButton('Send');

    expect(await screen.findByText('Already a member.')).toBeVisible();
    expect(screen.getByDisplayValue('ben@example.com')).toBeVisible();
  });

  test('offers an Admin only the Member role', async () => {
    await openOrgScreen('InvitationForm', { role: 'admin' });

    expect(await screen.findByRole('radio')).toHaveTextContent(/^Member/);
  });

  test('revokes an invitation after a confirmation', async () => {
    const path = `${ORG_PATH}/invitations/${INVITATION.id}`;
    stubPage(`${ORG_PATH}/invitations`, invitationPageSchema, { invitations: [INVITATION] });
    app.api.setResponse('DELETE', path, { status: 204 });
    await openOrgScreen('MemberList');

    await pressButton('Revoke the invitation to maya@example.com');
    await pressDialogButton('Revoke');

    await waitForRequest('DELETE', path);
  });
});

describe('Members', () => {
  test('lists the members of every page', async () => {
    app.api.setResponse('GET', `${ORG_PATH}/members`, ({ query }) => ({
      schema: memberPageSchema,
      body: query.cursor
        ? { members: [{ ...MEMBER, id: generateUuid(), displayName: 'Zoe' }], nextCursor: null }
        : { members: [MEMBER], nextCursor: 'page-2' },
    }));

    await openOrgScreen('MemberList');

    expect(await screen.findAllByText(/^(Ben|Zoe)$/)).toHaveLength(2);
  });

  test('does not offer an Admin the removal of another Admin', async () => {
    stubMember({ role: 'admin' });

    await openOrgScreen('MemberDetail', { role: 'admin', userId: MEMBER.id });

    expect(await screen.findByText('Ben')).toBeVisible();
    expect(screen.queryByText('Remove from organization')).toBeNull();
  });

  test('asks about items that were checked out since the screen loaded', async () => {
    stubConflict('DELETE', stubMember(), 'MEMBER_HOLDS_ITEMS');
    await openOrgScreen('MemberDetail', { userId: MEMBER.id });

    await pressButton('Remove from organization');
    await pressDialogButton('Remove');

    expect(await screen.findByRole('button', { name: 'Return and remove' })).toBeVisible();
  });

  test('returns the items of a Member who leaves', async () => {
    const path = stubMember({ id: TEST_USER_ID, heldItemCount: 2 });
    await openOrgScreen('OrgSettings', { role: 'member' });

    await pressButton('Leave organization');
    await pressButton('Return and leave');

    await waitForRequest('DELETE', path, { body: { heldItems: { action: 'return' } } });
    expect(await screen.findByText('You left Example Builders')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('saves a time zone that is found by its city', async () => {
    const body = { timeZones: ['America/New_York', 'Europe/London'] };
    app.api.setResponse('GET', '/api/time-zones', { schema: timeZoneListSchema, body });
    app.api.setResponse('PATCH', ORG_PATH, { schema: orgSchema, body: ORG });
    await openOrgScreen('OrgForm', { org: ORG });

    await pressButton(/^Time zone/);
    await fireEvent.changeText(screen.getByLabelText('Time zone'), 'new y');
    await fireEvent.press(await screen.findByRole('radio', { name: /^New York/ }));
    await pressButton('Save');

    await waitForRequest('PATCH', ORG_PATH, { body: { timeZone: 'America/New_York' } });
  });

  test('asks again before a handover that lapses the plan', async () => {
    stubConflict('PUT', `${ORG_PATH}/owner`, 'HANDOVER_LAPSES_PLAN');
    await openOrgScreen('OrgHandover');
    await fireEvent.press(await screen.findByRole('radio', { name: /Ben/ }));

    await pressButton('Hand over');
    await pressDialogButton('Make Owner');
    await pressDialogButton('Hand over anyway');

    const body = { userId: MEMBER.id, allowPlanLapse: true };
    await waitForRequest('PUT', `${ORG_PATH}/owner`, { body });
  });

  test('enables deletion only after the confirmation word', async () => {
    await openOrgScreen('OrgDeletion');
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
    await openOrgScreen('MoveItems');

    await fireEvent.press(await screen.findByRole('checkbox', { name: /Drill/ }));
    await pressButton('Move 1 item to…');
    await chooseMenuOption('Van 2');

    const body = { itemIds: [drill.id], siteId: SITE.id };
    await waitForRequest('POST', `${ORG_PATH}/item-moves`, { body });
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

    await waitForRequest('PUT', path, { body: { orgId: ORG.id, siteId: null } });
  });
});

describe('Activity log', () => {
  const ACTIVITY_PATH = `${ORG_PATH}/activity`;

  beforeEach(() => {
    const activity = {
      id: 1,
      orgId: ORG.id,
      userId: MEMBER.id,
      userName: 'Ben',
      action: 'checkout.created',
      description: 'checked out Saw',
      itemId: null,
      at: TIMESTAMP,
    };
    stubPage(ACTIVITY_PATH, activityPageSchema, { activities: [activity] });
  });

  test('offers a Member no filter by user', async () => {
    await openOrgScreen('ActivityLog', { role: 'member' });

    expect(await screen.findByText('Ben checked out Saw')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Everyone' })).toBeNull();
  });

  test('keeps the user filter when an item is chosen', async () => {
    const drill = buildItem({ name: 'Drill' });
    app.stubItems(drill);
    await openOrgScreen('ActivityLog', { userId: MEMBER.id });

    await pressButton('All items');
    await pressButton(/Drill/);

    await waitForRequest('GET', ACTIVITY_PATH, { query: { userId: MEMBER.id, itemId: drill.id } });
  });
});
