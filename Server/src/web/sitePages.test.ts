import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createBrowserClient } from '@tapsake/dev/testing/finderFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

function fetchPage(path) {
  return createBrowserClient(server).get(path);
}

describe('home page', () => {
  for (const typedCode of [' 7k3m-9qxa 2bio ', 'https://example.com/t/7K3M9QXA2B10']) {
    test(`opens the tag page for the typed code "${typedCode}"`, async () => {
      const response = await fetchPage(`/?code=${encodeURIComponent(typedCode)}`);

      assert.equal(response.headers.location, '/t/7K3M9QXA2B10');
    });
  }

  test('keeps a code of the wrong length and names the right length', async () => {
    const response = await fetchPage('/?code=7K3M');

    assert.equal(response.status, 400);
    assert.match(response.data, /value="7K3M".*12 letters and digits/s);
  });
});

describe('link association', () => {
  test('names the iOS app', async () => {
    const response = await fetchPage('/.well-known/apple-app-site-association');

    assert.deepEqual(response.data.applinks.details[0].appIDs, ['DEVTEAM123.app.tapsake']);
  });

  test('names the Android app and its certificates', async () => {
    const response = await fetchPage('/.well-known/assetlinks.json');

    assert.partialDeepStrictEqual(response.data[0].target, {
      package_name: 'app.tapsake',
      sha256_cert_fingerprints: server.context.config.androidCertFingerprints,
    });
  });
});
