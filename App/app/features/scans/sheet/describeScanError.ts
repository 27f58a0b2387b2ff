import { NtagError, type NtagErrorCode } from '@tapsake/ntag';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import { NfcSessionError, type NfcSessionErrorCode } from '@app/services/NfcReader';

import { ScanError } from './ScanError';
import type { ScanDialog } from './ScanSheetState';

export const SCAN_AGAIN_ACTION = { label: 'Try again', startsScan: true };
export const SCAN_ANOTHER_ACTION = { label: 'Scan another tag', startsScan: true };

const TAG_ERROR_DIALOGS: Record<NtagErrorCode, ScanDialog> = {
  unsupported: {
    status: 'failure',
    title: 'Unsupported tag',
    message: 'Use a Tapsake tag, or any NTAG213, NTAG215 or NTAG216 sticker.',
    action: SCAN_ANOTHER_ACTION,
  },
  locked: {
    status: 'failure',
    title: 'This tag is locked',
    message: 'Another app made it read-only or gave it a password.',
    action: SCAN_ANOTHER_ACTION,
  },
  interrupted: {
    status: 'warning',
    title: 'Moved too soon',
    message: 'Hold your phone still and try again.',
    action: SCAN_AGAIN_ACTION,
  },
};

const NO_TAG_DIALOG: ScanDialog = {
  status: 'warning',
  title: 'No tag found',
  message: 'Move your phone slowly over the tag. Metal behind it can block the signal.',
  action: SCAN_AGAIN_ACTION,
};

const SESSION_ERROR_DIALOGS: Record<NfcSessionErrorCode, ScanDialog> = {
  cancelled: NO_TAG_DIALOG,
  timeout: NO_TAG_DIALOG,
  disabled: {
    status: 'warning',
    title: 'NFC is turned off',
    message: 'Turn on NFC in your phone’s settings to scan tags.',
    action: { label: 'Open Settings' },
  },
  unsupported: {
    status: 'failure',
    title: 'This phone has no NFC',
    message: 'You need NFC to link and scan tags. Everything else works here.',
  },
  failed: {
    status: 'failure',
    title: 'Couldn’t start scanning',
    message: 'Your phone’s NFC reader is busy. Wait a moment and try again.',
    action: SCAN_AGAIN_ACTION,
  },
};

export function describeScanError(error: unknown): ScanDialog {
  if (error instanceof ScanError) return error.dialog;
  if (error instanceof NtagError) return TAG_ERROR_DIALOGS[error.code];
  if (error instanceof NfcSessionError) return SESSION_ERROR_DIALOGS[error.code];
  if (hasErrorCode(error, 'TAG_ALREADY_IN_USE')) {
    return {
      status: 'failure',
      title: getErrorMessage(error),
      message: 'It’s linked to another item. Deleting that item frees the tag.',
      action: SCAN_ANOTHER_ACTION,
    };
  }
  if (hasErrorCode(error, 'FORBIDDEN', 'ITEM_ALREADY_TAGGED', 'NOT_FOUND', 'ORG_PLAN_LAPSED')) {
    return { status: 'failure', title: 'Couldn’t finish', message: getErrorMessage(error) };
  }
  return {
    status: 'warning',
    title: hasErrorCode(error, 'NETWORK_ERROR') ? 'No connection' : 'Couldn’t finish',
    message: getErrorMessage(error),
    action: { label: 'Try again' },
  };
}
