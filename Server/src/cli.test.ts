import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { buildDevEnvironment } from '@tapsake/dev/buildDevEnvironment';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const CLI_PATH = path.join(import.meta.dirname, 'cli.ts');

const server = await setUpTestServer();

function runCli(...cliArguments) {
  const env = { ...process.env, ...buildDevEnvironment(server.context.config) };
  return promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], { env });
}

test('prints the result of the named command for its argument', async () => {
  const { email } = await createUserFixture(server);

  const { stdout } = await runCli('grant-staff', email);

  assert.equal(stdout, `${email} has staff access.\n`);
});

test('prints the usage and exits with code 1 when an argument is missing', async () => {
  const execution = runCli('grant-staff');

  await assert.rejects(execution, {
    code: 1,
    stderr: /^Usage:.*send-loan-reminders.*grant-staff EMAIL/s,
  });
});

test('prints the cause of a failed command without a stack trace', async () => {
  const execution = runCli('grant-staff', 'nobody@example.com');

  await assert.rejects(execution, {
    code: 1,
    stderr: 'No account has the address nobody@example.com.\n',
  });
});
