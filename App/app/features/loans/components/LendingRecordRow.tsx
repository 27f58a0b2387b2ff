import { getLoanStatus } from '@tapsake/data/loans/loanStatus';
import type { Loan } from '@tapsake/data/loans/schemas';

import { ListRow } from '@app/components/ListRow';
import { StatusChip } from '@app/components/StatusChip';
import { UserAvatar } from '@app/components/UserAvatar';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatDay } from '@app/utils/formatDates';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

function describePeriod({ startAt, returnedAt, lastReminderAt }: Loan): string {
  const startDay = formatDay(startAt);
  if (!returnedAt) {
    return joinDetails(
      `Since ${startDay}`,
      lastReminderAt && `Reminded ${formatDay(lastReminderAt)}`,
    );
  }
  const endDay = formatDay(returnedAt);
  return capitalizeFirstLetter(startDay === endDay ? startDay : `${startDay} to ${endDay}`);
}

/** A loan in the history of one item, led by its borrower. */
export function LendingRecordRow({ loan }: { loan: Loan }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={loan.borrowerName}
      detail={describePeriod(loan)}
      leading={<UserAvatar name={loan.borrowerName} size={30} />}
      trailing={<StatusChip {...getLoanStatus(loan)} />}
      hasChevron={false}
      onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
    />
  );
}
