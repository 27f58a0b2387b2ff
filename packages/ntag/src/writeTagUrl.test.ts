import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import { readTag } from './readTag.ts';
import { writeTagUrl } from './writeTagUrl.ts';

const TAG_URL = 'https://example.com/t/ABCDEFGH2345';
const NTAG213_CFG0_OFFSET = 0x29 * 4;

const chipArbitrary = fc.constantFrom('ntag213', 'ntag215', 'ntag216');
const urlArbitrary = fc.webUrl().filter((url) => url.length <= 120);

function getHex(tag, offset, byteCount) {
  return Buffer.from(tag.memory).toString('hex', offset, offset + byteCount);
}

test('writes a URI record after the lock control TLV of an NTAG213', async () => {
  const tag = new SimulatedTag({ chip: 'ntag213' });

  await writeTagUrl(tag.connect(), TAG_URL);

  const urlHex = Buffer.from('example.com/t/ABCDEFGH2345').toString('hex');
  assert.equal(getHex(tag, 16, 39), `0103a00c34031fd1011b5504${urlHex}fe`);
});

test('replaces any URL with any other on every chip', async () => {
  const property = fc.asyncProperty(
    chipArbitrary,
    urlArbitrary,
    urlArbitrary,
    async (chip, oldUrl, url) => {
      const tag = new SimulatedTag({ chip, url: oldUrl });

      await writeTagUrl(tag.connect(), url);

      assert.deepEqual((await readTag(tag.connect())).content, { kind: 'url', url });
    },
  );

  await fc.assert(property, { seed: 215 });
});

test('never leaves part of a URL on a tag that is removed mid-write', async () => {
  const property = fc.asyncProperty(
    chipArbitrary,
    urlArbitrary,
    fc.integer({ min: 1, max: 9 }),
    async (chip, oldUrl, removeAfterWriteCount) => {
      const tag = new SimulatedTag({ chip, url: oldUrl, removeAfterWriteCount });

      await assert.rejects(writeTagUrl(tag.connect(), TAG_URL), { code: 'interrupted' });

      assert.deepEqual((await readTag(tag.connect())).content, { kind: 'empty' });
    },
  );

  await fc.assert(property, { seed: 216 });
});

test('completes an interrupted write on the next tap', async () => {
  const tag = new SimulatedTag({ removeAfterWriteCount: 4 });
  await assert.rejects(writeTagUrl(tag.connect(), TAG_URL));

  await writeTagUrl(tag.connect(), TAG_URL);

  assert.equal(tag.getUrl(), TAG_URL);
});

test('changes no lock bit, capability container or password', async () => {
  const tag = new SimulatedTag({ chip: 'ntag213' });
  const getSystemPages = () => getHex(tag, 0, 16) + getHex(tag, 0x28 * 4, 20);
  const systemPagesBefore = getSystemPages();

  await writeTagUrl(tag.connect(), TAG_URL);

  assert.equal(getSystemPages(), systemPagesBefore);
});

test('turns off the UID mirror of a reused tag and keeps the other settings', async () => {
  const tag = new SimulatedTag({ chip: 'ntag213' });
  tag.memory.splice(NTAG213_CFG0_OFFSET, 4, 0x44, 0x00, 0x08, 0xff);

  await writeTagUrl(tag.connect(), TAG_URL);

  assert.equal(getHex(tag, NTAG213_CFG0_OFFSET, 4), '040008ff');
});

test('fails the read-back when the tag acknowledges a page without storing it', async () => {
  const connection = new SimulatedTag().connect();
  const transceive = async (command) =>
    command[0] === 0xa2 && command[1] === 8 ? [0x0a] : connection.transceive(command);

  await assert.rejects(writeTagUrl({ ...connection, transceive }, TAG_URL), /read-back/);
});

for (const [name, options, url, expectedError] of [
  ['a read-only tag', { isReadOnly: true }, TAG_URL, { code: 'locked' }],
  ['an unsupported chip', { chip: 'ultralight' }, TAG_URL, { code: 'unsupported' }],
  ['a URL that exceeds the memory', {}, TAG_URL.padEnd(150, 'A'), RangeError],
  ['a URL that is not ASCII', {}, 'https://café.example', RangeError],
]) {
  test(`rejects ${name} before writing anything`, async () => {
    const tag = new SimulatedTag({ text: 'Pantry', ...options });
    const memoryBefore = [...tag.memory];

    await assert.rejects(writeTagUrl(tag.connect(), url), expectedError);

    assert.deepEqual(tag.memory, memoryBefore);
  });
}
