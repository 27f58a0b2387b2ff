import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { AppText } from '@app/components/AppText';
import { ScanButton } from '@app/components/ScanButton';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { spacing } from '@app/theme/metrics';

import { ReaderGraphic } from './ReaderGraphic';
import { ResultGraphic } from './ResultGraphic';
import type { ScanSheetState } from './ScanSheetState';

/** Fits the tallest state, so that the sheet keeps its height between states. */
const MIN_CONTENT_HEIGHT = 432;

interface Props {
  state: ScanSheetState;
  onClose: () => void;
}

function SheetButtons({ state: { status, action, skipLabel, onDialogResult }, onClose }: Props) {
  if (status === 'success') return <AppButton label="Done" variant="tonal" onPress={onClose} />;
  if (!action) {
    return <AppButton label={onDialogResult ? 'OK' : 'Cancel'} variant="tonal" onPress={onClose} />;
  }

  const ActionButton = action.startsScan ? ScanButton : AppButton;
  return (
    <View style={styles.buttons}>
      <ActionButton label={action.label} onPress={() => onDialogResult?.(true)} />
      {skipLabel ? (
        <AppButton label={skipLabel} variant="text" onPress={() => onDialogResult?.(false)} />
      ) : (
        <AppButton label="Cancel" variant="text" onPress={onClose} />
      )}
    </View>
  );
}

export function ScanSheetContent({ state, onClose }: Props) {
  const { status, title, message } = state;
  useAnnouncement(`${title}. ${message}`);

  return (
    <View testID="scan-sheet" style={styles.content}>
      <View style={styles.summary}>
        {status === 'waiting' || status === 'pending' ? (
          <ReaderGraphic isWaitingForTag={status === 'waiting'} />
        ) : (
          <ResultGraphic status={status} />
        )}
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      <SheetButtons state={state} onClose={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_CONTENT_HEIGHT, gap: spacing.xl },
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 296, alignSelf: 'center' },
  buttons: { gap: spacing.xs },
});
