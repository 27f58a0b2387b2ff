import { StyleSheet, View } from 'react-native';

import type { Thread } from '@tapsake/data/chat/schemas';

import { AppButton } from '@app/components/AppButton';
import { Footnote } from '@app/components/Footnote';
import { spacing } from '@app/theme/metrics';

import { useBlockMutation } from '../hooks/useBlockMutation';

/** Replaces the composer in a thread that the user cannot write in. */
export function ReadOnlyNotice({ thread, reason }: { thread: Thread; reason: string }) {
  const blockMutation = useBlockMutation(thread.id);
  const canUnblock = !thread.isClosed && thread.blockedBy.some((side) => side === thread.side);
  return (
    <View aria-live="polite" style={styles.notice}>
      <Footnote icon="lock-outline" text={reason} isCentered />
      {canUnblock && (
        <AppButton
          label="Unblock"
          variant="tonal"
          isCompact
          isPending={blockMutation.isPending}
          onPress={() => blockMutation.mutate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg },
});
