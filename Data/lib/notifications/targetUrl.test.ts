import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { NotificationTarget } from './schemas.ts';
import { buildTargetUrl, parseTargetUrl } from './targetUrl.ts';

const SERVER_URL = 'https://tapsake.example';
const ID = '11111111-1111-4111-8111-111111111111';

const TARGETS: NotificationTarget[] = [
  { type: 'item', itemId: ID },
  { type: 'thread', threadId: ID },
  { type: 'loan', loanId: ID },
  { type: 'itemList' },
];

for (const target of TARGETS) {
  test(`parses the URL that it builds for the target type ${target.type}`, () => {
    assert.deepEqual(parseTargetUrl(SERVER_URL, buildTargetUrl(SERVER_URL, target)), target);
  });
}

test('returns null for the URL of another server', () => {
  assert.equal(parseTargetUrl(SERVER_URL, `https://other.example/open/item/${ID}`), null);
});

test('returns null for a malformed id', () => {
  assert.equal(parseTargetUrl(SERVER_URL, `${SERVER_URL}/open/item/1`), null);
});
