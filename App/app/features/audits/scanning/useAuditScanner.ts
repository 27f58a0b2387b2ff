import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { TagConnection } from '@tapsake/ntag';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { describeScanError } from '@app/features/scans/sheet/describeScanError';
import type { HapticKind } from '@app/services/Haptics';
import { NfcSessionError } from '@app/services/NfcReader';
import { scanTagsContinuously } from '@app/services/runNfcSession';
import { useServices } from '@app/services/ServicesContext';

import { formatProgress } from '../formatProgress';
import type { AuditReplica } from '../replica/AuditReplica';
import { recordTagScan, type ScanFeedback } from './recordTagScan';

const HAPTICS_BY_OUTCOME: Record<ScanFeedback['outcome'], HapticKind> = {
  present: 'success',
  repeated: 'impact',
  unexpected: 'warning',
  failed: 'error',
};

function describeReaderError(error: unknown): ScanFeedback {
  const { title, message } = describeScanError(error);
  const code = error instanceof NfcSessionError ? error.code : null;
  if (code === 'disabled') {
    return { outcome: 'failed', title, message: 'Turn it on to scan.', isNfcDisabled: true };
  }
  if (code === 'unsupported') {
    return { outcome: 'failed', title, message: 'Tap an item to mark it present.' };
  }
  return { outcome: 'failed', title, message };
}

/** While `isScanning` and on screen, records every tag that the reader detects. */
export function useAuditScanner(replica: AuditReplica) {
  const { nfc, haptics } = useServices();
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const [isScanning, setIsScanning] = useState(false);
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);

  const describeProgress = useEffectEvent(
    () => `${formatProgress(replica.getState().audit.tally)} scanned`,
  );

  /** Returns the text for the iOS system sheet, which covers the screen. */
  const presentFeedback = useEffectEvent((newFeedback: ScanFeedback): string => {
    const text = [newFeedback.title, newFeedback.message, describeProgress()].join('\n');
    setFeedback(newFeedback);
    haptics.triggerFeedback(HAPTICS_BY_OUTCOME[newFeedback.outcome]);
    AccessibilityInfo.announceForAccessibility(text);
    return text;
  });

  const handleTag = useEffectEvent(async ({ uid }: TagConnection) =>
    presentFeedback(await recordTagScan(replica, uid, user.id)),
  );

  useEffect(() => {
    if (!isScanning || !isFocused) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const prompt = `Hold your phone near each tag\n${describeProgress()}`;
    void scanTagsContinuously(nfc, { prompt, signal }, handleTag)
      .catch((error: unknown) => presentFeedback(describeReaderError(error)))
      .finally(() => {
        if (!signal.aborted) setIsScanning(false);
      });
    return () => abortController.abort();
  }, [isScanning, isFocused, nfc]);

  function startScanning() {
    setFeedback(null);
    setIsScanning(true);
  }

  return {
    isScanning,
    feedback,
    startScanning,
    stopScanning: () => setIsScanning(false),
    clearFeedback: () => setFeedback(null),
  };
}
