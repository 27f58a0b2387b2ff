import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { findPackageJSON } from 'node:module';
import path from 'node:path';
import process from 'node:process';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const executeFile = promisify(execFile);

export function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

export function resolvePackagePath(packageName, relativePath) {
  return path.join(findPackageJSON(packageName, import.meta.url), '..', relativePath);
}

/** Runs a React Native CLI command with `options` as `--name=value` flags and returns its stdout. */
export async function runReactNativeCommand(command, options = {}) {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const cliPath = resolvePackagePath('react-native', 'cli.js');
  const { stdout } = await executeFile(process.execPath, [cliPath, command, ...flags], {
    cwd: APP_DIRECTORY,
  });
  return stdout;
}
