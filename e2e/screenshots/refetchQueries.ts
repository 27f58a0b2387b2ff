import type { Phone } from '../support/Phone.ts';

/** Makes every query stale and reconnects, so that the open screen shows a change on the server. */
export async function refetchQueries(phone: Phone): Promise<void> {
  await phone.updateSettings({ network: 'offline' });
  await phone.page.clock.setSystemTime(Date.now() + 60_000);
  await phone.updateSettings({ network: 'online' });
}
