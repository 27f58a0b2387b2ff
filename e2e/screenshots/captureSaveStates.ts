import { expect, type Locator } from '@playwright/test';

import type { Phone } from '../support/Phone.ts';
import { captureScreen } from './captureScreen.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';

/** Delays every change. The returned function fails the delayed requests with a network error. */
async function suspendChanges({ page }: Phone): Promise<() => void> {
  const failure = Promise.withResolvers<undefined>();
  await page.route('**/api/**', async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await failure.promise;
    await route.abort();
  });
  return () => failure.resolve(undefined);
}

/** Presses `saveControl`, and captures `saves/<name>-pending` and `saves/<name>-failed`. */
export async function captureSaveStates(phone: Phone, saveControl: Locator, name: string) {
  const failChanges = await suspendChanges(phone);
  await saveControl.click();
  await captureScreen(phone.page, `saves/${name}-pending`, phone.page.getByRole('progressbar'));

  await disableAutoDismissal(phone.page);
  failChanges();
  const errorText = phone.getText(/needs a connection/);
  await expect(errorText).toBeVisible();
  await captureScreen(phone.page, `saves/${name}-failed`, errorText);
}
