import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { CheckoutRow } from '../components/CheckoutRow';
import { useCheckoutHistoryQuery } from '../hooks/useCheckoutHistoryQuery';

export function CheckoutHistoryScreen({ route }: ScreenProps<'CheckoutHistory'>) {
  const checkoutQuery = useCheckoutHistoryQuery(route.params.itemId);
  return (
    <ScreenLayout title="Checkout History">
      <PagedList
        query={checkoutQuery}
        renderRow={(checkout) => <CheckoutRow checkout={checkout} />}
        leadingWidth={30}
        emptyState={
          <EmptyState
            icon="account-arrow-right"
            title="No checkouts yet"
            message="Everyone who takes it will be listed here."
          />
        }
      />
    </ScreenLayout>
  );
}
