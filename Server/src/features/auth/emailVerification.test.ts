import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  createVerificationCodeFixture,
  resetPassword,
} from '@tapsake/dev/testing/emailCodeFixtures';
import { listDeliveredEmails } from '@tapsake/dev/testing/notificationHelpers';
import { readEmailedCode } from '@tapsake/dev/testing/readEmailedCode';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { type UserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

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

describe('a verification code', () => {
  test('verifies the address, also when pasted with spaces', async () => {
    const { user, code } = await createVerificationCodeFixture(server);

    await submitCode(user, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    assert.equal(await isEmailVerified(user), true);
  });

  test('works on the fifth attempt', async () => {
    const { user, code } = await createVerificationCodeFixture(server);
    await submitWrongCodes(user, code, 4);

    const response = await submitCode(user, code);

    assert.equal(response.status, 200);
  });

  test('stops working after five wrong attempts', async () => {
    const { user, code } = await createVerificationCodeFixture(server);
    await submitWrongCodes(user, code, 5);

    const response = await submitCode(user, code);

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal(await isEmailVerified(user), false);
  });

  test('expires after 15 minutes', async () => {
    server.clock.setTime('2027-05-01T10:00:00Z');
    const { user, code } = await createVerificationCodeFixture(server);

    server.clock.setTime('2027-05-01T10:15:00Z');
    const response = await submitCode(user, code);

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal(await isEmailVerified(user), false);
  });

  test('is not sent again by PUT while it works', async () => {
    const { user } = await createVerificationCodeFixture(server);

    await user.client.put('/api/account/verification-code');

    assert.equal((await listDeliveredEmails(server, user.email)).length, 1);
  });

  test('is replaced by PUT once it is out of attempts', async () => {
    const { user, code } = await createVerificationCodeFixture(server);
    await submitWrongCodes(user, code, 5);

    await user.client.put('/api/account/verification-code');

    const response = await submitCode(user, await readEmailedCode(server, user.email));
    assert.equal(response.status, 200);
  });

  test('resets no password', async () => {
    const { user, code } = await createVerificationCodeFixture(server);

    const response = await resetPassword(server, user.email, code);

    assert.equal(response.data.error.code, 'INVALID_CODE');
    assert.equal(await isEmailVerified(user), false);
  });
});
