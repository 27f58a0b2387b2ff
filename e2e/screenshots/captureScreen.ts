import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Phone } from '../support/Phone.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const MAX_FRAME_COUNT = 6;

// The last variant is the default one, so the test continues in it.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;
type Variant = (typeof VARIANTS)[number];

/**
 * Writes `screenshots/<name>-<colorScheme>-<width>.png`. `name` may start with a directory.
 * Any element that matches `subject` is scrolled into view in each variant.
 */
export async function captureScreen(page: Page, name: string, subject?: Locator): Promise<void> {
  await expect(page.getByTestId('loading-view')).toHaveCount(0);
  await expect(page.getByLabel('System banner')).toBeHidden();

  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await subject?.evaluateAll((elements) => elements[0]?.scrollIntoView({ block: 'center' }));
    await writeFrame(page, name, variant);
  }
}

/** Opens, captures and cancels a menu in each variant, since a menu keeps its initial colours. */
export async function captureMenu(phone: Phone, openMenu: () => Promise<void>, name: string) {
  // The screen's header can have a Cancel button too.
  const cancelButtons = phone.getButton('Cancel');
  for (const variant of VARIANTS) {
    await applyVariant(phone.page, variant);
    const initialCount = await cancelButtons.count();
    await openMenu();
    await expect(cancelButtons).toHaveCount(initialCount + 1);
    await writeFrame(phone.page, name, variant);
    await cancelButtons.last().click();
    await expect(cancelButtons).toHaveCount(initialCount);
  }
}

/** Like `captureScreen`, once the phone shows `expectedText`. */
export async function captureWithText(phone: Phone, expectedText: string | RegExp, name: string) {
  await expect(phone.getText(expectedText).first()).toBeVisible();
  await captureScreen(phone.page, name);
}

async function applyVariant(page: Page, { colorScheme, width, height }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
}

async function writeFrame(page: Page, name: string, { colorScheme, width }: Variant) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${width}.png`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, await captureStableFrame(page));
}

/** Returns the first frame that equals its predecessor, or the last one if a spinner is running. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  // A phone has no pointer, so nothing may show a hover state.
  await page.mouse.move(0, 0);
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const nextFrame = await page.screenshot({ animations: 'disabled' });
    if (nextFrame.equals(frame)) break;
    frame = nextFrame;
  }
  return frame;
}
