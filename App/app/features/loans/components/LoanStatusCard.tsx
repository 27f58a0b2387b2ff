import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { DueStatusCard } from './DueStatusCard';
import { ReturnButton } from './ReturnButton';

export function LoanStatusCard({ item: { loan, role, status } }: { item: Item }) {
  if (!loan) return null;
  return (
    <DueStatusCard loan={loan} counterpartText={`With ${loan.borrowerName}`}>
      {hasPermission(role, 'manageItems') && (
        <ReturnButton loanId={loan.id} variant={status === 'lost' ? 'tonal' : 'filled'} />
      )}
    </DueStatusCard>
  );
}
