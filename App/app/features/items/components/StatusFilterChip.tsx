import { type ItemFilter, itemStatusSchema } from '@tapsake/data/items/schemas';

import { FilterChip } from '@app/components/FilterChip';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

import { ITEM_STATUS_STYLES } from './ItemStatusChip';

interface Props {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function StatusFilterChip({ filter, onChange }: Props) {
  const showMenu = useOptionMenu();
  const statuses = itemStatusSchema.options.filter(
    (status) => filter.orgId !== undefined || status !== 'checked_out',
  );

  function showStatusMenu() {
    showMenu('Status', [
      {
        label: 'Any status',
        isSelected: !filter.status,
        onPress: () => onChange({ ...filter, status: undefined }),
      },
      ...statuses.map((status) => ({
        label: ITEM_STATUS_STYLES[status].label,
        isSelected: status === filter.status,
        onPress: () => onChange({ ...filter, status }),
      })),
    ]);
  }

  return (
    <FilterChip
      label={filter.status ? ITEM_STATUS_STYLES[filter.status].label : 'Status'}
      isActive={filter.status !== undefined}
      onPress={showStatusMenu}
    />
  );
}
