import { StyleSheet, View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { usePendingTransfer } from '@app/features/transfers/hooks/usePendingTransfer';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { useItemLostMutation } from '../hooks/useItemLostMutation';
import { ActionTile } from './ActionTile';
import { ChatTile } from './ChatTile';

export function ItemActionRow({ item }: { item: Item }) {
  const itemId = item.id;
  const navigation = useAppNavigation();
  const lostMutation = useItemLostMutation(itemId);
  const pendingTransfer = usePendingTransfer(item);
  const canManage = hasPermission(item.role, 'manageItems');

  return (
    <View style={styles.row}>
      <ActionTile
        icon="alert-circle-outline"
        label="Mark lost"
        isDisabled={item.status === 'lost'}
        isPending={lostMutation.isPending}
        onPress={() => lostMutation.mutate(true)}
      />
      {canManage && (
        <>
          <ActionTile
            icon="hand-extended-outline"
            label="Lend"
            isDisabled={item.status !== 'active'}
            onPress={() => navigation.navigate('Lend', { itemId })}
          />
          <ActionTile
            icon="swap-horizontal"
            label="Transfer"
            isDisabled={item.loan !== null || item.checkout !== null || pendingTransfer !== null}
            onPress={() => navigation.navigate('Transfer', { itemId })}
          />
          <ChatTile itemId={itemId} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
