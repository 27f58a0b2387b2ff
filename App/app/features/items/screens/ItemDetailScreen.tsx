import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { hasPermission } from '@tapsake/data/orgs/permissions';

import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ListSkeleton, SkeletonBlock } from '@app/components/Skeleton';
import { LastAuditSection } from '@app/features/audits/components/LastAuditSection';
import { CheckoutHistorySection } from '@app/features/checkouts/components/CheckoutHistorySection';
import { CheckoutStatusCard } from '@app/features/checkouts/components/CheckoutStatusCard';
import { EquipmentSection } from '@app/features/equipment/components/EquipmentSection';
import { LendingSection } from '@app/features/loans/components/LendingSection';
import { LoanStatusCard } from '@app/features/loans/components/LoanStatusCard';
import { ItemOrgSection } from '@app/features/orgs/components/ItemOrgSection';
import { ScanHistorySection } from '@app/features/scans/components/ScanHistorySection';
import { TagSection } from '@app/features/tags/components/TagSection';
import { UntaggedStatusCard } from '@app/features/tags/components/UntaggedStatusCard';
import { TransferStatusCard } from '@app/features/transfers/components/TransferStatusCard';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';

import { DeleteItemSection } from '../components/DeleteItemSection';
import { ItemActionRow } from '../components/ItemActionRow';
import { ItemHeader } from '../components/ItemHeader';
import { ItemNumbersSection } from '../components/ItemNumbersSection';
import { LostStatusCard } from '../components/LostStatusCard';
import { useItemQuery } from '../hooks/useItemQuery';

function ItemDetailSkeleton() {
  return (
    <>
      <SkeletonBlock height={220} />
      <SkeletonBlock width="60%" height={28} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const queryClient = useQueryClient();
  const itemQuery = useItemQuery(itemId);
  const item = itemQuery.data;
  const canManage = item !== undefined && hasPermission(item.role, 'manageItems');
  const editAction = { label: 'Edit', onPress: () => navigation.navigate('ItemEdit', { itemId }) };

  return (
    <ScreenLayout title="" rightAction={canManage ? editAction : undefined}>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        {item ? (
          <>
            <View style={styles.summary}>
              <ItemHeader item={item} />
              <LostStatusCard item={item} />
              <LoanStatusCard item={item} />
              <CheckoutStatusCard item={item} />
              <TransferStatusCard item={item} />
              <UntaggedStatusCard item={item} />
              <ItemActionRow item={item} />
            </View>
            <ItemNumbersSection item={item} />
            <ScanHistorySection item={item} />
            <LendingSection item={item} />
            <CheckoutHistorySection item={item} />
            <EquipmentSection item={item} />
            <LastAuditSection item={item} />
            <TagSection item={item} />
            <ItemOrgSection item={item} />
            {canManage && <DeleteItemSection item={item} />}
          </>
        ) : (
          <QueryPlaceholder query={itemQuery} skeleton={<ItemDetailSkeleton />} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
