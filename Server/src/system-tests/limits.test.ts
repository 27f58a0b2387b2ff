import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { describe, test } from 'node:test';

import sharp from 'sharp';

import * as limits from '@tapsake/data/limits';
import {
  createFoundThreadFixture,
  fetchMessages,
  postAttachment,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { buildUploadForm, PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { listFiles } from '@tapsake/dev/testing/listFiles';
import { openTestSocket } from '@tapsake/dev/testing/openTestSocket';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { setUpDeployment } from './support/setUpDeployment.ts';
import { startUpload } from './support/startUpload.ts';

const MAX_PEAK_MEMORY_BYTES = 512_000_000;

const { pool, fileStorageDirectory, startInstance } = await setUpDeployment();
const instance = await startInstance({
  nodeOptions: [
    '--max-old-space-size=256',
    `--import=${import.meta.resolve('./support/reportPeakMemory.ts')}`,
  ],
});
const { owner, item, threadId } = await createFoundThreadFixture(instance);
const org = await createOrgFixture(instance);

const patchItem = (changes) => owner.client.patch(`/api/items/${item.id}`, changes);
const putPhoto = (content) =>
  owner.client.put(`/api/items/${item.id}/photo`, buildUploadForm(content, 'photo.png'));
const postImport = (content) =>
  org.owner.client.post(`/api/orgs/${org.id}/imports`, buildUploadForm(content, 'items.csv'));
const buildPdf = (byteCount) => ({
  content: Buffer.concat([PDF_FIXTURE], byteCount),
  fileName: 'manual.pdf',
});
const countFiles = async () => (await listFiles(fileStorageDirectory)).length;

describe('a request past a limit', () => {
  const REQUESTS_BY_LIMIT = [
    ['name', '120 characters', () => patchItem({ name: 'x'.repeat(121) })],
    ['public note', '200 characters', () => patchItem({ publicNote: 'x'.repeat(201) })],
    ['message', '4000 characters', () => postMessage(owner, threadId, 'x'.repeat(4_001))],
    ['JSON body', '1 MB', () => patchItem({ name: 'x'.repeat(limits.MAX_JSON_BODY_BYTES) })],
    ['image', '20 MB', () => putPhoto(Buffer.alloc(limits.MAX_IMAGE_BYTES + 1))],
    ['image', '110 megapixel', async () => putPhoto(await createBlankPng(11_000, 10_001))],
    ['PDF', '50 MB', () => postAttachment(owner, threadId, buildPdf(limits.MAX_PDF_BYTES + 1))],
    ['CSV', '50 MB', () => postImport(Buffer.alloc(limits.MAX_CSV_BYTES + 1, 'Name\n'))],
    ['CSV', '100,000 rows', () => postImport('Name\n'.padEnd(limits.MAX_CSV_BYTES, 'Drill\n'))],
  ];

  function createBlankPng(width, height) {
    return sharp(Buffer.alloc(width * height), { raw: { width, height, channels: 1 } })
      .toColorspace('b-w')
      .png({ compressionLevel: 1 })
      .toBuffer();
  }

  for (const [inputName, limitText, sendRequest] of REQUESTS_BY_LIMIT) {
    test(`names the ${inputName} limit of ${limitText}`, async () => {
      const response = await sendRequest();

      assert.match(response.data.error.message, new RegExp(limitText));
      assert.equal(await countFiles(), 0);
    });
  }

  test('closes a socket on a frame over 64 kB', async () => {
    const { socket, waitForCloseCode } = await openTestSocket(instance, owner);

    socket.send('x'.repeat(limits.MAX_SOCKET_FRAME_BYTES + 1));

    assert.equal(await waitForCloseCode(), 1009);
  });
});

describe('a body without Content-Length', () => {
  function startOversizedUpload() {
    const upload = startUpload(owner, item);
    upload.body.write(Buffer.alloc(limits.MAX_IMAGE_BYTES + limits.MAX_JSON_BODY_BYTES));
    return upload;
  }

  test('is rejected before it ends once it exceeds the JSON limit', async () => {
    const body = new PassThrough();
    body.write(' '.repeat(limits.MAX_JSON_BODY_BYTES + 1));

    const response = await owner.client.patch(`/api/items/${item.id}`, body, {
      headers: { 'Content-Type': 'application/json' },
    });

    assert.match(response.data.error.message, /1 MB/);
    body.end();
  });

  for (const [path, contentType] of [
    ['/', 'application/x-www-form-urlencoded'],
    ['/api/billing/webhook', 'text/plain'],
  ]) {
    test(`is rejected before it ends once ${contentType} for ${path} exceeds 1 MB`, async () => {
      const body = new PassThrough();
      body.write(' '.repeat(limits.MAX_JSON_BODY_BYTES + 1));

      const response = await owner.client.post(path, body, {
        headers: { 'Content-Type': contentType },
      });

      assert.equal(response.status, 413);
      body.end();
    });
  }

  test('is rejected before it ends once it exceeds the image limit', async () => {
    const { body, response } = startOversizedUpload();

    assert.match((await response).data.error.message, /20 MB/);
    body.end();
  });

  test('leaves no temporary file when its client disconnects after the rejection', async () => {
    const { request } = await startOversizedUpload().response;

    request.destroy();

    assert.ok(await waitUntil(async () => (await countFiles()) === 0));
  });
});

describe('a client that stops', () => {
  test('deletes the temporary file of an aborted upload', async () => {
    const { response, abortUpload } = startUpload(owner, item);
    await waitUntil(countFiles);

    abortUpload();

    await assert.rejects(response);
    assert.ok(await waitUntil(async () => (await countFiles()) === 0));
  });

  test('drops a socket whose client does not read its events', async () => {
    for (let index = 0; index < 20; index++) {
      await postMessage(owner, threadId, '語'.repeat(limits.MAX_MESSAGE_LENGTH));
    }
    const { socket, sendEvent, waitForCloseCode } = await openTestSocket(instance, owner);

    socket.pause();
    await waitUntil(() => {
      sendEvent({ type: 'thread.resume', threadId, afterSequence: 0 });
      return socket.readyState !== socket.OPEN;
    });

    assert.equal(await waitForCloseCode(), 1006);
  });
});

test('stays under 512 MB through all of the requests above', async () => {
  process.kill(instance.pid, 'SIGUSR2');

  const peakMemoryBytes = Number(await instance.waitForOutput(/(?<=peakMemoryBytes )\d+\n/));

  assert.ok(peakMemoryBytes < MAX_PEAK_MEMORY_BYTES, `peakMemoryBytes is ${peakMemoryBytes}`);
});

describe('a file directory that cannot be written', () => {
  async function assertAttachmentIsRejected(failingInstance) {
    const { finder, threadId } = await createFoundThreadFixture(failingInstance);

    const response = await postAttachment(finder, threadId, buildPdf(1_000_000));

    assert.equal(response.data.error.code, 'STORAGE_UNAVAILABLE');
    assert.deepEqual(await fetchMessages(finder, threadId), []);
    assert.equal((await pool.query('SELECT FROM files')).rowCount, 0);
  }

  test('leaves no record or partial file when the space runs out during a write', async () => {
    await assertAttachmentIsRejected(await startInstance({ maxFileBlockCount: 100 }));

    assert.equal(await countFiles(), 0);
  });

  test('leaves no record when no file can be created', async () => {
    // Permissions do not restrict root, so a regular file replaces the directory.
    await rm(fileStorageDirectory, { recursive: true });
    await writeFile(fileStorageDirectory, '');

    await assertAttachmentIsRejected(instance);
  });
});
