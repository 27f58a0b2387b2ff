import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { invitationPageSchema, receivedInvitationPageSchema } from '@tapsake/data/orgs/invitations';
import {
  createMemberFixture,
  createMembershipFixture,
  createOrgFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { fetchOrgs, lapseOrgPlan, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

function sendInvitation(inviter, org, fields = {}) {
  const request = { id: randomUUID(), email: `${randomUUID()}@example.com`, role: 'member' };
  return inviter.client.post(`/api/orgs/${org.id}/invitations`, { ...request, ...fields });
}

async function createInvitedUser({ role = 'member', isEmailVerified = true } = {}) {
  const org = await createOrgFixture(server);
  const user = await createUserFixture(server, { displayName: 'Ben', isEmailVerified });
  const { data: invitation } = await sendInvitation(org.owner, org, { email: user.email, role });
  return { org, user, invitation };
}

const acceptInvitation = (user, { id }) => user.client.post(`/api/invitations/${id}/accept`);

async function fetchSentInvitations(org) {
  const response = await org.owner.client.get(`/api/orgs/${org.id}/invitations`);
  return invitationPageSchema.parse(response.data).invitations;
}

async function fetchReceivedInvitations(user) {
  const response = await user.client.get('/api/invitations');
  return receivedInvitationPageSchema.parse(response.data).invitations;
}

describe('inviting', () => {
  test('sends one email for a repeated request', async () => {
    const org = await createOrgFixture(server);
    const { data: invitation } = await sendInvitation(org.owner, org);

    const response = await sendInvitation(org.owner, org, invitation);
    await server.waitForJobs();

    const subjects = server.smtp.listEmailsTo(invitation.email).map(({ subject }) => subject);
    assert.equal(response.status, 201);
    assert.deepEqual(subjects, ['Olivia Owner invited you to Example Builders on Tapsake']);
  });

  test('links the email to the app', async () => {
    const org = await createOrgFixture(server);

    const { data: invitation } = await sendInvitation(org.owner, org);
    await server.waitForJobs();

    const [{ text }] = server.smtp.listEmailsTo(invitation.email);
    assert.ok(text.includes(`Open Tapsake: ${server.url}/open/itemList`));
  });

  test('reaches an account that is created later, whatever the case of the address', async () => {
    const org = await createOrgFixture(server);
    await sendInvitation(org.owner, org, { email: ' New.Hire@Example.com ' });

    const user = await createUserFixture(server, { email: 'new.hire@example.com' });

    assert.partialDeepStrictEqual(await fetchReceivedInvitations(user), [
      { sender: { orgName: 'Example Builders', inviterName: 'Olivia Owner' } },
    ]);
  });

  test('lets an Admin invite a Member', async () => {
    const org = await createOrgFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });

    const response = await sendInvitation(admin, org);

    assert.deepEqual(await fetchSentInvitations(org), [response.data]);
  });

  for (const role of ['admin', 'member'] as const) {
    test(`returns 403 when one ${role} invites another`, async () => {
      const org = await createOrgFixture(server);
      const inviter = await createMemberFixture(server, org, { role });

      const response = await sendInvitation(inviter, org, { role });

      assert.equal(response.status, 403);
      assert.deepEqual(await fetchSentInvitations(org), []);
    });
  }

  test('rejects the address of a member', async () => {
    const org = await createOrgFixture(server);

    const response = await sendInvitation(org.owner, org, { email: org.owner.email });

    assert.equal(response.data.error.code, 'ALREADY_MEMBER');
    assert.deepEqual(await fetchSentInvitations(org), []);
  });

  test('rejects an address with an open invitation', async () => {
    const { org, user, invitation } = await createInvitedUser();

    const response = await sendInvitation(org.owner, org, { email: user.email });

    assert.equal(response.data.error.code, 'ALREADY_INVITED');
    assert.deepEqual(await fetchSentInvitations(org), [invitation]);
  });

  test('accepts an address whose invitation has expired', async () => {
    const { org, user, invitation } = await createInvitedUser();
    server.clock.setTime(new Date(invitation.expiresAt));

    const response = await sendInvitation(org.owner, org, { email: user.email });

    assert.equal(response.status, 201);
  });

  test('stops when the plan lapses', async () => {
    const org = await createOrgFixture(server);
    await lapseOrgPlan(server, org);

    const response = await sendInvitation(org.owner, org);

    assert.equal(response.data.error.code, 'ORG_PLAN_LAPSED');
    assert.deepEqual(await fetchSentInvitations(org), []);
  });
});

