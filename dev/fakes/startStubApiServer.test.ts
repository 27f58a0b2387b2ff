import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';

import { z } from 'zod';

import { createHttpClient } from '../testing/createHttpClient.ts';
import { startStubApiServer } from './startStubApiServer.ts';

const api = await startStubApiServer();
const client = createHttpClient(api);
const schema = z.object({ name: z.string() });
after(() => api.stop());

async function openSocket() {
  const socket = new WebSocket(`${api.url}/socket`);
  await once(socket, 'open');
  return socket;
}

test('returns the latest response whose path pattern matches', async () => {
  api.setResponse('GET', '/api/items/1', { schema, body: { name: 'Keys' } });
  api.setResponse('GET', '/api/items/:itemId', { schema, body: { name: 'Wallet' } });

  const response = await client.get('/api/items/1');

  assert.deepEqual(response.data, { name: 'Wallet' });
});

test('rejects a response body that fails its schema', () => {
  const invalidResponse = { schema, body: { name: 1 } };

  assert.throws(() => api.setResponse('GET', '/api/items', invalidResponse), z.ZodError);
});

test('records the query and body of a request', async () => {
  await client.post('/api/items?dryRun=true', { name: 'Keys' });

  const [request] = api.getRequests('POST', '/api/items');

  assert.deepEqual([request.query, request.body], [{ dryRun: 'true' }, { name: 'Keys' }]);
});

test('echoes a socket event to its sender', async () => {
  const socket = await openSocket();

  socket.send('{"type":"message.send"}');

  const [event] = await once(socket, 'message');
  assert.equal(event.data, '{"type":"message.send"}');
});

test('drops a connection without a closing handshake', async () => {
  const socket = await openSocket();

  api.socket.dropConnections();

  const [event] = await once(socket, 'close');
  assert.equal(event.wasClean, false);
});
