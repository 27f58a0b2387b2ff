import { runTransaction } from '../../database/runTransaction.ts';
import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { expireTransfers } from './expireTransfers.ts';

export const TRANSFER_JOBS: JobDefinition[] = [
  {
    name: 'expireTransfers',
    schedule: '5 * * * *',
    run: ({ pool, clock }) =>
      runTransaction(pool, (transaction) => expireTransfers(transaction, clock.getCurrentTime())),
  },
];
