import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import { readEmailedCode } from '@tapsake/dev/testing/readEmailedCode';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture, type UserFixture } from '@tapsake/dev/testing/userFixtures';

import { CODES_BY_EMAIL, DAILY_CODES_BY_EMAIL } from './rateLimits.ts';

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
