import type { Loan } from '@tapsake/data/loans/schemas';

import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { describeDueDate } from '@app/features/items/describeItem';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { describeCounterpart } from '../describeCounterpart';

/** An open loan in a list of several items, led by its item. */
export function OpenLoanRow({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={loan.item.name}
      detail={
        <>
          {describeCounterpart(loan)} ·{' '}
          <AppText variant="detail" color={loan.daysUntilDue < 0 ? 'error' : 'textSecondary'}>
            {describeDueDate(loan)}
          </AppText>
        </>
      }
      leading={<ItemThumbnail item={loan.item} />}
      onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
    />
  );
}
