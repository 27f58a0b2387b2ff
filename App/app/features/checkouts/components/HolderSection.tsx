import { StyleSheet, View } from 'react-native';

import type { Holder } from '@tapsake/data/checkouts/schemas';
import type { ItemSummary } from '@tapsake/data/items/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { UserAvatar } from '@app/components/UserAvatar';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { ItemStatusChip } from '@app/features/items/components/ItemStatusChip';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@app/theme/metrics';
import { formatQuantity } from '@app/utils/formatCounts';
import { formatTimeOrDay } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

function HeldItemRow({ item }: { item: ItemSummary }) {
  const { siteName, checkout, status } = item;
  return (
    <ItemRow
      item={item}
      detail={joinDetails(siteName, checkout && `Since ${formatTimeOrDay(checkout.checkedOutAt)}`)}
      trailing={status === 'lost' && <ItemStatusChip status={status} />}
      hasChevron
    />
  );
}

function HolderHeading({ holder: { id, displayName, itemCount } }: { holder: Holder }) {
  const isCurrentUser = useCurrentUser().id === id;
  return (
    <View style={styles.heading}>
      <UserAvatar name={displayName} size={30} />
      <AppText role="heading" variant="sectionTitle" numberOfLines={2} style={styles.name}>
        {isCurrentUser ? `${displayName} (you)` : displayName}
      </AppText>
      <AppText
        variant="detail"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatQuantity(itemCount, 'item')}
      </AppText>
    </View>
  );
}

export function HolderSection({ orgId, holder }: { orgId: string; holder: Holder }) {
  const { id: holderUserId, displayName, itemCount, items } = holder;
  const navigation = useAppNavigation();

  function openAllItems() {
    navigation.navigate('FilteredItemList', {
      title: displayName,
      filter: { orgId, holderUserId },
    });
  }

  return (
    <View style={styles.section}>
      <HolderHeading holder={holder} />
      <ListSection leadingWidth={44}>
        {items.map((item) => (
          <HeldItemRow key={item.id} item={item} />
        ))}
        {itemCount > items.length && (
          <ListRow
            title={`See all ${formatQuantity(itemCount, 'item')}`}
            titleColor="primary"
            onPress={openAllItems}
          />
        )}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
