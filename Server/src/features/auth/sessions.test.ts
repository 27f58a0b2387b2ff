import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { UNAUTHORIZED_CLOSE_CODE } from '@tapsake/data/chat/socketProtocol';
import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { exhaustRateLimit } from '@tapsake/dev/testing/exhaustRateLimit';
import { openTestSocket } from '@tapsake/dev/testing/openTestSocket';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture, FIXTURE_PASSWORD } from '@tapsake/dev/testing/userFixtures';

import { queryOneRow } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { suspendUser } from '../account/suspendUser.ts';
import { findCredentials } from './queries.ts';
import {
  RESET_REQUESTS_BY_CLIENT,
  SIGN_IN_FAILURES_BY_CLIENT,
  SIGN_IN_FAILURES_BY_EMAIL,
  SIGN_UPS_BY_CLIENT,
} from './rateLimits.ts';

const server = await setUpTestServer();

function signUp(overrides = {}, client = createHttpClient(server)) {
  return client.post('/api/users', {
    email: `${randomUUID()}@example.com`,
    password: FIXTURE_PASSWORD,
    displayName: 'Maya',
    timeZone: 'Europe/London',
    ...overrides,
  });
}

function signIn(email: string, password = FIXTURE_PASSWORD, client = createHttpClient(server)) {
  return client.post('/api/sessions', { email, password });
}

async function isTokenValid(token: string) {
  return (await createHttpClient(server, token).get('/api/account')).status === 200;
}

async function createUserWithTwoSessions() {
  const user = await createUserFixture(server);
  return { ...user, otherToken: (await signIn(user.email)).data.token };
}

describe('sign-up', () => {
  test('returns a session for an unverified Free account that shares no contact details', async () => {
    const response = await signUp();

    const { plan, isEmailVerified, shareContact } = response.data.user;
    assert.equal(response.status, 201);
    assert.deepEqual([plan, isEmailVerified, shareContact], ['free', false, false]);
    assert.equal(await isTokenValid(response.data.token), true);
  });

  test('rejects a used address in another case and keeps its password', async () => {
    const user = await createUserFixture(server);

    const response = await signUp({ email: user.email.toUpperCase(), password: 'other-password' });

    assert.equal(response.data.error.code, 'EMAIL_ALREADY_USED');
    assert.equal((await signIn(user.email)).status, 201);
  });

  test('stores the password as Argon2id', async () => {
    const { user } = (await signUp()).data;

    const { passwordHash } = await findCredentials(server.pool, user.email);
    assert.match(passwordHash, /^\$argon2id\$/);
  });

  test('stores the token as a SHA-256 hash', async () => {
    const { user, token } = (await signUp()).data;

    const sql = 'SELECT token_hash AS "tokenHash" FROM sessions WHERE user_id = $1';
    const { tokenHash } = await queryOneRow(server.pool, sql, [user.id]);
    assert.deepEqual(tokenHash, hash('sha256', token, 'buffer'));
  });
});

describe('sign-in', () => {
  test('ignores the case of the address and spaces around it', async () => {
    const user = await createUserFixture(server);

    const response = await signIn(` ${user.email.toUpperCase()} `);

    assert.equal(response.data.user.id, user.id);
  });

  test('returns the same error for a wrong password and an unknown address', async () => {
    const user = await createUserFixture(server);

    const wrongPasswordResponse = await signIn(user.email, 'wrong-password');
    const unknownAddressResponse = await signIn('nobody@example.com');

    assert.equal(wrongPasswordResponse.status, 401);
    assert.deepEqual(unknownAddressResponse.data, wrongPasswordResponse.data);
  });

  test('is rate-limited after repeated failures for one email', async () => {
    const user = await createUserFixture(server);
    await exhaustRateLimit(server, SIGN_IN_FAILURES_BY_EMAIL, user.email, { remainingCount: 1 });
    await signIn(user.email, 'wrong-password');

    const response = await signIn(user.email);

    assert.equal(response.status, 429);
  });

  test('counts no success toward the rate limit', async () => {
    const user = await createUserFixture(server);
    await exhaustRateLimit(server, SIGN_IN_FAILURES_BY_EMAIL, user.email, { remainingCount: 1 });
    await signIn(user.email);

    const response = await signIn(user.email);

    assert.equal(response.status, 201);
  });

  test('lets 30 people behind one client address sign up, mistype and sign in', async () => {
    const client = createHttpClient(server);
    const emails = Array.from({ length: 30 }, (_, index) => `student${index}@example.com`);

    await Promise.all(emails.map((email) => signUp({ email }, client)));
    await Promise.all(emails.map((email) => signIn(email, 'wrong-password', client)));
    const responses = await Promise.all(
      emails.map((email) => signIn(email, FIXTURE_PASSWORD, client)),
    );

    assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([201]));
  });
});

