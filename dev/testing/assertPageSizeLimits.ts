import assert from 'node:assert/strict';
import { gzipSync } from 'node:zlib';

import type { DevServer } from '../startDevServer.ts';
import { createHttpClient } from './createHttpClient.ts';

const MAX_PAGE_BYTES = 14_000;
const MAX_BYTES_WITH_SCRIPT = 30_000;

/** Checks the gzipped size of `html`, which includes its CSS, alone and with its script. */
export async function assertPageSizeLimits(server: DevServer, html: string): Promise<void> {
  const scriptPath = /<script type="module" src="(.+?)"/.exec(html)?.[1];
  assert.ok(scriptPath, 'html has no module script');
  const script = await createHttpClient(server).get<string>(scriptPath);

  const pageByteCount = gzipSync(html).length;
  const totalByteCount = pageByteCount + gzipSync(script.data).length;
  assert.ok(pageByteCount <= MAX_PAGE_BYTES, `pageByteCount is ${pageByteCount}`);
  assert.ok(totalByteCount <= MAX_BYTES_WITH_SCRIPT, `totalByteCount is ${totalByteCount}`);
}
