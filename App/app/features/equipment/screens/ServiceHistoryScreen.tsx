import { hasPermission } from '@tapsake/data/orgs/permissions';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { ListHeader } from '@app/components/ListHeader';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useItemQuery } from '@app/features/items/hooks/useItemQuery';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ItemIdentityCard } from '../components/ItemIdentityCard';
import { ServiceEntryRow } from '../components/ServiceEntryRow';
import { useServiceEntriesQuery } from '../hooks/useServiceEntriesQuery';

export function ServiceHistoryScreen({ route, navigation }: ScreenProps<'ServiceHistory'>) {
  const { itemId } = route.params;
  const item = useItemQuery(itemId).data;
  const entriesQuery = useServiceEntriesQuery(itemId);
  const canManage = item !== undefined && hasPermission(item.role, 'manageItems');
  const openForm = () => navigation.navigate('EquipmentRecordEdit', { itemId });

  return (
    <ScreenLayout
      title="Service History"
      rightAction={canManage ? { label: 'Edit', onPress: openForm } : undefined}
    >
      <PagedList
        query={entriesQuery}
        header={
          item && (
            <ListHeader>
              <ItemIdentityCard item={item} />
            </ListHeader>
          )
        }
        renderRow={(entry) => <ServiceEntryRow entry={entry} />}
        leadingWidth={30}
        emptyState={
          <EmptyState
            icon="wrench"
            title="No service entries"
            message="Repairs, checks and new parts will be listed here."
          >
            {canManage && <AppButton label="Add an entry" onPress={openForm} />}
          </EmptyState>
        }
      />
    </ScreenLayout>
  );
}
