import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';
import {
  createItemFixture,
  createUntaggedItemFixture,
  fetchItem,
} from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createTagOwnerFixture,
  generateTagUid,
  getOutcome,
  postTag,
  reserveCode,
} from '@tapsake/dev/testing/tagFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

async function reserveTagForItem(user, item, uid = generateTagUid()) {
  return { uid, chip: 'ntag215', code: await reserveCode(user, { uid, itemId: item.id }) };
}

const putTag = (user, item, tag) => user.client.put(`/api/items/${item.id}/tag`, tag);

describe('tagging an existing item', () => {
  test('links the tag once when the request is repeated', async () => {
    const org = await createOrgFixture(server);
    const item = await createUntaggedItemFixture(server, { org });
    const tag = await reserveTagForItem(org.owner, item);
    await putTag(org.owner, item, tag);

    const { data } = await putTag(org.owner, item, tag);

    assert.partialDeepStrictEqual(data, { tagUid: tag.uid, tagCode: tag.code });
    assert.deepEqual(await listActivitySentences(org), [
      'Olivia Owner linked a tag to Green backpack',
    ]);
  });

  test('rechecks the Free limit', async () => {
    const { owner } = await createTagOwnerFixture(server, FREE_TAG_LIMIT - 1);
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
    assert.equal((await fetchItem(org.owner, item)).tagCode, firstTag.code);
  });

  test('does not turn a first tag into a replacement when the item was tagged meanwhile', async () => {
    const { owner, item } = await createTagOwnerFixture(server, 1);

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
    const { owner, item } = await createTagOwnerFixture(server, FREE_TAG_LIMIT);
    const tag = await reserveTagForItem(owner, item);

    const { data } = await putTag(owner, item, tag);

    assert.partialDeepStrictEqual(data, { id: item.id, tagUid: tag.uid, tagCode: item.tagCode });
  });

  test('frees the UID of the replaced sticker', async () => {
    const { owner, item } = await createTagOwnerFixture(server, 1);

    await putTag(owner, item, await reserveTagForItem(owner, item));

    assert.equal(getOutcome(await postTag(owner, { uid: item.tagUid })), 201);
  });

  test('rejects a replacement that was linked after its reservation', async () => {
    const { owner, item } = await createTagOwnerFixture(server, 1);
    const tag = await reserveTagForItem(owner, item);
    await createItemFixture(server, { owner: await createUserFixture(server), tagUid: tag.uid });

    const response = await putTag(owner, item, tag);

    assert.equal(getOutcome(response), 'TAG_ALREADY_IN_USE');
    assert.equal((await fetchItem(owner, item)).tagUid, item.tagUid);
  });

  test('rejects a replacement by a Member', async () => {
    const org = await createOrgFixture(server);
    const item = await createItemFixture(server, { org });
    const tag = { uid: generateTagUid(), chip: 'ntag213', code: item.tagCode };

    const response = await putTag(await createMemberFixture(server, org), item, tag);

    assert.equal(response.status, 403);
    assert.deepEqual(await listActivitySentences(org), []);
  });

  test("logs a Member's repair", async () => {
    const org = await createOrgFixture(server);
    const item = await createItemFixture(server, { org });
    const member = await createMemberFixture(server, org);

    await member.client.post(`/api/items/${item.id}/tag/repairs`);

    assert.deepEqual(await listActivitySentences(org), [
      'Ben Member repaired the tag of Green backpack',
    ]);
  });
});
