import type { ScanDialog } from './ScanSheetState';

/** Stops a scan task with a `dialog` for the user. */
export class ScanError extends Error {
  readonly dialog: ScanDialog;

  constructor(dialog: ScanDialog) {
    super(dialog.title);
    this.dialog = dialog;
  }
}
