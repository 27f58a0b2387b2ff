import { fork } from 'node:child_process';
import path from 'node:path';

import { createServer as createViteServer } from 'vite';

import { runProcess, waitForTerminationSignal } from '@tapsake/server/runProcess';

import { createReminderPlugin } from './createReminderPlugin.ts';
import { printStartupSummary } from './printStartupSummary.ts';
import { type SeededServer, startSeededServer } from './startSeededServer.ts';

const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

function startMetro() {
  const cliUrl = new URL('cli.js', import.meta.resolve('react-native/package.json'));
  const metro = fork(cliUrl, ['start', '--port', METRO_PORT, '--no-interactive'], {
    cwd: path.join(import.meta.dirname, '../App'),
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  process.on('exit', () => metro.kill());
  return metro;
}

async function startPreview({ url, inboxUrl, context }: SeededServer) {
  process.env.VITE_SERVER_URL = url;
  process.env.VITE_INBOX_URL = inboxUrl;
  const configFile = path.join(import.meta.dirname, 'preview/vite.config.ts');
  const preview = await createViteServer({
    configFile,
    plugins: [createReminderPlugin(context)],
    logLevel: 'warn',
    clearScreen: false,
  });
  return preview.listen();
}

await runProcess(async () => {
  const server = await startSeededServer();
  const preview = await startPreview(server);
  const metro = startMetro();
  printStartupSummary({
    'App preview (open this)': preview.resolvedUrls?.local.join(' ') ?? '',
    Server: server.url,
    'Email inbox': server.inboxUrl,
    'Metro, for a phone': `http://localhost:${METRO_PORT}`,
  });

  await waitForTerminationSignal();
  metro.kill();
  await Promise.all([preview.close(), server.stop()]);
});
