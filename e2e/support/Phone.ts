import type { FileChooser, Locator, Page } from '@playwright/test';
import dayjs from 'dayjs';

import { SimulatedTag, type SimulatedTagOptions } from '@tapsake/dev/fakes/nfc/SimulatedTag';
import type { DeviceSettings } from '@tapsake/dev/preview/state/deviceSettings';
import type { DeviceLog } from '@tapsake/dev/preview/state/PhoneControls';

/** Tag options, or an item fixture, which stands for the tag on that item. */
type TagSource = SimulatedTagOptions | { tagUid: string; tagUrl: string };

function getTagOptions(source: TagSource): SimulatedTagOptions {
  return 'tagUid' in source ? { uid: source.tagUid, url: source.tagUrl } : source;
}

/** The app in the preview, and the simulated hardware around it. */
export class Phone {
  readonly page: Page;
  private readonly appUrl: string;

  constructor(page: Page, appUrl: string) {
    this.page = page;
    this.appUrl = appUrl;
  }

  /** A string matches the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Skips the screens that stay mounted behind the current one. A string matches the whole text. */
  getText(text: string | RegExp): Locator {
    const foreground = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(foreground);
  }

  async openTab(name: 'Items' | 'Inbox' | 'Organization' | 'More'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Storage, device settings and tag memory survive a restart. */
  async restartApp(initialUrl?: string): Promise<void> {
    const url = new URL(this.appUrl);
    if (initialUrl) url.searchParams.set('initialUrl', initialUrl);
    await this.page.goto(url.href);
  }

  updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate((value) => window.phoneControls.updateSettings(value), changes);
  }

  /** Waits until the app asks for a tag, and resolves to its UID. One UID keeps one memory. */
  async tapTag(tag: TagSource = {}): Promise<string> {
    await this.page.waitForFunction(() => window.phoneControls.hasOpenNfcSession());
    return this.page.evaluate((value) => window.phoneControls.tapTag(value), getTagOptions(tag));
  }

  /** A copy of the tag with its current memory, which another phone can tap. */
  async readTag(tag: TagSource): Promise<SimulatedTag> {
    return new SimulatedTag(
      await this.page.evaluate((value) => window.phoneControls.readTag(value), getTagOptions(tag)),
    );
  }

  /** Delivers `url` to the running app, as a universal link does. */
  openLink(url: string): Promise<void> {
    return this.page.evaluate((value) => window.phoneControls.openLink(value), url);
  }

  getLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.phoneControls.getLog());
  }

  async pressLatestNotification(): Promise<void> {
    await this.page.waitForFunction(() => window.phoneControls.getLog().notifications.length > 0);
    await this.page.evaluate(() => window.phoneControls.pressLatestNotification());
  }

  /** Presses `trigger`, which opens the photo library or document picker, and picks `file`. */
  async pickFile(trigger: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(file);
  }

  /** Picks `date` (`YYYY-MM-DD`) in the open date picker. */
  async pickDate(date: string): Promise<void> {
    const calendar = this.page.getByRole('group', { name: 'Calendar' });
    const visibleMonth = await calendar.getAttribute('data-month');
    const monthOffset = dayjs(date).startOf('month').diff(visibleMonth, 'month');
    for (let index = 0; index < Math.abs(monthOffset); index += 1) {
      await calendar.getByLabel(monthOffset > 0 ? 'Next month' : 'Previous month').click();
    }
    await calendar.getByLabel(dayjs(date).format('D MMMM YYYY'), { exact: true }).click();
  }

  /** Waits for the share sheet, closes it, and returns the shared file or text. */
  async receiveShare(): Promise<{ name: string; mimeType: string; content: Buffer }> {
    const sheet = this.page.getByRole('dialog', { name: 'System share sheet' });
    await sheet.getByRole('button', { name: 'Done' }).click();
    const share = (await this.getLog()).shares.at(-1);
    if (!share) throw new Error('The share sheet opened, but DeviceLog.shares is empty');
    const bytes = await this.page.evaluate(async (uri) => (await fetch(uri)).bytes(), share.uri);
    return { name: share.name, mimeType: share.mimeType, content: Buffer.from(bytes) };
  }
}
