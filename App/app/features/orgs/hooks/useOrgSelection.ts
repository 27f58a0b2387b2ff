import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Org } from '@tapsake/data/orgs/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { useServices } from '@app/services/ServicesContext';

import { ORGS_PATH } from './useOrgsQuery';

/** The organization that the Organization tab shows. The selection is persisted. */
export function useOrgSelection() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `selectedOrgId.v1.${useCurrentUser().id}`;
  const { data: selectedOrgId, isPending } = useQuery({
    queryKey: [storageKey],
    queryFn: () => storage.getItem(storageKey),
    networkMode: 'always',
  });

  /** An organization that the user has just created or joined shows before the list is refetched. */
  async function selectOrg(org: Org) {
    queryClient.setQueryData<Org[]>([ORGS_PATH], (orgs = []) =>
      orgs.some(({ id }) => id === org.id) ? orgs : [...orgs, org],
    );
    queryClient.setQueryData([storageKey], org.id);
    await storage.setItem(storageKey, org.id);
  }

  return { selectedOrgId, isSelectionLoaded: !isPending, selectOrg };
}
