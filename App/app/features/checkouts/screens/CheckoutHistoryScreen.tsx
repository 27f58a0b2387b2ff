import { EmptyState } from '@app/components/EmptyState';
import { ListHeader } from '@app/components/ListHeader';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemIdentityCard } from '@app/features/equipment/components/ItemIdentityCard';
import { useItemQuery } from '@app/features/items/hooks/useItemQuery';
import type { ScreenProps } from '@app/navigation/RootStack';

import { CheckoutRow } from '../components/CheckoutRow';
import { useCheckoutHistoryQuery } from '../hooks/useCheckoutHistoryQuery';

export function CheckoutHistoryScreen({ route }: ScreenProps<'CheckoutHistory'>) {
  const { itemId } = route.params;
  const item = useItemQuery(itemId).data;
  const checkoutQuery = useCheckoutHistoryQuery(itemId);

  return (
    <ScreenLayout title="Checkout History">
      <PagedList
        query={checkoutQuery}
        header={
          item && (
            <ListHeader>
              <ItemIdentityCard item={item} />
            </ListHeader>
          )
        }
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
