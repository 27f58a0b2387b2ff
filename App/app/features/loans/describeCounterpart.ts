import type { Loan } from '@tapsake/data/loans/schemas';

/** "From Maya" for the borrower, and "With Leo" for everyone else. */
export function describeCounterpart({ side, lenderName, borrowerName }: Loan): string {
  return side === 'borrower' ? `From ${lenderName}` : `With ${borrowerName}`;
}
