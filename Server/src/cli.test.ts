import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { buildDevEnvironment } from '@tapsake/dev/buildDevEnvironment';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const CLI_PATH = path.join(import.meta.dirname, 'cli.ts');

const server = await setUpTestServer();

function runCli(...cliArguments) {
  const env = buildDevEnvironment(server.context.config);
  return promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], { env });
}

test('passes its argument to the named command', async () => {
  const user = await createUserFixture(server);

  await runCli('grant-staff', user.email);

  assert.equal((await user.client.get('/api/account')).data.isStaff, true);
});

test('prints the result of the command', async () => {
  const owner = await createUserFixture(server);
  const item = await createItemFixture(server, { owner });
  const loan = { id: randomUUID(), borrowerName: 'Leo', dueAt: '2020-01-01' };
  await owner.client.post(`/api/items/${item.id}/loans`, loan);

  const { stdout } = await runCli('send-loan-reminders');

  assert.equal(stdout, 'Reminders queued: 1\n');
});

test('prints the usage and exits with code 1 when an argument is missing', async () => {
  const execution = runCli('grant-staff');

  await assert.rejects(execution, { code: 1, stderr: /^Usage:.*grant-staff EMAIL/s });
});

test('prints the cause of a failed command without a stack trace', async () => {
  const execution = runCli('grant-staff', 'nobody@example.com');

  await assert.rejects(execution, {
    code: 1,
    stderr: 'No account has the address nobody@example.com.\n',
  });
});
