import { FakeKeyValueStorage } from '@tapsake/dev/fakes/devices/FakeKeyValueStorage';

import { ApiError, createNetworkError, createResponseError } from '@app/api/ApiError';

import { EntryStore } from './EntryStore';
import { OperationQueue } from './OperationQueue';

const CONFLICT_ERROR = new ApiError('ITEM_ALREADY_HELD', 409, 'Held by Ben');
const uploadPayloads = jest.fn();
const singleKind = { name: 'single', upload: uploadPayloads };
const batchedKind = {
  name: 'batched',
  upload: uploadPayloads,
  getBatchKey: () => 'audit',
  findErrorMessage: (payload, messagesByPayload) => messagesByPayload?.[payload],
};
let storage;

/** A paused queue with an entry for each payload. */
async function createQueue(payloads = [], { kind = singleKind, userId = 'maya' } = {}) {
  const queue = new OperationQueue(new EntryStore(storage, userId, [singleKind, batchedKind]), {});
  await Promise.all(payloads.map((payload) => queue.enqueueOperation(kind, payload)));
  return queue;
}

/** Returns the payloads of each request. */
async function drainQueue(queue) {
  queue.resumeUploads();
  await jest.runAllTimersAsync();
  return uploadPayloads.mock.calls.map(([payloads]) => payloads);
}

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

beforeEach(() => {
  jest.useFakeTimers();
  uploadPayloads.mockReset();
  storage = new FakeKeyValueStorage();
});

test('uploads the entries of an earlier launch first, in order', async () => {
  await createQueue(['first', 'second']);

  const requests = await drainQueue(await createQueue(['third']));

  expect(requests).toEqual([['first'], ['second'], ['third']]);
  expect(storage.entries.size).toBe(0);
});

test('leaves the entries of another user in storage', async () => {
  await createQueue(['first'], { userId: 'ben' });

  const requests = await drainQueue(await createQueue());

  expect(requests).toEqual([]);
  expect(storage.entries.size).toBe(1);
});

test.each([
  ['a network error', createNetworkError('timeout')],
  ['401', new ApiError('UNAUTHENTICATED', 401, '')],
  ['429', new ApiError('RATE_LIMITED', 429, '')],
  ['507', new ApiError('STORAGE_UNAVAILABLE', 507, '')],
  ['the 404 page of a proxy', createResponseError(404, '<html>')],
])('repeats an entry before the next one after %s', async (_title, error) => {
  uploadPayloads.mockRejectedValueOnce(error);

  const requests = await drainQueue(await createQueue(['first', 'second']));

  expect(requests).toEqual([['first'], ['first'], ['second']]);
});

test('continues after a rejected entry', async () => {
  uploadPayloads.mockRejectedValueOnce(CONFLICT_ERROR);

  const requests = await drainQueue(await createQueue(['first', 'second']));

  expect(requests).toEqual([['first'], ['second']]);
});

test('keeps the reason of a rejection across a restart', async () => {
  uploadPayloads.mockRejectedValueOnce(CONFLICT_ERROR);
  await drainQueue(await createQueue(['first']));

  const queue = await createQueue();
  await drainQueue(queue);

  expect(queue.listEntries()).toMatchObject([{ payload: 'first', errorMessage: 'Held by Ben' }]);
});

test('keeps a rejection that arrives after submitOperation stopped waiting', async () => {
  uploadPayloads.mockImplementation(
    () => new Promise((_, reject) => setTimeout(reject, 20_000, CONFLICT_ERROR)),
  );
  const queue = await createQueue();

  const [outcome] = await Promise.all([
    queue.submitOperation(singleKind, 'first'),
    drainQueue(queue),
  ]);

  expect(outcome).toBeNull();
  expect(queue.getRejectedCount()).toBe(1);
});

test('uploads consecutive entries of a batched kind 500 at a time', async () => {
  const queue = await createQueue(listIndexes(1_200), { kind: batchedKind });
  await queue.enqueueOperation(singleKind, 'finish');

  const requests = await drainQueue(queue);

  expect(requests.map(({ length }) => length)).toEqual([500, 500, 200, 1]);
});

test('rejects only the invalid entry of a batch', async () => {
  const acceptedPayloads = [];
  uploadPayloads.mockImplementation(async (payloads) => {
    if (payloads.includes(3)) throw new ApiError('INVALID_REQUEST', 400, 'Invalid note');
    acceptedPayloads.push(...payloads);
  });
  const queue = await createQueue(listIndexes(6), { kind: batchedKind });

  await drainQueue(queue);

  expect(acceptedPayloads).toEqual([0, 1, 2, 4, 5]);
  expect(queue.listEntries()).toMatchObject([{ payload: 3, errorMessage: 'Invalid note' }]);
});

test('rejects a batch with one request when the reason concerns every entry', async () => {
  uploadPayloads.mockRejectedValue(new ApiError('NOT_FOUND', 404, 'Not found'));
  const queue = await createQueue(listIndexes(6), { kind: batchedKind });

  const requests = await drainQueue(queue);

  expect(requests).toHaveLength(1);
  expect(queue.getRejectedCount()).toBe(6);
});

test('rejects only the entry that an accepted request did not apply', async () => {
  uploadPayloads.mockResolvedValue({ second: 'Too late' });
  const queue = await createQueue(['first', 'second'], { kind: batchedKind });

  await drainQueue(queue);

  expect(queue.listEntries()).toMatchObject([{ payload: 'second', errorMessage: 'Too late' }]);
});

test('reports the first of consecutive rejections', async () => {
  uploadPayloads.mockRejectedValue(CONFLICT_ERROR);
  const queue = await createQueue(['checkout', 'return']);

  await drainQueue(queue);

  expect(queue.getFirstRejection()).toMatchObject([{ payload: 'checkout' }]);
});

test('does not report the rejection of an earlier launch as new', async () => {
  uploadPayloads.mockRejectedValueOnce(CONFLICT_ERROR);
  await drainQueue(await createQueue(['first']));

  const queue = await createQueue();
  await drainQueue(queue);

  expect(queue.getFirstRejection()).toBeUndefined();
});

test('uploads the stored entries after the first read of them fails', async () => {
  await createQueue(['first']);
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('database is locked'));

  const requests = await drainQueue(await createQueue());

  expect(requests).toEqual([['first']]);
});

test('writes one small value for a new entry of a long queue', async () => {
  const queue = await createQueue(listIndexes(5_000));
  const writeValues = jest.spyOn(storage, 'setMany');

  await queue.enqueueOperation(singleKind, 'last');

  expect(writeValues).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(writeValues.mock.lastCall).length).toBeLessThan(300);
});
