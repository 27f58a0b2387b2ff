import type { Org } from '@tapsake/data/orgs/schemas';

import { FilterChip, FilterChipRow } from '@app/components/FilterChip';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

import type { ItemSelection } from '../itemSelection';
import { OrgFilterChips } from './OrgFilterChips';
import { StatusFilterChip } from './StatusFilterChip';

interface Props {
  orgs: Org[];
  selection: ItemSelection;
  /** Hides the chips that narrow the list. */
  hasNoItems: boolean;
  onChange: (selection: ItemSelection) => void;
}

function getOwnerLabel(selection: ItemSelection, orgs: Org[]): string {
  if (selection === 'borrowed') return 'Borrowed';
  if (!selection.orgId) return 'Personal';
  return orgs.find(({ id }) => id === selection.orgId)?.name ?? 'Organization';
}

export function ItemFilterBar({ orgs, selection, hasNoItems, onChange }: Props) {
  const showMenu = useOptionMenu();
  const isBorrowed = selection === 'borrowed';
  const orgId = isBorrowed ? undefined : selection.orgId;

  function showOwnerMenu() {
    showMenu('Show items', [
      { label: 'Personal', isSelected: !isBorrowed && !orgId, onPress: () => onChange({}) },
      ...orgs.map((org) => ({
        label: org.name,
        isSelected: org.id === orgId,
        onPress: () => onChange({ orgId: org.id }),
      })),
      { label: 'Borrowed', isSelected: isBorrowed, onPress: () => onChange('borrowed') },
    ]);
  }

  return (
    <FilterChipRow>
      <FilterChip label={getOwnerLabel(selection, orgs)} isActive onPress={showOwnerMenu} />
      {!isBorrowed && !hasNoItems && (
        <>
          {orgId !== undefined && (
            <OrgFilterChips orgId={orgId} filter={selection} onChange={onChange} />
          )}
          <StatusFilterChip filter={selection} onChange={onChange} />
        </>
      )}
    </FilterChipRow>
  );
}
