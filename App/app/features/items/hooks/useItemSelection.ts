import { useEffect, useState } from 'react';

import type { Org } from '@tapsake/data/orgs/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { useServices } from '@app/services/ServicesContext';

import type { ItemSelection } from '../itemSelection';

/** Stored instead of an `orgId` for the user's own items. */
const PERSONAL_OWNER = 'personal';

/** A user who joined an organization and has no tags of their own starts on its items. */
function getDefaultSelection(tagCount: number, orgs: Org[] | undefined): ItemSelection {
  const joinedOrg = orgs?.find(({ role }) => role !== 'owner');
  return tagCount === 0 && joinedOrg ? { orgId: joinedOrg.id } : {};
}

/** The filters of the Items tab. The chosen organization survives a restart. */
export function useItemSelection(orgs: Org[] | undefined) {
  const { storage } = useServices();
  const user = useCurrentUser();
  const storageKey = `itemListOrgId.v1.${user.id}`;
  const [chosenSelection, setChosenSelection] = useState<ItemSelection | null>(null);
  const selection = chosenSelection ?? getDefaultSelection(user.tagCount, orgs);

  useEffect(() => {
    void storage.getItem(storageKey).then((owner) => {
      if (owner) setChosenSelection(owner === PERSONAL_OWNER ? {} : { orgId: owner });
    });
  }, [storage, storageKey]);

  function changeSelection(newSelection: ItemSelection) {
    setChosenSelection(newSelection);
    if (newSelection !== 'borrowed')
      void storage.setItem(storageKey, newSelection.orgId ?? PERSONAL_OWNER);
  }

  const orgId = selection === 'borrowed' ? undefined : selection.orgId;
  const org = orgs?.find(({ id }) => id === orgId);
  const hasLeftOrg = orgId !== undefined && orgs !== undefined && !org;
  return { selection: hasLeftOrg ? {} : selection, org, changeSelection };
}
