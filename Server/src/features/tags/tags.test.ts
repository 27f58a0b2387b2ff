import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';
import {
  createItemFixture,
  createItemFixtures,
  createUntaggedItemFixture,
} from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { deleteExpiredReservations } from './queries.ts';

const server = await setUpTestServer();

const LAPSED_PLAN = { planStatus: 'cancelled', paidUntil: '2020-01-01T00:00:00Z' };

const generateUid = () => `04${randomBytes(6).toString('hex').toUpperCase()}`;
const getOutcome = (response) => response.data.error?.code ?? response.status;

function postTag(user, fields = {}) {
  return user.client.post('/api/tags', { uid: generateUid(), chip: 'ntag215', ...fields });
}

async function reserveCode(user, fields) {
  return (await postTag(user, fields)).data.code;
}

function postItem(user, tagCode, fields = {}) {
  const body = { id: randomUUID(), name: 'House keys', category: 'Keys', tagCode, ...fields };
  return user.client.post('/api/items', body);
}

async function reserveTagForItem(user, item, uid = generateUid()) {
  return { uid, chip: 'ntag215', code: await reserveCode(user, { uid, itemId: item.id }) };
}

const putTag = (user, item, tag) => user.client.put(`/api/items/${item.id}/tag`, tag);

async function listItems(user, params) {
  return (await user.client.get('/api/items', { params })).data.items;
}

async function listActions(org) {
  const { rows } = await server.pool.query('SELECT action FROM activities WHERE org_id = $1', [
    org.id,
  ]);
  return rows.map((row) => row.action);
}

async function createOwnerWithTags(tagCount, userOptions) {
  const owner = await createUserFixture(server, userOptions);
  const items = await createItemFixtures(server, tagCount, { owner });
  return { owner, item: items[0] };
}

describe('reserving a tag', () => {
  test('issues a Crockford base32 code and its URL', async () => {
    const user = await createUserFixture(server);

    const { status, data } = await postTag(user);

    assert.equal(status, 201);
    assert.match(data.code, /^[0-9A-HJKMNP-TV-Z]{12}$/);
    assert.equal(data.url, `${server.url}/t/${data.code}`);
  });

  test('rejects a linked UID in any notation', async () => {
    const { item } = await createOwnerWithTags(1);
    const uid = item.tagUid.toLowerCase().match(/../g).join(':');

    const response = await postTag(await createUserFixture(server), { uid });

    assert.equal(response.status, 409);
    assert.equal(response.data.error.message, 'Tag already in use');
  });

  for (const [name, fields, expectedMessage] of [
    ['another chip', { chip: 'ultralight' }, /Unsupported tag/],
    ['a 4-byte UID', { uid: 'A1B2C3D4' }, /7 bytes/],
  ]) {
    test(`rejects ${name}`, async () => {
      const response = await postTag(await createUserFixture(server), fields);

      assert.equal(response.status, 400);
      assert.match(response.data.error.message, expectedMessage);
    });
  }

  for (const [name, tagCount, userOptions, expectedOutcome] of [
    ['rejects a fourth tag on Free', FREE_TAG_LIMIT, {}, 'TAG_LIMIT_REACHED'],
    ['allows a fourth tag on Pro', FREE_TAG_LIMIT, { plan: 'pro' }, 201],
    ['rejects any tag on a lapsed plan', 0, { plan: 'pro', ...LAPSED_PLAN }, 'PLAN_LAPSED'],
  ]) {
    test(name, async () => {
      const { owner } = await createOwnerWithTags(tagCount, userOptions);

      assert.equal(getOutcome(await postTag(owner)), expectedOutcome);
    });
  }

  test('rejects a tag for a lapsed organization', async () => {
    const owner = await createUserFixture(server, { plan: 'business', ...LAPSED_PLAN });
    const org = await createOrgFixture(server, { owner });

    assert.equal(getOutcome(await postTag(owner, { orgId: org.id })), 'ORG_PLAN_LAPSED');
  });

  test("does not reveal the code of someone else's item", async () => {
    const { item } = await createOwnerWithTags(1);

    const response = await postTag(await createUserFixture(server), { itemId: item.id });

    assert.equal(response.status, 404);
  });

  test('expires a reservation after a day', async () => {
    const user = await createUserFixture(server);
    const code = await reserveCode(user);

    await deleteExpiredReservations(server.pool, new Date(Date.now() + 25 * 3_600_000));

    assert.equal(getOutcome(await postItem(user, code)), 'TAG_CODE_SUPERSEDED');
  });
});

