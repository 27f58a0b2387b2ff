import { createHttpClient } from './createHttpClient.ts';
import { readEmailedCode } from './readEmailedCode.ts';
import type { TestServer } from './startTestServer.ts';
import { createUserFixture } from './userFixtures.ts';

export function requestResetCode(server: TestServer, email: string) {
  return createHttpClient(server).post('/api/password-reset-codes', { email });
}

export function resetPassword(
  server: TestServer,
  email: string,
  code: string,
  newPassword = 'new-password',
) {
  return createHttpClient(server).post('/api/password-resets', { email, code, newPassword });
}

/** Inserts an unverified user who has received a verification code. */
export async function createVerificationCodeFixture(server: TestServer) {
  const user = await createUserFixture(server, { isEmailVerified: false });
  await user.client.post('/api/account/verification-code');
  return { user, code: await readEmailedCode(server, user.email) };
}

/** Inserts an unverified user who has received a password reset code. */
export async function createResetCodeFixture(server: TestServer) {
  const user = await createUserFixture(server, { isEmailVerified: false });
  await requestResetCode(server, user.email);
  return { user, code: await readEmailedCode(server, user.email) };
}
