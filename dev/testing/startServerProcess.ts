import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import path from 'node:path';

import { waitUntil } from './waitUntil.ts';

const MAIN_PATH = path.join(import.meta.dirname, '../../Server/src/main.ts');
export const COMPILE_CACHE_DIRECTORY = path.join(os.tmpdir(), 'node-compile-cache');
const STARTUP_TIMEOUT_MS = 90_000;

export interface ProcessOptions {
  nodeOptions?: string[];
  /** In blocks of 512 bytes. A write fails past this file size, as on a full volume. */
  maxFileBlockCount?: number;
}

/** Runs `main.ts` with `environment` and no inherited variable. Rejects if it exits at start. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  { nodeOptions = [], maxFileBlockCount }: ProcessOptions = {},
) {
  const script = `${maxFileBlockCount ? `ulimit -f ${maxFileBlockCount};` : ''} exec "$0" "$@"`;
  const child = spawn('/bin/sh', ['-c', script, process.execPath, ...nodeOptions, MAIN_PATH], {
    env: { ...environment, PORT: '0', NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY },
  });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exit = once(child, 'close').then(() => (hasExited = true));

  function waitForOutput(pattern: RegExp): Promise<string> {
    return waitUntil(() => {
      const match = pattern.exec(output)?.[0];
      if (!match && hasExited) {
        throw new Error(`Server exited with code ${String(child.exitCode)}: ${output}`);
      }
      return match;
    }, STARTUP_TIMEOUT_MS);
  }

  const port = await waitForOutput(/(?<="port":)\d+(?=,"msg":"Server listening")/);
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    getOutput: () => output,
    waitForOutput,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
