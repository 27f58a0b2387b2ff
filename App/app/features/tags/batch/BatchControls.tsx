import { StyleSheet, View } from 'react-native';

import type { ItemSummary } from '@tapsake/data/items/schemas';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { NoticeCard } from '@app/components/NoticeCard';
import { ScanButton } from '@app/components/ScanButton';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { useServices } from '@app/services/ServicesContext';
import { radii, spacing } from '@app/theme/metrics';

import { NextItemCard } from './NextItemCard';
import { useBatchLinking } from './useBatchLinking';

interface Props {
  /** The untagged items, in the order of tagging. */
  items: ItemSummary[];
  onTagged: (itemId: string) => void;
  onSkip: (itemId: string) => void;
}

export function BatchControls({ items, onTagged, onSkip }: Props) {
  const { nfc } = useServices();
  const hasLargeText = useHasLargeText();
  const { isScanning, lastResult, startScanning, stopScanning } = useBatchLinking(items, onTagged);
  const [nextItem] = items;
  // NoticeCard announces only errors.
  useAnnouncement(lastResult?.tone === 'success' ? lastResult.title : undefined);
  if (!nextItem) return null;

  return (
    <BottomBar>
      {lastResult && (
        <NoticeCard
          tone={lastResult.tone}
          title={lastResult.title}
          message={hasLargeText ? undefined : lastResult.message}
        />
      )}
      {lastResult?.isNfcDisabled ? (
        <AppButton label="Open Settings" variant="tonal" onPress={() => void nfc.openSettings()} />
      ) : (
        <NextItemCard item={nextItem} isScanning={isScanning} />
      )}
      <View style={styles.buttons}>
        <AppButton
          label="Skip"
          variant="tonal"
          onPress={() => onSkip(nextItem.id)}
          style={styles.pill}
        />
        {isScanning ? (
          <AppButton
            label="Pause"
            icon="pause"
            variant="tonal"
            onPress={stopScanning}
            style={[styles.pill, styles.mainButton]}
          />
        ) : (
          <ScanButton label="Start tagging" onPress={startScanning} style={styles.mainButton} />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
  pill: { minWidth: 80, minHeight: 52, borderRadius: radii.pill },
});
