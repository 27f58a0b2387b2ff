import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLoanStatus } from './loanStatus.ts';

for (const [side, expectedLabel] of [
  ['lender', 'Lent'],
  ['borrower', 'Borrowed'],
] as const) {
  test(`shows an open loan to the ${side} as ${expectedLabel}`, () => {
    assert.equal(getLoanStatus({ side, returnedAt: null, daysUntilDue: 0 }).label, expectedLabel);
  });
}
