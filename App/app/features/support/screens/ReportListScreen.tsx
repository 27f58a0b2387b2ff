import { useState } from 'react';

import type { ReportListQuery, ReportPage } from '@tapsake/data/support/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import { EmptyState } from '@app/components/EmptyState';
import { FilterChip, FilterChipRow } from '@app/components/FilterChip';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

import { ReportRow } from '../components/ReportRow';

const STATUS_LABELS = { open: 'Open', resolved: 'Resolved' };

const EMPTY_TEXTS = {
  open: {
    title: 'No open reports',
    message: 'When someone reports a conversation, it appears here for review.',
  },
  resolved: {
    title: 'No resolved reports',
    message: 'Reports appear here once they have been dismissed or acted on.',
  },
};

const getRows = (page: ReportPage) => page.reports;

export function ReportListScreen() {
  const showMenu = useOptionMenu();
  const [status, setStatus] = useState<ReportListQuery['status']>('open');
  const reportsQuery = usePagedQuery({ path: '/api/reports', params: { status }, getRows });

  const showStatusMenu = () =>
    showMenu('Show reports', [
      {
        label: STATUS_LABELS.open,
        isSelected: status === 'open',
        onPress: () => setStatus('open'),
      },
      {
        label: STATUS_LABELS.resolved,
        isSelected: status === 'resolved',
        onPress: () => setStatus('resolved'),
      },
    ]);

  return (
    <ScreenLayout title="Reports">
      <PagedList
        query={reportsQuery}
        header={
          <FilterChipRow>
            <FilterChip
              label={STATUS_LABELS[status]}
              isActive={status !== 'open'}
              onPress={showStatusMenu}
            />
          </FilterChipRow>
        }
        renderRow={(report) => <ReportRow report={report} />}
        emptyState={<EmptyState icon="shield-check-outline" {...EMPTY_TEXTS[status]} />}
      />
    </ScreenLayout>
  );
}
