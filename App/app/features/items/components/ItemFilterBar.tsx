import type { Org } from '@tapsake/data/orgs/schemas';

import { FilterChip, FilterChipRow } from '@app/components/FilterChip';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

import type { ItemSelection } from '../itemSelection';
import { OrgFilterChips } from './OrgFilterChips';
import { StatusFilterChip } from './StatusFilterChip';

interface Props {
  orgs: Org[];
  selection: ItemSelection;
  onChange: (selection: ItemSelection) => void;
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
