import { hash } from 'node:crypto';
import path from 'node:path';

import esbuild from 'esbuild';

const BROWSER_TARGETS = ['chrome100', 'firefox115', 'safari15.4'];

async function bundleAsset(entryPath: string): Promise<string> {
  const { outputFiles } = await esbuild.build({
    entryPoints: [path.join(import.meta.dirname, entryPath)],
    target: BROWSER_TARGETS,
    format: 'esm',
    charset: 'utf8',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** `path` changes with the content, so a browser can cache the script without revalidating it. */
async function buildScript(entryPath: string) {
  const text = await bundleAsset(entryPath);
  return { text, path: `/assets/${hash('sha256', text).slice(0, 16)}.js` };
}

async function buildStylesheet(entryPath: string) {
  const text = await bundleAsset(entryPath);
  return { text, policySource: `'sha256-${hash('sha256', text, 'base64')}'` };
}

/** A page inlines its stylesheet, so that it is usable after one response. */
export const STYLESHEETS = {
  page: await buildStylesheet('styles/page.css'),
  thread: await buildStylesheet('styles/thread.css'),
};

export const SCRIPTS = {
  tagPage: await buildScript('browser/tagPage.ts'),
  threadPage: await buildScript('browser/threadPage.ts'),
};

await esbuild.stop();
