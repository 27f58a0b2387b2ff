import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@app/hooks/useBottomInset';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { spacing } from '@app/theme/metrics';

interface Props {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen. It spaces its sections and keeps the focused field visible. */
export function ScrollContent({ children, onRefresh }: Props) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl * 2}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
