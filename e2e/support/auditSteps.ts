import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

import type { Phone } from './Phone.ts';

export async function openAuditList(phone: Phone): Promise<void> {
  await phone.openTab('Organization');
  await phone.getButton(/^Audits/).click();
}

export async function openLatestAudit(phone: Phone, siteName: string): Promise<void> {
  await openAuditList(phone);
  await phone.getText(siteName).first().click();
}

/** Starts from the audit list. */
export async function startSiteAudit(phone: Phone, siteName: string): Promise<void> {
  await phone.getButton('New audit').click();
  await phone.page.getByRole('radio', { name: siteName }).click();
  await phone.getButton('Start audit').click();
}

/** Starts the reader once, then taps each item and waits until the screen confirms it. */
export async function scanExpectedItems(
  phone: Phone,
  items: { name: string; tagUid: string; tagUrl: string }[],
): Promise<void> {
  await phone.getButton('Scan tags').click();
  for (const item of items) {
    await phone.tapTag(item);
    await expect(phone.getButton(new RegExp(`^${item.name} .*Present$`))).toBeAttached();
  }
}

export async function finishOpenAudit(phone: Phone): Promise<void> {
  await phone.getButton('Finish').click();
  await phone.getButton('Finish audit').click();
  await expect(phone.getButton('Open PDF')).toBeVisible();
}

export async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
