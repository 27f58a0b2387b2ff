import type { DevServer } from '../startDevServer.ts';
import { seedItems } from './seedItems.ts';
import { seedOrg } from './seedOrg.ts';
import { seedUsers } from './seedUsers.ts';

/** Creates the records that every other part of the seed references. */
export async function seedCoreRecords(server: DevServer) {
  const users = await seedUsers(server);
  const org = await seedOrg(server, users);
  const items = await seedItems(server, users, org);
  return { users, org, items };
}

export type Seed = Awaited<ReturnType<typeof seedCoreRecords>>;
