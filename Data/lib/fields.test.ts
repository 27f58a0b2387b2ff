import assert from 'node:assert/strict';
import { test } from 'node:test';

import { timestampSchema, timeZoneSchema } from './fields.ts';

test('accepts a timestamp with the largest offset in use', () => {
  assert.ok(timestampSchema.safeParse('2025-01-01T00:00:00.123456+14:00').success);
});

test('rejects a timestamp offset that PostgreSQL cannot store', () => {
  assert.ok(timestampSchema.safeParse('2025-01-01T00:00:00+16:00').error);
});

test('rejects a timestamp with more than nine fractional digits', () => {
  assert.ok(timestampSchema.safeParse('2025-01-01T00:00:00.1234567890Z').error);
});

test('replaces a time zone name that PostgreSQL rejects with its IANA name', () => {
  assert.equal(timeZoneSchema.parse('AET'), 'Australia/Sydney');
});
