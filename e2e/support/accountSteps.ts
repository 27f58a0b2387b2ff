import type { Phone } from './Phone.ts';

export async function openAccountScreen(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.getButton(/^Account:/).click();
}
