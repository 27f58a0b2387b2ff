import { randomUUID } from 'node:crypto';

import { writeFileContent } from '@tapsake/server/features/files/fileContent';

import type { DevServer } from '../startDevServer.ts';
import { buildManualPdf } from './buildManualPdf.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getDateFromToday, insertRow } from './seedHelpers.ts';

const WARRANTY_DAY_COUNT = 3 * 365;

async function seedDates(server: DevServer, { items }: Seed): Promise<void> {
  const records = [
    { item: items.drill, installDayOffset: -727, inspectionDayOffset: 3 },
    { item: items.ladder, installDayOffset: -400, inspectionDayOffset: 12 },
    { item: items.compressor, installDayOffset: -1300, inspectionDayOffset: -5 },
    { item: items.generator, installDayOffset: -210, inspectionDayOffset: 155 },
  ];
  for (const { item, installDayOffset, inspectionDayOffset } of records) {
    await insertRow(server, 'equipment_records', {
      item_id: item.id,
      install_date: getDateFromToday(installDayOffset),
      warranty_end: getDateFromToday(installDayOffset + WARRANTY_DAY_COUNT),
      next_inspection: getDateFromToday(inspectionDayOffset),
    });
  }
}

async function seedServiceEntries(server: DevServer, { users, items }: Seed): Promise<void> {
  const serviceEntries = [
    { item: items.drill, dayOffset: -362, note: 'Annual electrical test passed' },
    { item: items.drill, dayOffset: -140, note: 'Replaced the chuck' },
    { item: items.drill, dayOffset: -6, note: 'New 5 Ah battery' },
    { item: items.generator, dayOffset: -27, note: 'Changed the oil and air filter' },
  ];
  for (const { item, dayOffset, note } of serviceEntries) {
    await insertRow(server, 'service_entries', {
      id: randomUUID(),
      item_id: item.id,
      date: getDateFromToday(dayOffset),
      note,
      by_user_id: users.admin.id,
    });
  }
}

async function seedManual(server: DevServer, { items }: Seed): Promise<void> {
  const fileId = randomUUID();
  const content = buildManualPdf();
  await writeFileContent(server.context, fileId, 'original', content);
  await insertRow(server, 'files', {
    id: fileId,
    name: 'Drill guide.pdf',
    mime_type: 'application/pdf',
    byte_count: content.length,
  });
  await insertRow(server, 'manuals', {
    id: randomUUID(),
    item_id: items.drill.id,
    file_id: fileId,
  });
}

export async function seedEquipment(server: DevServer, seed: Seed): Promise<void> {
  await seedDates(server, seed);
  await seedServiceEntries(server, seed);
  await seedManual(server, seed);
}
