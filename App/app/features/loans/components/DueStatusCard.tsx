import type { ReactNode } from 'react';

import { formatDueDate } from '@tapsake/data/loans/formatDueDate';
import type { Loan } from '@tapsake/data/loans/schemas';

import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { describeDueDate } from '@app/features/items/describeItem';
import { joinDetails } from '@app/utils/formatText';

interface Props {
  loan: Pick<Loan, 'dueAt' | 'daysUntilDue'>;
  /** Such as "With Leo". */
  counterpartText: string;
  children: ReactNode;
}

export function DueStatusCard({ loan, counterpartText, children }: Props) {
  const isOverdue = loan.daysUntilDue < 0;
  return (
    <StatusCard
      leading={
        isOverdue ? (
          <ToneIcon icon="clock-alert-outline" tone="danger" />
        ) : (
          <ToneIcon icon="clock-outline" tone="warning" />
        )
      }
      title={describeDueDate(loan)}
      titleTone={isOverdue ? 'danger' : undefined}
      detail={joinDetails(counterpartText, isOverdue && `Was due ${formatDueDate(loan.dueAt)}`)}
    >
      {children}
    </StatusCard>
  );
}
