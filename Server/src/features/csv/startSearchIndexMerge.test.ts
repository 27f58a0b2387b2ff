import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { startSearchIndexMerge } from './startSearchIndexMerge.ts';

test('starts no merge while one is running', () => {
  const pool = { query: mock.fn(() => Promise.withResolvers().promise) };

  startSearchIndexMerge({ pool });
  startSearchIndexMerge({ pool });

  assert.equal(pool.query.mock.callCount(), 1);
});
