import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ListSection } from '@app/components/ListSection';
import { spacing } from '@app/theme/metrics';

export function IgnoredColumnsSection({ headers }: { headers: string[] }) {
  if (headers.length === 0) return null;
  return (
    <ListSection title="Ignored columns" footer="Nothing in these columns is saved.">
      <AppText style={styles.headers}>{headers.join(', ')}</AppText>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  headers: { padding: spacing.lg },
});
