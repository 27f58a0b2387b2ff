import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import sharp from 'sharp';

import { MAX_IMAGE_BYTES } from '@tapsake/data/limits';
import {
  buildUploadForm,
  createImageFixture,
  PDF_FIXTURE,
} from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();
const owner = await createUserFixture(server);

async function uploadPhoto(content) {
  const item = await createItemFixture(server, { owner });
  return owner.client.put(`/api/items/${item.id}/photo`, buildUploadForm(content, 'photo.jpg'));
}

async function fetchImageMetadata(url) {
  const response = await owner.client.get(url, { responseType: 'arraybuffer' });
  return sharp(response.data).metadata();
}

test('rotates a photo upright', async () => {
  const rotatedImage = await sharp(await createImageFixture(64, 48))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const response = await uploadPhoto(rotatedImage);

  const { width, height } = await fetchImageMetadata(response.data.photoUrl);
  assert.deepEqual({ width, height }, { width: 48, height: 64 });
});

test('removes EXIF metadata', async () => {
  const image = await sharp(await createImageFixture())
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 3230/100' } })
    .toBuffer();

  const response = await uploadPhoto(image);

  assert.equal((await fetchImageMetadata(response.data.photoUrl)).exif, undefined);
});

test('makes a square thumbnail', async () => {
  const response = await uploadPhoto(await createImageFixture(900, 600));

  const { width, height } = await fetchImageMetadata(response.data.thumbnailUrl);
  assert.deepEqual({ width, height }, { width: 288, height: 288 });
});

test('judges the file type by content, not by name', async () => {
  const response = await uploadPhoto(PDF_FIXTURE);

  assert.equal(response.data.error.code, 'UNSUPPORTED_FILE');
});

test('reports a truncated image as damaged', async () => {
  const response = await uploadPhoto((await createImageFixture()).subarray(0, 100));

  assert.match(response.data.error.message, /damaged/);
});

test('names the limit when the file is too large', async () => {
  const response = await uploadPhoto(Buffer.alloc(MAX_IMAGE_BYTES + 1));

  assert.equal(response.data.error.message, 'This file is over the 20 MB limit.');
});

test('deletes the stored photo with its item', async () => {
  const { data: item } = await uploadPhoto(await createImageFixture());
  const fileId = item.photoUrl.split('/').at(-2);

  await owner.client.delete(`/api/items/${item.id}`);
  await server.waitForJobs();

  const filePaths = await readdir(server.context.config.fileStorageDirectory, { recursive: true });
  assert.deepEqual(
    filePaths.filter((filePath) => filePath.includes(fileId)),
    [],
  );
});
