import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { deleteExpiredReservations } from './reservationQueries.ts';

export const TAG_JOBS: JobDefinition[] = [
  {
    name: 'deleteExpiredTagReservations',
    schedule: '40 * * * *',
    run: ({ pool, clock }) => deleteExpiredReservations(pool, clock.getCurrentTime()),
  },
];
