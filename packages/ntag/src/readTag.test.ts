import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';
import { parseHex } from '@tapsake/dev/fakes/nfc/tagMemory';

import { readTag } from './readTag.ts';

const USER_MEMORY_OFFSET = 16;
const NTAG213_DYNAMIC_LOCK_OFFSET = 0x28 * 4;
const NTAG213_AUTH0_OFFSET = 0x29 * 4 + 3;

function createTagWithBytes(bytes) {
  const tag = new SimulatedTag();
  tag.memory.splice(USER_MEMORY_OFFSET, bytes.length, ...bytes);
  return tag;
}

for (const chip of ['ntag213', 'ntag215', 'ntag216']) {
  test(`identifies a new ${chip} as empty and writable`, async () => {
    const tag = new SimulatedTag({ chip });

    const reading = await readTag(tag.connect());

    assert.deepEqual(reading, { uid: tag.uid, chip, content: { kind: 'empty' }, isWritable: true });
  });
}

for (const chip of ['ultralight', 'ultralightEv1', 'mifareClassic']) {
  test(`rejects ${chip} as unsupported`, async () => {
    const tag = new SimulatedTag({ chip });

    await assert.rejects(readTag(tag.connect()), { code: 'unsupported' });
  });
}

for (const [name, version] of [
  ['NTAG213F', '0004040401000F03'],
  ['NTAG213 TT', '0004040203000F03'],
  ['NTAG I2C', '0004040502011303'],
]) {
  test(`rejects ${name}, which shares the size byte of a supported chip`, async () => {
    const connection = {
      ...new SimulatedTag().connect(),
      transceive: async () => parseHex(version),
    };

    await assert.rejects(readTag(connection), { code: 'unsupported' });
  });
}

test('reports a tag that does not reconnect as interrupted, not unsupported', async () => {
  const connection = {
    uid: '04112233445566',
    transceive: () => Promise.reject(new Error('transceive fail')),
    reconnect: async () => false,
  };

  await assert.rejects(readTag(connection), { code: 'interrupted' });
});

test('recovers when one command fails and the tag reconnects', async (context) => {
  const connection = new SimulatedTag({ chip: 'ntag215' }).connect();
  const transceive = context.mock.method(connection, 'transceive');
  transceive.mock.mockImplementationOnce(() => Promise.reject(new Error('transceive fail')));

  const reading = await readTag(connection);

  assert.equal(reading.chip, 'ntag215');
});

for (const [name, hex, expectedContent] of [
  [
    'a URL with an abbreviated prefix',
    '0309D101055502612E636FFE',
    { kind: 'url', url: 'https://www.a.co' },
  ],
  [
    'a URL in a long record',
    '030CC101000000055504612E636FFE',
    { kind: 'url', url: 'https://a.co' },
  ],
  [
    'a URL in a record with an id',
    '030BD9010501553104612E636FFE',
    { kind: 'url', url: 'https://a.co' },
  ],
  [
    'a URL after padding, in a long TLV',
    '000003FF0009D101055504612E636FFE',
    { kind: 'url', url: 'https://a.co' },
  ],
  [
    'a UTF-8 URL, percent-encoded',
    '0309D101055504612FC3A9FE',
    { kind: 'url', url: 'https://a/%C3%A9' },
  ],
  ['a telephone number as other content', '0308D101045505313132FE', { kind: 'other' }],
  ['a text record as other content', '0309D101055402656E6869FE', { kind: 'other' }],
  ['a truncated record as other content', '0307D101205504612EFE', { kind: 'other' }],
  ['an erased tag as empty', '0303D00000FE', { kind: 'empty' }],
  ['zeroed memory as empty', '0000000000000000', { kind: 'empty' }],
]) {
  test(`reads ${name}`, async () => {
    const tag = createTagWithBytes(parseHex(hex));

    const { content } = await readTag(tag.connect());

    assert.deepEqual(content, expectedContent);
  });
}

for (const [name, offset, value] of [
  ['a static lock bit', 10, 0x10],
  ['a read-only capability container', 15, 0x0f],
  ['a dynamic lock bit', NTAG213_DYNAMIC_LOCK_OFFSET, 0x01],
  ['a password', NTAG213_AUTH0_OFFSET, 0x04],
]) {
  test(`reports a tag with ${name} as not writable`, async () => {
    const tag = new SimulatedTag();
    tag.memory[offset] = value;

    const { isWritable } = await readTag(tag.connect());

    assert.equal(isWritable, false);
  });
}

test('reads arbitrary user memory without throwing or changing it', async () => {
  const tlvByte = fc.oneof(
    fc.constantFrom(0, 1, 3, 0x55, 0xd1, 0xfe, 0xff),
    fc.nat(16),
    fc.nat(255),
  );
  const property = fc.asyncProperty(
    fc.array(tlvByte, { maxLength: 144, size: 'max' }),
    async (bytes) => {
      const tag = createTagWithBytes(bytes);
      const memoryBefore = [...tag.memory];

      await readTag(tag.connect());

      assert.deepEqual(tag.memory, memoryBefore);
    },
  );

  await fc.assert(property, { seed: 213, numRuns: 1000 });
});
