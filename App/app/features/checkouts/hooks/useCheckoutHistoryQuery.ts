import type { CheckoutPage } from '@tapsake/data/checkouts/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';

const getCheckoutRows = (page: CheckoutPage) => page.checkouts;

export function useCheckoutHistoryQuery(itemId: string, isEnabled = true) {
  return usePagedQuery({
    path: `/api/items/${itemId}/checkouts`,
    getRows: getCheckoutRows,
    isEnabled,
  });
}
