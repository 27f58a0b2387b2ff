import type { ReactNode } from 'react';

import { EmptyState } from '@app/components/EmptyState';

/** The empty state of an item search. */
export function NoMatchesState({ children }: { children?: ReactNode }) {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No results"
      message="Try another name, serial number or asset number."
    >
      {children}
    </EmptyState>
  );
}
