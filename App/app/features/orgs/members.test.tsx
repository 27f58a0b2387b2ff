import { fireEvent, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { invitationPageSchema, receivedInvitationPageSchema } from '@tapsake/data/orgs/invitations';
import { memberDetailSchema, memberPageSchema, orgSchema } from '@tapsake/data/orgs/schemas';

import { TEST_USER_ID } from '../../../testing/builders';
import { buildErrorResponse } from '../../../testing/forms';
import { pressButton, pressDialogButton } from '../../../testing/interactions';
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

const TIMESTAMP = '2026-05-01T08:00:00.000Z';
const INVITATION = {
  id: generateUuid(),
  email: 'maya@example.com',
  role: 'member',
  createdAt: TIMESTAMP,
  expiresAt: TIMESTAMP,
};

function stubInvitations(path, schema, ...invitations) {
  app.api.setResponse('GET', path, { schema, body: { invitations, nextCursor: null } });
}

/** Returns the member's path. */
function stubMember(overrides = {}) {
  const body = { ...MEMBER, email: null, joinedAt: TIMESTAMP, heldItemCount: 0, ...overrides };
  const path = `${ORG_PATH}/members/${body.id}`;
  app.api.setResponse('GET', path, { schema: memberDetailSchema, body });
  app.api.setResponse('DELETE', path, { status: 204 });
  return path;
}

beforeEach(() => stubMembers(app, MEMBER));

describe('Invitations', () => {
  test('accepts an invitation from its card', async () => {
    const sender = { orgName: ORG.name, inviterName: 'Priya' };
    stubInvitations('/api/invitations', receivedInvitationPageSchema, { ...INVITATION, sender });
    app.api.setResponse('POST', '/api/invitations/:id/accept', { schema: orgSchema, body: ORG });
    await app.render();

    await pressButton('Accept');

    expect(await screen.findByText('You joined Example Builders')).toBeOnTheScreen();
  });

  test('asks an unverified user to verify before accepting', async () => {
    stubInvitations('/api/invitations', receivedInvitationPageSchema, {
      ...INVITATION,
      sender: null,
    });

    await app.render();

    expect(await screen.findByRole('button', { name: 'Verify email' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('keeps a rejected address and shows the reason', async () => {
    const response = buildErrorResponse('ALREADY_MEMBER');
    app.api.setResponse('POST', `${ORG_PATH}/invitations`, response);
    await openOrgScreen(app, 'InvitationForm');
    await fireEvent.changeText(await screen.findByLabelText('Email'), 'ben@example.com');

    await pressButton('Send');

    expect(await screen.findByText(response.error.message)).toBeVisible();
    expect(screen.getByDisplayValue('ben@example.com')).toBeVisible();
  });

  test('offers an Admin only the Member role', async () => {
    await openOrgScreen(app, 'InvitationForm', { role: 'admin' });

    expect(await screen.findByRole('radio')).toHaveTextContent(/^Member/);
  });

  test('revokes an invitation after a confirmation', async () => {
    const path = `${ORG_PATH}/invitations/${INVITATION.id}`;
    stubInvitations(`${ORG_PATH}/invitations`, invitationPageSchema, INVITATION);
    app.api.setResponse('DELETE', path, { status: 204 });
    await openOrgScreen(app, 'MemberList');

    await pressButton('Revoke the invitation to maya@example.com');
    await pressDialogButton('Revoke');

    await waitForRequest(app, 'DELETE', path);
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

    await openOrgScreen(app, 'MemberList');

    expect(await screen.findAllByText(/^(Ben|Zoe)$/)).toHaveLength(2);
  });

  test('does not offer an Admin the removal of another Admin', async () => {
    stubMember({ role: 'admin' });

    await openOrgScreen(app, 'MemberDetail', { role: 'admin', userId: MEMBER.id });

    expect(await screen.findByText('Ben')).toBeVisible();
    expect(screen.queryByText('Remove from organization')).toBeNull();
  });

  test('asks about items that were checked out since the screen loaded', async () => {
    app.api.setResponse('DELETE', stubMember(), buildErrorResponse('MEMBER_HOLDS_ITEMS'));
    await openOrgScreen(app, 'MemberDetail', { userId: MEMBER.id });

    await pressButton('Remove from organization');
    await pressDialogButton('Remove');

    expect(await screen.findByRole('button', { name: 'Return and remove' })).toBeVisible();
  });

  test('confirms to a Member that they left', async () => {
    stubMember({ id: TEST_USER_ID });
    await openOrgScreen(app, 'OrgSettings', { role: 'member' });

    await pressButton('Leave organization');
    await pressDialogButton('Leave');

    expect(await screen.findByText('You left Example Builders')).toBeOnTheScreen();
  });

  test('returns the items of a Member who leaves', async () => {
    const path = stubMember({ id: TEST_USER_ID, heldItemCount: 2 });
    await openOrgScreen(app, 'OrgSettings', { role: 'member' });

    await pressButton('Leave organization');
    await pressButton('Return and leave');

    await waitForRequest(app, 'DELETE', path, { body: { heldItems: { action: 'return' } } });
  });
});
