import type { Loan } from './schemas.ts';

const RETURNED_STATUS = { label: 'Returned', tone: 'success' } as const;
const OVERDUE_STATUS = { label: 'Overdue', tone: 'danger' } as const;
const LENT_STATUS = { label: 'Lent', tone: 'warning' } as const;
export const BORROWED_STATUS = { label: 'Borrowed', tone: 'warning' } as const;

/** The status that the app, the borrower's web page and the export show. */
export function getLoanStatus(loan: Pick<Loan, 'side' | 'returnedAt' | 'daysUntilDue'>) {
  if (loan.returnedAt) return RETURNED_STATUS;
  if (loan.daysUntilDue < 0) return OVERDUE_STATUS;
  return loan.side === 'borrower' ? BORROWED_STATUS : LENT_STATUS;
}
