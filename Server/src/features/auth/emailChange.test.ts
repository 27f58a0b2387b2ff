import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  createResetCodeFixture,
  createVerificationCodeFixture,
  resetPassword,
} from '@tapsake/dev/testing/emailCodeFixtures';
import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import { listDeliveredEmails } from '@tapsake/dev/testing/notificationHelpers';
import { readEmailedCode } from '@tapsake/dev/testing/readEmailedCode';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createUserFixture,
  FIXTURE_PASSWORD,
  type UserFixture,
} from '@tapsake/dev/testing/userFixtures';

import { CODES_BY_EMAIL, EMAIL_CHANGE_CODES_BY_USER } from './rateLimits.ts';

const server = await setUpTestServer();

const generateEmail = () => `${randomUUID()}@example.com`;

function requestChangeCode(user: UserFixture, email: string, password = FIXTURE_PASSWORD) {
  return user.client.post('/api/account/email-change-code', { email, password });
}

/** Returns a new address and the code that was sent to it. */
async function startChange(user: UserFixture) {
  const email = generateEmail();
  await requestChangeCode(user, email);
  return { email, code: await readEmailedCode(server, email) };
}

function confirmChange(user: UserFixture, change: { email: string; code: string }) {
  return user.client.put('/api/account/email', change);
}

async function fetchAccountEmail(user: UserFixture) {
  return (await user.client.get('/api/account')).data.email;
}

test('replaces a mistyped address with a verified one', async () => {
  const user = await createUserFixture(server, { isEmailVerified: false });
  const change = await startChange(user);

  const response = await confirmChange(user, change);

  assert.partialDeepStrictEqual(response.data, { email: change.email, isEmailVerified: true });
});

test('keeps the old address until the code is entered', async () => {
  const user = await createUserFixture(server);

  await startChange(user);

  assert.equal(await fetchAccountEmail(user), user.email);
});

test('sends no code without the current password', async () => {
  const user = await createUserFixture(server);
  const email = generateEmail();

  const response = await requestChangeCode(user, email, 'wrong-password');

  assert.equal(response.data.error.code, 'INCORRECT_PASSWORD');
  assert.deepEqual(await listDeliveredEmails(server, email), []);
});

test('sends no code to the address of another account', async () => {
  const user = await createUserFixture(server);
  const { email } = await createUserFixture(server);

  const response = await requestChangeCode(user, email.toUpperCase());

  assert.equal(response.data.error.code, 'EMAIL_ALREADY_USED');
  assert.deepEqual(await listDeliveredEmails(server, email), []);
});

test('is rejected when another account took the address after the code was sent', async () => {
  const user = await createUserFixture(server);
  const change = await startChange(user);
  await createUserFixture(server, { email: change.email });

  const response = await confirmChange(user, change);

  assert.equal(response.data.error.code, 'EMAIL_ALREADY_USED');
  assert.equal(await fetchAccountEmail(user), user.email);
});

test('rejects a code that was sent to another address', async () => {
  const user = await createUserFixture(server);
  const { code } = await startChange(user);

  const response = await confirmChange(user, { email: generateEmail(), code });

  assert.equal(response.data.error.code, 'INVALID_CODE');
  assert.equal(await fetchAccountEmail(user), user.email);
});

test('rejects the verification code of the old address', async () => {
  const { user, code } = await createVerificationCodeFixture(server);

  const response = await confirmChange(user, { email: generateEmail(), code });

  assert.equal(response.data.error.code, 'INVALID_CODE');
  assert.equal(await fetchAccountEmail(user), user.email);
});

test('invalidates a reset code that was sent to the old address', async () => {
  const { user, code: resetCode } = await createResetCodeFixture(server);
  const change = await startChange(user);
  await confirmChange(user, change);

  const response = await resetPassword(server, change.email, resetCode);

  assert.equal(response.data.error.code, 'INVALID_CODE');
  assert.equal((await user.client.get('/api/account')).status, 200);
});

test('notifies the old address when it was verified', async () => {
  const user = await createUserFixture(server);
  const change = await startChange(user);

  await confirmChange(user, change);

  const [notice] = await listDeliveredEmails(server, user.email);
  assert.match(notice.text, new RegExp(`now uses ${change.email}`));
});

test('sends nothing to an unverified old address', async () => {
  const user = await createUserFixture(server, { isEmailVerified: false });

  await confirmChange(user, await startChange(user));

  assert.deepEqual(await listDeliveredEmails(server, user.email), []);
});

test('succeeds again when the request is retried', async () => {
  const user = await createUserFixture(server);
  const change = await startChange(user);
  const firstResponse = await confirmChange(user, change);

  const retryResponse = await confirmChange(user, change);

  assert.equal(retryResponse.status, 200);
  assert.deepEqual(retryResponse.data, firstResponse.data);
});

test('is rate-limited by user', async () => {
  const user = await createUserFixture(server);
  const email = generateEmail();
  await exhaustRateLimit(server, EMAIL_CHANGE_CODES_BY_USER, user.id);

  const response = await requestChangeCode(user, email);

  assert.equal(response.status, 429);
  assert.deepEqual(await listDeliveredEmails(server, email), []);
});

test('is rate-limited by the new address', async () => {
  const user = await createUserFixture(server);
  const email = generateEmail();
  await exhaustRateLimit(server, CODES_BY_EMAIL, `change_email:${email}`);

  const response = await requestChangeCode(user, email);

  assert.equal(response.status, 429);
  assert.deepEqual(await listDeliveredEmails(server, email), []);
});
