import type { Locator } from '@playwright/test';

import type { LoginName } from '@tapsake/dev/seed/logins';

import type { Phone } from '../support/Phone.ts';

/** A seeded login, then the tabs and buttons that lead to a screen, by the start of their names. */
export type ScreenPath = [LoginName, ...string[]];

export function getControl({ page }: Phone, namePrefix: string): Locator {
  const name = new RegExp(`^${namePrefix}`);
  return page.getByRole('tab', { name }).or(page.getByRole('button', { name })).first();
}

export async function pressControls(phone: Phone, namePrefixes: string[]): Promise<void> {
  for (const namePrefix of namePrefixes) await getControl(phone, namePrefix).click();
}

export function getSkeletons({ page }: Phone): Locator {
  return page.getByRole('progressbar', { name: 'Loading', exact: true });
}
