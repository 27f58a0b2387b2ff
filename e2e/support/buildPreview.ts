import path from 'node:path';

import { build, type InlineConfig } from 'vite';

export const PREVIEW_CONFIG: InlineConfig = {
  configFile: path.join(import.meta.dirname, '../../dev/preview/vite.config.ts'),
  mode: 'development',
  logLevel: 'error',
};

export default async function buildPreview(): Promise<void> {
  // Only React's development build logs the warnings that fail a test.
  process.env.NODE_ENV = 'development';
  await build(PREVIEW_CONFIG);
}
