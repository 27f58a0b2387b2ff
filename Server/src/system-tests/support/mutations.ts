import assert from 'node:assert/strict';

import * as fc from 'fast-check';

const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';
const NUMBERS = [-1, 0, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  '\'"<>',
  'a\r\nb',
  '__proto__',
  'ﷺ'.repeat(120),
  '😀'.repeat(60),
  'x'.repeat(5_000),
];
const DATES = ['0000-01-01', '1900-01-01', '2025-02-30', '2999-12-31'];
const TIMESTAMPS = [
  '1900-01-01T00:00:00Z',
  '2999-12-31T23:59:59Z',
  '2025-01-01T00:00:00+23:59',
  `2025-01-01T00:00:00.${'1'.repeat(200)}Z`,
];

const scalarArbitrary = fc.oneof(
  fc.constantFrom(...NUMBERS),
  fc.constantFrom(...TEXTS),
  fc.constantFrom(...DATES, ...TIMESTAMPS),
  fc.constantFrom(undefined, null, true, UNKNOWN_ID),
);
const cursorArbitrary = scalarArbitrary.map((sortKey) =>
  Buffer.from(JSON.stringify([sortKey, UNKNOWN_ID])).toString('base64url'),
);

interface Mutation {
  fieldIndex: number;
  value: unknown;
  /** A file is cut at this offset, and continues with `bytes`. */
  byteOffset: number;
  bytes: Uint8Array;
}

export const mutationArbitrary: fc.Arbitrary<Mutation> = fc.record({
  fieldIndex: fc.nat(),
  value: fc.oneof(
    { arbitrary: scalarArbitrary, weight: 5 },
    cursorArbitrary,
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  ),
  byteOffset: fc.nat(),
  bytes: fc.uint8Array(),
});

type Fields = Record<string, unknown>;

function listLeafFields(parent: Fields): { parent: Fields; key: string }[] {
  return Object.entries(parent).flatMap(([key, value]) => {
    const hasFields = typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
    return hasFields ? listLeafFields(value as Fields) : [{ parent, key }];
  });
}

/** Replaces one field of `input`, at any depth. */
export function applyMutation(
  input: Fields,
  { fieldIndex, value, byteOffset, bytes }: Mutation,
): void {
  const fields = listLeafFields(input);
  const field = fields[fieldIndex % fields.length];
  assert.ok(field, 'input has no field to mutate');
  const oldValue = field.parent[field.key];
  field.parent[field.key] = Buffer.isBuffer(oldValue)
    ? Buffer.concat([oldValue.subarray(0, byteOffset % oldValue.length), bytes])
    : value;
}
