import assert from 'node:assert/strict';
import { utimes } from 'node:fs/promises';
import { beforeEach, describe, test } from 'node:test';

import { buildUploadForm, createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import { createLostItemFixture } from '@tapsake/dev/testing/finderFixtures';
import { runDelayedJobs } from '@tapsake/dev/testing/jobHelpers';
import { listFiles } from '@tapsake/dev/testing/listFiles';
import { acquireLock, waitForBlockedStatements } from '@tapsake/dev/testing/lockHelpers';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { enqueueNotificationEmail } from '../features/notifications/enqueueNotification.ts';
import { enqueueJob } from '../jobs/enqueueJob.ts';
import { setUpDeployment } from './support/setUpDeployment.ts';

const { pool, smtp, fileStorageDirectory, startInstance, waitForJobs, dropServerConnections } =
  await setUpDeployment();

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
  const lock = await acquireLock(pool, 'LOCK TABLE notification_preferences');
  await enqueueEmailTo(user);
  await waitForBlockedStatements(lock.transaction);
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
    using lock = await acquireLock(pool, 'SELECT FROM items FOR UPDATE');
    const request = owner.client.patch(`/api/items/${item.id}`, { name: 'Blue backpack' });
    await waitForBlockedStatements(lock.transaction);

    const exitCode = await terminateWhileBlocked(instance, lock);

    assert.equal(exitCode, 0);
    assert.equal((await request).data.name, 'Blue backpack');
  });

  test('finishes a job in progress', async () => {
    const instance = await startInstance();
    const user = await createUserFixture(instance);
    using lock = await startBlockedEmailJob(user);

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
    // A statement that it had already sent could still record a heartbeat or lock a job.
    await waitUntil(async () => (await dropServerConnections()) === 0);
    lock.release();
    await recoverAbandonedJobs();
    instance = await startInstance();
  }

  test('runs a job again that a killed instance was running', async () => {
    const user = await createUserFixture(instance);
    using lock = await startBlockedEmailJob(user);

    await replaceKilledInstance(lock);
    await waitForJobs();

    assert.equal(smtp.listEmailsTo(user.email).length, 1);
  });

  test('deletes the files of an upload that a killed instance was storing', async () => {
    const { owner, item } = await createLostItemFixture(instance);
    using lock = await acquireLock(pool, 'LOCK TABLE files IN SHARE MODE');
    const form = buildUploadForm(await createImageFixture(), 'photo.jpg');
    const upload = assert.rejects(owner.client.put(`/api/items/${item.id}/photo`, form));
    await waitForBlockedStatements(lock.transaction);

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
    using lock = await acquireLock(pool, 'LOCK TABLE checkouts');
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
    using jobLock = await startBlockedEmailJob(user);
    using resultLock = await acquireLock(pool, 'LOCK TABLE graphile_worker.jobs IN SHARE MODE');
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
