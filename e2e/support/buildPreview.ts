import path from 'node:path';

import { build, type InlineConfig } from 'vite';

export const PREVIEW_CONFIG: InlineConfig = {
  configFile: path.join(import.meta.dirname, '../../dev/preview/vite.config.ts'),
  logLevel: 'error',
};

export default async function buildPreview(): Promise<void> {
  await build(PREVIEW_CONFIG);
}
