import { expect } from '@playwright/test';

import type { Phone } from './Phone.ts';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Presses Scan on the Items tab and taps the item's tag. */
export async function scanItem(
  phone: Phone,
  item: { tagUid: string; tagUrl: string },
): Promise<void> {
  await phone.getButton('Scan').click();
  await phone.tapTag(item);
}

export async function waitForStorageKey(phone: Phone, keyPart: string): Promise<void> {
  await expect
    .poll(
      async () => {
        const keys = await phone.page.evaluate(() => window.phoneControls.listStorageKeys());
        return keys.some((key) => key.includes(keyPart));
      },
      { timeout: DOWNLOAD_TIMEOUT_MS },
    )
    .toBe(true);
}

/** Resolves once the phone has stored the item for use offline. */
export async function waitForCachedItem(phone: Phone, item: { id: string }): Promise<void> {
  await waitForStorageKey(phone, `.item.${item.id}`);
  await waitForStorageKey(phone, '.cursors');
}
