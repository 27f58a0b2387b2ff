import type { ReactNode } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';

import { useLoanListQuery } from '../hooks/useLoanListQuery';
import { OpenLoanRow } from './OpenLoanRow';

interface Props {
  header: ReactNode;
  footer: ReactNode;
  search?: string;
}

export function BorrowedLoanList({ header, footer, search }: Props) {
  const loansQuery = useLoanListQuery('/api/borrowed-loans', search);
  return (
    <PagedList
      query={loansQuery}
      header={header}
      footer={footer}
      renderRow={(loan) => <OpenLoanRow loan={loan} />}
      emptyState={
        search ? (
          <EmptyState
            icon="magnify"
            title="No results"
            message="Nothing you’ve borrowed has that name."
          />
        ) : (
          <EmptyState
            icon="hand-extended-outline"
            title="Nothing borrowed"
            message="When someone lends you an item, it appears here with its due date."
          />
        )
      }
    />
  );
}
