import assert from 'node:assert/strict';
import { test } from 'node:test';

import { activityActionSchema } from './actions.ts';
import { describeActivity } from './describeActivity.ts';

test('describes every action without optional details', () => {
  const record = { userName: 'Ben', targetUserName: null, details: {} };

  const descriptions = activityActionSchema.options.map((action) =>
    describeActivity({ ...record, action }),
  );

  assert.doesNotMatch(descriptions.join('\n'), /undefined|null|_/);
});
