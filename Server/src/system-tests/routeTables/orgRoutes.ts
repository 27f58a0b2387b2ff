import { randomUUID } from 'node:crypto';

import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';
import type { UserFixture } from '@tapsake/dev/testing/userFixtures';

import type { Scenario } from '../support/scenario.ts';
import { ANY_USER, BUSINESS_USERS, MANAGERS, MEMBERS, OWNER, RECIPIENT } from './access.ts';
import type { RouteTable } from './RouteTable.ts';

const ORG_FIELDS = { name: 'Roofers', timeZone: 'Asia/Tokyo' };
const SITE_FIELDS = { name: 'Van 2', kind: 'van' };
const CSV_FILE = Buffer.from('Name,Site,Next inspection\n"Saw, large",Van 2,01/02/2030\n');

async function addMember({ server, org }: Scenario) {
  return { userId: (await createMemberFixture(server, org)).id };
}

async function inviteRecipient({ owner, org, recipient }: Scenario) {
  const id = randomUUID();
  await owner.client.post(`/api/orgs/${org.id}/invitations`, {
    id,
    email: recipient.email,
    role: 'member',
  });
  return { invitationId: id };
}

async function createPersonalItem({ server }: Scenario, caller: UserFixture) {
  return { itemId: (await createItemFixture(server, { owner: caller })).id };
}

/** Organizations, the Activity log, and CSV import and export. */
export const ORG_ROUTES: RouteTable = {
  'GET /api/time-zones': { access: ANY_USER },
  'GET /api/orgs': { access: ANY_USER },
  'POST /api/orgs': { access: BUSINESS_USERS, body: { ...ORG_FIELDS, id: ':newId' } },
  'GET /api/orgs/:orgId': { access: MEMBERS },
  'PATCH /api/orgs/:orgId': { access: OWNER, body: ORG_FIELDS },
  'DELETE /api/orgs/:orgId': { access: OWNER },
  'GET /api/orgs/:orgId/summary': { access: MEMBERS },
  'PUT /api/orgs/:orgId/owner': {
    access: OWNER,
    setUp: addMember,
    body: { userId: ':userId', allowPlanLapse: true },
  },

  'GET /api/orgs/:orgId/members': { access: MEMBERS },
  'GET /api/orgs/:orgId/members/:userId': { access: MEMBERS },
  'PATCH /api/orgs/:orgId/members/:userId': {
    access: OWNER,
    setUp: addMember,
    body: { role: 'admin' },
  },
  'DELETE /api/orgs/:orgId/members/:userId': {
    access: MANAGERS,
    setUp: addMember,
    body: { heldItems: { action: 'return' } },
  },

  'GET /api/orgs/:orgId/invitations': { access: MANAGERS },
  'POST /api/orgs/:orgId/invitations': {
    access: MANAGERS,
    body: { id: ':newId', email: ':unusedEmail', role: 'member' },
  },
  'DELETE /api/orgs/:orgId/invitations/:invitationId': { access: MANAGERS, setUp: inviteRecipient },
  'GET /api/invitations': { access: ANY_USER },
  'POST /api/invitations/:invitationId/accept': { access: RECIPIENT, setUp: inviteRecipient },
  'POST /api/invitations/:invitationId/decline': { access: RECIPIENT, setUp: inviteRecipient },

  'GET /api/orgs/:orgId/sites': { access: MEMBERS, query: { includeItemCount: true } },
  'POST /api/orgs/:orgId/sites': { access: MANAGERS, body: { ...SITE_FIELDS, id: ':newId' } },
  'PATCH /api/orgs/:orgId/sites/:siteId': { access: MANAGERS, body: SITE_FIELDS },
  'DELETE /api/orgs/:orgId/sites/:siteId': { access: MANAGERS },
  'POST /api/orgs/:orgId/item-moves': {
    access: MANAGERS,
    body: { itemIds: [':itemId'], siteId: null },
  },
  'PUT /api/items/:itemId/org': {
    access: MANAGERS,
    setUpCaller: createPersonalItem,
    body: { orgId: ':orgId', siteId: ':siteId' },
  },

  'GET /api/orgs/:orgId/activity': { access: MEMBERS, query: { itemId: ':itemId' } },
  'POST /api/orgs/:orgId/imports': {
    access: MANAGERS,
    body: { dryRun: false, dateOrder: 'dayFirst' },
    file: CSV_FILE,
  },
  'GET /api/orgs/:orgId/imports/progress': { access: MANAGERS },
  'GET /api/orgs/:orgId/exports/:kind': { access: MANAGERS },
};
