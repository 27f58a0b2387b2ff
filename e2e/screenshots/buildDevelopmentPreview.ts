import { build } from 'vite';

import { PREVIEW_CONFIG } from '../support/buildPreview.ts';

/** Slower than the production build, but React logs its warnings, which fail a screenshot test. */
export default async function buildDevelopmentPreview(): Promise<void> {
  process.env.NODE_ENV = 'development';
  await build({ ...PREVIEW_CONFIG, mode: 'development' });
}
