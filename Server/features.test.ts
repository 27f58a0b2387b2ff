// `npm test` runs these files in one process, because loading the server's modules takes longer
// than most of them. Each still starts and stops its own server, and can be run on its own.
import { globSync } from 'node:fs';
import { test } from 'node:test';

const testPaths = globSync('src/{features,web}/**/*.test.ts', { cwd: import.meta.dirname });

for (const testPath of testPaths.sort()) {
  await test(testPath, () => import(`./${testPath}`));
}
