import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatTagCode, tagCodeSchema } from './tagCode.ts';
import { buildTagUrl, parseTagUrl } from './tagUrl.ts';

const SERVER_URL = 'https://tapsake.example';
const CODE = '7K3M9QXA01BD';

for (const typedCode of [
  '7k3m9qxa01bd',
  ' 7K3M 9QXA 01BD ',
  '7K3M–9QXA–OlBD',
  formatTagCode(CODE),
]) {
  test(`reads the typed code "${typedCode}" as the issued code`, () => {
    assert.equal(tagCodeSchema.parse(typedCode), CODE);
  });
}

for (const url of [
  buildTagUrl(SERVER_URL, CODE),
  `${SERVER_URL}/t/${CODE.toLowerCase()}/`,
  `${SERVER_URL.toUpperCase()}/T/${CODE}?source=qr#top`,
]) {
  test(`finds the code in ${url}`, () => {
    assert.deepEqual(parseTagUrl(SERVER_URL, url), { kind: 'tag', code: CODE });
  });
}

test('recognizes the setup URL of a new sticker', () => {
  assert.deepEqual(parseTagUrl(SERVER_URL, `${SERVER_URL}/setup`), { kind: 'setup' });
});

for (const url of [
  `https://other.example/t/${CODE}`,
  `${SERVER_URL}.other.example/t/${CODE}`,
  `${SERVER_URL}/t/SHORT`,
  `${SERVER_URL}/privacy`,
]) {
  test(`does not treat ${url} as a tag URL`, () => {
    assert.equal(parseTagUrl(SERVER_URL, url), null);
  });
}
