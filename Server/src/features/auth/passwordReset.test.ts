import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import {
  createResetCodeFixture,
  requestResetCode,
  resetPassword,
} from '@tapsake/dev/testing/emailCodeFixtures';
import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import { listDeliveredEmails } from '@tapsake/dev/testing/notificationHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { CODES_BY_EMAIL, DAILY_CODES_BY_EMAIL } from './rateLimits.ts';

const server = await setUpTestServer();

test('sets the new password', async () => {
  const { user, code } = await createResetCodeFixture(server);

  await resetPassword(server, user.email, code, 'chosen-password');

  const credentials = { email: user.email, password: 'chosen-password' };
  assert.equal((await createHttpClient(server).post('/api/sessions', credentials)).status, 201);
});

test('verifies the address', async () => {
  const { user, code } = await createResetCodeFixture(server);

  const response = await resetPassword(server, user.email, code);

  assert.equal(response.data.user.isEmailVerified, true);
});

test('revokes every earlier session', async () => {
  const { user, code } = await createResetCodeFixture(server);

  await resetPassword(server, user.email, code);

  assert.equal((await user.client.get('/api/account')).status, 401);
});

test('accepts a code once when requests are concurrent', async () => {
  const { user, code } = await createResetCodeFixture(server);

  const responses = await Promise.all([
    resetPassword(server, user.email, code),
    resetPassword(server, user.email, code),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 400]);
});

test('returns the same status for an unknown address', async () => {
  const user = await createUserFixture(server);

  const knownResponse = await requestResetCode(server, user.email);
  const unknownResponse = await requestResetCode(server, 'unknown@example.com');

  assert.deepEqual([knownResponse.status, unknownResponse.status], [204, 204]);
});

test('sends no email to an unknown address', async () => {
  await requestResetCode(server, 'unknown@example.com');

  assert.deepEqual(await listDeliveredEmails(server, 'unknown@example.com'), []);
});

test('sends no code past the daily limit, and names the wait', async () => {
  const { email } = await createUserFixture(server);
  await exhaustRateLimit(server, DAILY_CODES_BY_EMAIL, `reset_password:${email}`);

  const response = await requestResetCode(server, email);

  assert.match(response.data.error.message, /Try again in 24 hours/);
  assert.deepEqual(await listDeliveredEmails(server, email), []);
});

test('is rate-limited by email, also for an unknown address', async () => {
  for (let index = 0; index < CODES_BY_EMAIL.maxCount; index += 1) {
    await requestResetCode(server, 'limited@example.com');
  }

  const response = await requestResetCode(server, 'limited@example.com');

  assert.equal(response.status, 429);
});
