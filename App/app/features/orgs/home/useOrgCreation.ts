import { includesPlan } from '@tapsake/data/billing/planRules';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** `startOrgCreation` opens the form, or the upgrade screen for a user without Business. */
export function useOrgCreation() {
  const navigation = useAppNavigation();
  const hasBusinessPlan = includesPlan(useCurrentUser(), 'business');

  function startOrgCreation() {
    if (hasBusinessPlan) navigation.navigate('OrgForm', {});
    else navigation.navigate('Upgrade', { reason: 'organizations' });
  }

  return { hasBusinessPlan, startOrgCreation };
}
