import assert from 'node:assert/strict';
import { mkdtempDisposableSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import {
  APP_DIRECTORY,
  executeFile,
  resolvePackagePath,
  runReactNativeCommand,
} from './appProject.mjs';

const MAX_BYTECODE_BYTE_COUNT = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|Server|App\/testing)\/|\.test\.tsx?$/;
const HERMESC_PATHS = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
  'win32-x64': 'hermesc/win64-bin/hermesc.exe',
};

const hostPlatform = `${process.platform}-${process.arch}`;
const hermescPath = HERMESC_PATHS[hostPlatform];
const outputDirectory = mkdtempDisposableSync(path.join(tmpdir(), 'tapsake-bundles-'));
after(() => outputDirectory.remove());

/** Returns paths relative to the repository root. */
function listBundledSources(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative(path.dirname(APP_DIRECTORY), source).replaceAll(path.sep, '/'));
}

describe('release bundle', { concurrency: true }, () => {
  for (const platform of ['ios', 'android']) {
    describe(platform, () => {
      const bundlePath = path.join(outputDirectory.path, `${platform}.js`);

      before(() =>
        runReactNativeCommand('bundle', {
          platform,
          dev: false,
          // Xcode and Gradle also leave minification to hermesc.
          minify: false,
          'entry-file': 'index.js',
          'bundle-output': bundlePath,
          'sourcemap-output': `${bundlePath}.map`,
        }),
      );

      test('contains the native services and no development code', () => {
        const sources = listBundledSources(`${bundlePath}.map`);

        const unexpectedSources = sources.filter((name) => DEVELOPMENT_SOURCE_PATTERN.test(name));

        assert.ok(sources.includes('App/app/services/native/nativeServices.ts'));
        assert.deepEqual(unexpectedSources, []);
      });

      const skip = !hermescPath && `hermes-compiler has no binary for ${hostPlatform}`;
      test('compiles to at most 6.5 MB of Hermes bytecode', { skip }, async (context) => {
        const compilerPath = resolvePackagePath('hermes-compiler', hermescPath);
        const bytecodePath = `${bundlePath}.hbc`;
        const flags = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath];

        await executeFile(compilerPath, [...flags, bundlePath]);

        const { size } = statSync(bytecodePath);
        context.diagnostic(`${platform} bytecode: ${size} bytes`);
        assert.ok(size <= MAX_BYTECODE_BYTE_COUNT);
      });
    });
  }
});
