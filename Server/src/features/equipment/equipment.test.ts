import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { MAX_MANUAL_COUNT, serviceEntryPageSchema } from '@tapsake/data/equipment/schemas';
import { PAGE_SIZE } from '@tapsake/data/limits';
import { createCrewFixture } from '@tapsake/dev/testing/checkoutFixtures';
import {
  fetchEquipmentRecord,
  patchEquipmentDates,
  putServiceEntry,
  uploadManual,
} from '@tapsake/dev/testing/equipmentFixtures';
import { createImageFixture, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { findFile } from '../files/queries.ts';
import { findManual } from './queries.ts';

const server = await setUpTestServer();

const EMPTY_RECORD = {
  installDate: null,
  warrantyEnd: null,
  nextInspection: null,
  serviceEntryCount: 0,
  manuals: [],
};
const DATES = {
  installDate: '2024-02-29',
  warrantyEnd: '2027-12-31',
  nextInspection: '2027-01-01',
};

async function createPersonalItem(ownerOptions = {}) {
  const owner = await createUserFixture(server, ownerOptions);
  return { owner, item: await createItemFixture(server, { owner }) };
}

async function fetchEntryPage(user, item, cursor) {
  const response = await user.client.get(`/api/items/${item.id}/service-entries`, {
    params: { cursor },
  });
  return serviceEntryPageSchema.parse(response.data);
}

async function fetchNotes(user, item) {
  return (await fetchEntryPage(user, item)).serviceEntries.map(({ note }) => note);
}

async function createManual(user, item) {
  return (await uploadManual(user, item)).data.manuals[0];
}

describe('dates', () => {
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    test(`keeps each calendar date for an owner in ${timeZone}`, async () => {
      const { owner, item } = await createPersonalItem({ timeZone });

      await patchEquipmentDates(owner, item, DATES);

      assert.deepEqual(await fetchEquipmentRecord(owner, item), { ...EMPTY_RECORD, ...DATES });
    });
  }

  test('clears only the date that is sent as null', async () => {
    const { owner, item } = await createPersonalItem();
    await patchEquipmentDates(owner, item, DATES);

    await patchEquipmentDates(owner, item, { warrantyEnd: null });

    assert.deepEqual(await fetchEquipmentRecord(owner, item), {
      ...EMPTY_RECORD,
      ...DATES,
      warrantyEnd: null,
    });
  });

  test('rejects a date that does not exist', async () => {
    const { owner, item } = await createPersonalItem();

    const response = await patchEquipmentDates(owner, item, {
      ...DATES,
      installDate: '2027-02-29',
    });

    assert.equal(response.status, 400);
    assert.deepEqual(await fetchEquipmentRecord(owner, item), EMPTY_RECORD);
  });
});

describe('service entries', () => {
  test('lists the latest date first', async () => {
    const { owner, item } = await createPersonalItem();
    await putServiceEntry(owner, item, { date: '2026-06-01', note: 'June' });
    await putServiceEntry(owner, item, { date: '2026-01-01', note: 'January' });

    const notes = await fetchNotes(owner, item);

    assert.deepEqual(notes, ['June', 'January']);
  });

  test('pages through entries of one date without a gap or a repeat', async () => {
    const { owner, item } = await createPersonalItem();
    const ids = Array.from({ length: PAGE_SIZE + 2 }, () => randomUUID());
    await Promise.all(ids.map((id) => putServiceEntry(owner, item, { id })));

    const firstPage = await fetchEntryPage(owner, item);
    const lastPage = await fetchEntryPage(owner, item, firstPage.nextCursor);

    const entries = [...firstPage.serviceEntries, ...lastPage.serviceEntries];
    assert.deepEqual(entries.map(({ id }) => id).toSorted(), ids.toSorted());
  });

  test('keeps the corrected note when an entry is sent again', async () => {
    const { owner, item } = await createPersonalItem();
    const { data: entry } = await putServiceEntry(owner, item, { note: 'New batery' });

    await putServiceEntry(owner, item, { id: entry.id, note: 'New battery' });

    assert.deepEqual(await fetchNotes(owner, item), ['New battery']);
  });

  test('rejects a blank note', async () => {
    const { owner, item } = await createPersonalItem();

    const response = await putServiceEntry(owner, item, { note: ' \n ' });

    assert.equal(response.status, 400);
    assert.deepEqual(await fetchNotes(owner, item), []);
  });

  test('does not replace the entry of another item', async () => {
    const { owner, item } = await createPersonalItem();
    const { data: entry } = await putServiceEntry(owner, item, { note: 'Original' });
    const other = await createPersonalItem();

    const response = await putServiceEntry(other.owner, other.item, { id: entry.id });

    assert.equal(response.status, 409);
    assert.deepEqual(await fetchNotes(owner, item), ['Original']);
  });

  test('shows "Deleted user" for an author without an account', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });
    await putServiceEntry(admin, drill);

    await server.pool.query('DELETE FROM users WHERE id = $1', [admin.id]);

    const { serviceEntries } = await fetchEntryPage(ben, drill);
    assert.equal(serviceEntries[0].byUserName, 'Deleted user');
  });
});

