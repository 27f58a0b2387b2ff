import type { Loan } from './schemas.ts';

const RETURNED_STATUS = { label: 'Returned', tone: 'success' } as const;
const OVERDUE_STATUS = { label: 'Overdue', tone: 'danger' } as const;
const OPEN_STATUS = { label: 'On loan', tone: 'warning' } as const;

/** The status that the app, the borrower's web page and the export show. */
export function getLoanStatus(loan: Pick<Loan, 'returnedAt' | 'daysUntilDue'>) {
  if (loan.returnedAt) return RETURNED_STATUS;
  return loan.daysUntilDue < 0 ? OVERDUE_STATUS : OPEN_STATUS;
}
