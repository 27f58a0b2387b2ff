import type { DevServer } from '../startDevServer.ts';
import { seedActivity } from './seedActivity.ts';
import { seedAudits } from './seedAudits.ts';
import { seedCheckouts } from './seedCheckouts.ts';
import { type Seed, seedCoreRecords } from './seedCoreRecords.ts';
import { seedEquipment } from './seedEquipment.ts';
import { seedLoans } from './seedLoans.ts';
import { seedScans } from './seedScans.ts';
import { seedReport, seedSupportThreads } from './seedSupport.ts';
import { seedFinderThreads } from './seedThreads.ts';
import { seedTransfer } from './seedTransfer.ts';

/** Fills an empty database with the test logins and their data. */
export async function seedDatabase(server: DevServer): Promise<Seed> {
  const seed = await seedCoreRecords(server);
  await seedScans(server, seed);
  await seedFinderThreads(server, seed);
  await seedSupportThreads(server, seed);
  await seedReport(server, seed);
  await seedLoans(server, seed);
  await seedTransfer(server, seed);
  await seedCheckouts(server, seed);
  await seedEquipment(server, seed);
  await seedAudits(seed);
  await seedActivity(server, seed);
  return seed;
}
