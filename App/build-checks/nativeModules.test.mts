import assert from 'node:assert/strict';
import { existsSync, globSync, mkdtempDisposableSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { readAppFile, resolvePackagePath, runReactNativeCommand } from './appProject.mjs';

test('autolinking finds every native dependency on both platforms', async () => {
  const expectedNames = Object.keys(JSON.parse(readAppFile('package.json')).dependencies).filter(
    (name) => existsSync(resolvePackagePath(name, 'android/src')),
  );

  const { dependencies } = JSON.parse(await runReactNativeCommand('config'));

  const linkedNames = Object.values(dependencies)
    .filter(({ platforms }) => platforms.ios && platforms.android)
    .map(({ name }) => name);
  assert.deepEqual(linkedNames.toSorted(), expectedNames.toSorted());
});

test('codegen generates the native interfaces for both platforms', async () => {
  using outputDirectory = mkdtempDisposableSync(path.join(tmpdir(), 'tapsake-codegen-'));

  await runReactNativeCommand('codegen', { platform: 'all', outputPath: outputDirectory.path });

  const findOutputFiles = (name) => globSync(path.join(outputDirectory.path, '**', name));
  const [iosProviderPath] = findOutputFiles('RCTThirdPartyComponentsProvider.mm');
  assert.match(readFileSync(iosProviderPath, 'utf8'), /RNMBXMapView/);
  assert.equal(findOutputFiles('NativeNfcManagerSpec.java').length, 1);
});
