import { StyleSheet, View } from 'react-native';

import type { PublicItem } from '@tapsake/data/finder/schemas';
import { describePublicStatus } from '@tapsake/data/finder/wording';

import { AppText } from '@app/components/AppText';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { ItemStatusChip } from '@app/features/items/components/ItemStatusChip';
import { getNameVariant } from '@app/features/items/getNameVariant';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { PublicItemPhoto } from './PublicItemPhoto';

function LabelledText({ label, text, detail }: { label: string; text: string; detail?: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.inset, { backgroundColor: colors.sheetCard }]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
      {detail !== undefined && (
        <AppText selectable variant="detail" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function PublicItemCard({ item }: { item: PublicItem }) {
  const { name, isLost, publicNote, contact } = item;
  return (
    <SurfaceCard>
      <PublicItemPhoto item={item} />
      <View style={styles.details}>
        <View>
          <View style={styles.titleRow}>
            <AppText role="heading" variant={getNameVariant(name)} style={styles.title}>
              {name}
            </AppText>
            {isLost && <ItemStatusChip status="lost" />}
          </View>
          <AppText color="textSecondary">{describePublicStatus(item)}</AppText>
        </View>
        {publicNote !== '' && <LabelledText label="Note from the owner" text={publicNote} />}
        {contact && (
          <LabelledText label="Owner" text={contact.displayName} detail={contact.email} />
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
});
