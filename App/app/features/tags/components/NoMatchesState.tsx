import { EmptyState } from '@app/components/EmptyState';

export function NoMatchesState() {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No results"
      message="Try another name, serial number or asset number."
    />
  );
}
