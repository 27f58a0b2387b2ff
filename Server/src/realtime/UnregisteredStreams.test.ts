import assert from 'node:assert/strict';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';

import { MAX_UNREGISTERED_STREAM_COUNT, UnregisteredStreams } from './UnregisteredStreams.ts';

function createFullSet() {
  const unregisteredStreams = new UnregisteredStreams();
  const streams = Array.from({ length: MAX_UNREGISTERED_STREAM_COUNT }, () => new PassThrough());
  for (const stream of streams) unregisteredStreams.addStream(stream);
  return { unregisteredStreams, streams };
}

function listDestroyedIndexes(streams) {
  return streams.flatMap((stream, index) => (stream.destroyed ? [index] : []));
}

test('destroys the oldest stream for each one past the limit', () => {
  const { unregisteredStreams, streams } = createFullSet();

  unregisteredStreams.addStream(new PassThrough());
  unregisteredStreams.addStream(new PassThrough());

  assert.deepEqual(listDestroyedIndexes(streams), [0, 1]);
});

test('does not count a removed stream', () => {
  const { unregisteredStreams, streams } = createFullSet();
  unregisteredStreams.removeStream(streams[0]);

  unregisteredStreams.addStream(new PassThrough());

  assert.deepEqual(listDestroyedIndexes(streams), []);
});

test('does not count a closed stream', async () => {
  const { unregisteredStreams, streams } = createFullSet();
  await once(streams[1].destroy(), 'close');

  unregisteredStreams.addStream(new PassThrough());

  assert.deepEqual(listDestroyedIndexes(streams), [1]);
});
