import assert from 'node:assert/strict';
import { utimes } from 'node:fs/promises';
import { beforeEach, describe, test } from 'node:test';

import { buildUploadForm, createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';
import { runDelayedJobs } from '@tapsake/dev/testing/jobHelpers';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { enqueueNotificationEmail } from '../features/notifications/enqueueNotification.ts';
import { enqueueJob } from '../jobs/enqueueJob.ts';
import { listFiles } from './support/listFiles.ts';
import { setUpDeployment } from './support/setUpDeployment.ts';

const { pool, smtp, fileStorageDirectory, startInstance, waitForJobs } = await setUpDeployment();

/** Blocks the server's statements on the rows or the table that `lockSql` locks. */
async function acquireLock(lockSql) {
  const client = await pool.connect();
  await client.query(`BEGIN; ${lockSql}`);
  const blockedSql = 'SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))';
  return {
    waitForBlockedPid: () =>
      waitUntil(async () => (await pool.query(blockedSql, [client.processID])).rows[0]?.pid),
    release: () => client.release(true),
  };
}

function enqueueEmailTo(user) {
  return enqueueNotificationEmail(pool, {
    userId: user.id,
    category: 'lost',
    title: 'Green backpack was scanned',
    body: 'Someone scanned its tag.',
    target: { type: 'item', itemId: user.id },
  });
}

/** Resolves when a job that emails `user` is running and waits for the returned lock. */
async function startBlockedEmailJob(user) {
  const lock = await acquireLock('LOCK TABLE notification_preferences');
  await enqueueEmailTo(user);
  await lock.waitForBlockedPid();
  return lock;
}

/** Does what the schedule does once the heartbeats of the stopped job runners have timed out. */
async function recoverAbandonedJobs() {
  await pool.query(`UPDATE job_runners SET heartbeat_at = heartbeat_at - interval '3 minutes'`);
  await enqueueJob(pool, 'unlockAbandonedJobs', {});
}

describe('SIGTERM', () => {
  async function terminateWhileBlocked(instance, lock) {
    const exit = instance.stop('SIGTERM');
    await instance.waitForOutput(/Server stopping/);
    lock.release();
    return exit;
  }

  test('finishes a request in progress', async () => {
    const instance = await startInstance();
    const { owner, item } = await createLostItemFixture(instance);
    const lock = await acquireLock('SELECT FROM items FOR UPDATE');
    const request = owner.client.patch(`/api/items/${item.id}`, { name: 'Blue backpack' });
    await lock.waitForBlockedPid();

    const exitCode = await terminateWhileBlocked(instance, lock);

    assert.equal(exitCode, 0);
    assert.equal((await request).data.name, 'Blue backpack');
  });

  test('finishes a job in progress', async () => {
    const instance = await startInstance();
    const user = await createUserFixture(instance);
    const lock = await startBlockedEmailJob(user);

    const exitCode = await terminateWhileBlocked(instance, lock);

    const lockedJobs = await pool.query(
      'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    );
    assert.equal(exitCode, 0);
    assert.equal(lockedJobs.rowCount, 0);
    assert.equal(smtp.listEmailsTo(user.email).length, 1);
  });
});

describe('recovery', () => {
  let instance;
  beforeEach(async () => (instance ??= await startInstance()));

  async function replaceKilledInstance(lock) {
    await instance.stop('SIGKILL');
    lock.release();
    await recoverAbandonedJobs();
    instance = await startInstance();
  }

  test('runs a job again that a killed instance was running', async () => {
    const user = await createUserFixture(instance);
    const lock = await startBlockedEmailJob(user);

    await replaceKilledInstance(lock);
    await waitForJobs();

    assert.equal(smtp.listEmailsTo(user.email).length, 1);
  });

  test('deletes the files of an upload that a killed instance was storing', async () => {
    const { owner, item } = await createLostItemFixture(instance);
    const lock = await acquireLock('LOCK TABLE files IN SHARE MODE');
    const form = buildUploadForm(await createImageFixture(), 'photo.jpg');
    const upload = assert.rejects(owner.client.put(`/api/items/${item.id}/photo`, form));
    await lock.waitForBlockedPid();

    await replaceKilledInstance(lock);
    await upload;
    const abandonedPaths = await listFiles(fileStorageDirectory);
    await Promise.all(abandonedPaths.map((filePath) => utimes(filePath, 0, 0)));
    await enqueueJob(pool, 'deleteAbandonedUploads', {});
    await runDelayedJobs(pool);

    assert.equal(abandonedPaths.length, 3);
    assert.deepEqual(await listFiles(fileStorageDirectory), []);
  });

  test('serves other requests while more exports are stalled than the pool has connections', async () => {
    const { id, owner } = await createOrgFixture(instance);
    const lock = await acquireLock('LOCK TABLE checkouts');
    const exports = Array.from({ length: 15 }, () =>
      owner.client.get(`/api/orgs/${id}/exports/checkouts`),
    );
    await waitUntil(
      async () => (await pool.query('SELECT FROM activities')).rowCount === exports.length,
    );

    const response = await owner.client.get('/health');

    lock.release();
    await Promise.all(exports);
    assert.equal(response.status, 204);
  });

  test('keeps running jobs when a connection drops while it records a job’s result', async () => {
    const user = await createUserFixture(instance);
    const jobLock = await startBlockedEmailJob(user);
    const resultLock = await acquireLock('LOCK TABLE graphile_worker.jobs IN SHARE MODE');
    jobLock.release();

    await waitUntil(async () => {
      const { rowCount } = await pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'delete%'`,
      );
      return rowCount;
    });
    resultLock.release();
    await enqueueEmailTo(user);

    assert.ok(await waitUntil(() => smtp.listEmailsTo(user.email)[1]));
  });
});
