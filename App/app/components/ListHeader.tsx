import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme/metrics';

import { AppText } from './AppText';

interface Props {
  /** The small grey heading of the rows. */
  label?: string;
  children: ReactNode;
}

/** Spaces the cards in a PagedList's `header` as ScrollContent spaces its sections. */
export function ListHeader({ label, children }: Props) {
  return (
    <View style={[styles.header, label === undefined && styles.unlabelled]}>
      {children}
      {label !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingTop: spacing.sm },
  unlabelled: { paddingBottom: spacing.lg },
  label: { paddingHorizontal: spacing.lg },
});
