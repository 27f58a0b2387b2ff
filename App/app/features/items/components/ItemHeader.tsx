import { StyleSheet, View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { AppText } from '@app/components/AppText';
import { spacing } from '@app/theme/metrics';

import { describeOwnership } from '../describeItem';
import { getNameVariant } from '../getNameVariant';
import { ItemPhoto } from './ItemPhoto';
import { ItemStatusChip } from './ItemStatusChip';

export function ItemHeader({ item }: { item: Item }) {
  return (
    <View style={styles.header}>
      <ItemPhoto item={item} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant={getNameVariant(item.name)} style={styles.title}>
            {item.name}
          </AppText>
          <ItemStatusChip status={item.status} />
        </View>
        <AppText variant="detail" color="textSecondary">
          {describeOwnership(item)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  texts: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
