export interface ScanMessage {
  title: string;
  message: string;
}

/** A state in which the sheet waits for the user to press a button. */
export interface ScanDialog extends ScanMessage {
  status: 'warning' | 'failure';
  /** Without an action, the sheet can only be closed. */
  action?: { label: string; startsScan?: boolean };
  /** Replaces Cancel with a button that continues without the action. */
  skipLabel?: string;
}

export interface ScanSheetState extends Omit<ScanDialog, 'status'> {
  status: ScanDialog['status'] | 'waiting' | 'pending' | 'success';
  onDialogResult?: (isAccepted: boolean) => void;
}
