import { after, afterEach } from 'node:test';

import { startTestServer, type TestServer } from './startTestServer.ts';

/** Starts one server for the calling `node --test` file, and stops it after the last test. */
export async function setUpTestServer(): Promise<TestServer> {
  const server = await startTestServer();
  afterEach(() => server.clock.resetTime());
  after(() => server.stop());
  return server;
}