describe('linking a new item', () => {
  test('creates the item with the reserved tag', async () => {
    const user = await createUserFixture(server);
    const tagUid = generateUid();
    const tagCode = await reserveCode(user, { uid: tagUid });

    const { status, data } = await postItem(user, tagCode);

    assert.equal(status, 201);
    assert.partialDeepStrictEqual(data, {
      ownerUserId: user.id,
      tagUid,
      tagCode,
      tagChip: 'ntag215',
    });
  });

  test("links into a site without using the Admin's personal quota", async () => {
    const org = await createOrgFixture(server);
    const site = await createSiteFixture(server, org);
    const admin = await createMemberFixture(server, org, { role: 'admin' });
    for (let index = 0; index < FREE_TAG_LIMIT; index += 1) {
      await createItemFixture(server, { owner: admin });
    }
    const scope = { orgId: org.id, siteId: site.id };

    const { data } = await postItem(admin, await reserveCode(admin, scope), scope);

    assert.partialDeepStrictEqual(data, { ...scope, ownerUserId: null });
    assert.deepEqual(await listActions(org), ['item.created']);
  });

  test('rejects a Member who links into the organization', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);

    const response = await postItem(member, await reserveCode(member), { orgId: org.id });

    assert.equal(response.status, 403);
    assert.deepEqual(await listItems(member, { orgId: org.id }), []);
  });

  test('returns the same item for a repeated request, also at the Free limit', async () => {
    const { owner } = await createOwnerWithTags(FREE_TAG_LIMIT - 1);
    const [code, id] = [await reserveCode(owner), randomUUID()];

    const responses = await Promise.all([
      postItem(owner, code, { id }),
      postItem(owner, code, { id }),
    ]);

    assert.deepEqual(responses.map(getOutcome), [201, 201]);
    assert.equal((await listItems(owner)).length, FREE_TAG_LIMIT);
  });

  test('rejects the id of another item', async () => {
    const { item } = await createOwnerWithTags(1);
    const user = await createUserFixture(server);

    const response = await postItem(user, await reserveCode(user), { id: item.id });

    assert.equal(getOutcome(response), 'ID_ALREADY_USED');
  });

  test('rejects a superseded code and creates no item', async () => {
    const user = await createUserFixture(server);
    const uid = generateUid();
    const supersededCode = await reserveCode(user, { uid });
    await reserveCode(user, { uid });

    const response = await postItem(user, supersededCode);

    assert.equal(getOutcome(response), 'TAG_CODE_SUPERSEDED');
    assert.deepEqual(await listItems(user), []);
  });

  test('links a code only for the user who reserved it', async () => {
    const user = await createUserFixture(server);
    const code = await reserveCode(user);

    const response = await postItem(await createUserFixture(server), code);

    assert.equal(getOutcome(response), 'TAG_ALREADY_IN_USE');
    assert.equal(getOutcome(await postItem(user, code)), 201);
  });

  test('gives one success and one "Tag already in use" to concurrent links of a UID', async () => {
    const users = [await createUserFixture(server), await createUserFixture(server)];
    const uid = generateUid();

    const responses = await Promise.all(
      users.map(async (user) => {
        const reservation = await postTag(user, { uid });
        return reservation.status === 201 ? postItem(user, reservation.data.code) : reservation;
      }),
    );

    assert.deepEqual(responses.map(getOutcome).sort(), [201, 'TAG_ALREADY_IN_USE']);
  });

  test('links a code to one of two concurrent items', async () => {
    const user = await createUserFixture(server);
    const code = await reserveCode(user);

    const responses = await Promise.all([postItem(user, code), postItem(user, code)]);

    assert.deepEqual(responses.map(getOutcome).sort(), [201, 'TAG_ALREADY_IN_USE']);
  });

  test('never exceeds the Free limit under concurrent links', async () => {
    const user = await createUserFixture(server);
    const codes = await Promise.all(Array.from({ length: 8 }, () => reserveCode(user)));

    await Promise.all(codes.map((code) => postItem(user, code)));

    assert.equal((await listItems(user)).length, FREE_TAG_LIMIT);
  });

  test('links the sticker of a deleted item again, under a new code', async () => {
    const { owner, item } = await createOwnerWithTags(FREE_TAG_LIMIT);
    await owner.client.delete(`/api/items/${item.id}`);

    const { data } = await postItem(owner, await reserveCode(owner, { uid: item.tagUid }));

    assert.equal(data.tagUid, item.tagUid);
    assert.notEqual(data.tagCode, item.tagCode);
  });
});

