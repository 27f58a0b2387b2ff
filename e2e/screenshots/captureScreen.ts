import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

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

/** Writes `screenshots/<name>-<colorScheme>-<width>.png`. `name` may start with a directory. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByTestId('loading-view')).toHaveCount(0);
  await expect(page.getByLabel('System banner')).toBeHidden();

  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${width}.png`);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, await captureStableFrame(page));
  }
}

/** Like `captureScreen`, once the phone shows `expectedText`. */
export async function captureWithText(phone: Phone, expectedText: string | RegExp, name: string) {
  await expect(phone.getText(expectedText).first()).toBeVisible();
  await captureScreen(phone.page, name);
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
