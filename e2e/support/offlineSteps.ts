import { expect } from '@playwright/test';

import type { Phone } from './Phone.ts';

/** Presses Scan on the Items tab and taps the item's tag. */
export async function scanItem(
  phone: Phone,
  item: { tagUid: string; tagUrl: string },
): Promise<void> {
  await phone.getButton('Scan').click();
  await phone.tapTag(item);
}

/** Resolves once the phone has stored the item for use offline. */
export async function waitForCachedItem(phone: Phone, item: { id: string }): Promise<void> {
  await expect
    .poll(() => phone.page.evaluate(() => window.phoneControls.listStorageKeys()))
    .toContainEqual(expect.stringContaining(`.item.${item.id}`));
}
