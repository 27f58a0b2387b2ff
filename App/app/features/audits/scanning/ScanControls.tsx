import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { ScanButton } from '@app/components/ScanButton';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { useServices } from '@app/services/ServicesContext';
import { radii, spacing } from '@app/theme/metrics';
import { formatInteger, formatQuantity } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { useLineChangeMutation } from '../hooks/useLineChangeMutation';
import type { AuditReplica } from '../replica/AuditReplica';
import type { ScanFeedback } from './recordTagScan';
import { ScanFeedbackCard } from './ScanFeedbackCard';
import { useAuditScanner } from './useAuditScanner';

function describeFinish(missingCount: number): string {
  const result =
    missingCount > 0
      ? `${formatQuantity(missingCount, 'item')} will be recorded as missing.`
      : 'Everything is accounted for.';
  return `${result} Finishing ends the audit for everyone.`;
}

/** The tally scrolls out of view with the list, so a confirmed scan repeats what remains. */
function buildFeedbackMessage({ outcome, message }: ScanFeedback, missingCount: number): string {
  if (outcome !== 'present') return message;
  return joinDetails(
    message,
    missingCount > 0 ? `${formatInteger(missingCount)} to go` : 'All scanned',
  );
}

interface Props {
  replica: AuditReplica;
  missingCount: number;
  canFinish: boolean;
}

export function ScanControls({ replica, missingCount, canFinish }: Props) {
  const { nfc } = useServices();
  const hasLargeText = useHasLargeText();
  const requestConfirmation = useConfirmation();
  const { isScanning, feedback, startScanning, stopScanning, clearFeedback } =
    useAuditScanner(replica);
  const changeMutation = useLineChangeMutation(replica);
  const finishMutation = useApiMutation({
    mutationFn: () => replica.finishAudit(),
    onSuccess: () => AccessibilityInfo.announceForAccessibility('Audit finished'),
  });
  const mainButtonStyle = !hasLargeText && styles.mainButton;
  // With large text, two stacked buttons and the feedback card would cover the list.
  const isFinishVisible = canFinish && !(hasLargeText && isScanning);

  function buildAction({ undoChange, isNfcDisabled }: ScanFeedback) {
    if (isNfcDisabled) return { label: 'Open Settings', onPress: () => void nfc.openSettings() };
    if (!undoChange) return undefined;
    return {
      label: 'Undo',
      onPress: () => changeMutation.mutate(undoChange, { onSuccess: clearFeedback }),
    };
  }

  async function confirmFinish() {
    stopScanning();
    const isConfirmed = await requestConfirmation({
      title: 'Finish this audit?',
      message: describeFinish(missingCount),
      confirmLabel: 'Finish audit',
    });
    if (isConfirmed) finishMutation.mutate();
  }

  return (
    <>
      {feedback && (
        <ScanFeedbackCard
          {...feedback}
          message={buildFeedbackMessage(feedback, missingCount)}
          action={buildAction(feedback)}
        />
      )}
      {isScanning && !feedback && (
        <ScanFeedbackCard
          outcome="waiting"
          title="Ready to scan"
          message="Hold your phone near each tag."
        />
      )}
      <View style={[styles.buttons, !hasLargeText && styles.row]}>
        {isScanning ? (
          <AppButton
            label={hasLargeText ? 'Pause' : 'Pause scanning'}
            icon="pause"
            variant="tonal"
            onPress={stopScanning}
            style={[styles.pill, mainButtonStyle]}
          />
        ) : (
          <ScanButton label="Scan tags" onPress={startScanning} style={mainButtonStyle} />
        )}
        {isFinishVisible && (
          <AppButton
            label="Finish"
            variant="tonal"
            isPending={finishMutation.isPending}
            onPress={() => void confirmFinish()}
            style={styles.pill}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  mainButton: { flex: 1 },
  pill: { minWidth: 88, minHeight: 52, borderRadius: radii.pill },
});
