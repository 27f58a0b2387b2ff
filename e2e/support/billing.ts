import type { Locator } from '@playwright/test';

import type { Phone } from './Phone.ts';

export async function openPlans(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.getButton(/^Plans/).click();
}

export async function selectPlan(phone: Phone, name: 'Free' | 'Pro' | 'Business'): Promise<void> {
  await phone.page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** A button on the approval page of the fake PayPal. */
export function getPayPalButton(phone: Phone, name: string): Locator {
  return phone.page.frameLocator('iframe').getByRole('button', { name });
}
