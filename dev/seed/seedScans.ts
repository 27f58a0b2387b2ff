import type { DevServer } from '../startDevServer.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getPastTime, insertRow } from './seedHelpers.ts';

export const CAFE_PIN_COLUMNS = { lat: 51.52617, lng: -0.07812, accuracy_m: 12 };
export const PARK_PIN_COLUMNS = { lat: 51.53659, lng: -0.03897, accuracy_m: 20 };

export async function seedScans(server: DevServer, { users, items }: Seed): Promise<void> {
  const scans = [
    { item_id: items.backpack.id, scanned_at: getPastTime(14, 'minutes'), ...CAFE_PIN_COLUMNS },
    { item_id: items.backpack.id, scanned_at: getPastTime(13, 'hours') },
    { item_id: items.backpack.id, scanned_at: getPastTime(9, 'days'), by_user_id: users.pro.id },
    { item_id: items.dog.id, scanned_at: getPastTime(26, 'hours') },
    { item_id: items.dog.id, scanned_at: getPastTime(20, 'days'), ...PARK_PIN_COLUMNS },
    { item_id: items.keys.id, scanned_at: getPastTime(8, 'days'), by_user_id: users.pro.id },
    { item_id: items.wallet.id, scanned_at: getPastTime(3, 'hours') },
    { item_id: items.wallet.id, scanned_at: getPastTime(3, 'days'), by_user_id: users.free.id },
    { item_id: items.drill.id, scanned_at: getPastTime(3, 'hours'), by_user_id: users.member.id },
  ];
  for (const scan of scans) {
    await insertRow(server, 'scans', { ...scan, anonymous: !scan.by_user_id });
  }
  await server.pool.query(
    'UPDATE items SET last_scanned_at = (SELECT max(scanned_at) FROM scans WHERE item_id = items.id)',
  );
}
