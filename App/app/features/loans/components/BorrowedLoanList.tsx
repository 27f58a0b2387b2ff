// PLACEHOLDER
import type { ReactNode } from 'react';

export function BorrowedLoanList({
  header,
}: {
  header: ReactNode;
  footer: ReactNode;
  search?: string;
}) {
  return header;
}
