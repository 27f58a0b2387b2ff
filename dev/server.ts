import { runProcess, waitForTerminationSignal } from '@tapsake/server/runProcess';

import { printStartupSummary } from './printStartupSummary.ts';
import { startSeededServer } from './startSeededServer.ts';

await runProcess(async () => {
  const server = await startSeededServer();
  printStartupSummary({ Server: server.url, 'Email inbox': server.inboxUrl });

  await waitForTerminationSignal();
  await server.stop();
});
