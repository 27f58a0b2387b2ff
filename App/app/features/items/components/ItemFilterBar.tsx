import { type ItemFilter, itemStatusSchema } from '@tapsake/data/items/schemas';
import type { Org } from '@tapsake/data/orgs/schemas';

import { FilterChip, FilterChipRow } from '@app/components/FilterChip';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

import { ITEM_STATUS_STYLES } from './ItemStatusChip';
import { OrgFilterChips } from './OrgFilterChips';

/** Either a filter of the user's own or an organization's items, or the items that they borrow. */
export type ItemSelection = ItemFilter | 'borrowed';

interface Props {
  orgs: Org[];
  selection: ItemSelection;
  onChange: (selection: ItemSelection) => void;
}

function StatusFilterChip({
  filter,
  onChange,
}: {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}) {
  const showMenu = useOptionMenu();
  const statuses = itemStatusSchema.options.filter(
    (status) => filter.orgId !== undefined || status !== 'checked_out',
  );

  function showStatusMenu() {
    showMenu('Status', [
      { label: 'Any status', onPress: () => onChange({ ...filter, status: undefined }) },
      ...statuses.map((status) => ({
        label: ITEM_STATUS_STYLES[status].label,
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

export function ItemFilterBar({ orgs, selection, onChange }: Props) {
  const showMenu = useOptionMenu();

  function showOwnerMenu() {
    showMenu('Show items', [
      { label: 'Personal', onPress: () => onChange({}) },
      ...orgs.map((org) => ({ label: org.name, onPress: () => onChange({ orgId: org.id }) })),
      { label: 'Borrowed', onPress: () => onChange('borrowed') },
    ]);
  }

  if (selection === 'borrowed') {
    return (
      <FilterChipRow>
        <FilterChip label="Borrowed" isActive onPress={showOwnerMenu} />
      </FilterChipRow>
    );
  }
  const org = orgs.find(({ id }) => id === selection.orgId);
  return (
    <FilterChipRow>
      <FilterChip
        label={selection.orgId ? (org?.name ?? 'Organization') : 'Personal'}
        isActive
        onPress={showOwnerMenu}
      />
      {selection.orgId !== undefined && (
        <OrgFilterChips orgId={selection.orgId} filter={selection} onChange={onChange} />
      )}
      <StatusFilterChip filter={selection} onChange={onChange} />
    </FilterChipRow>
  );
}