describe('a client address past its rate limit', () => {
  async function createLimitedClient(limit) {
    const client = createHttpClient(server);
    await exhaustRateLimit(server, limit, client.defaults.headers['X-Forwarded-For']);
    return client;
  }

  test('cannot sign up, while another address can', async () => {
    const client = await createLimitedClient(SIGN_UPS_BY_CLIENT);
    const email = 'limited@example.com';

    const response = await signUp({ email }, client);

    assert.equal(response.status, 429);
    assert.equal((await signUp({ email })).status, 201);
  });

  test('cannot sign in, while another address can', async () => {
    const client = await createLimitedClient(SIGN_IN_FAILURES_BY_CLIENT);
    const user = await createUserFixture(server);

    const response = await signIn(user.email, FIXTURE_PASSWORD, client);

    assert.equal(response.status, 429);
    assert.equal((await signIn(user.email)).status, 201);
  });

  test('gets no reset code', async () => {
    const client = await createLimitedClient(RESET_REQUESTS_BY_CLIENT);
    const { email } = await createUserFixture(server);

    const response = await client.post('/api/password-reset-codes', { email });
    await server.waitForJobs();

    assert.equal(response.status, 429);
    assert.deepEqual(server.smtp.listEmailsTo(email), []);
  });
});

describe('sign-out', () => {
  test('revokes only the current session', async () => {
    const user = await createUserWithTwoSessions();

    await user.client.delete('/api/sessions/current');

    assert.equal(await isTokenValid(user.token), false);
    assert.equal(await isTokenValid(user.otherToken), true);
  });

  test('closes the socket of the session', async () => {
    const user = await createUserFixture(server);
    const socket = await openTestSocket(server, user);

    await user.client.delete('/api/sessions/current');

    assert.equal(await socket.waitForCloseCode(), UNAUTHORIZED_CLOSE_CODE);
  });

  test('everywhere revokes every session', async () => {
    const user = await createUserWithTwoSessions();

    await user.client.delete('/api/sessions');

    assert.equal(await isTokenValid(user.token), false);
    assert.equal(await isTokenValid(user.otherToken), false);
  });
});

describe('a password change', () => {
  const change = { currentPassword: FIXTURE_PASSWORD, newPassword: 'new-password' };

  test('replaces the password', async () => {
    const user = await createUserFixture(server);

    await user.client.put('/api/account/password', change);

    assert.equal((await signIn(user.email, change.newPassword)).status, 201);
    assert.equal((await signIn(user.email, change.currentPassword)).status, 401);
  });

  test('revokes the other sessions', async () => {
    const user = await createUserWithTwoSessions();

    await user.client.put('/api/account/password', change);

    assert.equal(await isTokenValid(user.token), true);
    assert.equal(await isTokenValid(user.otherToken), false);
  });

  test('changes nothing without the current password', async () => {
    const user = await createUserFixture(server);

    const response = await user.client.put('/api/account/password', {
      ...change,
      currentPassword: 'wrong-password',
    });

    assert.equal(response.data.error.code, 'INCORRECT_PASSWORD');
    assert.equal((await signIn(user.email)).status, 201);
  });
});

describe('a suspended account', () => {
  async function createSuspendedUser() {
    const user = await createUserFixture(server);
    await runTransaction(server.pool, (transaction) =>
      suspendUser(transaction, user.id, new Date()),
    );
    return user;
  }

  test('loses its sessions', async () => {
    const user = await createSuspendedUser();

    assert.equal(await isTokenValid(user.token), false);
  });

  test('is told where to appeal at sign-in', async () => {
    const user = await createSuspendedUser();

    const response = await signIn(user.email);

    assert.equal(response.data.error.code, 'ACCOUNT_SUSPENDED');
    assert.match(response.data.error.message, /moderation@example\.com/);
  });
});
