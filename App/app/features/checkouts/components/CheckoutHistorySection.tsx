import type { Item } from '@tapsake/data/items/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useCheckoutHistoryQuery } from '../hooks/useCheckoutHistoryQuery';
import { CheckoutRow } from './CheckoutRow';

const VISIBLE_CHECKOUT_COUNT = 3;

export function CheckoutHistorySection({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  const checkoutQuery = useCheckoutHistoryQuery(item.id, item.orgId !== null);
  const checkouts = checkoutQuery.data;
  if (!item.orgId) return null;

  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('CheckoutHistory', { itemId: item.id }),
  };
  return (
    <ListSection
      title="Checkout history"
      action={checkouts?.length ? seeAllAction : undefined}
      leadingWidth={30}
    >
      {!checkouts && <SectionPlaceholder query={checkoutQuery} />}
      {checkouts?.length === 0 && (
        <ListRow
          title="No checkouts yet"
          detail="Everyone who takes it will be listed here."
          leading={<IconTile icon="account-arrow-right" color="gray" />}
        />
      )}
      {checkouts?.slice(0, VISIBLE_CHECKOUT_COUNT).map((checkout) => (
        <CheckoutRow key={checkout.id} checkout={checkout} />
      ))}
    </ListSection>
  );
}
