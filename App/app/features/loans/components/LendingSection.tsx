import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useLoanListQuery } from '../hooks/useLoanListQuery';
import { LendingRecordRow } from './LendingRecordRow';

const VISIBLE_LOAN_COUNT = 3;

/** A Member, who cannot lend, sees the section only when it has records. */
export function LendingSection({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  const loansQuery = useLoanListQuery(`/api/items/${item.id}/loans`);
  const loans = loansQuery.data;
  if (!loans?.length && !hasPermission(item.role, 'manageItems')) return null;

  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('LendingHistory', { itemId: item.id }),
  };
  return (
    <ListSection
      title="Lending"
      action={loans?.length ? seeAllAction : undefined}
      leadingWidth={30}
    >
      {!loans && <SectionPlaceholder query={loansQuery} />}
      {loans?.length === 0 && (
        <ListRow
          title="No loans yet"
          detail="Lend it to keep track of who has it."
          leading={<IconTile icon="hand-extended" color="gray" />}
        />
      )}
      {loans?.slice(0, VISIBLE_LOAN_COUNT).map((loan) => (
        <LendingRecordRow key={loan.id} loan={loan} />
      ))}
    </ListSection>
  );
}
