import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import { readEmailedCode } from '@tapsake/dev/testing/readEmailedCode';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createUserFixture,
  FIXTURE_PASSWORD,
  type UserFixture,
} from '@tapsake/dev/testing/userFixtures';

import { CODES_BY_EMAIL, DAILY_CODES_BY_EMAIL, EMAIL_CHANGE_CODES_BY_USER } from './rateLimits.ts';

const server = await setUpTestServer();
const anonymousClient = createHttpClient(server);
const NEW_PASSWORD = 'new-password';

async function createUserWithVerificationCode() {
  const user = await createUserFixture(server, { isEmailVerified: false });
  await user.client.post('/api/account/verification-code');
  return { user, code: await readEmailedCode(server, user.email) };
}

function submitCode(user: UserFixture, code: string) {
  return user.client.post('/api/account/verification', { code });
}

function submitWrongCodes(user: UserFixture, correctCode: string, count: number) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => submitCode(user, wrongCode)));
}

async function isEmailVerified(user: UserFixture) {
  return (await user.client.get('/api/account')).data.isEmailVerified;
}

function requestResetCode(email: string) {
  return anonymousClient.post('/api/password-reset-codes', { email });
}

async function createUserWithResetCode() {
  const user = await createUserFixture(server, { isEmailVerified: false });
  await requestResetCode(user.email);
  return { user, code: await readEmailedCode(server, user.email) };
}

function resetPassword(email: string, code: string) {
  return anonymousClient.post('/api/password-resets', { email, code, newPassword: NEW_PASSWORD });
}

describe('a verification code', () => {
  test('verifies the address, also when pasted with spaces', async () => {
    const { user, code } = await createUserWithVerificationCode();

    await submitCode(user, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    assert.equal(await isEmailVerified(user), true);
  });

  test('works on the fifth attempt', async () => {
    const { user, code } = await createUserWithVerificationCode();
    await submitWrongCodes(user, code, 4);

    const response = await submitCode(user, code);

    assert.equal(response.status, 200);
  });

  test('stops working after five wrong attempts', async () => {
    const { user, code } = await createUserWithVerificationCode();
    await submitWrongCodes(user, code, 5);

    const response = await submitCode(user, code);

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal(await isEmailVerified(user), false);
  });

  test('expires after 15 minutes', async () => {
    server.clock.setTime('2027-05-01T10:00:00Z');
    const { user, code } = await createUserWithVerificationCode();

    server.clock.setTime('2027-05-01T10:15:00Z');
    const response = await submitCode(user, code);

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal(await isEmailVerified(user), false);
  });

  test('is not sent again by PUT while it works', async () => {
    const { user } = await createUserWithVerificationCode();

    await user.client.put('/api/account/verification-code');

    await server.waitForJobs();
    assert.equal(server.smtp.listEmailsTo(user.email).length, 1);
  });

  test('is replaced by PUT once it is out of attempts', async () => {
    const { user, code } = await createUserWithVerificationCode();
    await submitWrongCodes(user, code, 5);

    await user.client.put('/api/account/verification-code');

    const response = await submitCode(user, await readEmailedCode(server, user.email));
    assert.equal(response.status, 200);
  });

  test('resets no password', async () => {
    const { user, code } = await createUserWithVerificationCode();

    const response = await resetPassword(user.email, code);

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal(await isEmailVerified(user), false);
  });
});

describe('a password reset', () => {
  test('sets the new password', async () => {
    const { user, code } = await createUserWithResetCode();

    await resetPassword(user.email, code);

    const credentials = { email: user.email, password: NEW_PASSWORD };
    assert.equal((await anonymousClient.post('/api/sessions', credentials)).status, 201);
  });

  test('verifies the address', async () => {
    const { user, code } = await createUserWithResetCode();

    const response = await resetPassword(user.email, code);

    assert.equal(response.data.user.isEmailVerified, true);
  });

  test('revokes every earlier session', async () => {
    const { user, code } = await createUserWithResetCode();

    await resetPassword(user.email, code);

    assert.equal((await user.client.get('/api/account')).status, 401);
  });

  test('accepts a code once when requests are concurrent', async () => {
    const { user, code } = await createUserWithResetCode();

    const responses = await Promise.all([
      resetPassword(user.email, code),
      resetPassword(user.email, code),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 400]);
  });

  test('answers the same for an unknown address, and emails nothing to it', async () => {
    const user = await createUserFixture(server);

    const knownResponse = await requestResetCode(user.email);
    const unknownResponse = await requestResetCode('unknown@example.com');

    await server.waitForJobs();
    assert.deepEqual([knownResponse.status, unknownResponse.status], [204, 204]);
    assert.deepEqual(server.smtp.listEmailsTo('unknown@example.com'), []);
  });

  test('sends no code past the daily limit, and names the wait', async () => {
    const { email } = await createUserFixture(server);
    await exhaustRateLimit(server, DAILY_CODES_BY_EMAIL, `reset_password:${email}`);

    const response = await requestResetCode(email);
    await server.waitForJobs();

    assert.match(response.data.error.message, /Try again in 24 hours/);
    assert.deepEqual(server.smtp.listEmailsTo(email), []);
  });

  test('is rate-limited by email, also for an unknown address', async () => {
    for (let index = 0; index < CODES_BY_EMAIL.maxCount; index += 1) {
      await requestResetCode('limited@example.com');
    }

    const response = await requestResetCode('limited@example.com');

    assert.equal(response.status, 429);
  });
});

describe('an email change', () => {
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

  async function listDeliveredEmails(address: string) {
    await server.waitForJobs();
    return server.smtp.listEmailsTo(address);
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
    assert.deepEqual(await listDeliveredEmails(email), []);
  });

  test('sends no code to the address of another account', async () => {
    const user = await createUserFixture(server);
    const { email } = await createUserFixture(server);

    const response = await requestChangeCode(user, email.toUpperCase());

    assert.equal(response.data.error.code, 'EMAIL_ALREADY_USED');
    assert.deepEqual(await listDeliveredEmails(email), []);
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
    const { user, code } = await createUserWithVerificationCode();

    const response = await confirmChange(user, { email: generateEmail(), code });

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal(await fetchAccountEmail(user), user.email);
  });

  test('invalidates a reset code that was sent to the old address', async () => {
    const { user, code: resetCode } = await createUserWithResetCode();
    const change = await startChange(user);
    await confirmChange(user, change);

    const response = await resetPassword(change.email, resetCode);

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal((await user.client.get('/api/account')).status, 200);
  });

  test('notifies the old address when it was verified', async () => {
    const user = await createUserFixture(server);
    const change = await startChange(user);

    await confirmChange(user, change);

    const [notice] = await listDeliveredEmails(user.email);
    assert.match(notice.text, new RegExp(`now uses ${change.email}`));
  });

  test('sends nothing to an unverified old address', async () => {
    const user = await createUserFixture(server, { isEmailVerified: false });

    await confirmChange(user, await startChange(user));

    assert.deepEqual(await listDeliveredEmails(user.email), []);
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
    assert.deepEqual(await listDeliveredEmails(email), []);
  });

  test('is rate-limited by the new address', async () => {
    const user = await createUserFixture(server);
    const email = generateEmail();
    await exhaustRateLimit(server, CODES_BY_EMAIL, `change_email:${email}`);

    const response = await requestChangeCode(user, email);

    assert.equal(response.status, 429);
    assert.deepEqual(await listDeliveredEmails(email), []);
  });
});