describe('tagging an existing item', () => {
  test('links the tag once when the request is repeated', async () => {
    const org = await createOrgFixture(server);
    const item = await createUntaggedItemFixture(server, { org });
    const tag = await reserveTagForItem(org.owner, item);
    await putTag(org.owner, item, tag);

    const { data } = await putTag(org.owner, item, tag);

    assert.partialDeepStrictEqual(data, { tagUid: tag.uid, tagCode: tag.code });
    assert.deepEqual(await listActions(org), ['tag.linked']);
  });

  test('rechecks the Free limit', async () => {
    const { owner } = await createOwnerWithTags(FREE_TAG_LIMIT - 1);
    const item = await createUntaggedItemFixture(server, { owner });
    const tag = await reserveTagForItem(owner, item);
    await createItemFixture(server, { owner });

    assert.equal(getOutcome(await putTag(owner, item, tag)), 'TAG_LIMIT_REACHED');
  });

  test('keeps the first tag when two stickers are written for one item', async () => {
    const org = await createOrgFixture(server);
    const item = await createUntaggedItemFixture(server, { org });
    const firstTag = await reserveTagForItem(org.owner, item);
    const secondTag = await reserveTagForItem(org.owner, item);
    await putTag(org.owner, item, firstTag);

    const response = await putTag(org.owner, item, secondTag);

    assert.equal(getOutcome(response), 'ITEM_ALREADY_TAGGED');
    assert.equal((await listItems(org.owner, { orgId: org.id }))[0].tagCode, firstTag.code);
  });

  test('does not turn a first tag into a replacement when the item was tagged meanwhile', async () => {
    const { owner, item } = await createOwnerWithTags(1);

    const response = await postTag(owner, { itemId: item.id, isFirstTag: true });

    assert.equal(getOutcome(response), 'ITEM_ALREADY_TAGGED');
  });

  test('counts the tagged items of a site', async () => {
    const org = await createOrgFixture(server);
    const site = await createSiteFixture(server, org);
    await createItemFixture(server, { org, site });
    await createUntaggedItemFixture(server, { org, site });
    await createUntaggedItemFixture(server, { org });

    const { data } = await org.owner.client.get(
      `/api/orgs/${org.id}/tag-progress?siteId=${site.id}`,
    );

    assert.deepEqual(data, { itemCount: 2, taggedCount: 1 });
  });
});

describe('replacing and repairing a tag', () => {
  test('keeps the code when the tag is replaced, also at the Free limit', async () => {
    const { owner, item } = await createOwnerWithTags(FREE_TAG_LIMIT);
    const tag = await reserveTagForItem(owner, item);

    const { data } = await putTag(owner, item, tag);

    assert.partialDeepStrictEqual(data, { id: item.id, tagUid: tag.uid, tagCode: item.tagCode });
  });

  test('frees the UID of the replaced sticker', async () => {
    const { owner, item } = await createOwnerWithTags(1);

    await putTag(owner, item, await reserveTagForItem(owner, item));

    assert.equal(getOutcome(await postTag(owner, { uid: item.tagUid })), 201);
  });

  test('rejects a replacement that was linked after its reservation', async () => {
    const { owner, item } = await createOwnerWithTags(1);
    const tag = await reserveTagForItem(owner, item);
    await createItemFixture(server, { owner: await createUserFixture(server), tagUid: tag.uid });

    const response = await putTag(owner, item, tag);

    assert.equal(getOutcome(response), 'TAG_ALREADY_IN_USE');
    assert.equal((await owner.client.get(`/api/items/${item.id}`)).data.tagUid, item.tagUid);
  });

  test('rejects a replacement by a Member', async () => {
    const org = await createOrgFixture(server);
    const item = await createItemFixture(server, { org });
    const tag = { uid: generateUid(), chip: 'ntag213', code: item.tagCode };

    const response = await putTag(await createMemberFixture(server, org), item, tag);

    assert.equal(response.status, 403);
    assert.deepEqual(await listActions(org), []);
  });

  test("logs a Member's repair", async () => {
    const org = await createOrgFixture(server);
    const item = await createItemFixture(server, { org });
    const member = await createMemberFixture(server, org);

    await member.client.post(`/api/items/${item.id}/tag/repairs`);

    assert.deepEqual(await listActions(org), ['tag.repaired']);
  });
});
