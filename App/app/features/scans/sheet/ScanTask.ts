import { Platform } from 'react-native';

import type { TagConnection } from '@tapsake/ntag';

import { getUpgradeReason, type UpgradeReason } from '@app/features/billing/upgradeReason';
import type { AppServices } from '@app/services/AppServices';
import { NfcSessionError } from '@app/services/NfcReader';
import { runNfcSession } from '@app/services/runNfcSession';

import { describeScanError, SCAN_AGAIN_ACTION } from './describeScanError';
import type { ScanDialog, ScanMessage, ScanSheetState } from './ScanSheetState';

export const READY_PROMPT: ScanMessage = {
  title: 'Ready to scan',
  message: `Hold the ${Platform.OS === 'ios' ? 'top' : 'back'} of your phone against\u00a0the\u00a0tag.`,
};

interface ScanTaskHandlers {
  onStateChange: (state: ScanSheetState) => void;
  /** Resolves when the upgrade screen closes, whether or not the plan has changed. */
  onPlanLimit: (reason: UpgradeReason) => Promise<void>;
}

export function isScanCancellation(error: unknown): boolean {
  return error instanceof NfcSessionError && error.code === 'cancelled';
}

/**
 * One use of the scan sheet, from opening to closing. Once the user closes the sheet, `requestTap`
 * and `showDialog` reject with an error for which `isScanCancellation` is true.
 */
export class ScanTask {
  hasSucceeded = false;
  private readonly abortController = new AbortController();
  private readonly services: AppServices;
  private readonly handlers: ScanTaskHandlers;

  constructor(services: AppServices, handlers: ScanTaskHandlers) {
    this.services = services;
    this.handlers = handlers;
  }

  cancel(): void {
    this.abortController.abort();
  }

  throwIfCancelled(): void {
    if (this.abortController.signal.aborted) throw new NfcSessionError('cancelled');
  }

  showProgress(title: string, message = 'This only takes a moment.'): void {
    this.setState({ status: 'pending', title, message });
  }

  showSuccess(message: ScanMessage): void {
    this.services.haptics.triggerFeedback('success');
    this.hasSucceeded = true;
    this.setState({ status: 'success', ...message });
  }

  /** Resolves to true for the dialog's action and to false for its `skipLabel`. */
  showDialog(dialog: ScanDialog): Promise<boolean> {
    return new Promise((resolve, reject) => {
      this.throwIfCancelled();
      this.setState({ ...dialog, onDialogResult: resolve });
      this.abortController.signal.addEventListener('abort', () =>
        reject(new NfcSessionError('cancelled')),
      );
    });
  }

  /** Shows `prompt`, waits for one tap and runs `operation` while the tag is in the field. */
  requestTap<Result>(
    prompt: ScanMessage,
    operation: (connection: TagConnection) => Promise<Result>,
  ): Promise<Result> {
    const options = {
      prompt: prompt.message,
      signal: this.abortController.signal,
      describeError: (error: unknown) => describeScanError(error).title,
    };
    return runNfcSession(this.services.nfc, options, async (session) => {
      this.setState({ status: 'waiting', ...prompt });
      const result = await operation(await session.waitForTag());
      // Users move the phone away when they feel the haptic, so it follows the last command.
      this.services.haptics.triggerFeedback('impact');
      return result;
    });
  }

  /** Shows each error for which `isRetryable` is true, and runs `step` again on request. */
  async retryOnError<Result>(
    step: () => Promise<Result>,
    isRetryable: (error: unknown) => boolean = () => true,
  ): Promise<Result> {
    for (;;) {
      try {
        return await step();
      } catch (error) {
        if (isScanCancellation(error) || !isRetryable(error)) throw error;
        await this.showError(error);
      }
    }
  }

  /** At a plan limit, offers an upgrade and runs `step` again. If the limit remains, the task ends. */
  async retryAfterUpgrade<Result>(step: () => Promise<Result>): Promise<Result> {
    try {
      return await step();
    } catch (error) {
      const upgradeReason = getUpgradeReason(error);
      if (!upgradeReason) throw error;
      this.throwIfCancelled();
      await this.handlers.onPlanLimit(upgradeReason);
    }

    this.throwIfCancelled();
    return step().catch((error: unknown) => {
      throw getUpgradeReason(error) ? new NfcSessionError('cancelled') : error;
    });
  }

  private async showError(error: unknown): Promise<void> {
    const dialog = describeScanError(error);
    this.services.haptics.triggerFeedback('error');
    await this.showDialog(dialog);
    if (error instanceof NfcSessionError && error.code === 'disabled') {
      await this.services.nfc.openSettings();
      await this.showDialog({ ...dialog, action: SCAN_AGAIN_ACTION });
    }
  }

  private setState(state: ScanSheetState): void {
    if (!this.abortController.signal.aborted) this.handlers.onStateChange(state);
  }
}
