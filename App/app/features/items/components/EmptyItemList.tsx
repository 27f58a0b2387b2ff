import type { ItemFilter } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { ScanButton } from '@app/components/ScanButton';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { hasChipFilter } from '../itemSelection';
import { NoMatchesState } from './NoMatchesState';

interface Props {
  org: Org | undefined;
  filter: ItemFilter;
  onClearFilters: () => void;
}

export function EmptyItemList({ org, filter, onClearFilters }: Props) {
  const navigation = useAppNavigation();
  const { startScan } = useScanSheet();

  const clearButton = hasChipFilter(filter) && (
    <AppButton label="Clear filters" variant="tonal" onPress={onClearFilters} />
  );

  if (filter.search) return <NoMatchesState>{clearButton}</NoMatchesState>;
  if (hasChipFilter(filter)) {
    return (
      <EmptyState
        icon="filter-variant"
        tone="neutral"
        title="No results"
        message="No items match these filters."
      >
        {clearButton}
      </EmptyState>
    );
  }
  if (org && !hasPermission(org.role, 'manageItems')) {
    return (
      <EmptyState
        illustration="emptyItems"
        title="No items yet"
        message="Tools appear here once the Owner or an Admin adds them."
      />
    );
  }
  return (
    <EmptyState
      illustration="emptyItems"
      title="No items yet"
      message="Stick a tag on something you’d hate to lose, then tap it with your phone."
    >
      <ScanButton label="Link your first tag" onPress={() => startScan({ orgId: org?.id })} />
      {org && (
        <AppButton
          label="Import a spreadsheet"
          variant="text"
          onPress={() => navigation.navigate('CsvImport', { orgId: org.id })}
        />
      )}
    </EmptyState>
  );
}