describe('answering', () => {
  test('accepting gives a Free user the invited role', async () => {
    const { org, user, invitation } = await createInvitedUser({ role: 'admin' });

    await acceptInvitation(user, invitation);

    assert.partialDeepStrictEqual(await fetchOrgs(user), [{ id: org.id, role: 'admin' }]);
    assert.deepEqual(await fetchReceivedInvitations(user), []);
  });

  test('accepting twice at once writes one Activity entry', async () => {
    const { org, user, invitation } = await createInvitedUser();

    await Promise.all([acceptInvitation(user, invitation), acceptInvitation(user, invitation)]);

    const sentences = await listActivitySentences(org, { userId: user.id });
    assert.deepEqual(sentences, ['Ben joined as a Member']);
  });

  test('declining closes the invitation without joining', async () => {
    const { org, user, invitation } = await createInvitedUser();

    await user.client.post(`/api/invitations/${invitation.id}/decline`);

    assert.deepEqual(await fetchSentInvitations(org), []);
    assert.deepEqual(await fetchOrgs(user), []);
  });

  test('an unverified address does not learn who sent the invitation', async () => {
    const { user } = await createInvitedUser({ isEmailVerified: false });

    assert.partialDeepStrictEqual(await fetchReceivedInvitations(user), [{ sender: null }]);
  });

  for (const action of ['accept', 'decline']) {
    test(`an unverified address cannot ${action}`, async () => {
      const { org, user, invitation } = await createInvitedUser({ isEmailVerified: false });

      const response = await user.client.post(`/api/invitations/${invitation.id}/${action}`);

      assert.equal(response.data.error.code, 'EMAIL_NOT_VERIFIED');
      assert.deepEqual(await fetchSentInvitations(org), [invitation]);
    });
  }

  test('a member who took over the invited address cannot join again', async () => {
    const { org, user, invitation } = await createInvitedUser({ role: 'admin' });
    await createMembershipFixture(server, org, user, 'member');

    const response = await acceptInvitation(user, invitation);

    assert.equal(response.data.error.code, 'ALREADY_MEMBER');
    assert.deepEqual(await listActivitySentences(org, { userId: user.id }), []);
  });

  test('another user cannot accept', async () => {
    const { invitation } = await createInvitedUser();
    const otherUser = await createUserFixture(server);

    const response = await acceptInvitation(otherUser, invitation);

    assert.equal(response.status, 404);
    assert.deepEqual(await fetchOrgs(otherUser), []);
  });

  test('an expired invitation cannot be accepted', async () => {
    const { user, invitation } = await createInvitedUser();
    server.clock.setTime(new Date(invitation.expiresAt));

    const response = await acceptInvitation(user, invitation);

    assert.equal(response.data.error.code, 'INVITATION_NOT_FOUND');
    assert.deepEqual(await fetchOrgs(user), []);
  });

  test('an invitation to a lapsed organization stays open', async () => {
    const { org, user, invitation } = await createInvitedUser();
    await lapseOrgPlan(server, org);

    const response = await acceptInvitation(user, invitation);

    assert.equal(response.data.error.code, 'ORG_PLAN_LAPSED');
    assert.deepEqual(await fetchSentInvitations(org), [invitation]);
  });
});

describe('revoking', () => {
  test('prevents acceptance', async () => {
    const { org, user, invitation } = await createInvitedUser();

    await org.owner.client.delete(`/api/orgs/${org.id}/invitations/${invitation.id}`);

    assert.equal((await acceptInvitation(user, invitation)).status, 404);
  });

  test('is reserved to the Owner for the invitation of an Admin', async () => {
    const { org, invitation } = await createInvitedUser({ role: 'admin' });
    const admin = await createMemberFixture(server, org, { role: 'admin' });

    const response = await admin.client.delete(`/api/orgs/${org.id}/invitations/${invitation.id}`);

    assert.equal(response.status, 403);
    assert.deepEqual(await fetchSentInvitations(org), [invitation]);
  });
});
