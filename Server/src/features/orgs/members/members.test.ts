import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { memberDetailSchema, memberPageSchema } from '@tapsake/data/orgs/schemas';
import { createItemFixture, fetchItem } from '@tapsake/dev/testing/itemFixtures';
import { waitForBlockedStatements } from '@tapsake/dev/testing/lockHelpers';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createHeldItemFixture, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { runTransaction } from '../../../database/runTransaction.ts';
import { requireMember } from '../access.ts';
import { openCheckouts } from './heldItems.ts';

const server = await setUpTestServer();

async function createOrgWithMembers() {
  const org = await createOrgFixture(server);
  const admin = await createMemberFixture(server, org, { role: 'admin', displayName: 'Carla' });
  const member = await createMemberFixture(server, org, { displayName: 'Ben' });
  return { org, owner: org.owner, admin, member };
}

const getMemberPath = (org, member) => `/api/orgs/${org.id}/members/${member.id}`;

function removeMember(caller, org, member, heldItems?) {
  return caller.client.delete(getMemberPath(org, member), { data: heldItems && { heldItems } });
}

async function findRole(org, member) {
  const response = await org.owner.client.get(`/api/orgs/${org.id}/members`);
  return memberPageSchema.parse(response.data).members.find(({ id }) => id === member.id)?.role;
}

describe('member details', () => {
  test('show an Admin the address and the number of held items', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    await createHeldItemFixture(server, org, member);

    const response = await admin.client.get(getMemberPath(org, member));

    const expectedFields = { email: member.email, heldItemCount: 1 };
    assert.partialDeepStrictEqual(memberDetailSchema.parse(response.data), expectedFields);
  });

  test('hide the address of a colleague from a Member', async () => {
    const { org, admin, member } = await createOrgWithMembers();

    const response = await member.client.get(getMemberPath(org, admin));

    assert.equal(response.data.email, null);
  });
});

describe('changing a role', () => {
  test('lets the Owner make an Admin', async () => {
    const { org, owner, member } = await createOrgWithMembers();

    await owner.client.patch(getMemberPath(org, member), { role: 'admin' });

    assert.equal(await findRole(org, member), 'admin');
    assert.deepEqual(await listActivitySentences(org), ['Olivia Owner made Ben an Admin']);
  });

  const REJECTED_CHANGES = [
    { caller: 'admin', target: 'member', role: 'admin', expectedStatus: 403 },
    { caller: 'member', target: 'member', role: 'admin', expectedStatus: 403 },
    { caller: 'owner', target: 'member', role: 'owner', expectedStatus: 400 },
    { caller: 'owner', target: 'owner', role: 'admin', expectedStatus: 409 },
  ];
  for (const { caller, target, role, expectedStatus } of REJECTED_CHANGES) {
    test(`returns ${expectedStatus} when the ${caller} makes the ${target} ${role}`, async () => {
      const { org, ...users } = await createOrgWithMembers();

      const path = getMemberPath(org, users[target]);
      const response = await users[caller].client.patch(path, { role });

      assert.equal(response.status, expectedStatus);
      assert.equal(await findRole(org, users[target]), target);
    });
  }
});

describe('removing a member', () => {
  test('ends their access at once', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    const item = await createItemFixture(server, { org });

    await removeMember(admin, org, member);

    assert.equal((await member.client.get(`/api/items/${item.id}`)).status, 404);
  });

  const REJECTED_REMOVALS = [
    { callerRole: 'member', targetRole: 'member' },
    { callerRole: 'admin', targetRole: 'admin' },
    { callerRole: 'admin', targetRole: 'owner' },
  ] as const;
  for (const { callerRole, targetRole } of REJECTED_REMOVALS) {
    test(`returns 403 when role ${callerRole} removes role ${targetRole}`, async () => {
      const { org, ...users } = await createOrgWithMembers();
      const caller = await createMemberFixture(server, org, { role: callerRole });

      const response = await removeMember(caller, org, users[targetRole]);

      assert.equal(response.status, 403);
      assert.equal(await findRole(org, users[targetRole]), targetRole);
    });
  }

  test('requires a choice for the items that they hold', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    await createHeldItemFixture(server, org, member);

    const response = await removeMember(admin, org, member);

    assert.equal(response.data.error.code, 'MEMBER_HOLDS_ITEMS');
    assert.equal(await findRole(org, member), 'member');
    assert.deepEqual(await listActivitySentences(org), []);
  });

  test('returns their items under one Activity entry', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    const item = await createHeldItemFixture(server, org, member);
    await createHeldItemFixture(server, org, member);

    await removeMember(admin, org, member, { action: 'return' });

    assert.equal((await fetchItem(org.owner, item)).status, 'active');
    assert.deepEqual(await listActivitySentences(org), ['Carla removed Ben and returned 2 items']);
  });

  test('reassigns their items to another member', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    const item = await createHeldItemFixture(server, org, member);

    await removeMember(admin, org, member, { action: 'reassign', holderUserId: admin.id });

    assert.equal((await fetchItem(org.owner, item)).checkout.holderUserId, admin.id);
  });

  test('leaves a lost item lost and without a holder', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    const item = await createHeldItemFixture(server, org, member, { isLost: true });

    await removeMember(admin, org, member, { action: 'reassign', holderUserId: admin.id });

    assert.partialDeepStrictEqual(await fetchItem(org.owner, item), {
      status: 'lost',
      checkout: null,
    });
  });

  test('rejects the removed member as the new holder', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    const item = await createHeldItemFixture(server, org, member);

    const heldItems = { action: 'reassign', holderUserId: member.id };
    const response = await removeMember(admin, org, member, heldItems);

    assert.equal(response.data.error.code, 'MEMBER_NOT_FOUND');
    assert.equal((await fetchItem(org.owner, item)).checkout.holderUserId, member.id);
  });

  test('waits for a checkout in progress and returns that item too', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    const item = await createItemFixture(server, { org });

    const { pendingRemoval } = await runTransaction(server.pool, async (transaction) => {
      await requireMember(transaction, org.id, member.id);
      const request = removeMember(admin, org, member, { action: 'return' });
      await waitForBlockedStatements(transaction);
      await openCheckouts(transaction, [item.id], member.id, new Date());
      return { pendingRemoval: request };
    });

    assert.equal((await pendingRemoval).status, 204);
    assert.equal((await fetchItem(org.owner, item)).checkout, null);
  });
});

describe('leaving', () => {
  test('lets a Member leave', async () => {
    const { org, member } = await createOrgWithMembers();

    await removeMember(member, org, member);

    assert.equal(await findRole(org, member), undefined);
    assert.deepEqual(await listActivitySentences(org), ['Ben left the organization']);
  });

  test('does not let a Member reassign their items', async () => {
    const { org, admin, member } = await createOrgWithMembers();
    await createHeldItemFixture(server, org, member);

    const heldItems = { action: 'reassign', holderUserId: admin.id };
    const response = await removeMember(member, org, member, heldItems);

    assert.equal(response.status, 403);
    assert.equal(await findRole(org, member), 'member');
  });

  test('requires the Owner to hand over first', async () => {
    const { org, owner } = await createOrgWithMembers();

    const response = await removeMember(owner, org, owner);

    assert.equal(response.data.error.code, 'OWNER_MUST_HAND_OVER');
    assert.equal(await findRole(org, owner), 'owner');
  });
});
