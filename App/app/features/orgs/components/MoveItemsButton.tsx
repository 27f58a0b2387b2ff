import type { Site } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatQuantity } from '@app/utils/formatCounts';

import { useSitesQuery } from '../hooks/useSitesQuery';

/** Moves the items to a chosen site and closes the screen. Closing it otherwise asks first. */
export function MoveItemsButton({ orgId, itemIds }: { orgId: string; itemIds: string[] }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const showMenu = useOptionMenu();
  const showToast = useToast();
  const sitesQuery = useSitesQuery(orgId);
  const sites = sitesQuery.data;
  const quantity = formatQuantity(itemIds.length, 'item');

  const moveMutation = useApiMutation({
    mutationFn: (site: Site | null) =>
      api.post(`/api/orgs/${orgId}/item-moves`, { itemIds, siteId: site?.id ?? null }),
    onSuccess(_response, site) {
      const title = site ? `Moved ${quantity} to ${site.name}` : `Cleared the site of ${quantity}`;
      showToast({ tone: 'success', title });
    },
  });

  useDiscardGuard({ hasUnsavedChanges: itemIds.length > 0, isSaving: moveMutation.isPending });

  function moveItems(site: Site | null) {
    moveMutation.mutate(site, { onSuccess: () => navigation.goBack() });
  }

  function showDestinationMenu() {
    showMenu(`Move ${quantity} to`, [
      ...(sites ?? []).map((site) => ({ label: site.name, onPress: () => moveItems(site) })),
      { label: 'No site', onPress: () => moveItems(null) },
      { label: 'New site…', onPress: () => navigation.navigate('SiteForm', { orgId }) },
    ]);
  }

  if (!sites && (sitesQuery.isError || sitesQuery.isPaused)) {
    return (
      <ListSection>
        <SectionPlaceholder query={sitesQuery} />
      </ListSection>
    );
  }
  return (
    <AppButton
      label={itemIds.length > 0 ? `Move ${quantity} to…` : 'Choose items to move'}
      isDisabled={itemIds.length === 0 || !sites}
      isPending={moveMutation.isPending}
      onPress={showDestinationMenu}
    />
  );
}
