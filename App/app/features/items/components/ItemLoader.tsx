import type { ReactElement } from 'react';

import type { Item } from '@tapsake/data/items/schemas';

import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { FormSkeleton } from '@app/components/Skeleton';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useItemQuery } from '../hooks/useItemQuery';

interface Props {
  itemId: string;
  title: string;
  children: (item: Item) => ReactElement;
}

/** Renders a modal form once its item is loaded, and the loading or error state until then. */
export function ItemLoader({ itemId, title, children: renderForm }: Props) {
  const navigation = useAppNavigation();
  const itemQuery = useItemQuery(itemId);
  if (itemQuery.data) return renderForm(itemQuery.data);
  return (
    <ScreenLayout
      title={title}
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
    >
      <ScrollContent>
        <QueryPlaceholder query={itemQuery} skeleton={<FormSkeleton />} />
      </ScrollContent>
    </ScreenLayout>
  );
}
