import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { Item } from '@tapsake/data/items/schemas';
import { createFinderFixture } from '@tapsake/dev/testing/chatFixtures';
import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { buildUploadForm, createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import type { TestServer } from '@tapsake/dev/testing/startTestServer';
import { generateTagUid } from '@tapsake/dev/testing/tagFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

export const IMAGE_FILE = await createImageFixture();

export type ScenarioValues = Record<string, unknown>;
export type Scenario = Awaited<ReturnType<typeof insertRecords>>;

async function insertRecords(server: TestServer) {
  const org = await createOrgFixture(server);
  const site = await createSiteFixture(server, org);
  const item = await createItemFixture(server, { org, site, name: 'Cordless drill' });
  const { finder, threadId } = await createFinderFixture(server, item);
  finder.client.defaults.headers.Cookie = `finderToken=${finder.token}`;
  const removedMember = await createMemberFixture(server, org, { role: 'admin' });
  const recipient = await createUserFixture(server);
  const values: ScenarioValues = {
    orgId: org.id,
    siteId: site.id,
    itemId: item.id,
    tagUid: item.tagUid,
    tagCode: item.tagCode,
    threadId,
    userId: org.owner.id,
    ownerEmail: org.owner.email,
    recipientId: recipient.id,
    unusedEmail: `${randomUUID()}@example.com`,
    unusedTagUid: generateTagUid(),
    variant: 'original',
    category: 'chat',
    kind: 'items',
  };
  return {
    server,
    org,
    owner: org.owner,
    removedMember,
    recipient,
    finder,
    site,
    item,
    threadId,
    values,
  };
}

/**
 * Inserts an organization with a site, a tagged item and a finder's thread about it.
 * `removedMember` is an Admin during `setUp`, so that the records of `setUp` can be their own.
 */
export async function createScenario(
  server: TestServer,
  setUp?: (scenario: Scenario) => Promise<ScenarioValues>,
): Promise<Scenario> {
  const scenario = await insertRecords(server);
  const values = { ...scenario.values, ...(await setUp?.(scenario)) };
  const { org, owner, removedMember } = scenario;
  const removal = await owner.client.delete(`/api/orgs/${org.id}/members/${removedMember.id}`);
  assert.equal(removal.status, 204);
  return { ...scenario, values };
}

const CALLER_FACTORIES = {
  owner: ({ owner }: Scenario) => owner,
  admin: ({ server, org }: Scenario) => createMemberFixture(server, org, { role: 'admin' }),
  member: ({ server, org }: Scenario) => createMemberFixture(server, org),
  removedMember: ({ removedMember }: Scenario) => removedMember,
  otherOrgOwner: async ({ server }: Scenario) => (await createOrgFixture(server)).owner,
  recipient: ({ recipient }: Scenario) => recipient,
  staff: ({ server }: Scenario) => createUserFixture(server, { isStaff: true }),
  finder: ({ finder }: Scenario) => finder,
  anonymous: ({ server }: Scenario) => ({ client: createHttpClient(server) }),
};
export type CallerName = keyof typeof CALLER_FACTORIES;

export async function createCaller(scenario: Scenario, callerName: CallerName) {
  return CALLER_FACTORIES[callerName](scenario);
}

/** The last UUID in a download URL. */
export function parseFileId(url: string | null | undefined): string | undefined {
  return url?.match(/[\da-f-]{36}/g)?.at(-1);
}

export async function addPhoto({ removedMember, item }: Scenario) {
  const form = buildUploadForm(IMAGE_FILE, 'photo.jpg');
  const { data } = await removedMember.client.put<Item>(`/api/items/${item.id}/photo`, form);
  return { fileId: parseFileId(data.photoUrl) };
}
