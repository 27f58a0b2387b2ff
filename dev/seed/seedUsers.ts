import dayjs from 'dayjs';

import type { DevServer } from '../startDevServer.ts';
import { createUserFixture } from '../testing/userFixtures.ts';
import { SEED_LOGINS } from './logins.ts';
import { createRecords, LOCAL_TIME_ZONE } from './seedHelpers.ts';

export function seedUsers(server: DevServer) {
  return createRecords(SEED_LOGINS, (login) =>
    createUserFixture(server, {
      ...login,
      timeZone: LOCAL_TIME_ZONE,
      isStaff: login === SEED_LOGINS.staff,
      paidUntil: login.plan === 'free' ? null : dayjs().add(3, 'weeks').toISOString(),
    }),
  );
}

export type SeedUsers = Awaited<ReturnType<typeof seedUsers>>;
