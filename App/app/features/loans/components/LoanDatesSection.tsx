import { formatDueDate } from '@tapsake/data/loans/formatDueDate';
import type { Loan } from '@tapsake/data/loans/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

export function LoanDatesSection({ loan }: { loan: Loan }) {
  const { id: loanId, startAt, dueAt, lastReminderAt } = loan;
  const navigation = useAppNavigation();
  const canChangeDueDate = loan.side === 'lender' && loan.returnedAt === null;
  const editDueDate = () => navigation.navigate('DueDateEdit', { loanId, dueAt });

  return (
    <ListSection leadingWidth={30}>
      <ListRow
        title="Lent"
        value={formatDueDate(startAt)}
        leading={<IconTile icon="hand-extended" color="orange" />}
      />
      <ListRow
        title="Due date"
        value={formatDueDate(dueAt)}
        leading={<IconTile icon="calendar" color="red" />}
        onPress={canChangeDueDate ? editDueDate : undefined}
      />
      {lastReminderAt !== null && (
        <ListRow
          title="Last reminder"
          value={formatDueDate(lastReminderAt)}
          leading={<IconTile icon="bell" color="indigo" />}
        />
      )}
    </ListSection>
  );
}
