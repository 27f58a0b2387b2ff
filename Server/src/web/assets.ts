import { hash } from 'node:crypto';
import path from 'node:path';

import esbuild from 'esbuild';

const BROWSER_TARGETS = ['chrome100', 'firefox115', 'safari15.4'];

async function buildAsset(entryPath: string) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [path.join(import.meta.dirname, entryPath)],
    target: BROWSER_TARGETS,
    format: 'esm',
    charset: 'utf8',
    bundle: true,
    minify: true,
    write: false,
  });
  const text = outputFiles.map((file) => file.text).join('');
  return { text, digest: hash('sha256', text, 'base64') };
}

/** A page inlines its stylesheet, so that it is usable after one response. */
export const STYLESHEETS = {
  page: await buildAsset('styles/page.css'),
};

export const SCRIPTS = {};

await esbuild.stop();
