import { useEffect, useState } from 'react';

import type { Org } from '@tapsake/data/orgs/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { useServices } from '@app/services/ServicesContext';

import type { ItemSelection } from '../components/ItemFilterBar';

/** The filters of the Items tab. The chosen organization survives a restart. */
export function useItemSelection(orgs: Org[] | undefined) {
  const { storage } = useServices();
  const storageKey = `itemListOrgId.v1.${useCurrentUser().id}`;
  const [selection, setSelection] = useState<ItemSelection>({});

  useEffect(() => {
    void storage.getItem(storageKey).then((orgId) => {
      if (orgId) setSelection({ orgId });
    });
  }, [storage, storageKey]);

  function changeSelection(newSelection: ItemSelection) {
    setSelection(newSelection);
    if (newSelection !== 'borrowed') void storage.setItem(storageKey, newSelection.orgId ?? '');
  }

  const orgId = selection === 'borrowed' ? undefined : selection.orgId;
  const org = orgs?.find(({ id }) => id === orgId);
  const hasLeftOrg = orgId !== undefined && orgs !== undefined && !org;
  return { selection: hasLeftOrg ? {} : selection, org, changeSelection };
}
