import type { Loan } from '@tapsake/data/loans/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { describeDueDate } from '@app/features/items/describeItem';
import { joinDetails } from '@app/utils/formatText';

import { useLoanListQuery } from '../hooks/useLoanListQuery';

function describeLoans(loans: Loan[]): string {
  const [loan] = loans;
  if (loan && loans.length === 1) return joinDetails(loan.item.name, describeDueDate(loan));
  return loans.map(({ item }) => item.name).join(', ');
}

/** Shown while the user is the borrower of an open loan. */
export function BorrowedItemsCard({ onPress }: { onPress: () => void }) {
  const { data: loans = [] } = useLoanListQuery('/api/borrowed-loans');
  if (loans.length === 0) return null;

  return (
    <ListSection>
      <ListRow
        title="You’re borrowing"
        detail={describeLoans(loans)}
        leading={<IconTile icon="hand-extended" color="orange" size={44} />}
        onPress={onPress}
      />
    </ListSection>
  );
}
