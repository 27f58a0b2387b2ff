import { useQuery } from '@tanstack/react-query';

import type { Approval, Subscription } from '@tapsake/data/billing/schemas';

import { useApi } from '@app/api/useApi';

const POLL_INTERVAL_MS = 1_500;

/** Polls the server for PayPal's result. The redirect alone confirms nothing. */
export function useApprovalResult(approval: Approval): 'pending' | 'confirmed' | 'declined' {
  const api = useApi();
  const path = `/api/billing/subscriptions/${approval.subscriptionId}`;
  const { data: subscription } = useQuery({
    queryKey: [path],
    queryFn: () => api.get<Subscription>(path),
    refetchInterval: ({ state }) => (state.data?.stage === 'discarded' ? false : POLL_INTERVAL_MS),
    // A plan change reuses the subscription, so an earlier result must not stay cached.
    gcTime: 0,
  });

  if (subscription?.stage === 'discarded') return 'declined';
  return subscription?.stage === 'current' && subscription.plan === approval.plan
    ? 'confirmed'
    : 'pending';
}
