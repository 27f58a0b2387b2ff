import { includesPlan } from '@tapsake/data/billing/planRules';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';

/** Whether the organization's plan or, without `orgId`, the user's includes the lending tools. */
export function useHasLendingTools(orgId: string | null): boolean {
  const user = useCurrentUser();
  const { data: orgs = [] } = useOrgsQuery();
  if (!orgId) return includesPlan(user, 'pro');
  return orgs.some((org) => org.id === orgId && !org.isPlanLapsed);
}
