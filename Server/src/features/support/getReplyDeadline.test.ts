import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getReplyDeadline } from './getReplyDeadline.ts';

for (const [title, sentAt, timeZone, expectedDeadline] of [
  ['is the next day', '2027-01-05T10:30Z', 'UTC', '2027-01-06T10:30Z'],
  ['skips the weekend after a Friday', '2027-01-08T16:00Z', 'UTC', '2027-01-11T16:00Z'],
  ['is the end of Monday after a Saturday', '2027-01-09T02:00Z', 'UTC', '2027-01-11T23:59Z'],
  ['is the end of Monday after a Sunday', '2027-01-10T02:00Z', 'UTC', '2027-01-11T23:59Z'],
  ['uses the local weekday', '2027-01-08T08:00+09:00', 'Asia/Tokyo', '2027-01-11T08:00+09:00'],
  ['follows a clock change', '2027-03-26T09:00Z', 'Europe/London', '2027-03-29T09:00+01:00'],
]) {
  test(title, () => {
    assert.equal(getReplyDeadline(sentAt, timeZone), new Date(expectedDeadline).toISOString());
  });
}
