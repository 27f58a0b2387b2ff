import type { ItemFilter } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { ScanButton } from '@app/components/ScanButton';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

export function hasChipFilter({ status, siteId, siteKind, holderUserId }: ItemFilter): boolean {
  return [status, siteId, siteKind, holderUserId].some(Boolean);
}

interface Props {
  org: Org | undefined;
  filter: ItemFilter;
  onClearFilters: () => void;
}

export function EmptyItemList({ org, filter, onClearFilters }: Props) {
  const navigation = useAppNavigation();
  const { startScan } = useScanSheet();

  if (filter.search || hasChipFilter(filter)) {
    return (
      <EmptyState
        icon="magnify"
        title="No results"
        message={
          filter.search
            ? 'Try another name, serial number or asset number.'
            : 'No items match these filters.'
        }
      >
        {hasChipFilter(filter) && (
          <AppButton label="Clear filters" variant="tonal" onPress={onClearFilters} />
        )}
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
