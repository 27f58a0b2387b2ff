import type { Locator } from '@playwright/test';

import type { LoginName } from '@tapsake/dev/seed/logins';

import type { Phone } from '../support/Phone.ts';

const CONTROL_ROLES = ['tab', 'button', 'radio', 'checkbox', 'switch'] as const;

/** A seeded login, then the controls that lead to a screen, by the start of their names. */
export type ScreenPath = [LoginName, ...string[]];

export function getControl({ page }: Phone, namePrefix: string): Locator {
  const name = new RegExp(`^${namePrefix}`);
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((union, locator) => union.or(locator))
    .first();
}

export async function pressControls(phone: Phone, namePrefixes: string[]): Promise<void> {
  for (const namePrefix of namePrefixes) await getControl(phone, namePrefix).click();
}

export function getSkeletons({ page }: Phone): Locator {
  return page.getByRole('progressbar', { name: 'Loading', exact: true });
}