describe('manuals', () => {
  test('lets a Member download the uploaded bytes', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const manual = await createManual(org.owner, drill);

    const response = await ben.client.get(manual.url, { responseType: 'arraybuffer' });

    assert.equal(response.headers['content-type'], 'application/pdf');
    assert.deepEqual(response.data, PDF_FIXTURE);
  });

  test('returns 404 for a download by a user who cannot see the item', async () => {
    const { owner, item } = await createPersonalItem();
    const manual = await createManual(owner, item);
    const otherUser = await createUserFixture(server);

    const response = await otherUser.client.get(manual.url);

    assert.equal(response.status, 404);
  });

  test('returns 404 for a download through another item', async () => {
    const { owner, item } = await createPersonalItem();
    const manual = await createManual(owner, item);
    const other = await createPersonalItem();

    const response = await other.owner.client.get(manual.url.replace(item.id, other.item.id));

    assert.equal(response.status, 404);
  });

  test('rejects an image that is named as a PDF', async () => {
    const { owner, item } = await createPersonalItem();

    const response = await uploadManual(owner, item, { content: await createImageFixture() });

    assert.equal(response.status, 415);
    assert.deepEqual(await fetchEquipmentRecord(owner, item), EMPTY_RECORD);
  });

  test('keeps concurrent uploads within MAX_MANUAL_COUNT', async () => {
    const { owner, item } = await createPersonalItem();

    const responses = await Promise.all(
      Array.from({ length: MAX_MANUAL_COUNT + 1 }, () => uploadManual(owner, item)),
    );

    assert.deepEqual(
      responses.flatMap(({ data }) => data.error?.code ?? []),
      ['MANUAL_LIMIT_REACHED'],
    );
    assert.equal((await fetchEquipmentRecord(owner, item)).manuals.length, MAX_MANUAL_COUNT);
  });

  test('deletes the stored file with its manual', async () => {
    const { owner, item } = await createPersonalItem();
    const manual = await createManual(owner, item);
    const { fileId } = await findManual(server.pool, manual.id);

    await owner.client.delete(manual.url);

    assert.equal(await findFile(server.pool, fileId), null);
  });
});

describe('each change to an organization’s record', () => {
  async function createRecordFixture() {
    const { org, ben, drill } = await createCrewFixture(server);
    const { data: entry } = await putServiceEntry(org.owner, drill);
    const manual = await createManual(org.owner, drill);
    return { org, ben, drill, entry, manual, newId: randomUUID() };
  }

  function fetchRecordAndActivity({ org, drill }) {
    return Promise.all([fetchEquipmentRecord(org.owner, drill), listActivitySentences(org)]);
  }

  const requestsByDescription = {
    'edited the equipment record of Cordless drill': (user, { drill }) =>
      patchEquipmentDates(user, drill, DATES),
    'added a service entry to Cordless drill': (user, { drill, newId }) =>
      putServiceEntry(user, drill, { id: newId }),
    'deleted a service entry from Cordless drill': (user, { drill, entry }) =>
      user.client.delete(`/api/items/${drill.id}/service-entries/${entry.id}`),
    'added a manual to Cordless drill': (user, { drill, newId }) =>
      uploadManual(user, drill, { id: newId }),
    'deleted a manual from Cordless drill': (user, { manual }) => user.client.delete(manual.url),
  };

  for (const [description, sendRequest] of Object.entries(requestsByDescription)) {
    test(`is logged once, also after a retry: ${description}`, async () => {
      const fixture = await createRecordFixture();
      const admin = await createMemberFixture(server, fixture.org, {
        role: 'admin',
        displayName: 'Ada',
      });
      const previousSentences = await listActivitySentences(fixture.org);

      const response = await sendRequest(admin, fixture);
      const retryResponse = await sendRequest(admin, fixture);

      assert.equal(retryResponse.status, response.status);
      assert.deepEqual(await listActivitySentences(fixture.org), [
        `Ada ${description}`,
        ...previousSentences,
      ]);
    });

    test(`is forbidden to a Member: ${description}`, async () => {
      const fixture = await createRecordFixture();
      const previousState = await fetchRecordAndActivity(fixture);

      const response = await sendRequest(fixture.ben, fixture);

      assert.equal(response.status, 403);
      assert.deepEqual(await fetchRecordAndActivity(fixture), previousState);
    });
  }
});
