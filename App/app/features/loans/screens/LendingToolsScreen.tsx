import { useState } from 'react';

import { hasPermission } from '@tapsake/data/orgs/permissions';

import { FilterChip, FilterChipRow } from '@app/components/FilterChip';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

import { LendingToolList } from '../components/LendingToolList';
import { LendingToolsOffer } from '../components/LendingToolsOffer';
import { useHasLendingTools } from '../hooks/useHasLendingTools';

/** Whose items the tools work on: an organization's, or the user's own when `id` is null. */
interface LendingScope {
  id: string | null;
  name: string;
}

const PERSONAL_SCOPE: LendingScope = { id: null, name: 'Personal' };

export function LendingToolsScreen() {
  const showMenu = useOptionMenu();
  const [scope, setScope] = useState(PERSONAL_SCOPE);
  const hasLendingTools = useHasLendingTools(scope.id);
  const { data: orgs = [] } = useOrgsQuery();
  const eligibleOrgs = orgs.filter(
    (org) => hasPermission(org.role, 'manageItems') && !org.isPlanLapsed,
  );

  const scopeOptions = [PERSONAL_SCOPE, ...eligibleOrgs].map((option) => ({
    label: option.name,
    isSelected: option.id === scope.id,
    onPress: () => setScope(option),
  }));
  const scopeChip = eligibleOrgs.length > 0 && (
    <FilterChipRow>
      <FilterChip
        label={scope.name}
        isActive
        onPress={() => showMenu('Lending tools for', scopeOptions)}
      />
    </FilterChipRow>
  );

  return (
    <ScreenLayout title="Lending Tools">
      {hasLendingTools ? (
        <LendingToolList orgId={scope.id} header={scopeChip} />
      ) : (
        <LendingToolsOffer header={scopeChip} />
      )}
    </ScreenLayout>
  );
}
