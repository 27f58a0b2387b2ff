import { FilterChip, FilterChipRow } from '@app/components/FilterChip';
import { useItemQuery } from '@app/features/items/hooks/useItemQuery';
import { useMembersQuery } from '@app/features/orgs/hooks/useMembersQuery';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import type { RouteParams } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

type ActivityFilter = RouteParams['ActivityLog'];

interface Props {
  filter: ActivityFilter;
  onChange: (changes: Partial<ActivityFilter>) => void;
}

function UserFilterChip({ filter: { orgId, userId }, onChange }: Props) {
  const showMenu = useOptionMenu();
  const { data: members = [] } = useMembersQuery(orgId);
  const memberName = members.find(({ id }) => id === userId)?.displayName ?? 'One person';
  const options = [
    { label: 'Everyone', isSelected: !userId, onPress: () => onChange({ userId: undefined }) },
    ...members.map(({ id, displayName }) => ({
      label: displayName,
      isSelected: id === userId,
      onPress: () => onChange({ userId: id }),
    })),
  ];
  return (
    <FilterChip
      label={userId ? memberName : 'Everyone'}
      isActive={userId !== undefined}
      onPress={() => showMenu('Show activity by', options)}
    />
  );
}

function SelectedItemChip({ itemId, onPress }: { itemId: string; onPress: () => void }) {
  const { data: item } = useItemQuery(itemId);
  return <FilterChip label={item?.name ?? 'One item'} isActive onPress={onPress} />;
}

function ItemFilterChip({ filter: { orgId, itemId }, onChange }: Props) {
  const navigation = useAppNavigation();
  const showMenu = useOptionMenu();
  const openItemPicker = () => navigation.navigate('ActivityItemPicker', { orgId });
  if (!itemId) return <FilterChip label="All items" isActive={false} onPress={openItemPicker} />;

  const options = [
    { label: 'All items', onPress: () => onChange({ itemId: undefined }) },
    { label: 'Another item…', onPress: openItemPicker },
  ];
  return (
    <SelectedItemChip itemId={itemId} onPress={() => showMenu('Show activity for', options)} />
  );
}

export function ActivityFilterBar({ hasUserFilter, ...props }: Props & { hasUserFilter: boolean }) {
  return (
    <FilterChipRow>
      {hasUserFilter && <UserFilterChip {...props} />}
      <ItemFilterChip {...props} />
    </FilterChipRow>
  );
}
